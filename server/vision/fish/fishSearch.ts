import {getDirection, getDistance, interpolatePoint} from '../geometry';
import type {RgbImage} from '../types';
import {
  type FishLocation,
  getConfidence,
  getImageEndpoints,
  isPeakVisible,
  locateFish,
} from './fishLocation';
import type {PredictMaps} from './fishNetwork';
import type {View} from './view';

/** The network was trained on frames of this size, and misses fish in larger ones. */
const FRAME_SIZE_PX = 193;
/** Tried in order, until the crops confirm a fish. A window's side is a fraction of the photo's long side. */
const SEARCH_STAGES = [
  {windowSide: 1, centres: [0.5]},
  // A small or distant fish.
  {windowSide: 0.5, centres: [0.25, 0.5, 0.75]},
  // A fish that overflows the photo.
  {windowSide: 1.6, centres: [0.5]},
];
const CROP_SIZE = {width: 289, height: 193};
const CROP_FISH_LENGTH_PX = 240;
const MIN_CROP_PASS_COUNT = 2;
const MAX_CROP_PASS_COUNT = 4;
/** In fish lengths. A crop is aligned once the endpoints move less than this in it. */
const MAX_ALIGNED_SHIFT = 0.02;
const MIN_CONFIDENCE = 0.9;

type ImageSize = Pick<RgbImage, 'width' | 'height'>;

const listFrameViews = (
  {width, height}: ImageSize,
  {windowSide, centres}: (typeof SEARCH_STAGES)[number],
): View[] =>
  centres.flatMap(y =>
    centres.map(x => ({
      centre: {x: x * (width - 1), y: y * (height - 1)},
      direction: {x: 1, y: 0},
      scale: (windowSide * Math.max(width, height)) / FRAME_SIZE_PX,
      width: FRAME_SIZE_PX,
      height: FRAME_SIZE_PX,
    })),
  );

const scoreCandidate = (location: FishLocation): number =>
  getConfidence(location) * location.snout.score * location.tail.score;

const findBestCandidate = async (
  views: View[],
  predictMaps: PredictMaps,
): Promise<FishLocation | undefined> => {
  const candidates: FishLocation[] = [];
  for (const view of views) {
    const location = locateFish(await predictMaps(view));
    if (location) {
      candidates.push(location);
    }
  }
  return candidates
    .sort((left, right) => scoreCandidate(right) - scoreCandidate(left))
    .at(0);
};

/** Returns the view in which the fish lies level, with its snout on the left. */
const getCropView = (location: FishLocation): View => {
  const {snout, tail} = getImageEndpoints(location);
  return {
    centre: interpolatePoint(snout, tail, 0.5),
    direction: getDirection(snout, tail),
    scale: getDistance(snout, tail) / CROP_FISH_LENGTH_PX,
    ...CROP_SIZE,
  };
};

/** Returns the larger of the two endpoints' displacements, in fish lengths. */
const getEndpointShift = (from: FishLocation, to: FishLocation): number => {
  const previous = getImageEndpoints(from);
  const {snout, tail} = getImageEndpoints(to);
  return (
    Math.max(
      getDistance(previous.snout, snout),
      getDistance(previous.tail, tail),
    ) / getDistance(snout, tail)
  );
};

/** Locates the fish again in a crop that is aligned with it, until its endpoints converge. */
const alignWithFish = async (
  candidate: FishLocation,
  predictMaps: PredictMaps,
): Promise<FishLocation | null> => {
  let location = candidate;
  for (let passCount = 1; passCount <= MAX_CROP_PASS_COUNT; passCount++) {
    const cropLocation = locateFish(await predictMaps(getCropView(location)));
    if (!cropLocation) {
      return null;
    }
    const shift = getEndpointShift(location, cropLocation);
    location = cropLocation;
    if (passCount >= MIN_CROP_PASS_COUNT && shift < MAX_ALIGNED_SHIFT) {
      break;
    }
  }
  return location;
};

const isFish = (location: FishLocation): boolean =>
  getConfidence(location) >= MIN_CONFIDENCE &&
  [location.snout, location.tail].some(isPeakVisible);

/** Resolves to the most prominent fish, as seen in an aligned crop, or to null if there is none. */
export const searchForFish = async (
  imageSize: ImageSize,
  predictMaps: PredictMaps,
): Promise<FishLocation | null> => {
  for (const stage of SEARCH_STAGES) {
    const candidate = await findBestCandidate(
      listFrameViews(imageSize, stage),
      predictMaps,
    );
    const location = candidate && (await alignWithFish(candidate, predictMaps));
    if (location && isFish(location)) {
      return location;
    }
  }
  return null;
};
