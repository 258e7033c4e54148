import {fromRgbImage, toRgbImage} from '../media/rgbImage';
import type {RgbImage} from '../types';
import {renderView, type View} from './view';

const REDUCTION_FACTOR = 4;

type RenderView = (view: View) => Float32Array;

/** Pads the image to a multiple of REDUCTION_FACTOR, so that both axes are reduced by exactly that factor. */
const reduceImage = async (image: RgbImage): Promise<RgbImage> => {
  const width = Math.ceil(image.width / REDUCTION_FACTOR);
  const height = Math.ceil(image.height / REDUCTION_FACTOR);
  // Within one pipeline, sharp resizes before it extends.
  const paddedImage = await toRgbImage(
    fromRgbImage(image).extend({
      right: width * REDUCTION_FACTOR - image.width,
      bottom: height * REDUCTION_FACTOR - image.height,
      extendWith: 'copy',
    }),
  );
  return toRgbImage(fromRgbImage(paddedImage).resize(width, height));
};

const toReducedView = (view: View): View => ({
  ...view,
  centre: {
    x: (view.centre.x + 0.5) / REDUCTION_FACTOR - 0.5,
    y: (view.centre.y + 0.5) / REDUCTION_FACTOR - 0.5,
  },
  scale: view.scale / REDUCTION_FACTOR,
});

/** Renders coarse views from a reduced copy of the image, which takes fewer samples for each pixel. */
export const createViewRenderer = async (
  image: RgbImage,
): Promise<RenderView> => {
  const reducedImage = await reduceImage(image);
  return view =>
    view.scale < REDUCTION_FACTOR
      ? renderView(image, view)
      : renderView(reducedImage, toReducedView(view));
};
