import sharp from 'sharp';
import {createTemporaryDirectory} from '../../../dev/samples/temporaryDirectory';
import {MEDIA_VARIANTS} from '../../../dev/samples/variants';
import {decodePhoto} from '../media/decodePhoto';
import {probeVideo} from '../media/probeVideo';
import {fromRgbImage, toRgbImage} from '../media/rgbImage';
import {sampleVideoFrames} from '../media/sampleVideoFrames';
import type {RgbImage} from '../types';
import {detectBall} from './detectBall';

const WIDTH_PX = 2048;
const DIAMETER_PX = 104;
const BALL_COLOR = [205, 222, 62];
const AMBIENT_LIGHT = 0.25;
const GROUND_LIGHTER_THAN_RIM = '#ac9080';
const GROUND_AS_LIGHT_AS_RIM = '#706060';

const directory = createTemporaryDirectory();
const photoPath = directory.getPath('ball.jpg');

/** A matte sphere lit from the front. */
const drawShadedBall = (diameterPx: number, groundColor: string): string => {
  const stops = Array.from({length: 31}, (_, index) => {
    const normalAngle = (index * Math.PI) / 60;
    const light = AMBIENT_LIGHT + (1 - AMBIENT_LIGHT) * Math.cos(normalAngle);
    const color = BALL_COLOR.map(level => Math.round(level * Math.sqrt(light)));
    return `<stop offset="${Math.sin(normalAngle)}" stop-color="rgb(${color})"/>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH_PX}" height="1536">
    <radialGradient id="ball">${stops.join('')}</radialGradient>
    <rect width="100%" height="100%" fill="${groundColor}"/>
    <circle cx="1030" cy="775" r="${diameterPx / 2}" fill="url(#ball)"/>
  </svg>`;
};

const measureSizeError = async (image: RgbImage): Promise<number> => {
  const ball = await detectBall(image, 'ball67', 67);
  const expectedPx = (DIAMETER_PX * image.width) / WIDTH_PX;
  return Math.abs(ball!.sizePx / expectedPx - 1);
};

beforeAll(() =>
  sharp(Buffer.from(drawShadedBall(DIAMETER_PX, GROUND_LIGHTER_THAN_RIM)))
    .blur(0.8)
    .jpeg({quality: 90})
    .toFile(photoPath),
);
afterAll(directory.remove);

test('sizes a shaded ball within 0.5% in a photo', async () => {
  const image = await decodePhoto(photoPath);

  expect(await measureSizeError(image)).toBeLessThan(0.005);
});

test("sizes an 80 px ball alike at a photo's and a video's resolution", async () => {
  const photo = await toRgbImage(
    sharp(Buffer.from(drawShadedBall(80, GROUND_AS_LIGHT_AS_RIM))).blur(1.2),
  );
  const frame = await toRgbImage(fromRgbImage(photo).resize(1440));

  const photoBall = (await detectBall(photo, 'ball67', 67))!;
  const frameBall = (await detectBall(frame, 'ball67', 67))!;

  const expectedPx = (photoBall.sizePx * frame.width) / photo.width;
  expect(Math.abs(frameBall.sizePx / expectedPx - 1)).toBeLessThan(0.002);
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
