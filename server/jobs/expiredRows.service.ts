import {
  type BeforeApplicationShutdown,
  Injectable,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import {DataSource, type EntityTarget, LessThan} from 'typeorm';
import {RepeatingTask} from './repeatingTask';

const CLEANUP_INTERVAL_MS = 10 * 60 * 1000;

type ExpiringEntity = EntityTarget<{expiresAt: Date}>;

@Injectable()
export class ExpiredRowsService
  implements OnApplicationBootstrap, BeforeApplicationShutdown
{
  private readonly entities: ExpiringEntity[] = [];

  private readonly cleanup = new RepeatingTask(
    ExpiredRowsService.name,
    CLEANUP_INTERVAL_MS,
    () => this.deleteExpiredRows(),
  );

  constructor(private readonly dataSource: DataSource) {}

  /** Rows of the entity are deleted within ten minutes of their expiresAt. */
  registerEntity(entity: ExpiringEntity): void {
    this.entities.push(entity);
  }

  onApplicationBootstrap(): void {
    this.cleanup.start();
  }

  beforeApplicationShutdown(): Promise<void> {
    return this.cleanup.stop();
  }

  async deleteExpiredRows(): Promise<void> {
    for (const entity of this.entities) {
      await this.dataSource.manager.delete(entity, {
        expiresAt: LessThan(new Date()),
      });
    }
  }
}
