import {getDistance} from '../geometry';
import type {Point} from '../types';
import {fitRobustLeastSquares} from './leastSquares';

/**
 * The radius at an angle is radius / sqrt(1 - stretch.x cos 2a - stretch.y sin 2a).
 * This form stays well behaved for a circle, whose axes have no direction.
 */
export interface Ellipse {
  centre: Point;
  radius: number;
  stretch: Point;
}

interface WeightedPoint extends Point {
  /** Multiplies the point's error in a fit; the default is 1. */
  weight?: number;
}

/** Covers a cropped picture, lens distortion and a ball that is not quite round. */
const MIN_STRETCH_DEVIATION = 0.02;
const MIN_EDGE_DEVIATION_PX = 0.12;

/** Light and background change slowly round a rim, so its errors act as about this many independent ones. */
const INDEPENDENT_ARC_COUNT = 16;

const getAngle = (centre: Point, {x, y}: Point): number =>
  Math.atan2(y - centre.y, x - centre.x);

export const getPolarPoint = (
  centre: Point,
  angle: number,
  radius: number,
): Point => ({
  x: centre.x + radius * Math.cos(angle),
  y: centre.y + radius * Math.sin(angle),
});

export const listAngles = (count: number): number[] =>
  Array.from({length: count}, (_, index) => (2 * Math.PI * index) / count);

export const getRadiusAt = (
  {radius, stretch}: Ellipse,
  angle: number,
): number =>
  radius /
  Math.sqrt(
    1 - stretch.x * Math.cos(2 * angle) - stretch.y * Math.sin(2 * angle),
  );

export const getMinorRadius = ({radius, stretch}: Ellipse): number =>
  radius / Math.sqrt(1 + Math.hypot(stretch.x, stretch.y));

/** Positive outside the ellipse. */
export const getRadialError = (ellipse: Ellipse, point: Point): number =>
  getDistance(ellipse.centre, point) -
  getRadiusAt(ellipse, getAngle(ellipse.centre, point));

/** A sphere off the optical axis appears longer along the line from the image's centre. */
export const predictSphereStretch = (
  centre: Point,
  imageCentre: Point,
  focalLengthPx: number,
): Point => {
  const squaredTangent =
    (getDistance(imageCentre, centre) / focalLengthPx) ** 2;
  return getPolarPoint(
    {x: 0, y: 0},
    2 * getAngle(imageCentre, centre),
    squaredTangent / (2 + squaredTangent),
  );
};

/** One robust Gauss-Newton step. expectedStretch decides the shape only where the points leave it open. */
export const refineEllipse = (
  ellipse: Ellipse,
  points: WeightedPoint[],
  expectedStretch: Point,
  minDeviationPx = MIN_EDGE_DEVIATION_PX,
): Ellipse => {
  const {centre, radius, stretch} = ellipse;
  const equations = points.map(point => {
    const {weight = 1} = point;
    const angle = getAngle(centre, point);
    return {
      coefficients: [
        Math.cos(angle),
        Math.sin(angle),
        1,
        (radius / 2) * Math.cos(2 * angle),
        (radius / 2) * Math.sin(2 * angle),
      ].map(coefficient => weight * coefficient),
      value: weight * getRadialError(ellipse, point),
    };
  });
  const freePrior = {mean: 0, deviation: radius};
  const deviation =
    MIN_STRETCH_DEVIATION +
    Math.hypot(expectedStretch.x, expectedStretch.y) / 2;
  const {parameters: steps} = fitRobustLeastSquares(equations, {
    priors: [
      freePrior,
      freePrior,
      freePrior,
      {mean: expectedStretch.x - stretch.x, deviation},
      {mean: expectedStretch.y - stretch.y, deviation},
    ],
    initialParameters: [0, 0, 0, 0, 0],
    minDeviation: minDeviationPx,
    correlationCount: points.length / INDEPENDENT_ARC_COUNT,
  });
  return {
    centre: {x: centre.x + steps[0], y: centre.y + steps[1]},
    radius: radius + steps[2],
    stretch: {x: stretch.x + steps[3], y: stretch.y + steps[4]},
  };
};
