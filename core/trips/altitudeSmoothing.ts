export interface AltitudeSample {
  /** Position on the smoothing axis; see SegmentElevation. */
  progressM: number;
  altM: number;
}

export const SMOOTHING_RADIUS_M = 90;

const listNeighbors = (samples: AltitudeSample[], index: number) => {
  const isNeighbor = (sample?: AltitudeSample) =>
    sample &&
    Math.abs(sample.progressM - samples[index].progressM) < SMOOTHING_RADIUS_M;
  let startIndex = index;
  let endIndex = index + 1;
  while (isNeighbor(samples[startIndex - 1])) {
    startIndex--;
  }
  while (isNeighbor(samples[endIndex])) {
    endIndex++;
  }
  return samples.slice(startIndex, endIndex);
};

/**
 * Local linear regression with triangular weights. Unlike a moving average, it
 * does not flatten a slope at either end of a track.
 */
export const getSmoothedAltitudeM = (
  samples: AltitudeSample[],
  index: number,
): number => {
  const sums = {weight: 0, x: 0, xx: 0, y: 0, xy: 0};
  for (const {progressM, altM} of listNeighbors(samples, index)) {
    const x = (progressM - samples[index].progressM) / SMOOTHING_RADIUS_M;
    const weight = 1 - Math.abs(x);
    sums.weight += weight;
    sums.x += weight * x;
    sums.xx += weight * x * x;
    sums.y += weight * altM;
    sums.xy += weight * x * altM;
  }
  const determinant = sums.weight * sums.xx - sums.x ** 2;
  return determinant < 1e-6
    ? sums.y / sums.weight
    : (sums.xx * sums.y - sums.x * sums.xy) / determinant;
};
