import {getMean} from '../statistics';
import type {Point} from '../types';

export const MASK_THRESHOLD = 0.5;

/** Row-major values, with pixel centres at integers. */
export interface ScalarMap {
  values: Float32Array;
  width: number;
  height: number;
}

/** Returns 0 outside the map. */
export const getValue = (
  {values, width, height}: ScalarMap,
  x: number,
  y: number,
): number =>
  x >= 0 && y >= 0 && x < width && y < height ? values[y * width + x] : 0;

export const getRegionMean = (map: ScalarMap, region: Point[]): number =>
  getMean(region.map(({x, y}) => getValue(map, x, y)));

export const interpolateValue = (map: ScalarMap, {x, y}: Point): number => {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const interpolateRow = (rowIndex: number) =>
    getValue(map, column, rowIndex) * (column + 1 - x) +
    getValue(map, column + 1, rowIndex) * (x - column);
  return (
    interpolateRow(row) * (row + 1 - y) + interpolateRow(row + 1) * (y - row)
  );
};

/** Returns the pixels of the largest 4-connected region above MASK_THRESHOLD. */
export const findLargestRegion = (mask: ScalarMap): Point[] => {
  const unvisited = {...mask, values: mask.values.slice()};
  const visitPixel = (region: Point[], x: number, y: number) => {
    if (getValue(unvisited, x, y) > MASK_THRESHOLD) {
      unvisited.values[y * mask.width + x] = 0;
      region.push({x, y});
    }
  };

  const fillRegion = (seedX: number, seedY: number): Point[] => {
    const region: Point[] = [];
    visitPixel(region, seedX, seedY);
    // The region is its own queue: the loop reaches the pixels that it appends.
    for (const {x, y} of region) {
      visitPixel(region, x - 1, y);
      visitPixel(region, x + 1, y);
      visitPixel(region, x, y - 1);
      visitPixel(region, x, y + 1);
    }
    return region;
  };

  let largestRegion: Point[] = [];
  for (let y = 0; y < mask.height; y++) {
    for (let x = 0; x < mask.width; x++) {
      if (getValue(unvisited, x, y) <= MASK_THRESHOLD) {
        continue;
      }
      const region = fillRegion(x, y);
      if (region.length > largestRegion.length) {
        largestRegion = region;
      }
    }
  }
  return largestRegion;
};
