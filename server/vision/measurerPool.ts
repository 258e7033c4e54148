import pLimit from 'p-limit';
import {pool as createWorkerPool} from 'workerpool';
import {
  type Measurer,
  type MeasureRequest,
  type MeasureResult,
  MeasuringCrashError,
} from './measurer';
import {FfmpegUnavailableError} from './media/ffmpeg';
import type {InferenceOptions} from './types';

/** Much longer than any normal job; it terminates a hung worker. */
const JOB_TIMEOUT_MS = 180_000;

/** Without a timeout, workerpool waits for ever for the exit of a worker that died while idle. */
const CLOSE_TIMEOUT_MS = 3000;

export interface MeasurerPoolOptions extends InferenceOptions {
  workerCount: number;
  workerPath?: string;
  jobTimeoutMs?: number;
}

/** Compares properties, because an error loses its class between processes. */
const isHostFault = (error: Error): boolean =>
  'syscall' in error || error.name === FfmpegUnavailableError.name;

/**
 * Measures in child processes, so that a fault in a native library cannot end the
 * server. A worker that crashes or times out rejects one job and is replaced.
 */
export const createMeasurerPool = ({
  workerCount,
  threadCount,
  workerPath = require.resolve('./measureWorker'),
  jobTimeoutMs = JOB_TIMEOUT_MS,
}: MeasurerPoolOptions): Measurer => {
  const pool = createWorkerPool(workerPath, {
    workerType: 'process',
    minWorkers: workerCount,
    maxWorkers: workerCount,
    forkArgs: [String(threadCount)],
    forkOpts: {
      // JSON, the default, would send each picture as an array of numbers.
      serialization: 'advanced',
      // A separate process group does not receive Ctrl+C, so running jobs can finish.
      detached: true,
      // A worker inherits neither the TypeScript loader nor the export condition that selects the built core package.
      execArgv: workerPath.endsWith('.ts')
        ? ['--require', '@swc-node/register']
        : ['--conditions=compiled'],
      // By default glibc keeps freed pictures in an arena for each thread, which doubles the resident size.
      env: {MALLOC_ARENA_MAX: '2', ...process.env},
    },
  });

  const runJob = async (request: MeasureRequest): Promise<MeasureResult> => {
    let hasStarted = false;
    const markStarted = (): void => {
      hasStarted = true;
    };
    return pool
      .exec('measure', [request], {on: markStarted})
      .timeout(jobTimeoutMs)
      .catch(error => {
        throw hasStarted && !isHostFault(error)
          ? new MeasuringCrashError(error)
          : error;
      });
  };

  const close = async (): Promise<void> => {
    await pool
      .terminate(true, CLOSE_TIMEOUT_MS)
      .catch(() =>
        process.emitWarning(
          `A measuring worker did not report its exit within ${CLOSE_TIMEOUT_MS} ms`,
        ),
      );
  };

  // Jobs wait here, because workerpool's own queue stalls after a crash.
  const limitConcurrency = pLimit(workerCount);
  return {measure: request => limitConcurrency(runJob, request), close};
};
