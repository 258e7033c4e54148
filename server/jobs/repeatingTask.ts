import {setTimeout as sleep} from 'node:timers/promises';
import {Logger} from '@nestjs/common';
import {describeError} from '../logging/describeError';

/** Runs a task now and again intervalMs after each run ends. A failed run is logged. */
export class RepeatingTask {
  private currentRun?: Promise<void>;
  private isStopped = false;

  constructor(
    private readonly name: string,
    private readonly intervalMs: number,
    private readonly runTask: () => Promise<unknown>,
  ) {}

  start(): void {
    this.runUntilStopped();
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    await this.currentRun;
  }

  private async runUntilStopped(): Promise<void> {
    while (!this.isStopped) {
      this.currentRun = this.runOnce();
      await this.currentRun;
      await sleep(this.intervalMs, undefined, {ref: false});
    }
  }

  private async runOnce(): Promise<void> {
    try {
      await this.runTask();
    } catch (error) {
      new Logger(this.name).warn({
        msg: 'Repeating task failed',
        error: describeError(error),
      });
    }
  }
}
