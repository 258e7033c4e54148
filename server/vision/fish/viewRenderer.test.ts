import {createCoordinateImage} from '../../../dev/samples/coordinateImage';
import {renderView} from './view';
import {createViewRenderer} from './viewRenderer';

/** Neither side is a multiple of the reduction factor. */
const coordinateImage = createCoordinateImage(253, 202);

test.each([3, 4, 9.5])(
  'samples within 0.6 px of the full-size image at scale %d',
  async scale => {
    const view = {
      centre: {x: 190.5, y: 140.25},
      direction: {x: 0.6, y: -0.8},
      scale,
      width: 7,
      height: 5,
    };
    const expectedPixels = renderView(coordinateImage, view);

    const pixels = (await createViewRenderer(coordinateImage))(view);

    const errors = pixels.map((value, index) =>
      Math.abs(value - expectedPixels[index]),
    );
    expect(Math.max(...errors)).toBeLessThan(0.6);
  },
);
