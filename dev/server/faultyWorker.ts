// A worker for createMeasurerPool. Each request's filePath names the fault to simulate.
import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import type {MeasureResult} from '../../server/vision/measurer';
import {runFfmpegProgram} from '../../server/vision/media/ffmpeg';
import {serveMeasureRequests} from '../../server/vision/serveMeasureRequests';

const FAULTS: Record<string, () => unknown> = {
  none: () => undefined,
  SIGSEGV: () => process.kill(process.pid, 'SIGSEGV'),
  SIGABRT: () => process.kill(process.pid, 'SIGABRT'),
  SIGKILL: () => process.kill(process.pid, 'SIGKILL'),
  exception: () => Promise.reject(new Error('Simulated exception')),
  missingProgram: () => promisify(execFile)('tailspan-missing-program'),
  missingFfmpegOption: () => runFfmpegProgram('ffmpeg', ['-missing', '1']),
  // Blocks the main thread, as a hung native call does.
  hang: () => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0),
  killParentAndHang: () => {
    process.kill(process.ppid, 'SIGKILL');
    FAULTS.hang();
  },
};

serveMeasureRequests(async () => async ({filePath}) => {
  await FAULTS[filePath]();
  const result: MeasureResult = {
    status: 'failed',
    failReason: 'fish_not_found',
  };
  return {...result, workerPid: process.pid};
});
