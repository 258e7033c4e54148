import type {EntryFlag} from '@tailspan/core/contests/flags';
import {Column, Entity, PrimaryColumn} from 'typeorm';

/** A `flagged` entry counts while it awaits the organizer's review. */
export type EntryStatus = 'accepted' | 'flagged' | 'rejected';

/** The species, length and record are copies, frozen at submission. */
@Entity('contest_entries')
export class EntryEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  contestId!: string;

  @Column('uuid')
  userId!: string;

  @Column('uuid')
  catchId!: string;

  @Column('text', {nullable: true})
  speciesCode!: string | null;

  @Column('text', {nullable: true})
  speciesName!: string | null;

  @Column('double precision')
  lengthMm!: number;

  @Column('double precision', {nullable: true})
  recordLengthMm!: number | null;

  @Column('text', {nullable: true})
  recordLengthSource!: string | null;

  @Column('double precision')
  score!: number;

  @Column('timestamptz')
  capturedAt!: Date;

  @Column('timestamptz')
  submittedAt!: Date;

  @Column('bit varying')
  pictureHash!: string;

  @Column('bit varying')
  fishHash!: string;

  @Column('text', {array: true})
  flags!: EntryFlag[];

  /** Not a foreign key: the other entry can be withdrawn and entered again. */
  @Column('uuid', {nullable: true})
  lookAlikeEntryId!: string | null;

  @Column('text')
  status!: EntryStatus;

  @Column('text', {nullable: true})
  rejectionReason!: string | null;

  get capturedAtMs(): number {
    return this.capturedAt.getTime();
  }
}
