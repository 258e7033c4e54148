import {getCentroid, getDistance} from '../geometry';
import {getMean} from '../statistics';
import type {Point} from '../types';
import type {FishMaps} from './fishNetwork';
import type {Endpoints} from './midline';
import {
  findLargestRegion,
  getRegionMean,
  getValue,
  type ScalarMap,
} from './scalarMap';
import {toImagePoint} from './view';

const MIN_REGION_PIXEL_COUNT = 20;
const MIN_LENGTH_PX = 6;
/** The standard deviation of an endpoint about its estimate from the position map, in fish lengths. */
const ENDPOINT_PRIOR_DEVIATION = 0.15;
/** A peak's centroid covers the pixels above this fraction of its height: low enough to span both open jaws. */
const PEAK_LEVEL = 0.3;
const NOISE_SCORE = 0.1;
const MIN_VISIBLE_PEAK_SCORE = 0.35;

export interface Peak {
  point: Point;
  score: number;
}

/** In the pixel coordinates of its maps. */
export interface FishLocation {
  maps: FishMaps;
  region: Point[];
  snout: Peak;
  tail: Peak;
}

export const isPeakVisible = ({score}: Peak): boolean =>
  score >= MIN_VISIBLE_PEAK_SCORE;

export const getConfidence = ({maps, region}: FishLocation): number =>
  getRegionMean(maps.mask, region);

export const getImageEndpoints = ({
  maps,
  snout,
  tail,
}: FishLocation): Endpoints => ({
  snout: toImagePoint(maps.view, snout.point),
  tail: toImagePoint(maps.view, tail.point),
});

/** Finds the heatmap's highest peak under a Gaussian prior, to a fraction of a pixel. */
export const findPeak = (
  heatmap: ScalarMap,
  priorMean: Point,
  priorDeviation: number,
): Peak => {
  const candidates: Peak[] = [{point: priorMean, score: NOISE_SCORE}];
  heatmap.values.forEach((score, index) => {
    if (score > NOISE_SCORE) {
      candidates.push({
        point: {x: index % heatmap.width, y: Math.floor(index / heatmap.width)},
        score,
      });
    }
  });
  const getPosterior = ({point, score}: Peak) =>
    score *
    Math.exp(-0.5 * (getDistance(point, priorMean) / priorDeviation) ** 2);
  const peak = candidates.reduce((best, candidate) =>
    getPosterior(candidate) > getPosterior(best) ? candidate : best,
  );

  const sums = {x: 0, y: 0, weight: 0};
  for (const {point, score} of candidates) {
    const weight = score - PEAK_LEVEL * peak.score;
    if (weight > 0 && getDistance(point, peak.point) < priorDeviation / 2) {
      sums.x += weight * point.x;
      sums.y += weight * point.y;
      sums.weight += weight;
    }
  }
  return {
    point: {x: sums.x / sums.weight, y: sums.y / sums.weight},
    score: peak.score,
  };
};

/** Regresses the region's coordinates on the position map, and returns the points at 0 and 1. */
const extrapolateEndpoints = (
  region: Point[],
  positionMap: ScalarMap,
): Point[] => {
  const positions = region.map(({x, y}) => getValue(positionMap, x, y));
  const meanPosition = getMean(positions);
  const deviations = positions.map(position => position - meanPosition);
  const variance =
    getMean(deviations.map(deviation => deviation ** 2)) + Number.EPSILON;
  const centroid = getCentroid(region);
  const slopeX =
    getMean(region.map(({x}, index) => x * deviations[index])) / variance;
  const slopeY =
    getMean(region.map(({y}, index) => y * deviations[index])) / variance;
  return [0, 1].map(position => ({
    x: centroid.x + slopeX * (position - meanPosition),
    y: centroid.y + slopeY * (position - meanPosition),
  }));
};

/** Locates the largest fish. The position map ties the endpoints to that fish when there are several. */
export const locateFish = (maps: FishMaps): FishLocation | null => {
  const region = findLargestRegion(maps.mask);
  if (region.length < MIN_REGION_PIXEL_COUNT) {
    return null;
  }
  const [snoutPrior, tailPrior] = extrapolateEndpoints(region, maps.position);
  const priorLength = Math.max(
    getDistance(snoutPrior, tailPrior),
    MIN_LENGTH_PX,
  );
  const priorDeviation = ENDPOINT_PRIOR_DEVIATION * priorLength;
  const snout = findPeak(maps.snoutHeatmap, snoutPrior, priorDeviation);
  const tail = findPeak(maps.tailHeatmap, tailPrior, priorDeviation);
  return getDistance(snout.point, tail.point) < MIN_LENGTH_PX
    ? null
    : {maps, region, snout, tail};
};
