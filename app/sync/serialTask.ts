import type {CancelTimer, Clock} from './clock';

export interface SerialTask {
  /** Starts a run, or one more after the current run. Resolves when none is left. */
  requestRun(): Promise<void>;
  /** Requests a run after `delayMs`, unless another one starts earlier. */
  scheduleRun(delayMs: number): void;
  /** True when the current run should end early: the task is closed, or another run is requested. */
  shouldStop(): boolean;
  waitUntilIdle(): Promise<void>;
}

/** Runs `run`, which must not reject, on request and never concurrently. */
export const createSerialTask = (
  run: () => Promise<void>,
  {clock, closeSignal}: {clock: Clock; closeSignal: AbortSignal},
): SerialTask => {
  let isRunRequested = false;
  let activeRuns: Promise<void> | null = null;
  let cancelTimer: CancelTimer | undefined;

  closeSignal.addEventListener('abort', () => cancelTimer?.());

  const runWhileRequested = async (): Promise<void> => {
    while (isRunRequested && !closeSignal.aborted) {
      isRunRequested = false;
      cancelTimer?.();
      await run();
    }
    activeRuns = null;
  };

  const requestRun = (): Promise<void> => {
    isRunRequested = true;
    activeRuns ??= Promise.resolve().then(runWhileRequested);
    return activeRuns;
  };

  return {
    requestRun,
    scheduleRun: delayMs => {
      cancelTimer?.();
      if (!closeSignal.aborted) {
        cancelTimer = clock.startTimer(requestRun, delayMs);
      }
    },
    shouldStop: () => isRunRequested || closeSignal.aborted,
    waitUntilIdle: () => activeRuns ?? Promise.resolve(),
  };
};
