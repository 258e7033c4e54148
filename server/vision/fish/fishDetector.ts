import {getDirection, getDistance, interpolatePoint} from '../geometry';
import {openInferenceSession} from '../modelWeights';
import {getMean} from '../statistics';
import type {FishDetection, InferenceOptions, Point, RgbImage} from '../types';
import {estimateBend} from './bend';
import {isFishCutOff} from './cutOff';
import {findDepthLine} from './depthLine';
import {refineEndpoint} from './endpoint';
import {type FishLocation, isPeakVisible, locateFish} from './fishLocation';
import {type PredictMaps, runFishNetwork} from './fishNetwork';
import {type FishEnd, getEndDirection, traceMidline} from './midline';
import {getValue, type ScalarMap} from './scalarMap';
import {toImagePoint, type View} from './view';

const WEIGHTS_FILE_NAME = 'fish.onnx';
/** Tried in order, until the crops confirm a fish. */
const FRAME_SEARCHES = [
  {longSidePx: 256, maskThreshold: 0.5},
  // A fish that spans under a quarter of the frame, and so has a faint mask.
  {longSidePx: 544, maskThreshold: 0.1},
  // A fish that overflows the frame.
  {longSidePx: 128, maskThreshold: 0.5},
];
const CROP_SIZE = {width: 289, height: 193};
const CROP_FISH_LENGTH_PX = 240;
const CROP_PASS_COUNT = 2;
const MIN_CONFIDENCE = 0.87;

export interface FishDetector {
  /** Resolves to the largest fish in the image, or to null if there is none. */
  detectFish(image: RgbImage): Promise<FishDetection | null>;
}

const getFrameView = ({width, height}: RgbImage, longSidePx: number): View => {
  const scale = Math.max(width, height) / longSidePx;
  const toInputSize = (size: number) => Math.ceil(size / scale / 32) * 32 + 1;
  return {
    centre: {x: (width - 1) / 2, y: (height - 1) / 2},
    direction: {x: 1, y: 0},
    scale,
    width: toInputSize(width),
    height: toInputSize(height),
  };
};

/** Returns the view in which the fish lies level, with its snout on the left. */
const getCropView = ({maps, snout, tail}: FishLocation): View => {
  const snoutPoint = toImagePoint(maps.view, snout.point);
  const tailPoint = toImagePoint(maps.view, tail.point);
  return {
    centre: interpolatePoint(snoutPoint, tailPoint, 0.5),
    direction: getDirection(snoutPoint, tailPoint),
    scale: getDistance(snoutPoint, tailPoint) / CROP_FISH_LENGTH_PX,
    ...CROP_SIZE,
  };
};

const getRegionMean = (map: ScalarMap, region: Point[]): number =>
  getMean(region.map(({x, y}) => getValue(map, x, y)));

const getConfidence = ({maps, region}: FishLocation): number =>
  getRegionMean(maps.mask, region);

const isFish = (location: FishLocation): boolean =>
  getConfidence(location) >= MIN_CONFIDENCE &&
  [location.snout, location.tail].some(isPeakVisible);

const measureFish = async (
  {maps, region, snout, tail}: FishLocation,
  predictMaps: PredictMaps,
): Promise<Omit<FishDetection, 'isCutOff' | 'confidence'>> => {
  const toImage = (point: Point) => toImagePoint(maps.view, point);
  const mapEndpoints = {snout: snout.point, tail: tail.point};
  // The snout is on the left of the crop, so the normal points down.
  const backSide = getRegionMean(maps.upright, region) > 0.5 ? -1 : 1;
  const bend = estimateBend({region, ...mapEndpoints, backSide});
  const mapMidline = traceMidline(mapEndpoints, bend);
  const [depthStart, depthEnd] = findDepthLine(maps.mask, mapMidline);

  const endpoints = {snout: toImage(snout.point), tail: toImage(tail.point)};
  const refineEnd = (end: FishEnd) =>
    refineEndpoint(predictMaps, {
      end,
      point: endpoints[end],
      outward: getEndDirection(endpoints, bend, end),
      fishLength: getDistance(endpoints.snout, endpoints.tail),
    });
  const refinedEndpoints = {
    snout: await refineEnd('snout'),
    tail: await refineEnd('tail'),
  };
  return {
    ...refinedEndpoints,
    midline: traceMidline(refinedEndpoints, bend),
    depthLine: [toImage(depthStart), toImage(depthEnd)],
  };
};

/** Locates a fish in the whole frame, then again in crops that are aligned with it. */
const searchFrame = async (
  frameView: View,
  maskThreshold: number,
  predictMaps: PredictMaps,
): Promise<FishLocation | null> => {
  let location = locateFish(await predictMaps(frameView), maskThreshold);
  for (let pass = 0; location && pass < CROP_PASS_COUNT; pass++) {
    location = locateFish(await predictMaps(getCropView(location)));
  }
  return location;
};

export const detectFish = async (
  image: RgbImage,
  predictMaps: PredictMaps,
): Promise<FishDetection | null> => {
  for (const {longSidePx, maskThreshold} of FRAME_SEARCHES) {
    const location = await searchFrame(
      getFrameView(image, longSidePx),
      maskThreshold,
      predictMaps,
    );
    if (location && isFish(location)) {
      return {
        ...(await measureFish(location, predictMaps)),
        isCutOff: isFishCutOff(location, image),
        confidence: getConfidence(location),
      };
    }
  }
  return null;
};

export const loadFishDetector = async (
  options: InferenceOptions,
): Promise<FishDetector> => {
  const session = await openInferenceSession(WEIGHTS_FILE_NAME, options);
  return {
    detectFish: image =>
      detectFish(image, view => runFishNetwork(session, image, view)),
  };
};
