import type {BallModel} from '@tailspan/core/markers/markerModels';
import {getMedian} from '../statistics';
import type {RgbImage} from '../types';
import {getProfileStepPx} from './ballEdges';
import {
  type Ellipse,
  getPolarPoint,
  getRadiusAt,
  refineEllipse,
} from './ellipse';
import {locateEdges} from './rimModel';
import {sampleRimProfiles} from './rimProfile';

/**
 * Applies only to a ball under 56 px across. Above that, a profile spans the same fraction
 * of the ball at any resolution, so shading affects a photo and a video frame equally.
 */
const MIN_STEP_PX = 0.35;

/** Keeps a few very clear sectors from outweighing the rest of the rim. */
const MIN_SECTOR_DEVIATION_PX = 0.1;

/** Compression moves whole arcs by this much, so a smaller error does not make a sector an outlier. */
const MIN_RIM_DEVIATION_PX = 0.3;

/**
 * Refits an accepted ball's outline for measuring. Detection takes the steepest change of
 * colour as the rim, and compression moves that point inward on a shaded ball.
 */
export const refineBallSize = (
  image: RgbImage,
  model: BallModel,
  ellipse: Ellipse,
): Ellipse => {
  const stepPx = getProfileStepPx(ellipse, MIN_STEP_PX);
  const profiles = sampleRimProfiles(image, model, ellipse, stepPx);
  if (profiles.length === 0) {
    return ellipse;
  }
  const points = locateEdges(profiles).flatMap((edge, index) => {
    if (!edge) {
      return [];
    }
    const {angle} = profiles[index];
    const radius = getRadiusAt(ellipse, angle) + edge.offset * stepPx;
    return {
      ...getPolarPoint(ellipse.centre, angle, radius),
      deviationPx: Math.hypot(MIN_SECTOR_DEVIATION_PX, edge.deviation * stepPx),
    };
  });
  const medianDeviationPx = getMedian(
    points.map(({deviationPx}) => deviationPx),
  );
  return refineEllipse(
    ellipse,
    points.map(({x, y, deviationPx}) => ({
      x,
      y,
      weight: medianDeviationPx / deviationPx,
    })),
    ellipse.stretch,
    MIN_RIM_DEVIATION_PX,
  );
};
