import {inverse, Matrix} from 'ml-matrix';
import {getDotProduct, getMedian} from '../statistics';

const ITERATION_COUNT = 6;
const MAD_TO_DEVIATION = 1.4826;
const TUKEY_CUTOFF_DEVIATIONS = 4;

/** States that coefficients · parameters = value. */
export interface Equation {
  coefficients: number[];
  value: number;
}

export interface Prior {
  mean: number;
  deviation: number;
}

export interface LeastSquaresOptions {
  /** One for each parameter. */
  priors: Prior[];
  /** Must be near enough to the solution to tell inliers from outliers. */
  initialParameters: number[];
  /** A floor on the noise estimate, in the equations' unit. */
  minDeviation: number;
  /** How many neighbouring equations share one independent error. */
  correlationCount: number;
}

export interface LeastSquaresFit {
  parameters: number[];
  covariance: number[][];
}

/** Each weight is the inverse of its equation's variance. */
export const fitLeastSquares = (
  equations: Equation[],
  weights: number[],
  priors: Prior[],
): LeastSquaresFit => {
  const normalMatrix = Matrix.diag(
    priors.map(({deviation}) => deviation ** -2),
  ).to2DArray();
  const rightSide = priors.map(({mean, deviation}) => mean * deviation ** -2);
  equations.forEach(({coefficients, value}, index) => {
    for (let row = 0; row < priors.length; row++) {
      const weighted = weights[index] * coefficients[row];
      rightSide[row] += weighted * value;
      for (let column = 0; column < priors.length; column++) {
        normalMatrix[row][column] += weighted * coefficients[column];
      }
    }
  });
  const covariance = inverse(normalMatrix).to2DArray();
  return {
    parameters: covariance.map(row => getDotProduct(row, rightSide)),
    covariance,
  };
};

/** Reweights with Tukey's biweight, so that outliers end with no influence at all. */
export const fitRobustLeastSquares = (
  equations: Equation[],
  {
    priors,
    initialParameters,
    minDeviation,
    correlationCount,
  }: LeastSquaresOptions,
): LeastSquaresFit => {
  let fit: LeastSquaresFit = {parameters: initialParameters, covariance: []};
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const {parameters} = fit;
    const residuals = equations.map(({coefficients, value}) =>
      Math.abs(getDotProduct(coefficients, parameters) - value),
    );
    const deviation = Math.max(
      MAD_TO_DEVIATION * getMedian(residuals),
      minDeviation,
    );
    const cutoff = TUKEY_CUTOFF_DEVIATIONS * deviation;
    const weights = residuals.map(
      residual =>
        Math.max(0, 1 - (residual / cutoff) ** 2) ** 2 /
        (correlationCount * deviation ** 2),
    );
    fit = fitLeastSquares(equations, weights, priors);
  }
  return fit;
};
