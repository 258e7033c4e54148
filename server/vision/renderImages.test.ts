import sharp from 'sharp';
import {sampleColor, toRgbImage} from './media/rgbImage';
import {renderOverlay} from './renderImages';

const blackImage = {
  width: 800,
  height: 600,
  data: new Uint8Array(800 * 600 * 3),
};

const drawOverlay = async fish =>
  toRgbImage(
    sharp(await renderOverlay({image: blackImage, marker: null, fish})),
  );

test('leaves the picture unchanged when nothing was found', async () => {
  const overlay = await drawOverlay(null);

  expect(new Set(overlay.data)).toEqual(new Set([0]));
});

test('draws a midline that extends past the border at its own coordinates', async () => {
  const overlay = await drawOverlay({
    midline: [
      {x: -100, y: 400},
      {x: 900, y: 400},
    ],
    depthLine: [
      {x: 300, y: 350},
      {x: 300, y: 450},
    ],
  });

  const [red] = sampleColor(overlay, {x: 799, y: 400});
  expect(red).toBeGreaterThan(150);
});
