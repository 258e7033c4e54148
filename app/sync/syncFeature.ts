import type {Database} from '@nozbe/watermelondb';
import type {Catch} from '@tailspan/core/catches/catch';
import type {Batch} from '../database/writeBatch';
import type {AccountResources} from '../session/accountContext';
import type {OutboxOperation} from './outbox';

/** The downloaded changes of one sync kind. */
export interface RecordChanges<TRecord> {
  records: TRecord[];
  deletedIds: string[];
}

/** Must be idempotent: a page is applied again if the app stops before the cursor is stored. */
export type ChangeApplier<TRecord> = (
  batch: Batch,
  changes: RecordChanges<TRecord>,
  resources: AccountResources,
) => Promise<void>;

export interface SyncedCatches {
  serverCatches: Catch[];
  /** The catches that this phone captured, and that the server acknowledges here for the first time. */
  uploadedIds: Set<string>;
}

/** What one feature adds to the sync engine. */
export interface SyncFeature {
  operations?: OutboxOperation<unknown>[];
  /** By sync kind. Each applier declares its own record type. */
  changeAppliers?: Record<string, ChangeApplier<never>>;
  /** Runs each time records of catches arrive from the server, repeats included. */
  afterCatchesSynced?(batch: Batch, catches: SyncedCatches): Promise<void>;
  /** Runs on a local deletion, and again when the server reports it. */
  afterCatchesDeleted?(batch: Batch, catchIds: string[]): Promise<void>;
  /** Resolves to the trip that a catch captured now belongs to. */
  findActiveTripId?(database: Database): Promise<string | null>;
}
