import {execFile} from 'node:child_process';
import {readFile, writeFile} from 'node:fs/promises';
import {promisify} from 'node:util';
import sharp, {type Sharp} from 'sharp';

/** One of the ways in which a phone may write the same scene. */
export interface MediaVariant {
  fileName: string;
  write: (inputPath: string, outputPath: string) => Promise<unknown>;
}

/** The stored pixels for each EXIF orientation from 1 to 8. sharp mirrors before it rotates. */
const STORED_ORIENTATIONS = [
  {isMirrored: false, degrees: 0},
  {isMirrored: true, degrees: 0},
  {isMirrored: false, degrees: 180},
  {isMirrored: true, degrees: 180},
  {isMirrored: true, degrees: 270},
  {isMirrored: false, degrees: 270},
  {isMirrored: true, degrees: 90},
  {isMirrored: false, degrees: 90},
];

const H264_ARGUMENTS = ['-c:v', 'libx264', '-pix_fmt', 'yuv420p'];
const HEVC_ARGUMENTS = ['-c:v', 'libx265', '-tag:v', 'hvc1'];

/** From the 'tkhd' tag to the track's display matrix. */
const MATRIX_OFFSET_BYTES = 44;

export const runFfmpeg = (ffmpegArguments: string[]): Promise<unknown> =>
  promisify(execFile)('ffmpeg', ['-v', 'error', '-y', ...ffmpegArguments]);

/** Writes the display matrix directly, since ffmpeg's option for it differs between versions. */
const markQuarterTurn = async (filePath: string): Promise<void> => {
  const file = await readFile(filePath);
  const matrixOffset = file.lastIndexOf('tkhd') + MATRIX_OFFSET_BYTES;
  [0, 1, 0, -1, 0].forEach((value, index) =>
    file.writeInt32BE(value * 2 ** 16, matrixOffset + 4 * index),
  );
  await writeFile(filePath, file);
};

const definePhoto = (
  fileName: string,
  transform: (photo: Sharp) => Sharp,
): MediaVariant => ({
  fileName,
  write: (inputPath, outputPath) =>
    transform(sharp(inputPath)).toFile(outputPath),
});

const defineRotatedVideo = (
  fileName: string,
  codecArguments: string[],
  filter: string,
): MediaVariant => ({
  fileName,
  write: async (inputPath, outputPath) => {
    await runFfmpeg([
      ...['-loop', '1', '-framerate', '2', '-t', '1', '-i', inputPath],
      ...['-vf', `scale=1440:1080,transpose=cclock,${filter}`],
      ...[...codecArguments, '-preset', 'ultrafast', '-crf', '22'],
      outputPath,
    ]);
    await markQuarterTurn(outputPath);
  },
});

const getHdrFilter = (transfer: string): string =>
  `format=gbrp,zscale=tin=bt709:pin=bt709:t=${transfer}:p=bt2020:m=bt2020nc:r=limited:npl=203,format=yuv420p10le`;

export const MEDIA_VARIANTS: MediaVariant[] = [
  ...STORED_ORIENTATIONS.map(({isMirrored, degrees}, index) =>
    definePhoto(`orientation-${index + 1}.jpg`, photo =>
      photo
        .flop(isMirrored)
        .rotate(degrees)
        .withMetadata({orientation: index + 1}),
    ),
  ),
  definePhoto('portrait.jpg', photo => photo.rotate(90)),
  definePhoto('12-megapixels.jpg', photo => photo.resize(4000)),
  definePhoto('48-megapixels.jpg', photo => photo.resize(8000)),
  definePhoto('display-p3.jpg', photo => photo.withIccProfile('p3')),
  definePhoto('lossless.png', photo =>
    photo.ensureAlpha().png({compressionLevel: 1}),
  ),
  defineRotatedVideo('rotated-h264.mp4', H264_ARGUMENTS, 'format=yuv420p'),
  defineRotatedVideo('rotated-hevc.mov', HEVC_ARGUMENTS, 'format=yuv420p'),
  defineRotatedVideo(
    'rotated-hlg.mov',
    HEVC_ARGUMENTS,
    getHdrFilter('arib-std-b67'),
  ),
  defineRotatedVideo(
    'rotated-pq.mp4',
    HEVC_ARGUMENTS,
    getHdrFilter('smpte2084'),
  ),
];
