import {interpolatePoint, offsetPoint} from '../geometry';
import type {Point} from '../types';
import {findPeak} from './fishLocation';
import type {PredictMaps} from './fishNetwork';
import type {FishEnd} from './midline';
import {findLargestRegion, getValue, type ScalarMap} from './scalarMap';
import {toImagePoint} from './view';

const VIEW_SIZE = {width: 161, height: 225};
const VIEW_FISH_LENGTH_PX = 500;
/** Lower than elsewhere, because the mask fades where a tip is thinner than its pixels. */
const TIP_THRESHOLD = 0.3;

// These are in fish lengths.
const VIEW_INSET = 0.07;
const PRIOR_DEVIATION = 0.14;
/** A tip further from the heatmaps' peak belongs to a drooping fin, or not to the fish. */
const MAX_TIP_CORRECTION = 0.008;
/** A mask that ends further short of the peak has missed this end, and says nothing of its tip. */
const MAX_TIP_SHORTFALL = 0.04;

/** In image pixels. */
interface EndpointEstimate {
  end: FishEnd;
  point: Point;
  /** The unit vector in which this end points. */
  outward: Point;
  fishLength: number;
}

/** Returns the largest value of sign * x on the edge of the mask, to a fraction of a pixel. */
const measureExtent = (mask: ScalarMap, sign: 1 | -1): number =>
  findLargestRegion(mask, TIP_THRESHOLD).reduce((extent, {x, y}) => {
    const inside = getValue(mask, x, y);
    const outside = getValue(mask, x + sign, y);
    return outside > TIP_THRESHOLD
      ? extent
      : Math.max(
          extent,
          sign * x + (inside - TIP_THRESHOLD) / (inside - outside),
        );
  }, -Infinity);

/** The distance and the result are in fish lengths, outward from the heatmaps' peak. */
const getTipCorrection = (tipDistance: number): number =>
  tipDistance < -MAX_TIP_SHORTFALL
    ? 0
    : Math.min(Math.max(tipDistance, -MAX_TIP_CORRECTION), MAX_TIP_CORRECTION);

/** Magnifies one end of the fish and moves its endpoint level with the outermost tip, as a measuring board would. */
export const refineEndpoint = async (
  predictMaps: PredictMaps,
  {end, point, outward, fishLength}: EndpointEstimate,
): Promise<Point> => {
  // The network expects the snout on the left and the tail on the right.
  const sign = end === 'snout' ? -1 : 1;
  const {view, mask, snoutHeatmap, tailHeatmap} = await predictMaps({
    centre: offsetPoint(point, outward, -VIEW_INSET * fishLength),
    direction: {x: sign * outward.x, y: sign * outward.y},
    scale: fishLength / VIEW_FISH_LENGTH_PX,
    ...VIEW_SIZE,
  });
  const mapFishLength = fishLength / view.scale;
  const estimate = {
    x: (view.width - 1) / 2 + sign * VIEW_INSET * mapFishLength,
    y: (view.height - 1) / 2,
  };
  const heatmap = end === 'snout' ? snoutHeatmap : tailHeatmap;
  const peak = findPeak(
    heatmap,
    estimate,
    PRIOR_DEVIATION * mapFishLength,
  ).point;
  const mean = interpolatePoint(estimate, peak, 0.5);
  const tipDistance = measureExtent(mask, sign) - sign * mean.x;
  const correction =
    getTipCorrection(tipDistance / mapFishLength) * mapFishLength;
  return toImagePoint(view, {x: mean.x + sign * correction, y: mean.y});
};
