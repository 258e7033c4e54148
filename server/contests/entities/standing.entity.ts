import {Column, Entity, PrimaryColumn} from 'typeorm';

/** An angler's total, rewritten in every transaction that changes their entries. */
@Entity('contest_standings')
export class StandingEntity {
  @PrimaryColumn('uuid')
  userId!: string;

  @PrimaryColumn('uuid')
  contestId!: string;

  @Column('double precision')
  score!: number;

  @Column('double precision')
  bestScore!: number;

  @Column('timestamptz')
  bestCapturedAt!: Date;

  @Column('uuid')
  bestMediaId!: string;

  @Column('integer')
  countedEntryCount!: number;

  /** The contest's standingsVersion at the last write. */
  @Column('integer')
  version!: number;
}
