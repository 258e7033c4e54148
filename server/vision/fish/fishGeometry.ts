import {getDistance} from '../geometry';
import type {FishDetection, MapToPlane, Point} from '../types';
import {estimateBend} from './bend';
import {findDepthLine} from './depthLine';
import {refineEndpoint} from './endpoint';
import {type FishLocation, getImageEndpoints} from './fishLocation';
import type {PredictMaps} from './fishNetwork';
import {getMeasuringDirection} from './measuringDirection';
import {type FishEnd, getEndDirection, traceMidline} from './midline';
import {getRegionMean} from './scalarMap';
import {toImagePoint} from './view';

/** Resolves to the endpoints, the midline and the depth line of a fish in an aligned crop. */
export const measureFishGeometry = async (
  location: FishLocation,
  predictEndpointMaps: PredictMaps,
  mapToPlane: MapToPlane,
): Promise<Omit<FishDetection, 'isCutOff' | 'confidence'>> => {
  const {maps, region, snout, tail} = location;
  const toImage = (point: Point) => toImagePoint(maps.view, point);
  const body = {
    region: region.map(toImage),
    // The snout is on the left of the crop, so the normal points down.
    uprightProbability: getRegionMean(maps.upright, region),
  };
  const coarseEndpoints = getImageEndpoints(location);
  const coarseBend = estimateBend({...body, ...coarseEndpoints});
  const [depthStart, depthEnd] = findDepthLine(
    maps.mask,
    traceMidline({snout: snout.point, tail: tail.point}, coarseBend),
  );

  const refineEnd = (end: FishEnd) =>
    refineEndpoint(predictEndpointMaps, {
      end,
      point: coarseEndpoints[end],
      outward: getMeasuringDirection(
        mapToPlane,
        coarseEndpoints[end],
        getEndDirection(coarseEndpoints, coarseBend, end),
      ),
      fishLength: getDistance(coarseEndpoints.snout, coarseEndpoints.tail),
    });
  const endpoints = {
    snout: await refineEnd('snout'),
    tail: await refineEnd('tail'),
  };
  // A bend is relative to the line between the endpoints, so it changes with them.
  const bend = estimateBend({...body, ...endpoints});
  return {
    ...endpoints,
    midline: traceMidline(endpoints, bend),
    depthLine: [toImage(depthStart), toImage(depthEnd)],
  };
};
