import type {
  MarkerModel,
  MarkerType,
} from '@tailspan/core/markers/markerModels';
import {Column, Entity, PrimaryColumn} from 'typeorm';

@Entity('products')
export class ProductEntity {
  @PrimaryColumn('uuid')
  userId!: string;

  @PrimaryColumn('uuid')
  id!: string;

  @Column('text')
  type!: MarkerType;

  @Column('text')
  model!: MarkerModel;

  @Column('text')
  serial!: string;

  @Column('float8')
  knownSizeMm!: number;

  @Column('timestamptz')
  registeredAt!: Date;

  /** The row stays, because an offline phone may still hold catches made with the marker. */
  @Column('boolean')
  isRemoved!: boolean;
}
