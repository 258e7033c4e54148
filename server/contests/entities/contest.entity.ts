import type {
  ContestVisibility,
  ScoringMode,
} from '@tailspan/core/contests/contest';
import {Column, Entity, PrimaryColumn} from 'typeorm';

@Entity('contests')
export class ContestEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  ownerId!: string;

  @Column('text')
  name!: string;

  @Column('text')
  visibility!: ContestVisibility;

  @Column('text', {nullable: true})
  inviteCode!: string | null;

  @Column('timestamptz')
  startAt!: Date;

  @Column('timestamptz')
  endAt!: Date;

  @Column('text', {array: true})
  speciesCodes!: string[];

  @Column('text')
  scoring!: ScoringMode;

  @Column('integer')
  maxCounted!: number;

  @Column('integer')
  lateUploadHours!: number;

  @Column('boolean', {default: false})
  areRulesLocked!: boolean;

  /** Increases each time a standing is written. */
  @Column('integer', {default: 0})
  standingsVersion!: number;

  /** Replaced each time a standing is deleted, which invalidates every cached ranking. */
  @Column('uuid')
  standingsEpoch!: string;
}
