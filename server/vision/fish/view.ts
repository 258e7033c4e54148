import {getNormal, offsetPoint} from '../geometry';
import type {Point, RgbImage} from '../types';

/** The network was trained with this gray outside the photo. */
const BORDER_VALUE = 128;

// Looking up a global for every sample is many times slower inside Jest's sandbox.
const {floor} = Math;

/** A rotated and scaled rectangle of an image. */
export interface View {
  /** In image pixels. */
  centre: Point;
  /** The unit vector of the view's x axis in the image. */
  direction: Point;
  /** Image pixels per view pixel. */
  scale: number;
  width: number;
  height: number;
}

export const toImagePoint = (view: View, {x, y}: Point): Point => {
  const along = (x - (view.width - 1) / 2) * view.scale;
  const across = (y - (view.height - 1) / 2) * view.scale;
  const pointOnAxis = offsetPoint(view.centre, view.direction, along);
  return offsetPoint(pointOnAxis, getNormal(view.direction), across);
};

/** Adds the bilinearly interpolated color at start + n * step to pixel n of the row. */
const accumulateRow = (
  {data, width, height}: RgbImage,
  start: Point,
  step: Point,
  row: Float32Array,
) => {
  const stride = width * 3;
  for (let column = 0; column * 3 < row.length; column++) {
    const x = start.x + column * step.x;
    const y = start.y + column * step.y;
    const isInside = x >= 0 && y >= 0 && x < width - 1 && y < height - 1;
    const rightWeight = x - floor(x);
    const bottomWeight = y - floor(y);
    const pixelIndex = floor(y) * stride + floor(x) * 3;
    for (let channel = 0; channel < 3; channel++) {
      let value = BORDER_VALUE;
      if (isInside) {
        const topIndex = pixelIndex + channel;
        const bottomIndex = topIndex + stride;
        const top =
          data[topIndex] + (data[topIndex + 3] - data[topIndex]) * rightWeight;
        const bottom =
          data[bottomIndex] +
          (data[bottomIndex + 3] - data[bottomIndex]) * rightWeight;
        value = top + (bottom - top) * bottomWeight;
      }
      row[column * 3 + channel] += value;
    }
  }
};

/** Returns the view's interleaved RGB pixels, supersampled so that a reduction does not alias. */
export const renderView = (image: RgbImage, view: View): Float32Array => {
  const {direction, scale, width, height} = view;
  const samplesPerSide = Math.ceil(scale / 2);
  const sampleCount = samplesPerSide ** 2;
  const sampleOffsets = Array.from({length: sampleCount}, (_, index) => ({
    x: ((index % samplesPerSide) + 0.5) / samplesPerSide - 0.5,
    y: (floor(index / samplesPerSide) + 0.5) / samplesPerSide - 0.5,
  }));
  const step = {x: direction.x * scale, y: direction.y * scale};
  const pixels = new Float32Array(width * height * 3);
  for (let y = 0; y < height; y++) {
    const row = pixels.subarray(y * width * 3, (y + 1) * width * 3);
    for (const offset of sampleOffsets) {
      const start = toImagePoint(view, {x: offset.x, y: y + offset.y});
      accumulateRow(image, start, step, row);
    }
  }
  for (let index = 0; index < pixels.length; index++) {
    pixels[index] /= sampleCount;
  }
  return pixels;
};
