import type {CancelTimer, Clock} from '../../app/sync/clock';

interface Timer {
  dueAt: number;
  callback: () => void;
}

/** A clock that moves only when `advance` is called. */
export class ManualClock implements Clock {
  timeMs = Date.now();
  utcOffsetMinutes = 0;
  private readonly timers = new Set<Timer>();

  now(): number {
    return this.timeMs;
  }

  getUtcOffsetMinutes(): number {
    return this.utcOffsetMinutes;
  }

  startTimer(callback: () => void, delayMs: number): CancelTimer {
    const timer = {dueAt: this.timeMs + delayMs, callback};
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  /** Jumps ahead, then fires the timers that are due. */
  advance(durationMs: number): void {
    this.timeMs += durationMs;
    for (const timer of [...this.timers]) {
      if (timer.dueAt <= this.timeMs && this.timers.delete(timer)) {
        timer.callback();
      }
    }
  }
}
