import type {Settings} from './settings/settings';
import type {Measurer} from './vision/measurer';
import {createMeasurerPool} from './vision/measurerPool';

const API_ROLE_MEASURER: Measurer = {
  measure: () => Promise.reject(new Error('ROLE=api does not measure')),
  close: () => Promise.resolve(),
};

/** An API process runs no jobs, so it loads no model. */
export const createMeasurer = (settings: Settings): Measurer =>
  settings.ROLE === 'api'
    ? API_ROLE_MEASURER
    : createMeasurerPool({
        workerCount: settings.MEASURING_WORKER_COUNT,
        threadCount: settings.MEASURING_THREAD_COUNT,
      });
