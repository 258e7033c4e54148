import {writeFile} from 'node:fs/promises';
import {
  MARKER_SPECIFICATIONS,
  type MarkerModel,
} from '@tailspan/core/markers/markerModels';
import sharp, {type Sharp} from 'sharp';
import {getSamplePath} from '../../dev/samples/samplePath';
import {SAMPLES, VIDEO_SAMPLE} from '../../dev/samples/samples';
import {createTemporaryDirectory} from '../../dev/samples/temporaryDirectory';
import {MEDIA_VARIANTS} from '../../dev/samples/variants';
import {compareFingerprints} from './fingerprintDistance';
import type {Measurement} from './measurer';
import {createMeasurerPool} from './measurerPool';
import {getMean} from './statistics';

const BASS_PATH = getSamplePath('bass-ball40.jpg');

const measurer = createMeasurerPool({workerCount: 1, threadCount: 2});
const directory = createTemporaryDirectory();
let bass: Measurement;

const measureFile = (filePath: string, markerModel: MarkerModel = 'ball40') =>
  measurer.measure({
    filePath,
    markerModel,
    markerSizeMm: MARKER_SPECIFICATIONS[markerModel].knownSizeMm,
  }) as Promise<Measurement>;

const measurePhoto = async (photo: Sharp) => {
  const filePath = directory.getPath('edited.jpg');
  await photo.toFile(filePath);
  return measureFile(filePath);
};

/** The mean difference in levels between two pictures at 16 px, which a wrong turn or colour space raises. */
const getPictureDifference = async (left: Sharp, right: Sharp) => {
  const [leftLevels, rightLevels] = await Promise.all(
    [left, right].map(picture =>
      picture.resize(16, 16, {fit: 'fill'}).raw().toBuffer(),
    ),
  );
  return getMean(
    [...leftLevels].map((level, index) => Math.abs(level - rightLevels[index])),
  );
};

beforeAll(async () => {
  bass = await measureFile(BASS_PATH);
});

afterAll(async () => {
  await measurer.close();
  directory.remove();
});

test.each([...SAMPLES.filter(({marker}) => marker), VIDEO_SAMPLE])(
  'measures $fileName within its stated tolerance, which is under 4%',
  async ({fileName, marker, lengthMm}) => {
    const result = await measureFile(getSamplePath(fileName), marker!);

    expect(Math.abs(result.lengthMm - lengthMm)).toBeLessThanOrEqual(
      result.toleranceMm,
    );
    expect(result.toleranceMm).toBeLessThan(0.04 * lengthMm);
  },
);

test('measures the depth without the fins', () => {
  const expectedDepthMm = 0.28 * 480;

  expect(Math.abs(bass.depthMm / expectedDepthMm - 1)).toBeLessThan(0.05);
});

test('names the three most probable species', () => {
  expect(bass.species).toHaveLength(3);
  expect(bass.species[0].code).toBe('largemouth-bass');
});

describe('failures', () => {
  test.each(['bar', 'ball40', 'ball67'] as const)(
    'finds no %s beside a fish alone',
    async model => {
      expect(
        await measureFile(getSamplePath('bass-no-marker.jpg'), model),
      ).toEqual({status: 'failed', failReason: 'marker_not_found'});
    },
  );

  test.each([
    ['fish_not_found', {left: 700, top: 1020, width: 900, height: 500}],
    ['fish_not_in_frame', {left: 0, top: 200, width: 1560, height: 1200}],
  ])('fails a cropped photo with %s', async (failReason, region) => {
    expect(await measurePhoto(sharp(BASS_PATH).extract(region))).toEqual({
      status: 'failed',
      failReason,
    });
  });

  test('fails a damaged file without rejecting', async () => {
    const filePath = directory.getPath('damaged.jpg');
    await writeFile(filePath, Buffer.from('ffd8ff00', 'hex'));

    expect(await measureFile(filePath)).toEqual({
      status: 'failed',
      failReason: 'unreadable_media',
    });
  });
});

describe.each(MEDIA_VARIANTS)(
  'the same scene as $fileName',
  ({fileName, write}) => {
    let result: Measurement;

    beforeAll(async () => {
      await write(BASS_PATH, directory.getPath(fileName));
      result = await measureFile(directory.getPath(fileName));
    });

    test('has the same length within 0.5%', () => {
      expect(Math.abs(result.lengthMm / bass.lengthMm - 1)).toBeLessThan(0.005);
    });

    test('gives an upright picture in the same colours', async () => {
      const expected = sharp(BASS_PATH).rotate(
        fileName === 'portrait.jpg' ? 90 : 0,
      );

      expect(
        await getPictureDifference(sharp(result.images.picture), expected),
      ).toBeLessThan(3);
    });
  },
);

describe('images', () => {
  test("carry none of the original's metadata", async () => {
    const {images} = await measurePhoto(
      sharp(BASS_PATH).withExif({
        IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '44/1 30/1 0/1'},
      }),
    );

    for (const image of [images.picture, images.overlay, images.thumbnail]) {
      const {format, exif, xmp, iptc} = await sharp(image).metadata();
      expect({format, exif, xmp, iptc}).toEqual({format: 'jpeg'});
    }
  });

  test("the overlay has a yellow line on the geometry's midline", async () => {
    const {x, y} = bass.geometry.midline[5];

    const [red, , blue] = await sharp(bass.images.overlay)
      .extract({left: x, top: y, width: 1, height: 1})
      .raw()
      .toBuffer();

    expect(red - blue).toBeGreaterThan(120);
  });
});

describe('fingerprints', () => {
  const compareWithBass = async (photo: Sharp) =>
    compareFingerprints(
      bass.fingerprint,
      (await measurePhoto(photo)).fingerprint,
    );

  test.each<[string, (photo: Sharp) => Sharp]>([
    ['resized and re-encoded', photo => photo.resize(1100).jpeg({quality: 50})],
    ['mirrored', photo => photo.flop()],
    ['turned', photo => photo.rotate(90)],
    ['darkened', photo => photo.linear(0.85)],
  ])('a %s copy is the same picture', async (_name, edit) => {
    expect(await compareWithBass(edit(sharp(BASS_PATH)))).toBe('same_picture');
  });

  test('a cropped copy is a look-alike', async () => {
    const region = {left: 200, top: 250, width: 1700, height: 1150};

    expect(await compareWithBass(sharp(BASS_PATH).extract(region))).toBe(
      'look_alike',
    );
  });

  const replaceFish = async (sampleName: string) => {
    const region = {left: 250, top: 380, width: 1600, height: 620};
    const input = await sharp(getSamplePath(sampleName))
      .extract(region)
      .toBuffer();
    return sharp(BASS_PATH).composite([
      {input, left: region.left, top: region.top},
    ]);
  };

  test('another fish in an otherwise identical picture is different', async () => {
    const photo = await replaceFish('pike-ball67.jpg');

    expect(await compareWithBass(photo)).toBe('different');
  });

  // Every drawn bass has the same outline, fins and shading, so two of them can be look-alikes.
  test('another bass in an otherwise identical picture is not the same picture', async () => {
    const photo = await replaceFish('bass-no-marker.jpg');

    expect(await compareWithBass(photo)).not.toBe('same_picture');
  });
});
