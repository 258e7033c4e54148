export const getMean = (values: number[]): number =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

export const getMedian = (values: number[]): number => {
  const sorted = values.toSorted((left, right) => left - right);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
};

/** The sample standard deviation, or 0 for a single value. */
export const getStandardDeviation = (values: number[]): number => {
  const mean = getMean(values);
  const squaredSum = values.reduce(
    (sum, value) => sum + (value - mean) ** 2,
    0,
  );
  return Math.sqrt(squaredSum / Math.max(values.length - 1, 1));
};

export const getDotProduct = (left: number[], right: number[]): number => {
  let sum = 0;
  for (let index = 0; index < left.length; index++) {
    sum += left[index] * right[index];
  }
  return sum;
};

export const clampValue = (value: number, min: number, max: number): number =>
  Math.min(Math.max(value, min), max);
