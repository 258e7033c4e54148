import {execFile} from 'node:child_process';
import path from 'node:path';
import {MediaError} from './mediaError';

const TIMEOUT_MS = 60_000;
const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;

/**
 * Forcing the MP4/MOV demuxer and the file protocol keeps a crafted playlist
 * or data reference from making ffmpeg open any other file or address.
 */
export const getInputArguments = (filePath: string): string[] => [
  ...['-protocol_whitelist', 'file'],
  ...['-f', 'mov'],
  ...['-enable_drefs', '0'],
  ...['-i', `file:${path.resolve(filePath)}`],
];

/** Resolves with stdout. A non-zero exit is the file's fault; a missing program or a timeout is the server's. */
export const runFfmpegProgram = (
  program: 'ffmpeg' | 'ffprobe',
  programArguments: string[],
): Promise<Buffer> =>
  new Promise((resolve, reject) => {
    execFile(
      program,
      ['-v', 'error', ...programArguments],
      {
        encoding: 'buffer',
        timeout: TIMEOUT_MS,
        killSignal: 'SIGKILL',
        maxBuffer: MAX_OUTPUT_BYTES,
      },
      (error, stdout) => {
        if (!error) {
          resolve(stdout);
        } else if (typeof error.code === 'number') {
          reject(
            new MediaError('unreadable_media', 'The video is damaged.', {
              cause: error,
            }),
          );
        } else {
          reject(error);
        }
      },
    );
  });
