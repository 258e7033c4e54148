import type {ScienceRecord} from '@tailspan/core/science/scienceRecord';
import {Column, Entity, PrimaryColumn} from 'typeorm';

@Entity('science_records')
export class ScienceRecordEntity implements ScienceRecord {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('text')
  speciesCode!: string;

  @Column('smallint')
  lengthMm!: number;

  @Column('smallint')
  girthMm!: number;

  @Column('date')
  dateDay!: string;

  @Column('text')
  gridCell!: string;

  /** Of a secret that belongs to this record alone. Never exported. */
  @Column('text')
  secretHash!: string;
}
