import {createCoordinateImage} from '../../../dev/samples/coordinateImage';
import {renderView, toImagePoint, type View} from './view';

const coordinateImage = createCoordinateImage(200, 200);

const createView = (overrides: Partial<View>): View => ({
  centre: {x: 90.5, y: 110.25},
  direction: {x: 0.6, y: -0.8},
  scale: 1,
  width: 9,
  height: 5,
  ...overrides,
});

describe('renderView', () => {
  it.each([0.5, 1, 3, 7.3])(
    'samples where toImagePoint says at scale %d',
    scale => {
      const view = createView({scale});
      const expected = toImagePoint(view, {x: 7, y: 1});

      const [red, green] = renderView(coordinateImage, view).slice(
        (view.width + 7) * 3,
      );

      expect(red).toBeCloseTo(expected.x);
      expect(green).toBeCloseTo(expected.y);
    },
  );

  it('is gray outside the image', () => {
    const pixels = renderView(
      coordinateImage,
      createView({centre: {x: -50, y: 20}}),
    );

    expect(new Set(pixels)).toEqual(new Set([128]));
  });
});
