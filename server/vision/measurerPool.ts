import {Piscina} from 'piscina';
// sharp must load on the main thread first, or its libraries unload when a worker exits.
import 'sharp';
import type {Measurer, MeasureRequest, MeasureResult} from './measurer';
import type {InferenceOptions} from './types';

/** Much longer than any normal job; it terminates a hung worker. */
const JOB_TIMEOUT_MS = 180_000;

export interface MeasurerPoolOptions extends InferenceOptions {
  workerCount: number;
  workerPath?: string;
}

const reportError = (error: Error): void => process.emitWarning(error.message);

/** Measures in worker threads. One that crashes or times out rejects its own job and is replaced. */
export const createMeasurerPool = ({
  workerCount,
  threadCount,
  workerPath = require.resolve('./measureWorker'),
}: MeasurerPoolOptions): Measurer => {
  const pool = new Piscina<MeasureRequest | null, MeasureResult>({
    filename: workerPath,
    name: 'measure',
    // A worker does not inherit the TypeScript loader of a test runner.
    execArgv: workerPath.endsWith('.ts')
      ? ['--require', '@swc-node/register']
      : undefined,
    workerData: {threadCount} satisfies InferenceOptions,
    minThreads: workerCount,
    maxThreads: workerCount,
  });
  // The crash of an idle worker has no job to reject, and an unhandled event would end the process.
  pool.on('error', reportError);
  // Loading the models as a job makes close() wait for it: stopping a thread inside native code aborts the process.
  for (let index = 0; index < workerCount; index++) {
    pool.run(null, {name: 'preloadModels'}).catch(reportError);
  }
  return {
    measure: request =>
      pool.run(request, {signal: AbortSignal.timeout(JOB_TIMEOUT_MS)}),
    close: () => pool.close(),
  };
};
