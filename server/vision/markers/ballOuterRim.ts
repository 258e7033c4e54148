import type {BallModel} from '@tailspan/core/markers/markerModels';
import type {RgbImage} from '../types';
import {findConsensusEllipse} from './ballConsensus';
import {findRimPoints, RIM_RAY_COUNT} from './ballEdges';
import {
  type BallOutline,
  predictNominalStretch,
  REFINEMENT_PASS_COUNT,
  selectRimInliers,
} from './ballOutline';
import {type Ellipse, getMinorRadius, refineEllipse} from './ellipse';
import {scoreRim} from './rimScore';

/**
 * Multiples of the accepted outline's radius. A vote covers radii from 0.77 of its candidate's,
 * so these give the best ellipse of at least 1.07, 1.15 and 1.3 times that radius.
 */
const CANDIDATE_RADIUS_RATIOS = [1.4, 1.5, 1.7];
/** An alternative with a smaller ratio of minor radii is a second fit of the same edge. */
const MIN_EXPANSION_RATIO = 1.02;
/** A rim with this score is accepted without fitting alternatives. */
const CONCLUSIVE_RIM_SCORE = 0.7;
const MIN_SCORE_GAIN = 0.05;

const MIN_RIM_POINT_COUNT = 40;
/** Keeps sharp points from becoming outliers when most points have a low weight. */
const MIN_RIM_DEVIATION_PX = 0.5;

/** Weights each rim point by its sharpness, so that shading cannot pull the ellipse inward. */
const fitSharpEdges = (
  image: RgbImage,
  model: BallModel,
  initialEllipse: Ellipse,
): Ellipse | null => {
  let ellipse = initialEllipse;
  for (let pass = 0; pass < REFINEMENT_PASS_COUNT; pass++) {
    const rimPoints = findRimPoints(image, model, ellipse);
    if (rimPoints.length < MIN_RIM_POINT_COUNT) {
      return null;
    }
    ellipse = refineEllipse(
      ellipse,
      rimPoints.map(({x, y, sharpness}) => ({x, y, weight: sharpness})),
      initialEllipse.stretch,
      MIN_RIM_DEVIATION_PX,
    );
  }
  return ellipse;
};

const findLargerEllipses = (
  image: RgbImage,
  model: BallModel,
  outline: Ellipse,
): Ellipse[] => {
  const stretches = [predictNominalStretch(image, outline.centre)];
  const minMinorRadius = MIN_EXPANSION_RATIO * getMinorRadius(outline);
  return CANDIDATE_RADIUS_RATIOS.map(ratio => ({
    centre: outline.centre,
    radius: ratio * outline.radius,
  }))
    .map(candidate => findConsensusEllipse(image, model, candidate, stretches))
    .flatMap(({ellipse}) => fitSharpEdges(image, model, ellipse) ?? [])
    .filter(ellipse => getMinorRadius(ellipse) > minMinorRadius);
};

/**
 * An outline can follow a seam or the end of the lit side instead of the rim, which makes
 * the fish read long. Returns a larger outline if one is a better rim, or else `outline`.
 */
export const expandToOuterRim = (
  image: RgbImage,
  model: BallModel,
  outline: BallOutline,
): BallOutline => {
  const scoreEllipse = (ellipse: Ellipse) => {
    const inliers = selectRimInliers(
      ellipse,
      findRimPoints(image, model, ellipse),
    );
    return {
      outline: {...ellipse, rimCoverage: inliers.length / RIM_RAY_COUNT},
      score: scoreRim(image, ellipse, inliers),
    };
  };

  const initialScore = scoreEllipse(outline).score;
  if (initialScore >= CONCLUSIVE_RIM_SCORE) {
    return outline;
  }
  const bestAlternative = findLargerEllipses(image, model, outline)
    .map(scoreEllipse)
    .filter(({score}) => score > initialScore + MIN_SCORE_GAIN)
    .sort((left, right) => right.score - left.score)
    .at(0);
  return bestAlternative?.outline ?? outline;
};
