import type {Sharp} from 'sharp';
import {clampValue} from '../statistics';
import type {Point} from '../types';

export interface GrayImage {
  data: Uint8Array;
  width: number;
  height: number;
}

export const toGrayImage = async (pipeline: Sharp): Promise<GrayImage> => {
  const {data, info} = await pipeline
    .toColourspace('b-w')
    .raw()
    .toBuffer({resolveWithObject: true});
  return {data, width: info.width, height: info.height};
};

/** Interpolates bilinearly. Pixel centres are at integers, and the border repeats outward. */
export const sampleGray = (
  {data, width, height}: GrayImage,
  point: Point,
): number => {
  const x = clampValue(point.x, 0, width - 1);
  const y = clampValue(point.y, 0, height - 1);
  const left = Math.floor(x);
  const right = Math.ceil(x);
  const topRow = Math.floor(y) * width;
  const bottomRow = Math.ceil(y) * width;
  const top =
    data[topRow + left] +
    (data[topRow + right] - data[topRow + left]) * (x - left);
  const bottom =
    data[bottomRow + left] +
    (data[bottomRow + right] - data[bottomRow + left]) * (x - left);
  return top + (bottom - top) * (y - Math.floor(y));
};
