import {
  getDirection,
  getDistance,
  getNormal,
  interpolatePoint,
  offsetPoint,
} from './geometry';
import {sampleGray, toGrayImage} from './media/grayImage';
import {fromRgbImage} from './media/rgbImage';
import type {FishDetection, RgbImage} from './types';

// A fingerprint is two tiny grayscale grids: the whole picture, and the fish from snout to tail.
const PICTURE_GRID_SIZE = 16;
const PICTURE_CELL_COUNT = PICTURE_GRID_SIZE ** 2;
const FISH_COLUMN_COUNT = 32;
const FISH_ROW_COUNT = 10;

export const SAME_PICTURE_MAX_DISTANCE = 3;
export const LOOK_ALIKE_MAX_DISTANCE = 0.15;

export interface FingerprintDistance {
  /** The largest difference between two cells of the whole pictures, in gray levels. */
  picture: number;
  /** One minus the correlation of the two fishes' markings: 0 is identical, about 1 unrelated. */
  fish: number;
}

export type FingerprintMatch = 'same_picture' | 'look_alike' | 'different';

type FishEnds = Pick<FishDetection, 'snout' | 'tail'>;

const samplePictureGrid = async (image: RgbImage): Promise<Uint8Array> => {
  const {data} = await toGrayImage(
    fromRgbImage(image).resize(PICTURE_GRID_SIZE, PICTURE_GRID_SIZE, {
      fit: 'fill',
      kernel: 'linear',
    }),
  );
  return data;
};

const sampleFishGrid = async (
  image: RgbImage,
  {snout, tail}: FishEnds,
): Promise<Uint8Array> => {
  const cellSize = getDistance(snout, tail) / FISH_COLUMN_COUNT;
  // Three blurred pixels a cell, so that a small shift of the ends changes little.
  const reduced = await toGrayImage(
    fromRgbImage(image)
      .resize({
        width: Math.ceil((3 * image.width) / cellSize),
        withoutEnlargement: true,
      })
      .blur(1.5),
  );
  const normal = getNormal(getDirection(snout, tail));
  return Uint8Array.from(
    {length: FISH_COLUMN_COUNT * FISH_ROW_COUNT},
    (_, index) => {
      const column = index % FISH_COLUMN_COUNT;
      const row = Math.floor(index / FISH_COLUMN_COUNT);
      const {x, y} = offsetPoint(
        interpolatePoint(snout, tail, (column + 0.5) / FISH_COLUMN_COUNT),
        normal,
        (row + 0.5 - FISH_ROW_COUNT / 2) * cellSize,
      );
      return sampleGray(reduced, {
        x: ((x + 0.5) * reduced.width) / image.width - 0.5,
        y: ((y + 0.5) * reduced.height) / image.height - 0.5,
      });
    },
  );
};

export const createFingerprint = async (
  image: RgbImage,
  fish: FishEnds,
): Promise<string> =>
  Buffer.concat(
    await Promise.all([samplePictureGrid(image), sampleFishGrid(image, fish)]),
  ).toString('base64');

/** Returns a grid's cell indexes in its own order and in each of its three mirrored orders. */
const listMirroredOrders = (columnCount: number, rowCount: number) =>
  [false, true].flatMap(isFlipped => {
    const order = Array.from({length: columnCount * rowCount}, (_, index) => {
      const row = Math.floor(index / columnCount);
      return (
        (isFlipped ? rowCount - 1 - row : row) * columnCount +
        (index % columnCount)
      );
    });
    return [order, order.toReversed()];
  });

const transposeIndex = (index: number): number =>
  (index % PICTURE_GRID_SIZE) * PICTURE_GRID_SIZE +
  Math.floor(index / PICTURE_GRID_SIZE);

const FISH_ORDERS = listMirroredOrders(FISH_COLUMN_COUNT, FISH_ROW_COUNT);
const PICTURE_ORDERS = listMirroredOrders(
  PICTURE_GRID_SIZE,
  PICTURE_GRID_SIZE,
).flatMap(order => [order, order.map(transposeIndex)]);

const getLargestDifference = (
  left: Uint8Array,
  right: Uint8Array,
  order: number[],
): number => {
  let largest = 0;
  for (let index = 0; index < order.length; index++) {
    largest = Math.max(largest, Math.abs(left[index] - right[order[index]]));
  }
  return largest;
};

/** Correlates gradients along the body, since a dark back and a pale belly are common to most fish. */
const getMarkingDistance = (
  left: Uint8Array,
  right: Uint8Array,
  order: number[],
): number => {
  let squaredDifference = 0;
  // Starts above zero so that two featureless grids compare as identical.
  let energy = 1;
  for (let index = 1; index < order.length; index++) {
    if (index % FISH_COLUMN_COUNT > 0) {
      const leftGradient = left[index] - left[index - 1];
      const rightGradient = right[order[index]] - right[order[index - 1]];
      squaredDifference += (leftGradient - rightGradient) ** 2;
      energy += leftGradient ** 2 + rightGradient ** 2;
    }
  }
  return squaredDifference / energy;
};

/** Neither distance changes when a picture is mirrored or turned by a quarter. */
export const getFingerprintDistance = (
  leftFingerprint: string,
  rightFingerprint: string,
): FingerprintDistance => {
  const left = Buffer.from(leftFingerprint, 'base64');
  const right = Buffer.from(rightFingerprint, 'base64');
  const leftFish = left.subarray(PICTURE_CELL_COUNT);
  const rightFish = right.subarray(PICTURE_CELL_COUNT);
  return {
    picture: Math.min(
      ...PICTURE_ORDERS.map(order => getLargestDifference(left, right, order)),
    ),
    fish: Math.min(
      ...FISH_ORDERS.map(order =>
        getMarkingDistance(leftFish, rightFish, order),
      ),
    ),
  };
};

/**
 * 'same_picture' is a re-encoded, resized, mirrored or turned copy.
 * 'look_alike' is a cropped or retouched copy, or a second shot of one pose.
 */
export const compareFingerprints = (
  leftFingerprint: string,
  rightFingerprint: string,
): FingerprintMatch => {
  const distance = getFingerprintDistance(leftFingerprint, rightFingerprint);
  if (distance.picture <= SAME_PICTURE_MAX_DISTANCE) {
    return 'same_picture';
  }
  return distance.fish <= LOOK_ALIKE_MAX_DISTANCE ? 'look_alike' : 'different';
};
