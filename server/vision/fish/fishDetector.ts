import {getDirection, getDistance, interpolatePoint} from '../geometry';
import {openInferenceSession} from '../modelWeights';
import {getMean} from '../statistics';
import type {FishDetection, InferenceOptions, Point, RgbImage} from '../types';
import {isFishCutOff} from './cutOff';
import {findDepthLine} from './depthLine';
import {refineEndpoint} from './endpoint';
import {type FishLocation, isPeakVisible, locateFish} from './fishLocation';
import {type PredictMaps, runFishNetwork} from './fishNetwork';
import {type FishEnd, fitMidline, getEndDirection} from './midline';
import {getValue} from './scalarMap';
import {toImagePoint, type View} from './view';

const WEIGHTS_FILE_NAME = 'fish.onnx';
/** Tried in order; the second finds a fish that spans under a quarter of the frame. */
const FRAME_LONG_SIDES_PX = [256, 448];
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

const getConfidence = ({maps, region}: FishLocation): number =>
  getMean(region.map(({x, y}) => getValue(maps.mask, x, y)));

const isFish = (location: FishLocation): boolean =>
  getConfidence(location) >= MIN_CONFIDENCE &&
  [location.snout, location.tail].some(isPeakVisible);

const measureFish = async (
  {maps, region, snout, tail}: FishLocation,
  predictMaps: PredictMaps,
): Promise<Omit<FishDetection, 'isCutOff' | 'confidence'>> => {
  const toImage = (point: Point) => toImagePoint(maps.view, point);
  const mapMidline = fitMidline(region, snout.point, tail.point);
  const [depthStart, depthEnd] = findDepthLine(maps.mask, mapMidline);

  const imageRegion = region.map(toImage);
  const endpoints = {snout: toImage(snout.point), tail: toImage(tail.point)};
  const refineEnd = (end: FishEnd) =>
    refineEndpoint(predictMaps, {
      end,
      point: endpoints[end],
      outward: getEndDirection(imageRegion, endpoints, end),
      fishLength: getDistance(endpoints.snout, endpoints.tail),
    });
  const refinedSnout = await refineEnd('snout');
  const refinedTail = await refineEnd('tail');
  return {
    snout: refinedSnout,
    tail: refinedTail,
    midline: fitMidline(imageRegion, refinedSnout, refinedTail),
    depthLine: [toImage(depthStart), toImage(depthEnd)],
  };
};

/** Locates a fish in the whole frame, then again in crops that are aligned with it. */
const searchFrame = async (
  frameView: View,
  predictMaps: PredictMaps,
): Promise<FishLocation | null> => {
  let location = locateFish(await predictMaps(frameView));
  for (let pass = 0; location && pass < CROP_PASS_COUNT; pass++) {
    location = locateFish(await predictMaps(getCropView(location)));
  }
  return location;
};

export const detectFish = async (
  image: RgbImage,
  predictMaps: PredictMaps,
): Promise<FishDetection | null> => {
  for (const longSidePx of FRAME_LONG_SIDES_PX) {
    const location = await searchFrame(
      getFrameView(image, longSidePx),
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
