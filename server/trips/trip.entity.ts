import {Column, Entity, PrimaryColumn} from 'typeorm';

@Entity('trips')
export class TripEntity {
  @PrimaryColumn('uuid')
  userId!: string;

  @PrimaryColumn('uuid')
  id!: string;

  @Column('timestamptz')
  startedAt!: Date;

  @Column('timestamptz')
  endedAt!: Date;

  @Column('smallint')
  utcOffsetMinutes!: number;

  @Column('float8')
  durationMs!: number;

  @Column('float8')
  distanceM!: number;

  @Column('float8')
  elevationGainM!: number;

  @Column('integer')
  pointCount!: number;

  @Column('text', {array: true})
  route!: string[];

  @Column('float8', {array: true})
  elevationProfileM!: number[];
}
