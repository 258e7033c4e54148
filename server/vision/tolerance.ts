import type {MarkerModel} from '@tailspan/core/markers/markerModels';
import {getStandardDeviation} from './statistics';

/** How far a real marker may be from its nominal size: a printer's scale, a ball's manufacture and wear. */
const MARKER_SIZE_TOLERANCES: Record<MarkerModel, number> = {
  bar: 0.003,
  ball40: 0.008,
  ball67: 0.02,
};

/** The error of locating the snout, the tail and the bend: about twice the deviation that the bar scenes show. */
const MIDLINE_TOLERANCE = 0.017;
const MIDLINE_TOLERANCE_PX = 3;

/** The distortion that a phone's own correction leaves. */
const LENS_TOLERANCE = 0.004;

/** How far from level with the fish's midline an angler is assumed to hold the marker. */
const PLANE_OFFSET_TOLERANCE_MM = 5;

export interface ToleranceFactors {
  lengthMm: number;
  lengthPx: number;
  focalLengthPx: number;
  markerModel: MarkerModel;
  /** The relative error that comes of the marker's size in pixels and of tilt. */
  scaleTolerance: number;
}

/** Returns the half-width of a 95% interval. The sources are independent, so they add in quadrature. */
export const getToleranceMm = ({
  lengthMm,
  lengthPx,
  focalLengthPx,
  markerModel,
  scaleTolerance,
}: ToleranceFactors): number => {
  const cameraDistanceMm = (focalLengthPx * lengthMm) / lengthPx;
  return (
    lengthMm *
    Math.hypot(
      scaleTolerance,
      MARKER_SIZE_TOLERANCES[markerModel],
      LENS_TOLERANCE,
      MIDLINE_TOLERANCE,
      MIDLINE_TOLERANCE_PX / lengthPx,
      PLANE_OFFSET_TOLERANCE_MM / cameraDistanceMm,
    )
  );
};

/** Frames share most of their errors, so more of them never narrow a tolerance; disagreement widens it. */
export const addFrameSpread = (
  toleranceMm: number,
  frameLengthsMm: number[],
): number =>
  Math.hypot(
    toleranceMm,
    (2 * getStandardDeviation(frameLengthsMm)) /
      Math.sqrt(frameLengthsMm.length),
  );
