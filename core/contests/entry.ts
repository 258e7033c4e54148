import {v5 as createNameBasedUuid} from 'uuid';
import type {MarkerModel} from '../markers/markerModels';
import type {OverlayGeometry} from '../measuring/overlayGeometry';
import type {EntryFlag} from './flags';

export const MAX_REJECTION_REASON_LENGTH = 200;

const ENTRY_ID_NAMESPACE = '6f1c9a52-3d7e-4b8a-9c41-e2b07d5a83f6';

/** A catch enters a contest once, so every phone and the server derive the same id. */
export const getEntryId = (contestId: string, catchId: string): string =>
  createNameBasedUuid(`${contestId}/${catchId}`, ENTRY_ID_NAMESPACE);

/** The angler's own entry; the sync kind `entry`. */
export interface Entry {
  id: string;
  contestId: string;
  catchId: string;
  speciesCode: string | null;
  /** Whole millimetres, or percent to one decimal place. */
  score: number;
  submittedAt: string;
  /** Set once the organizer has rejected the entry, which then no longer counts. */
  rejectionReason: string | null;
}

/** An entry as other anglers see it. It has no field for a location, time, note or contact. */
export interface SharedEntry {
  id: string;
  /** Null for "Unknown". */
  speciesName: string | null;
  lengthMm: number;
  girthMm: number;
  recordLengthMm: number | null;
  recordLengthSource: string | null;
  score: number;
  pictureUrl: string;
  geometry: OverlayGeometry;
  /** Lets a viewer check that the pictured marker is the registered one. */
  markerModel: MarkerModel;
}

/** An entry with the evidence that the organizer needs to judge it. */
export interface EntryEvidence extends SharedEntry {
  anglerId: string;
  displayName: string;
  capturedAt: string;
  suggestedSpeciesCodes: string[];
  /** The phone's clock minus the server's, at upload. */
  clockOffsetMs: number;
}

export interface FlaggedEntry extends EntryEvidence {
  flags: EntryFlag[];
  /** The most similar other entry; null if there is none or it was withdrawn. */
  lookAlike: EntryEvidence | null;
}
