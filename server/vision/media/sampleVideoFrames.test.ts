import {createTemporaryDirectory} from '../../../dev/samples/temporaryDirectory';
import {runFfmpeg} from '../../../dev/samples/variants';
import {probeVideo} from './probeVideo';
import {sampleVideoFrames} from './sampleVideoFrames';

const LEVELS_PER_SECOND = 25;

const directory = createTemporaryDirectory();
afterAll(directory.remove);

test.each([
  ['a keyframe each second', 10],
  ['one keyframe', 1000],
])(
  'spreads five frames over a video with %s',
  async (_name, keyframeInterval) => {
    const filePath = directory.getPath('clock.mp4');
    // Each frame's gray level tells its time.
    await runFfmpeg([
      ...[
        '-f',
        'lavfi',
        '-i',
        `color=size=64x48:rate=10:duration=10,format=gray,geq=T*${LEVELS_PER_SECOND}`,
      ],
      ...['-g', String(keyframeInterval), '-sc_threshold', '0'],
      ...['-pix_fmt', 'yuv420p', filePath],
    ]);

    const frames = await sampleVideoFrames(
      filePath,
      await probeVideo(filePath),
    );

    const intervalIndexes = frames.map(({data}) =>
      Math.round(data[0] / LEVELS_PER_SECOND / 2),
    );
    expect(intervalIndexes).toEqual([0, 1, 2, 3, 4]);
  },
);
