import sharp, {type Sharp} from 'sharp';
import {clampValue} from '../statistics';
import type {Point, RgbImage} from '../types';

export type Color = [red: number, green: number, blue: number];

export const fromRgbImage = ({data, width, height}: RgbImage): Sharp =>
  sharp(data, {raw: {width, height, channels: 3}});

export const toRgbImage = async (pipeline: Sharp): Promise<RgbImage> => {
  const {data, info} = await pipeline
    .toColourspace('srgb')
    .removeAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});
  return {data, width: info.width, height: info.height};
};

export const isInsideImage = (
  {width, height}: RgbImage,
  {x, y}: Point,
): boolean => x >= 0 && y >= 0 && x <= width - 1 && y <= height - 1;

/** Interpolates bilinearly. Pixel centres are at integers, and the border repeats outward. */
export const sampleColor = (
  {data, width, height}: RgbImage,
  point: Point,
): Color => {
  const x = clampValue(point.x, 0, width - 1);
  const y = clampValue(point.y, 0, height - 1);
  const topLeft = (Math.floor(y) * width + Math.floor(x)) * 3;
  const rightWeight = x % 1;
  const bottomWeight = y % 1;
  const rightOffset = Math.ceil(rightWeight) * 3;
  const bottomOffset = Math.ceil(bottomWeight) * width * 3;
  const sampleRow = (index: number): number =>
    data[index] + (data[index + rightOffset] - data[index]) * rightWeight;
  const sampleChannel = (index: number): number =>
    sampleRow(index) * (1 - bottomWeight) +
    sampleRow(index + bottomOffset) * bottomWeight;
  return [
    sampleChannel(topLeft),
    sampleChannel(topLeft + 1),
    sampleChannel(topLeft + 2),
  ];
};
