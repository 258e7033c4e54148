import {Inject, Injectable, type OnModuleDestroy} from '@nestjs/common';
import {DataSource} from 'typeorm';
import {SETTINGS, type Settings} from '../settings/settings';

const POLL_INTERVAL_MS = 25;

interface Waiter {
  catchId: string;
  deadline: number;
  release: () => void;
}

/** Holds upload responses until their catches are measured, by any process. One query serves all waiters. */
@Injectable()
export class MeasurementWaiterService implements OnModuleDestroy {
  private readonly waiters = new Set<Waiter>();
  private isShuttingDown = false;

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly dataSource: DataSource,
  ) {}

  onModuleDestroy(): void {
    this.isShuttingDown = true;
  }

  /** Resolves when the catch leaves `measuring`, after MEASUREMENT_WAIT_MS, or at shutdown. */
  waitForMeasurement(catchId: string): Promise<void> {
    return new Promise(release => {
      const deadline = Date.now() + this.settings.MEASUREMENT_WAIT_MS;
      this.waiters.add({catchId, deadline, release});
      if (this.waiters.size === 1) {
        this.schedulePoll();
      }
    });
  }

  private schedulePoll(): void {
    setTimeout(() => this.releaseFinishedWaiters(), POLL_INTERVAL_MS);
  }

  private async releaseFinishedWaiters(): Promise<void> {
    const polledWaiters = [...this.waiters];
    // A failed query releases everyone; each request's own read then reports the fault.
    const measuringIds = await this.findMeasuringIds(polledWaiters).catch(
      () => new Set<string>(),
    );
    for (const waiter of polledWaiters) {
      if (
        this.isShuttingDown ||
        Date.now() >= waiter.deadline ||
        !measuringIds.has(waiter.catchId)
      ) {
        this.waiters.delete(waiter);
        waiter.release();
      }
    }
    if (this.waiters.size > 0) {
      this.schedulePoll();
    }
  }

  private async findMeasuringIds(waiters: Waiter[]): Promise<Set<string>> {
    const rows = await this.dataSource.query<Array<{id: string}>>(
      "SELECT id FROM catches WHERE id = ANY($1) AND status = 'measuring'",
      [waiters.map(waiter => waiter.catchId)],
    );
    return new Set(rows.map(row => row.id));
  }
}
