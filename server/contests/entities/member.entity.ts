import {Column, Entity, PrimaryColumn} from 'typeorm';

/** The organizer has a row too. */
@Entity('contest_members')
export class MemberEntity {
  @PrimaryColumn('uuid')
  contestId!: string;

  @PrimaryColumn('uuid')
  userId!: string;

  @Column('timestamptz', {default: () => 'clock_timestamp()'})
  joinedAt!: Date;
}
