import {Q} from '@nozbe/watermelondb';
import {getBackoffMs, MAX_BACKOFF_MS} from '@tailspan/core/sync/backoff';
import {type ApiFailure, toApiFailure} from '../api/apiError';
import type {OutboxItemModel} from '../database/tables/outbox';
import {type Batch, writeBatch} from '../database/writeBatch';
import type {AccountResources} from '../session/accountContext';
import {fetchOutboxItems, type SendResult} from './outbox';

/** More than one, so that a single upload that always stalls blocks no other item. */
const MAX_CONSECUTIVE_NETWORK_FAILURES = 3;

export interface OutboxReport {
  sentCount: number;
  waitingCount: number;
  /** Set when the pass was abandoned because the API is out of reach. */
  blockingFailure: ApiFailure | null;
  /** The last failure of an item that is still to be retried. */
  itemFailure: ApiFailure | null;
  /** Time until the earliest retry, or null if no item is backing off. */
  retryDelayMs: number | null;
}

/** Returns one queue for each subject. New work comes first: an angler is waiting for it. */
const groupBySubject = (items: OutboxItemModel[]): OutboxItemModel[][] => {
  const queues = new Map<string, OutboxItemModel[]>();
  for (const item of items) {
    queues.set(item.subjectId, [...(queues.get(item.subjectId) ?? []), item]);
  }
  return [...queues.values()].sort(
    ([left], [right]) =>
      left.nextAttemptAt - right.nextAttemptAt ||
      left.sequence - right.sequence,
  );
};

export const createOutboxSender = (resources: AccountResources) => {
  const {database, clock, features, closeSignal} = resources;
  const operations = features.flatMap(feature => feature.operations ?? []);
  /** Items that get one attempt whatever their backoff. */
  const expeditedIds = new Set<string>();
  const lastFailures = new WeakMap<OutboxItemModel, ApiFailure>();

  const getRemainingBackoffMs = ({nextAttemptAt}: OutboxItemModel): number => {
    const remainingMs = nextAttemptAt - clock.now();
    // More than the maximum means that the clock was set back.
    return remainingMs > MAX_BACKOFF_MS ? 0 : Math.max(remainingMs, 0);
  };

  /** The angler can discard an item, by deleting its subject, while it is in flight. */
  const writeIfQueued = (
    item: OutboxItemModel,
    write: (batch: Batch) => void,
  ) =>
    writeBatch(database, batch => {
      if (item.syncStatus !== 'deleted') {
        write(batch);
      }
    });

  const runOperation = async (item: OutboxItemModel): Promise<SendResult> => {
    const operation = operations.find(({type}) => type === item.operationType);
    if (!operation) {
      throw new Error(`No operation has the type "${item.operationType}"`);
    }
    const {subjectId, payload} = item;
    try {
      return await operation.send(resources, {subjectId, payload});
    } catch (error) {
      const failure = toApiFailure(error);
      if (failure.kind !== 'refusal') {
        throw error;
      }
      await operation.recordRefusal?.(resources, {subjectId, payload}, failure);
      return 'done';
    }
  };

  const attemptItem = async (
    item: OutboxItemModel,
  ): Promise<SendResult | ApiFailure> => {
    expeditedIds.delete(item.id);
    // An early attempt, such as a pull-to-refresh, leaves the schedule as it is.
    const isScheduledAttempt = getRemainingBackoffMs(item) === 0;
    try {
      const result = await runOperation(item);
      if (result === 'done') {
        await writeIfQueued(item, batch => batch.destroy(item));
      }
      return result;
    } catch (error) {
      if (isScheduledAttempt && !closeSignal.aborted) {
        await writeIfQueued(item, batch =>
          batch.update(item, () => {
            item.failureCount += 1;
            item.nextAttemptAt = clock.now() + getBackoffMs(item.failureCount);
          }),
        );
      }
      const failure = toApiFailure(error);
      lastFailures.set(item, failure);
      return failure;
    }
  };

  const isDue = (item: OutboxItemModel): boolean =>
    item.syncStatus !== 'deleted' &&
    (expeditedIds.has(item.id) || getRemainingBackoffMs(item) === 0);

  /** Attempts each due item once, one at a time, until `shouldStop` returns true. */
  const sendDueItems = async (
    shouldStop: () => boolean,
  ): Promise<OutboxReport> => {
    const items = await fetchOutboxItems(database, Q.sortBy('sequence'));
    const waitingSubjectIds = new Set<string>();
    let sentCount = 0;
    let networkFailureCount = 0;
    let blockingFailure: ApiFailure | null = null;

    for (const queue of groupBySubject(items)) {
      for (const item of queue) {
        if (blockingFailure || shouldStop() || !isDue(item)) {
          break;
        }
        const outcome = await attemptItem(item);
        if (outcome === 'done') {
          sentCount += 1;
          networkFailureCount = 0;
          continue;
        }
        if (outcome === 'wait') {
          waitingSubjectIds.add(item.subjectId);
        } else if (outcome.kind === 'network') {
          networkFailureCount += 1;
          if (networkFailureCount === MAX_CONSECUTIVE_NETWORK_FAILURES) {
            blockingFailure = outcome;
          }
        }
        break;
      }
    }

    const itemsToRetry = groupBySubject(
      items.filter(({syncStatus}) => syncStatus !== 'deleted'),
    )
      .filter(([{subjectId}]) => !waitingSubjectIds.has(subjectId))
      .map(([firstItem]) => firstItem);
    const retryDelaysMs = itemsToRetry.map(getRemainingBackoffMs);
    const failures = itemsToRetry.flatMap(item => lastFailures.get(item) ?? []);
    return {
      sentCount,
      waitingCount: waitingSubjectIds.size,
      blockingFailure,
      itemFailure: failures[0] ?? null,
      retryDelayMs:
        retryDelaysMs.length > 0 ? Math.min(...retryDelaysMs) : null,
    };
  };

  const expediteItems = async (): Promise<void> => {
    const items = await fetchOutboxItems(database);
    items.forEach(({id}) => expeditedIds.add(id));
  };

  /** Makes every failed item due, and restarts its backoff at the first step. */
  const resetBackoff = (): Promise<void> =>
    writeBatch(database, async batch => {
      const failedItems = await fetchOutboxItems(
        database,
        Q.where('failure_count', Q.gt(0)),
      );
      for (const item of failedItems) {
        batch.update(item, () => {
          item.failureCount = 0;
          item.nextAttemptAt = clock.now();
        });
      }
    });

  return {sendDueItems, expediteItems, resetBackoff};
};
