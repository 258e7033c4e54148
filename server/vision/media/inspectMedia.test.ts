import {copyFile, readFile, truncate, writeFile} from 'node:fs/promises';
import {MAX_PHOTO_BYTES} from '@tailspan/core/measuring/limits';
import {getSamplePath} from '../../../dev/samples/samplePath';
import {createTemporaryDirectory} from '../../../dev/samples/temporaryDirectory';
import {runFfmpeg} from '../../../dev/samples/variants';
import {inspectMedia} from './inspectMedia';
import {probeVideo} from './probeVideo';

const PHOTO_PATH = getSamplePath('bass-bar.jpg');
const VIDEO_PATH = getSamplePath('bass-ball40.mp4');

const directory = createTemporaryDirectory();
const uploadPath = directory.getPath('upload');
afterAll(directory.remove);

const inspectContent = async (content: Buffer | string) => {
  await writeFile(uploadPath, content);
  return inspectMedia(uploadPath);
};

const inspectGeneratedVideo = async (source: string, codec = 'libx264') => {
  await runFfmpeg([
    '-f',
    'lavfi',
    '-i',
    source,
    '-c:v',
    codec,
    '-f',
    'mp4',
    uploadPath,
  ]);
  return inspectMedia(uploadPath);
};

test.each([
  [PHOTO_PATH, {mediaType: 'photo', contentType: 'image/jpeg', width: 2048}],
  [
    VIDEO_PATH,
    {mediaType: 'video', contentType: 'video/mp4', durationMs: 3000},
  ],
])(
  'recognises a file with no extension by its content (%#)',
  async (filePath, expected) => {
    expect(await inspectContent(await readFile(filePath))).toMatchObject(
      expected,
    );
  },
);

test.each([
  ['an empty file', ''],
  ['text', 'a fish this big'],
  ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
])('refuses %s as unsupported', async (_name, content) => {
  await expect(inspectContent(content)).rejects.toMatchObject({
    code: 'unsupported_media',
  });
});

test('refuses HEIC by name', async () => {
  await expect(
    inspectContent('\0\0\0\x18ftypheic\0\0\0\0mif1heic'),
  ).rejects.toThrow(/HEIC/);
});

test('refuses a photo that is cut short', async () => {
  const photo = await readFile(PHOTO_PATH);

  await expect(
    inspectContent(photo.subarray(0, photo.length / 2)),
  ).rejects.toMatchObject({code: 'unreadable_media'});
});

test('refuses a video with damaged headers', async () => {
  const video = await readFile(VIDEO_PATH);

  await expect(inspectContent(video.subarray(0, 200))).rejects.toMatchObject({
    code: 'unreadable_media',
  });
});

test('refuses too many pixels from the header alone', async () => {
  const photo = await readFile(PHOTO_PATH);
  const frameHeaderOffset = photo.indexOf('ffc00011', 'hex');
  photo.writeUInt16BE(30_000, frameHeaderOffset + 5);
  photo.writeUInt16BE(30_000, frameHeaderOffset + 7);

  await expect(inspectContent(photo)).rejects.toThrow(
    'larger than 65 megapixels',
  );
});

test('refuses too many bytes', async () => {
  await copyFile(PHOTO_PATH, uploadPath);
  await truncate(uploadPath, MAX_PHOTO_BYTES + 1);

  await expect(inspectMedia(uploadPath)).rejects.toThrow('larger than 40 MB');
});

test('refuses a 12 second video', async () => {
  await expect(
    inspectGeneratedVideo('color=size=64x64:rate=1:duration=12'),
  ).rejects.toMatchObject({code: 'video_too_long'});
});

test('refuses a video codec that phones do not write', async () => {
  await expect(
    inspectGeneratedVideo('color=size=64x64:duration=1', 'mpeg4'),
  ).rejects.toThrow('H.264 or HEVC');
});

test('refuses an MP4 file that holds only sound', async () => {
  await expect(inspectGeneratedVideo('sine=duration=1')).rejects.toThrow(
    'no frames',
  );
});

test('reports the size of an anamorphic video in square pixels', async () => {
  expect(
    await inspectGeneratedVideo('color=size=64x64:duration=1,setsar=2'),
  ).toMatchObject({width: 128, height: 64});
});

test('does not follow a playlist to another file', async () => {
  await copyFile(VIDEO_PATH, directory.getPath('other.mp4'));
  await writeFile(uploadPath, 'ffconcat version 1.0\nfile other.mp4\n');

  await expect(probeVideo(uploadPath)).rejects.toMatchObject({
    code: 'unreadable_media',
  });
});
