import type {MapToPlane, Point} from '../types';

export interface MarkerDetection {
  centre: Point;
  /** The bar's length, or the minor axis of the ball's outline. */
  sizePx: number;
  outline: Point[];
  /** Maps a pixel to millimetres in the marker's plane. */
  mapToPlane: MapToPlane;
  /** The relative error of mapToPlane's scale around a pixel, at 95% confidence. */
  getScaleTolerance: (point: Point) => number;
}

/**
 * A phone's main camera, 28 mm in full-frame terms. It sets priors and tolerances;
 * a length does not depend on it.
 */
export const getNominalFocalLengthPx = (image: {
  width: number;
  height: number;
}): number => 0.8 * Math.max(image.width, image.height);
