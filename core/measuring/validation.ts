import {
  MAX_LENGTH_MM,
  MAX_VIDEO_DURATION_MS,
  MIN_LENGTH_MM,
  MIN_MARKER_FRAME_FRACTION,
  VIDEO_DURATION_GRACE_MS,
} from './limits';

export const isLengthInRange = (lengthMm: number): boolean =>
  lengthMm >= MIN_LENGTH_MM && lengthMm <= MAX_LENGTH_MM;

/**
 * Compares lengths, not areas: a 40 mm ball beside a well-framed 500 mm fish
 * covers only 0.4% of the frame's area.
 */
export const isMarkerLargeEnough = (
  markerSizePx: number,
  frame: {width: number; height: number},
): boolean =>
  markerSizePx >=
  MIN_MARKER_FRAME_FRACTION * Math.max(frame.width, frame.height);

export const isVideoDurationAllowed = (durationMs: number): boolean =>
  durationMs <= MAX_VIDEO_DURATION_MS + VIDEO_DURATION_GRACE_MS;
