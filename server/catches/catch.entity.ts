import type {
  CatchStatus,
  MediaType,
  SpeciesCandidate,
} from '@tailspan/core/catches/catch';
import type {Weather} from '@tailspan/core/catches/weather';
import type {MarkerModel} from '@tailspan/core/markers/markerModels';
import type {FailReason} from '@tailspan/core/measuring/failReasons';
import type {OverlayGeometry} from '@tailspan/core/measuring/overlayGeometry';
import {Column, Entity, PrimaryColumn} from 'typeorm';

@Entity('catches')
export class CatchEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  userId!: string;

  @Column('text')
  status!: Exclude<CatchStatus, 'pending'>;

  @Column('text', {nullable: true})
  failReason!: FailReason | null;

  /** How many measurements of this catch ended in a MeasuringCrashError. */
  @Column('smallint', {default: 0})
  measuringCrashCount!: number;

  @Column('text')
  mediaType!: MediaType;

  /** Null once the catch has failed. */
  @Column('uuid', {nullable: true})
  mediaId!: string | null;

  /** Of the original, as detected from its content. */
  @Column('text')
  mediaContentType!: string;

  @Column('timestamptz')
  capturedAt!: Date;

  @Column('smallint')
  utcOffsetMinutes!: number;

  /** The phone's clock minus the server's, when the upload began. */
  @Column('float8')
  clockOffsetMs!: number;

  @Column('float8', {nullable: true})
  lat!: number | null;

  @Column('float8', {nullable: true})
  lon!: number | null;

  @Column('uuid', {nullable: true})
  tripId!: string | null;

  @Column('uuid')
  productId!: string;

  @Column('text')
  markerModel!: MarkerModel;

  @Column('float8')
  markerSizeMm!: number;

  @Column('float8', {nullable: true})
  lengthMm!: number | null;

  @Column('float8', {nullable: true})
  toleranceMm!: number | null;

  @Column('float8', {nullable: true})
  depthMm!: number | null;

  @Column('float8', {nullable: true})
  girthMm!: number | null;

  @Column('integer', {nullable: true})
  weightEstG!: number | null;

  @Column('text', {nullable: true})
  speciesCode!: string | null;

  @Column('float8', {nullable: true})
  speciesConfidence!: number | null;

  @Column('jsonb')
  speciesCandidates!: SpeciesCandidate[];

  @Column('boolean')
  speciesEditedByUser!: boolean;

  @Column('jsonb', {nullable: true})
  overlayGeometry!: OverlayGeometry | null;

  /** The perceptual hashes by which a contest recognizes a copy of the picture. */
  @Column('text', {nullable: true})
  fingerprint!: string | null;

  @Column('jsonb', {nullable: true})
  weather!: Weather | null;

  @Column('text')
  notes!: string;

  @Column('boolean')
  isSaved!: boolean;

  /** When the upload was stored, by the server's clock. */
  @Column('timestamptz')
  createdAt!: Date;
}
