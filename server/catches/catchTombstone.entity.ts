import {Entity, PrimaryColumn} from 'typeorm';

/** Marks an id as deleted, so that a late or repeated upload cannot restore it. */
@Entity('catch_tombstones')
export class CatchTombstoneEntity {
  @PrimaryColumn('uuid')
  userId!: string;

  @PrimaryColumn('uuid')
  catchId!: string;
}
