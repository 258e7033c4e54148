import {Logger} from '@nestjs/common';
import {describeError} from '../logging/describeError';

/** Runs a task now and again intervalMs after each run ends. A failed run is logged. */
export class RepeatingTask {
  private timer?: NodeJS.Timeout;
  private currentRun?: Promise<void>;
  private isStopped = false;

  constructor(
    private readonly name: string,
    private readonly intervalMs: number,
    private readonly runTask: () => Promise<unknown>,
  ) {}

  start(): void {
    this.currentRun = this.runAndReschedule();
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.timer);
    await this.currentRun;
  }

  private async runAndReschedule(): Promise<void> {
    try {
      await this.runTask();
    } catch (error) {
      new Logger(this.name).warn({
        msg: 'Repeating task failed',
        error: describeError(error),
      });
    }
    if (!this.isStopped) {
      this.timer = setTimeout(() => this.start(), this.intervalMs).unref();
    }
  }
}
