import type {BallModel} from '@tailspan/core/markers/markerModels';
import {getDistance} from '../geometry';
import type {Point, RgbImage} from '../types';
import type {Circle} from './ballCandidates';
import {findConsensusEllipse} from './ballConsensus';
import {findRimPoints, RIM_RAY_COUNT, type RimPoint} from './ballEdges';
import {
  type Ellipse,
  getRadialError,
  predictSphereStretch,
  refineEllipse,
} from './ellipse';
import {getNominalFocalLengthPx} from './markerDetection';

/** Multiples of the main camera's stretch: itself, a telephoto, a wide lens, and one with barrel distortion. */
export const STRETCH_FACTORS = [1, 0, 2, -1];

const MIN_CONSENSUS_SUPPORT = 0.35;
const MIN_RIM_POINT_COUNT = 50;
export const REFINEMENT_PASS_COUNT = 3;

/** How far the fitted stretch may be from a sphere's: 0.1 is axes that differ by a further tenth. */
const MAX_STRETCH_ERROR = 0.1;

export interface BallOutline extends Ellipse {
  /** The fraction of the ellipse along which the ball's edge was seen. */
  rimCoverage: number;
}

/** Returns the rim points that lie on the ellipse. */
export const selectRimInliers = (
  ellipse: Ellipse,
  rimPoints: RimPoint[],
): RimPoint[] => {
  const maxErrorPx = Math.min(
    0.25 + 0.015 * ellipse.radius,
    0.03 * ellipse.radius,
  );
  return rimPoints.filter(
    point => Math.abs(getRadialError(ellipse, point)) < maxErrorPx,
  );
};

/** Returns the stretch of a sphere at `centre`, as a phone's main camera sees it. */
export const predictNominalStretch = (image: RgbImage, centre: Point): Point =>
  predictSphereStretch(
    centre,
    {x: image.width / 2, y: image.height / 2},
    getNominalFocalLengthPx(image),
  );

/** Fits the rim around a candidate, or returns null if no sphere could have that outline. */
export const fitBallOutline = (
  image: RgbImage,
  model: BallModel,
  candidate: Circle,
): BallOutline | null => {
  const {x, y} = predictNominalStretch(image, candidate.centre);
  const stretches = STRETCH_FACTORS.map(factor => ({
    x: factor * x,
    y: factor * y,
  }));
  const firstVote = findConsensusEllipse(image, model, candidate, stretches);
  if (firstVote.support < MIN_CONSENSUS_SUPPORT) {
    return null;
  }
  // A candidate may be just the lit part of a ball; the second vote reaches the rest of its rim.
  let {ellipse} = findConsensusEllipse(
    image,
    model,
    firstVote.ellipse,
    stretches,
  );
  const expectedStretch = ellipse.stretch;
  let rimPoints: RimPoint[] = [];
  for (let pass = 0; pass < REFINEMENT_PASS_COUNT; pass++) {
    rimPoints = findRimPoints(image, model, ellipse);
    if (rimPoints.length < MIN_RIM_POINT_COUNT) {
      return null;
    }
    ellipse = refineEllipse(ellipse, rimPoints, expectedStretch);
    const {stretch} = ellipse;
    if (
      stretches.every(other => getDistance(stretch, other) > MAX_STRETCH_ERROR)
    ) {
      return null;
    }
  }
  return {
    ...ellipse,
    rimCoverage: selectRimInliers(ellipse, rimPoints).length / RIM_RAY_COUNT,
  };
};
