import {EventEmitter} from 'node:events';
import {run, type Runner, type RunnerOptions} from 'graphile-worker';
import {jobQueueLogger} from './jobQueueLogger';

const POLL_INTERVAL_MS = 1000;

/**
 * Rejects unless the runner's first fetch succeeds, because graphile-worker 0.17
 * caches that failure and never fetches again. Its batching options must stay
 * off: with them, one lost connection stops the runner for good.
 */
export const startQueueRunner = async (
  options: Pick<RunnerOptions, 'pgPool' | 'taskList' | 'concurrency'>,
): Promise<Runner> => {
  const events = new EventEmitter();
  const firstFetch = new Promise((resolve, reject) =>
    events
      .once('worker:getJob:empty', resolve)
      .once('job:start', resolve)
      .once('worker:getJob:error', ({error}) => reject(error)),
  );
  const [runner] = await Promise.all([
    run({
      ...options,
      events,
      pollInterval: POLL_INTERVAL_MS,
      parsedCronItems: [],
      noHandleSignals: true,
      logger: jobQueueLogger,
    }),
    firstFetch,
  ]);
  return runner;
};
