import {
  MAX_VIDEO_FRAME_PIXELS,
  PICTURE_LONG_SIDE_PX,
} from '@tailspan/core/measuring/limits';
import type {RgbImage} from '../types';
import {getInputArguments, runFfmpegProgram} from './ffmpeg';
import {MediaError} from './mediaError';
import type {VideoStream} from './probeVideo';

const MAX_SAMPLE_COUNT = 5;

/** A median needs three values to reject an outlier. */
const MIN_KEYFRAME_COUNT = 3;

/** Maps HLG or PQ to standard range, with HDR's reference white of 203 nits as white. */
const TONE_MAPPING_FILTERS = [
  // The default filter, bilinear, blurs chroma as it upsamples it.
  'zscale=transfer=linear:npl=203:filter=spline36',
  'format=gbrpf32le',
  'zscale=primaries=bt709',
  'tonemap=mobius:desat=0',
  'zscale=transfer=bt709',
  'format=gbrp',
];

/** Decodes upright frames spread evenly over the video, with a long side of at most PICTURE_LONG_SIDE_PX. */
export const sampleVideoFrames = async (
  filePath: string,
  video: VideoStream,
): Promise<RgbImage[]> => {
  const scale = Math.min(
    1,
    PICTURE_LONG_SIDE_PX / Math.max(video.width, video.height),
  );
  const width = Math.ceil(video.width * scale);
  const height = Math.ceil(video.height * scale);
  const intervalSeconds = video.durationMs / 1000 / MAX_SAMPLE_COUNT;
  const filters = [
    // A tolerance of a quarter interval lets a keyframe just before a sampling time stand for it.
    `select='gte(t-start_t,(selected_n-0.25)*${intervalSeconds})'`,
    ...(video.isHdr ? TONE_MAPPING_FILTERS : []),
    `scale=${width}:${height}:flags=bicubic+full_chroma_int+accurate_rnd`,
  ];
  const pixels = await runFfmpegProgram('ffmpeg', [
    '-nostdin',
    // A stream can switch to larger frames than its header states.
    ...['-max_pixels', String(MAX_VIDEO_FRAME_PIXELS)],
    // Keyframes are a video's sharpest frames, and each decodes without the others.
    ...[
      '-skip_frame',
      video.keyframeCount >= MIN_KEYFRAME_COUNT ? 'nokey' : 'noref',
    ],
    ...getInputArguments(filePath),
    ...['-map', '0:V:0'],
    ...['-vf', filters.join()],
    ...['-fps_mode', 'passthrough'],
    ...['-frames:v', String(MAX_SAMPLE_COUNT)],
    ...['-f', 'rawvideo', '-pix_fmt', 'rgb24', 'pipe:1'],
  ]);
  const frameBytes = width * height * 3;
  if (pixels.length < frameBytes) {
    throw new MediaError('unreadable_media', 'The video has no frames.');
  }
  return Array.from(
    {length: Math.floor(pixels.length / frameBytes)},
    (_, index) => ({
      data: pixels.subarray(index * frameBytes, (index + 1) * frameBytes),
      width,
      height,
    }),
  );
};
