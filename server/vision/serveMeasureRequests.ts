import {Worker} from 'node:worker_threads';
import {worker as registerMethods, workerEmit} from 'workerpool';
import type {Measurer, MeasureRequest} from './measurer';

/** The worker's side of createMeasurerPool. The pool sends no request until loadMeasure has resolved. */
export const serveMeasureRequests = async (
  loadMeasure: () => Promise<Measurer['measure']>,
): Promise<void> => {
  new Worker(require.resolve('./parentWatchdog'), {
    workerData: process.ppid,
  }).unref();
  const measure = await loadMeasure();
  registerMethods({
    measure: (request: MeasureRequest) => {
      // The file cannot have caused a crash that comes before this event.
      workerEmit('started');
      return measure(request);
    },
  });
};
