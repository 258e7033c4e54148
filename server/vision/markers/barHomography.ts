import {BAR_HEIGHT_MM, BAR_LENGTH_MM} from '@tailspan/core/markers/barLayout';
import {inverse} from 'ml-matrix';
import {getCentroid} from '../geometry';
import {getDotProduct, getMedian} from '../statistics';
import type {Point} from '../types';
import {type BarEdgePoint, EDGE_SAMPLE_FRACTIONS} from './barEdges';
import {
  type Equation,
  fitLeastSquares,
  fitRobustLeastSquares,
  type Prior,
} from './leastSquares';

const AFFINE_PRIOR: Prior = {mean: 0, deviation: 1e6};
/** The tangent of the plane's tilt. It keeps the noise of a small bar from reading as steep perspective. */
const TILT_PRIOR: Prior = {mean: 0, deviation: 0.3};
/** Ink spread, glare and motion move every edge toward black or toward white by the same distance. */
const EDGE_BIAS_PRIOR: Prior = {mean: 0, deviation: 1};

/** The parameters: the homography's first eight entries, row by row, then the edge bias in x and y. */
const PRIORS = [
  ...Array<Prior>(6).fill(AFFINE_PRIOR),
  TILT_PRIOR,
  TILT_PRIOR,
  EDGE_BIAS_PRIOR,
  EDGE_BIAS_PRIOR,
];

const BAR_CENTRE_MM: Point = {x: BAR_LENGTH_MM / 2, y: BAR_HEIGHT_MM / 2};
const MIN_EDGE_DEVIATION_MM = 0.02;

/** Bar coordinates are millimetres from the bar's centre. */
export interface BarHomography {
  mapToBar: (pixel: Point) => Point;
  mapToImage: (point: Point) => Point;
  /** The relative standard error of the scale at a pixel, which grows away from the bar. */
  getScaleDeviation: (pixel: Point) => number;
  medianResidualMm: number;
}

const applyHomography = (matrix: number[][], {x, y}: Point): Point => {
  const [mappedX, mappedY, divisor] = matrix.map(row =>
    getDotProduct(row, [x, y, 1]),
  );
  return {x: mappedX / divisor, y: mappedY / divisor};
};

export const fitBarHomography = (
  edgePoints: BarEdgePoint[],
  focalLengthPx: number,
): BarHomography => {
  const origin = getCentroid(edgePoints.map(({pixel}) => pixel));
  const normalizePixel = ({x, y}: Point): Point => ({
    x: (x - origin.x) / focalLengthPx,
    y: (y - origin.y) / focalLengthPx,
  });
  const equations = edgePoints.map(
    ({pixel, axis, positionMm, polarity}): Equation => {
      const {x, y} = normalizePixel(pixel);
      const value = positionMm - BAR_CENTRE_MM[axis];
      const coefficients =
        axis === 'x'
          ? [x, y, 1, 0, 0, 0, -value * x, -value * y, polarity, 0]
          : [0, 0, 0, x, y, 1, -value * x, -value * y, 0, polarity];
      return {coefficients, value};
    },
  );
  const initialWeights = equations.map(() => MIN_EDGE_DEVIATION_MM ** -2);
  const {parameters, covariance} = fitRobustLeastSquares(equations, {
    priors: PRIORS,
    initialParameters: fitLeastSquares(equations, initialWeights, PRIORS)
      .parameters,
    minDeviation: MIN_EDGE_DEVIATION_MM,
    correlationCount: 2 * EDGE_SAMPLE_FRACTIONS.length,
  });
  const matrix = [
    parameters.slice(0, 3),
    parameters.slice(3, 6),
    [...parameters.slice(6, 8), 1],
  ];
  const inverseMatrix = inverse(matrix).to2DArray();

  return {
    mapToBar: pixel => applyHomography(matrix, normalizePixel(pixel)),
    mapToImage: point => {
      const {x, y} = applyHomography(inverseMatrix, point);
      return {x: origin.x + x * focalLengthPx, y: origin.y + y * focalLengthPx};
    },
    getScaleDeviation: pixel => {
      const {x, y} = normalizePixel(pixel);
      return Math.sqrt(
        x * x * covariance[6][6] +
          2 * x * y * covariance[6][7] +
          y * y * covariance[7][7],
      );
    },
    medianResidualMm: getMedian(
      equations.map(({coefficients, value}) =>
        Math.abs(getDotProduct(coefficients, parameters) - value),
      ),
    ),
  };
};
