import {Column, Entity, PrimaryColumn} from 'typeorm';

@Entity('user_emails')
export class UserEmailEntity {
  @PrimaryColumn('text')
  email!: string;

  @Column('uuid')
  userId!: string;

  @Column('timestamptz')
  createdAt!: Date;
}
