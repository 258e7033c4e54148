import {getBackoffMs} from '@tailspan/core/sync/backoff';
import {BehaviorSubject, Subscription} from 'rxjs';
import {ApiError, type ApiFailure, toApiFailure} from '../api/apiError';
import type {AccountResources} from '../session/accountContext';
import {createPictureDownloader} from './catches/pictureDownloader';
import {downloadChanges, hasDownloadedJournal} from './downloadChanges';
import {observeEnqueues} from './outbox';
import {createOutboxSender} from './outboxSender';
import {createPollSchedule} from './pollSchedule';
import {createSerialTask} from './serialTask';

export interface SyncStatus {
  isSyncing: boolean;
  /** False on a new phone until the whole journal has been downloaded once. */
  hasDownloaded: boolean;
  /** Why the last download failed or an outbox item is backing off; otherwise null. */
  lastFailure: ApiFailure | null;
}

export interface SyncEngine {
  status: BehaviorSubject<SyncStatus>;
  /** Sends and downloads at once, whatever the backoff. Never rejects; see `status`. */
  syncNow(): Promise<void>;
  /** Downloads this catch's picture before the others. */
  prioritizePicture(catchId: string): void;
  /** Resolves when no sync or picture download is running. */
  waitUntilIdle(): Promise<void>;
}

/** Starts syncing, and continues until `resources.closeSignal` aborts. */
export const startSyncEngine = async (
  resources: AccountResources,
): Promise<SyncEngine> => {
  const {database, device, closeSignal} = resources;
  const outboxSender = createOutboxSender(resources);
  const pictureDownloader = createPictureDownloader(resources);
  const pollSchedule = createPollSchedule(resources);
  const status = new BehaviorSubject<SyncStatus>({
    isSyncing: true,
    hasDownloaded: await hasDownloadedJournal(database),
    lastFailure: null,
  });
  // A launch by the angler counts as coming to the foreground.
  let shouldExpedite = device.appState.isForeground();
  let shouldResetBackoff = false;
  let failureCount = 0;

  const updateStatus = (fields: Partial<SyncStatus>) =>
    status.next({...status.value, ...fields});

  const applyTriggers = async (): Promise<void> => {
    if (shouldExpedite) {
      shouldExpedite = false;
      pictureDownloader.resetBackoff();
      await outboxSender.expediteItems();
    }
    if (shouldResetBackoff) {
      shouldResetBackoff = false;
      failureCount = 0;
      await outboxSender.resetBackoff();
    }
  };

  // Uploads and downloads never overlap, so no response is applied out of order.
  const runSync = async (): Promise<void> => {
    let nextDelayMs = Infinity;
    updateStatus({isSyncing: true});
    try {
      await applyTriggers();
      const report = await outboxSender.sendDueItems(task.shouldStop);
      nextDelayMs = report.retryDelayMs ?? Infinity;
      if (report.sentCount > 0) {
        pollSchedule.restartPolling();
      }
      if (report.blockingFailure) {
        throw new ApiError(report.blockingFailure);
      }
      const changeCount = await downloadChanges(resources, task.shouldStop);
      if (task.shouldStop()) {
        return;
      }
      failureCount = 0;
      if (report.waitingCount > 0 && report.sentCount + changeCount > 0) {
        task.requestRun();
      }
      nextDelayMs = Math.min(nextDelayMs, await pollSchedule.takeNextDelayMs());
      pictureDownloader.downloadMissingPictures();
      updateStatus({
        isSyncing: false,
        hasDownloaded: true,
        lastFailure: report.itemFailure,
      });
    } catch (error) {
      failureCount += 1;
      // Items that this run did not reach are due now, but retrying at once would spin.
      nextDelayMs = Math.min(
        nextDelayMs === 0 ? getBackoffMs(1) : nextDelayMs,
        getBackoffMs(failureCount),
      );
      updateStatus({isSyncing: false, lastFailure: toApiFailure(error)});
    }
    if (nextDelayMs < Infinity) {
      task.scheduleRun(nextDelayMs);
    }
  };

  const task = createSerialTask(runSync, resources);

  const syncNow = (): Promise<void> => {
    shouldExpedite = true;
    return task.requestRun();
  };

  const subscriptions = new Subscription();
  subscriptions.add(observeEnqueues(database).subscribe(task.requestRun));
  subscriptions.add(
    device.appState.subscribe(isForeground => isForeground && syncNow()),
  );
  subscriptions.add(
    device.connectivity.subscribe(isOnline => {
      if (isOnline) {
        // The first request on a new connection often fails; it must not cost another hour.
        shouldResetBackoff = true;
        syncNow();
      }
    }),
  );
  closeSignal.addEventListener('abort', () => subscriptions.unsubscribe());
  task.requestRun();

  return {
    status,
    syncNow,
    prioritizePicture: pictureDownloader.prioritizePicture,
    waitUntilIdle: async () => {
      await task.waitUntilIdle();
      await pictureDownloader.waitUntilIdle();
    },
  };
};
