import {execFile, type ExecFileException} from 'node:child_process';
import path from 'node:path';
import {MediaError} from './mediaError';

const TIMEOUT_MS = 60_000;
const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;

// ffmpeg handles SIGINT and SIGTERM, which a terminal or systemd sends to child processes too.
const INTERRUPTED_EXIT_CODE = 255;
const INSTALLATION_FAULT_PATTERN = /Unrecognized option|No such filter/;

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

/** ffmpeg lacks an option or a filter, or a shutdown interrupted it. The file is not the cause. */
export class FfmpegUnavailableError extends Error {
  constructor(cause: ExecFileException) {
    super(cause.message, {cause});
    this.name = 'FfmpegUnavailableError';
  }
}

const classifyError = (error: ExecFileException, stderr: Buffer): Error => {
  if (
    error.code === INTERRUPTED_EXIT_CODE ||
    INSTALLATION_FAULT_PATTERN.test(stderr.toString())
  ) {
    return new FfmpegUnavailableError(error);
  }
  // A missing program, a timeout and a fatal signal have no exit code.
  return typeof error.code === 'number'
    ? new MediaError('unreadable_media', 'The video is damaged.', {
        cause: error,
      })
    : error;
};

/** Resolves with stdout. Rejects with a MediaError, which fails the catch, only for a fault of the file. */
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
      (error, stdout, stderr) =>
        error ? reject(classifyError(error, stderr)) : resolve(stdout),
    );
  });
