import {Injectable} from '@nestjs/common';
import type {EntityManager} from 'typeorm';
import type {CatchEntity} from './catch.entity';

export type CatchEvent =
  /** The species code changed; the listener gets the updated row. */
  | 'speciesEdited'
  /** The row is about to be deleted. */
  | 'deleting';

/** Runs in the catch's transaction, which holds the owner's lock. */
export type CatchListener = (
  manager: EntityManager,
  row: CatchEntity,
) => Promise<void>;

/** Lets features follow a catch without the catches module importing them. */
@Injectable()
export class CatchLifecycleService {
  private readonly listeners: Record<CatchEvent, CatchListener[]> = {
    speciesEdited: [],
    deleting: [],
  };

  /** Call from onModuleInit. */
  addListener(event: CatchEvent, listener: CatchListener): void {
    this.listeners[event].push(listener);
  }

  async notifyListeners(
    event: CatchEvent,
    manager: EntityManager,
    row: CatchEntity,
  ): Promise<void> {
    for (const listener of this.listeners[event]) {
      await listener(manager, row);
    }
  }
}
