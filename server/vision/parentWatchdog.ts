// Kills a worker process whose parent has died. It runs as a thread, because a hung main thread handles no event.
import {workerData} from 'node:worker_threads';

const POLL_INTERVAL_MS = 500;

const parentPid: number = workerData;

setInterval(() => {
  if (process.ppid !== parentPid) {
    process.kill(process.pid, 'SIGKILL');
  }
}, POLL_INTERVAL_MS);
