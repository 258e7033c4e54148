import {refineEndpoint} from './endpoint';

const FISH_LENGTH = 500;
const MASK_DILATION = 5.5;
const TAIL = {x: 300, y: 200};

/** Refines a tail whose heatmap peaks at TAIL, and whose tip is tipDistance pixels past it. */
const getTailShift = async (tipDistance: number) => {
  const predictMaps = async view => {
    const {width, height, centre, scale} = view;
    const createMap = (getValue: (x: number, y: number) => number) => ({
      width,
      height,
      values: Float32Array.from({length: width * height}, (_, index) =>
        getValue(
          centre.x + ((index % width) - (width - 1) / 2) * scale - TAIL.x,
          centre.y +
            (Math.floor(index / width) - (height - 1) / 2) * scale -
            TAIL.y,
        ),
      ),
    });
    return {
      view,
      mask: createMap(
        x => 1 / (1 + Math.exp(x - tipDistance - MASK_DILATION * scale)),
      ),
      tailHeatmap: createMap((x, y) => Math.exp(-(x ** 2 + y ** 2) / 50)),
    };
  };
  const {x} = await refineEndpoint(predictMaps, {
    end: 'tail',
    point: TAIL,
    outward: {x: 1, y: 0},
    fishLength: FISH_LENGTH,
  });
  return x - TAIL.x;
};

test('moves an endpoint level with the tip of the mask', async () => {
  expect(await getTailShift(3)).toBeCloseTo(3, 1);
});

test('moves an endpoint by at most 0.8% of the length', async () => {
  expect(await getTailShift(15)).toBeCloseTo(0.008 * FISH_LENGTH);
});

test('keeps an endpoint when the mask has missed the whole caudal fin', async () => {
  expect(await getTailShift(-100)).toBeCloseTo(0);
});
