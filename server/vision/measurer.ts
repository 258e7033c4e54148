import type {MarkerModel} from '@tailspan/core/markers/markerModels';
import type {FailReason} from '@tailspan/core/measuring/failReasons';
import type {OverlayGeometry} from '@tailspan/core/measuring/overlayGeometry';
import type {SpeciesPrediction} from './types';

export interface MeasureRequest {
  /** A local photo or video. Its content decides which, not its extension. */
  filePath: string;
  markerModel: MarkerModel;
  markerSizeMm: number;
}

/** JPEG files without metadata. */
export interface MeasurementImages {
  /** The upright photo, or a video's best frame. */
  picture: Uint8Array;
  /** The picture with the geometry's lines drawn on it. */
  overlay: Uint8Array;
  thumbnail: Uint8Array;
}

/** Girth and weight depend on the chosen species, so the caller derives them from depthMm. */
export interface Measurement {
  status: 'measured';
  lengthMm: number;
  toleranceMm: number;
  depthMm: number;
  /** The top 3, most likely first. */
  species: SpeciesPrediction[];
  geometry: OverlayGeometry;
  /** An opaque string for compareFingerprints. */
  fingerprint: string;
  images: MeasurementImages;
}

export interface MeasurementFailure {
  status: 'failed';
  failReason: FailReason;
}

export type MeasureResult = Measurement | MeasurementFailure;

/** A worker died, timed out or threw while it was measuring a file, so that file may be the cause. */
export class MeasuringCrashError extends Error {
  constructor(cause: Error) {
    super(cause.message, {cause});
    this.name = 'MeasuringCrashError';
    // The log holds an error's stack frames but not its cause.
    this.stack = cause.stack;
  }
}

export interface Measurer {
  /** Bad media resolves as a failure. Any rejection other than a MeasuringCrashError is a fault of the server. */
  measure(request: MeasureRequest): Promise<MeasureResult>;
  close(): Promise<void>;
}
