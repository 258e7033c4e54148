import {type InferenceSession, Tensor} from 'onnxruntime-node';
import {renderView} from '../fish/view';
import {getDirection, getDistance, interpolatePoint} from '../geometry';
import type {FishDetection, RgbImage} from '../types';

// These match the training crops in training/species/crops.py.
const INPUT_SIZE = {width: 353, height: 161};
const INPUT_FISH_LENGTH_PX = 340;

/** Returns the unit-length embedding of a level crop of the fish. */
export const computeEmbedding = async (
  session: InferenceSession,
  image: RgbImage,
  {snout, tail}: FishDetection,
): Promise<number[]> => {
  const pixels = renderView(image, {
    centre: interpolatePoint(snout, tail, 0.5),
    direction: getDirection(snout, tail),
    scale: getDistance(snout, tail) / INPUT_FISH_LENGTH_PX,
    ...INPUT_SIZE,
  });
  const {embedding} = await session.run({
    image: new Tensor('float32', pixels, [
      INPUT_SIZE.height,
      INPUT_SIZE.width,
      3,
    ]),
  });
  return Array.from(embedding.data as Float32Array);
};
