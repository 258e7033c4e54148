import {execFile} from 'node:child_process';
import {readdirSync} from 'node:fs';
import {promisify} from 'node:util';
import {estimateWeightG} from '@tailspan/core/measuring/weight';
import sharp from 'sharp';
import {getSamplePath} from '../../dev/samples/samplePath';
import {createTemporaryDirectory} from '../../dev/samples/temporaryDirectory';

const directory = createTemporaryDirectory();
const FILE_PATHS = [
  getSamplePath('bass-ball40.jpg'),
  directory.getPath('missing.jpg'),
  getSamplePath('bass-no-marker.jpg'),
  directory.getPath('doubled.jpg'),
];
let lines: any[];

beforeAll(async () => {
  await sharp(FILE_PATHS[0]).resize(4096).toFile(FILE_PATHS[3]);
  const {stdout} = await promisify(execFile)(process.execPath, [
    ...['-r', '@swc-node/register', require.resolve('./measureCommand')],
    ...['--marker', 'ball40', '--overlay', directory.getPath('overlays')],
    ...FILE_PATHS,
  ]);
  lines = stdout
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
});

afterAll(directory.remove);

test('prints one line a file, in order, and a bad file fails only its own', () => {
  expect(lines.map(({file, failReason}) => [file, failReason])).toEqual([
    [FILE_PATHS[0], null],
    [FILE_PATHS[1], 'unreadable_media'],
    [FILE_PATHS[2], 'marker_not_found'],
    [FILE_PATHS[3], null],
  ]);
});

test("derives girth and weight with the species' own ratio", () => {
  const {lengthMm, depthMm, girthMm, weightEstG} = lines[0];

  expect(girthMm / depthMm).toBeCloseTo(2.55);
  expect(weightEstG).toBe(estimateWeightG(lengthMm, girthMm));
});

test('reports the fish and its species when there is no marker', () => {
  expect(lines[2]).toMatchObject({
    lengthMm: null,
    marker: null,
    fish: {snout: [expect.any(Number), expect.any(Number)]},
  });
  expect(lines[2].species).toHaveLength(3);
});

test('gives points and sizes in pixels of the original', () => {
  const [original, , , doubled] = lines;

  expect(doubled.marker.centre[0] / original.marker.centre[0]).toBeCloseTo(2);
  expect(doubled.marker.sizePx / original.marker.sizePx).toBeCloseTo(2, 1);
  expect(doubled.fish.tail[0] / original.fish.tail[0]).toBeCloseTo(2, 1);
});

test('writes an overlay for each readable file', () => {
  expect(readdirSync(directory.getPath('overlays')).sort()).toEqual([
    'bass-ball40.overlay.jpg',
    'bass-no-marker.overlay.jpg',
    'doubled.overlay.jpg',
  ]);
});
