import {getCentroid, interpolatePoint, offsetPoint} from '../geometry';
import {clampValue} from '../statistics';
import type {Point} from '../types';
import {findPeak} from './fishLocation';
import type {PredictMaps} from './fishNetwork';
import type {FishEnd} from './midline';
import {
  findLargestRegion,
  getValue,
  MASK_THRESHOLD,
  type ScalarMap,
} from './scalarMap';
import {toImagePoint} from './view';

const VIEW_SIZE = {width: 161, height: 225};
/** The mean of two magnifications depends less on how a tip falls on the network's pixel grid. */
const VIEW_FISH_LENGTHS_PX = [475, 525];
/**
 * In view pixels. The endpoint network learns a mask that is dilated by 6, so that a thin tip is
 * wider than its pixels, and predicts half a pixel less at a tip.
 */
const MASK_DILATION_PX = 5.5;
/** The weight of this view's heatmap peak against the crop's. */
const PEAK_WEIGHT = 0.75;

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
  findLargestRegion(mask).reduce((extent, {x, y}) => {
    const inside = getValue(mask, x, y);
    const outside = getValue(mask, x + sign, y);
    return outside > MASK_THRESHOLD
      ? extent
      : Math.max(
          extent,
          sign * x + (inside - MASK_THRESHOLD) / (inside - outside),
        );
  }, -Infinity);

/** The distance and the result are in fish lengths, outward from the heatmaps' peak. */
const getTipCorrection = (tipDistance: number): number =>
  tipDistance < -MAX_TIP_SHORTFALL
    ? 0
    : clampValue(tipDistance, -MAX_TIP_CORRECTION, MAX_TIP_CORRECTION);

const locateEndpoint = async (
  predictMaps: PredictMaps,
  {end, point, outward, fishLength}: EndpointEstimate,
  viewFishLength: number,
): Promise<Point> => {
  // The network expects the snout on the left and the tail on the right.
  const sign = end === 'snout' ? -1 : 1;
  const {view, mask, snoutHeatmap, tailHeatmap} = await predictMaps({
    centre: offsetPoint(point, outward, -VIEW_INSET * fishLength),
    direction: {x: sign * outward.x, y: sign * outward.y},
    scale: fishLength / viewFishLength,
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
  const mean = interpolatePoint(estimate, peak, PEAK_WEIGHT);
  const dilation = (MASK_DILATION_PX / viewFishLength) * mapFishLength;
  const tipDistance = measureExtent(mask, sign) - dilation - sign * mean.x;
  const correction =
    getTipCorrection(tipDistance / mapFishLength) * mapFishLength;
  return toImagePoint(view, {x: mean.x + sign * correction, y: mean.y});
};

/** Magnifies one end of the fish and moves its endpoint level with the outermost tip, as a measuring board would. */
export const refineEndpoint = async (
  predictMaps: PredictMaps,
  estimate: EndpointEstimate,
): Promise<Point> =>
  getCentroid(
    await Promise.all(
      VIEW_FISH_LENGTHS_PX.map(viewFishLength =>
        locateEndpoint(predictMaps, estimate, viewFishLength),
      ),
    ),
  );
