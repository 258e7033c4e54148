import {type InferenceSession, Tensor} from 'onnxruntime-node';
import type {ScalarMap} from './scalarMap';
import type {View} from './view';

const OUTPUT_STRIDE = 2;

/** The network's output for one view. Every value is from 0 to 1. */
export interface FishMaps {
  /** Locates the maps' pixels in the image. */
  view: View;
  /** The body and the caudal fin, including what fingers cover. */
  mask: ScalarMap;
  snoutHeatmap: ScalarMap;
  tailHeatmap: ScalarMap;
  /** Inside the mask, 0 at the snout and 1 at the tail. */
  position: ScalarMap;
  /** Inside the mask of a level fish, the probability that its back is up. */
  upright: ScalarMap;
}

export type PredictMaps = (view: View) => Promise<FishMaps>;

/** The view's width and height must be of the form 32n + 1. */
export const runFishNetwork = async (
  session: InferenceSession,
  view: View,
  pixels: Float32Array,
): Promise<FishMaps> => {
  const outputs = await session.run({
    image: new Tensor('float32', pixels, [view.height, view.width, 3]),
  });
  const [height, width] = outputs.mask.dims;
  const readMap = (name: string): ScalarMap => ({
    values: outputs[name].data as Float32Array,
    width,
    height,
  });
  return {
    view: {...view, scale: view.scale * OUTPUT_STRIDE, width, height},
    mask: readMap('mask'),
    snoutHeatmap: readMap('snout'),
    tailHeatmap: readMap('tail'),
    position: readMap('position'),
    upright: readMap('upright'),
  };
};
