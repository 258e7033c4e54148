import type {TripPoint} from '@tailspan/core/trips/trip';
import {Column, Entity, PrimaryColumn} from 'typeorm';

@Entity('trip_point_batches')
export class TripPointBatchEntity {
  @PrimaryColumn('uuid')
  userId!: string;

  @PrimaryColumn('uuid')
  tripId!: string;

  @PrimaryColumn('integer')
  batchIndex!: number;

  @Column('jsonb')
  points!: TripPoint[];
}
