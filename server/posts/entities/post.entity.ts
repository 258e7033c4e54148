import {Column, Entity, PrimaryColumn} from 'typeorm';

@Entity('posts')
export class PostEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  userId!: string;

  @Column('text')
  caption!: string;

  @Column('text', {nullable: true})
  takedownReason!: string | null;

  @Column('timestamptz')
  createdAt!: Date;
}
