import {Q} from '@nozbe/watermelondb';
import {getBackoffMs} from '@tailspan/core/sync/backoff';
import pLimit from 'p-limit';
import {NEWEST_FIRST} from '../../database/catches/catchQueries';
import {catchSummaryTable} from '../../database/tables/catches';
import {writeBatch} from '../../database/writeBatch';
import type {AccountResources} from '../../session/accountContext';
import {createSerialTask} from '../serialTask';
import {
  type CatchFile,
  downloadCatchFile,
  recordCatchFile,
} from './downloadCatchFile';

/** Files recorded by one database write, since each write refreshes every open list. */
const GROUP_SIZE = 24;
const CONCURRENCY = 3;

/** Background downloads leave this much free for new captures. */
export const RESERVED_BYTES = 200_000_000;

/** Copies the pictures of measured catches to disk: thumbnails first, newest first. */
export const createPictureDownloader = (resources: AccountResources) => {
  const {database, device, clock} = resources;
  const limitConcurrency = pLimit(CONCURRENCY);
  const failedCatchIds = new Set<string>();
  let priorityCatchId: string | null = null;
  let failureCount = 0;
  let retryAt: number | null = null;

  const findMissingFiles = async (
    kind: 'thumbnail' | 'picture',
    idCondition: Q.Clause,
  ): Promise<CatchFile[]> => {
    const summaries = await catchSummaryTable.query(
      database,
      Q.where(`has_${kind}`, false),
      Q.where('status', 'measured'),
      idCondition,
      NEWEST_FIRST,
      Q.take(GROUP_SIZE),
    );
    return summaries.map(({id}) => ({catchId: id, kind}));
  };

  const findNextGroup = async (): Promise<CatchFile[]> => {
    const hasNotFailed = Q.where('id', Q.notIn([...failedCatchIds]));
    const thumbnails = await findMissingFiles('thumbnail', hasNotFailed);
    const group =
      thumbnails.length > 0
        ? thumbnails
        : await findMissingFiles('picture', hasNotFailed);
    const canDownload =
      group.length > 0 && (await device.files.getFreeBytes()) > RESERVED_BYTES;
    return canDownload ? group : [];
  };

  /** Resolves to the number of files that were stored. */
  const downloadGroup = async (group: CatchFile[]): Promise<number> => {
    const downloadedFiles: CatchFile[] = [];
    const downloadFile = async (file: CatchFile) => {
      try {
        if (!task.shouldStop()) {
          await downloadCatchFile(resources, file);
          downloadedFiles.push(file);
        }
      } catch {
        failedCatchIds.add(file.catchId);
      }
    };
    await Promise.all(group.map(file => limitConcurrency(downloadFile, file)));
    await writeBatch(database, async batch => {
      for (const file of downloadedFiles) {
        await recordCatchFile(batch, resources, file);
      }
    });
    return downloadedFiles.length;
  };

  const downloadGroups = async (): Promise<void> => {
    if (priorityCatchId !== null) {
      const isPriorityCatch = Q.where('id', priorityCatchId);
      priorityCatchId = null;
      await downloadGroup(await findMissingFiles('picture', isPriorityCatch));
    }
    while (!task.shouldStop()) {
      const group = await findNextGroup();
      if (group.length === 0) {
        return;
      }
      const storedCount = await downloadGroup(group);
      if (storedCount === 0 && group.length === GROUP_SIZE) {
        // A whole group has failed, so the connection is at fault and not a file.
        return;
      }
    }
  };

  const clearFailures = (): void => {
    failedCatchIds.clear();
    retryAt = null;
  };

  const runDownloads = async (): Promise<void> => {
    if (retryAt !== null && clock.now() >= retryAt) {
      clearFailures();
    }
    const isComplete = await downloadGroups().then(
      () => failedCatchIds.size === 0,
      () => false,
    );
    if (isComplete) {
      failureCount = 0;
      return;
    }
    if (retryAt === null) {
      failureCount += 1;
      retryAt = clock.now() + getBackoffMs(failureCount);
    }
    task.scheduleRun(retryAt - clock.now());
  };

  const task = createSerialTask(runDownloads, resources);

  return {
    downloadMissingPictures: task.requestRun,
    prioritizePicture: (catchId: string): void => {
      priorityCatchId = catchId;
      task.requestRun();
    },
    resetBackoff: (): void => {
      clearFailures();
      failureCount = 0;
    },
    waitUntilIdle: task.waitUntilIdle,
  };
};
