import {Matrix} from 'ml-matrix';
import {
  FISH_HASH_BIT_COUNT,
  PICTURE_HASH_BIT_COUNT,
} from './fingerprintDistance';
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

const PICTURE_GRID_SIZE = 64;
const FISH_COLUMN_COUNT = 96;
const FISH_ROW_COUNT = 32;

/** How many vertical frequencies each hash uses. */
const HASH_ROW_COUNT = 16;

type FishEnds = Pick<FishDetection, 'snout' | 'tail'>;

const createCosineBasis = (frequencyCount: number, size: number): Matrix =>
  new Matrix(
    Array.from({length: frequencyCount}, (_row, frequency) =>
      Array.from({length: size}, (_column, index) =>
        Math.cos((Math.PI * (frequency + 1) * (index + 0.5)) / size),
      ),
    ),
  );

/**
 * Each bit tells which of two neighbouring DCT coefficients is larger in magnitude.
 * Mirroring changes only their signs, and brightness and contrast change neither's rank.
 */
const hashGrid = (grid: Matrix, bitCount: number): string => {
  const bits = createCosineBasis(HASH_ROW_COUNT, grid.rows)
    .mmul(grid)
    .mmul(
      createCosineBasis(
        bitCount / HASH_ROW_COUNT + 1,
        grid.columns,
      ).transpose(),
    )
    .abs()
    .to2DArray()
    .flatMap(row =>
      row.slice(1).map((value, index) => Number(value > row[index])),
    );
  return BigInt(`0b${bits.join('')}`)
    .toString(16)
    .padStart(bitCount / 4, '0');
};

const samplePictureGrid = async (image: RgbImage): Promise<Matrix> => {
  const {data} = await toGrayImage(
    fromRgbImage(image).resize(PICTURE_GRID_SIZE, PICTURE_GRID_SIZE, {
      fit: 'fill',
    }),
  );
  const grid = Matrix.from1DArray(PICTURE_GRID_SIZE, PICTURE_GRID_SIZE, data);
  return image.height > image.width ? grid.transpose() : grid;
};

/** Samples along the line from snout to tail, so that cropping or turning the picture changes nothing. */
const sampleFishGrid = async (
  image: RgbImage,
  {snout, tail}: FishEnds,
): Promise<Matrix> => {
  const cellSize = getDistance(snout, tail) / FISH_COLUMN_COUNT;
  const reduced = await toGrayImage(
    fromRgbImage(image)
      .resize({
        width: Math.ceil((2 * image.width) / cellSize),
        withoutEnlargement: true,
      })
      .blur(1),
  );
  const normal = getNormal(getDirection(snout, tail));
  const sampleCell = (row: number, column: number): number => {
    const {x, y} = offsetPoint(
      interpolatePoint(snout, tail, (column + 0.5) / FISH_COLUMN_COUNT),
      normal,
      (row + 0.5 - FISH_ROW_COUNT / 2) * cellSize,
    );
    return sampleGray(reduced, {
      x: ((x + 0.5) * reduced.width) / image.width - 0.5,
      y: ((y + 0.5) * reduced.height) / image.height - 0.5,
    });
  };
  return new Matrix(
    Array.from({length: FISH_ROW_COUNT}, (_row, row) =>
      Array.from({length: FISH_COLUMN_COUNT}, (_column, column) =>
        sampleCell(row, column),
      ),
    ),
  );
};

export const createFingerprint = async (
  image: RgbImage,
  fish: FishEnds,
): Promise<string> => {
  const [pictureGrid, fishGrid] = await Promise.all([
    samplePictureGrid(image),
    sampleFishGrid(image, fish),
  ]);
  return (
    hashGrid(pictureGrid, PICTURE_HASH_BIT_COUNT) +
    hashGrid(fishGrid, FISH_HASH_BIT_COUNT)
  );
};
