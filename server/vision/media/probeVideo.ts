import {
  MAX_VIDEO_DURATION_MS,
  MAX_VIDEO_FRAME_PIXELS,
} from '@tailspan/core/measuring/limits';
import {isVideoDurationAllowed} from '@tailspan/core/measuring/validation';
import {getInputArguments, runFfmpegProgram} from './ffmpeg';
import {MediaError} from './mediaError';

const SUPPORTED_CODECS = ['h264', 'hevc'];
const HDR_TRANSFERS = ['arib-std-b67', 'smpte2084'];

/** Ten seconds of 240 fps slow motion, plus a margin. */
const MAX_FRAME_COUNT = 2600;

export interface VideoStream {
  /** The size of an upright frame, in square pixels. */
  width: number;
  height: number;
  durationMs: number;
  frameCount: number;
  keyframeCount: number;
  isHdr: boolean;
}

interface ProbedStream {
  codec_name?: string;
  width?: number;
  height?: number;
  sample_aspect_ratio?: string;
  duration?: string;
  color_transfer?: string;
  side_data_list?: {rotation?: number}[];
}

interface ProbeOutput {
  streams?: ProbedStream[];
  packets?: {flags: string}[];
}

const runProbe = async (filePath: string): Promise<ProbeOutput> => {
  const output = await runFfmpegProgram('ffprobe', [
    // The headers hold all that is needed, so no frame is decoded.
    ...['-skip_frame', 'all'],
    ...getInputArguments(filePath),
    ...['-select_streams', 'V:0'],
    ...['-read_intervals', `%+#${MAX_FRAME_COUNT + 1}`],
    '-show_entries',
    'stream=codec_name,width,height,sample_aspect_ratio,duration,color_transfer:stream_side_data=rotation:packet=flags',
    ...['-of', 'json'],
  ]);
  return JSON.parse(output.toString());
};

const isQuarterTurned = (stream: ProbedStream): boolean =>
  (stream.side_data_list ?? []).some(
    ({rotation = 0}) => Math.abs(rotation) % 180 === 90,
  );

const getPixelAspectRatio = (stream: ProbedStream): number => {
  const [width, height] = (stream.sample_aspect_ratio ?? '')
    .split(':')
    .map(Number);
  return width / height || 1;
};

/** Reads a video's headers. Throws MediaError if it is damaged, unsupported or past a limit. */
export const probeVideo = async (filePath: string): Promise<VideoStream> => {
  const {streams = [], packets = []} = await runProbe(filePath);
  const stream = streams.at(0);
  // An edit list marks the packets outside a trimmed clip as discarded.
  const frames = packets.filter(({flags}) => !flags.includes('D'));
  if (
    !stream?.width ||
    !stream.height ||
    !stream.duration ||
    frames.length === 0
  ) {
    throw new MediaError('unreadable_media', 'The video has no frames.');
  }
  if (!SUPPORTED_CODECS.includes(stream.codec_name ?? '')) {
    throw new MediaError('unsupported_media', 'A video must be H.264 or HEVC.');
  }
  if (stream.width * stream.height > MAX_VIDEO_FRAME_PIXELS) {
    throw new MediaError('media_too_large', 'A video can be 4K at most.');
  }
  const durationMs = Number(stream.duration) * 1000;
  if (!isVideoDurationAllowed(durationMs) || packets.length > MAX_FRAME_COUNT) {
    throw new MediaError(
      'video_too_long',
      `A video can be ${MAX_VIDEO_DURATION_MS / 1000} seconds long at most.`,
    );
  }
  const displayWidth = Math.ceil(stream.width * getPixelAspectRatio(stream));
  const isTurned = isQuarterTurned(stream);
  return {
    width: isTurned ? stream.height : displayWidth,
    height: isTurned ? displayWidth : stream.height,
    durationMs,
    frameCount: frames.length,
    keyframeCount: frames.filter(({flags}) => flags.includes('K')).length,
    isHdr: HDR_TRANSFERS.includes(stream.color_transfer ?? ''),
  };
};
