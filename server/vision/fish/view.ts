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

/** Adds the bilinearly interpolated color at (x, y) to the three sums from sumIndex. */
const accumulateColor = (
  {data, width, height}: RgbImage,
  x: number,
  y: number,
  sums: Float32Array,
  sumIndex: number,
) => {
  if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) {
    for (let channel = 0; channel < 3; channel++) {
      sums[sumIndex + channel] += BORDER_VALUE;
    }
    return;
  }
  const column = floor(x);
  const row = floor(y);
  for (let channel = 0; channel < 3; channel++) {
    const topIndex = (row * width + column) * 3 + channel;
    const bottomIndex = topIndex + width * 3;
    const top =
      data[topIndex] + (data[topIndex + 3] - data[topIndex]) * (x - column);
    const bottom =
      data[bottomIndex] +
      (data[bottomIndex + 3] - data[bottomIndex]) * (x - column);
    sums[sumIndex + channel] += top + (bottom - top) * (y - row);
  }
};

/** Returns the view's interleaved RGB pixels, supersampled so that a reduction does not alias. */
export const renderView = (image: RgbImage, view: View): Float32Array => {
  const {direction, scale, width, height} = view;
  const samplesPerSide = Math.ceil(scale / 2);
  const sampleCount = samplesPerSide ** 2;
  const sampleOrigins = Array.from({length: sampleCount}, (_, index) =>
    toImagePoint(view, {
      x: ((index % samplesPerSide) + 0.5) / samplesPerSide - 0.5,
      y: (floor(index / samplesPerSide) + 0.5) / samplesPerSide - 0.5,
    }),
  );
  const stepX = direction.x * scale;
  const stepY = direction.y * scale;
  const sums = new Float32Array(width * height * 3);
  for (let row = 0; row < height; row++) {
    for (const origin of sampleOrigins) {
      const startX = origin.x - row * stepY;
      const startY = origin.y + row * stepX;
      for (let column = 0; column < width; column++) {
        const x = startX + column * stepX;
        const y = startY + column * stepY;
        accumulateColor(image, x, y, sums, (row * width + column) * 3);
      }
    }
  }
  return sums.map(sum => sum / sampleCount);
};
