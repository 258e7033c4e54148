import sharp from 'sharp';
import {createTemporaryDirectory} from '../../../dev/samples/temporaryDirectory';
import {MEDIA_VARIANTS} from '../../../dev/samples/variants';
import {decodePhoto} from '../media/decodePhoto';
import {probeVideo} from '../media/probeVideo';
import {sampleVideoFrames} from '../media/sampleVideoFrames';
import type {RgbImage} from '../types';
import {detectBall} from './detectBall';

const WIDTH_PX = 2048;
const DIAMETER_PX = 104;
const BALL_COLOR = [205, 222, 62];
const AMBIENT_LIGHT = 0.25;

const directory = createTemporaryDirectory();
const photoPath = directory.getPath('ball.jpg');

/** A matte sphere lit from the front, on a ground that is lighter than its rim. */
const drawShadedBall = (): string => {
  const stops = Array.from({length: 31}, (_, index) => {
    const normalAngle = (index * Math.PI) / 60;
    const light = AMBIENT_LIGHT + (1 - AMBIENT_LIGHT) * Math.cos(normalAngle);
    const color = BALL_COLOR.map(level => Math.round(level * Math.sqrt(light)));
    return `<stop offset="${Math.sin(normalAngle)}" stop-color="rgb(${color})"/>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH_PX}" height="1536">
    <radialGradient id="ball">${stops.join('')}</radialGradient>
    <rect width="100%" height="100%" fill="#ac9080"/>
    <circle cx="1030" cy="775" r="${DIAMETER_PX / 2}" fill="url(#ball)"/>
  </svg>`;
};

const measureSizeError = async (image: RgbImage): Promise<number> => {
  const ball = await detectBall(image, 'ball67', 67);
  const expectedPx = (DIAMETER_PX * image.width) / WIDTH_PX;
  return Math.abs(ball!.sizePx / expectedPx - 1);
};

beforeAll(() =>
  sharp(Buffer.from(drawShadedBall()))
    .blur(0.8)
    .jpeg({quality: 90})
    .toFile(photoPath),
);
afterAll(directory.remove);

test('sizes a shaded ball within 0.5% in a photo', async () => {
  const image = await decodePhoto(photoPath);

  expect(await measureSizeError(image)).toBeLessThan(0.005);
});

test.each(MEDIA_VARIANTS.filter(({fileName}) => /\.(mp4|mov)$/.test(fileName)))(
  'sizes a shaded ball within 0.5% in $fileName',
  async ({fileName, write}) => {
    const videoPath = directory.getPath(fileName);
    await write(photoPath, videoPath);

    const [frame] = await sampleVideoFrames(
      videoPath,
      await probeVideo(videoPath),
    );

    expect(await measureSizeError(frame)).toBeLessThan(0.005);
  },
);
