import {Column, Entity, PrimaryColumn} from 'typeorm';

/** An unsent email. It is a row, not a job's payload, so that it is deleted with its account. */
@Entity('account_notices')
export class NoticeEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  userId!: string;

  @Column('text')
  recipient!: string;

  @Column('text')
  subject!: string;

  @Column('text')
  text!: string;

  @Column('timestamptz')
  expiresAt!: Date;
}
