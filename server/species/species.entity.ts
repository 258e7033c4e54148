import type {Species} from '@tailspan/core/species/species';
import {Column, Entity, PrimaryColumn} from 'typeorm';

@Entity('species')
export class SpeciesEntity implements Species {
  @PrimaryColumn('text')
  code!: string;

  @Column('text')
  commonName!: string;

  @Column('text')
  scientificName!: string;

  @Column('float8', {nullable: true})
  recordLengthMm!: number | null;

  @Column('text', {nullable: true})
  recordLengthSource!: string | null;

  @Column('float8', {nullable: true})
  recordWeightG!: number | null;

  @Column('text', {nullable: true})
  recordWeightSource!: string | null;

  @Column('float8', {nullable: true})
  girthRatio!: number | null;

  @Column('text', {nullable: true})
  girthRatioSource!: string | null;
}
