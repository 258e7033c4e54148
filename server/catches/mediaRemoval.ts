import type {EntityManager} from 'typeorm';
import {cancelJob, enqueueJob, enqueueJobs} from '../jobs/jobQueue';
import {CatchEntity} from './catch.entity';

export const REMOVE_MEDIA_JOB = 'remove_unreferenced_media';

// Behind weather lookups, which an angler may be waiting for.
const REMOVAL_PRIORITY = 10;

export interface RemoveMediaPayload {
  mediaId: string;
}

const getJobKey = (mediaId: string): string => `${REMOVE_MEDIA_JOB}:${mediaId}`;

/** Schedules the removal of the files, which happens only if no catch refers to them by then. */
export const scheduleMediaRemoval = (
  manager: EntityManager,
  mediaId: string,
  delayMs = 0,
): Promise<void> =>
  enqueueJob(
    manager,
    REMOVE_MEDIA_JOB,
    {mediaId} satisfies RemoveMediaPayload,
    {
      key: getJobKey(mediaId),
      priority: REMOVAL_PRIORITY,
      delayMs,
    },
  );

/** Returns false if the removal has already started. */
export const cancelMediaRemoval = (
  manager: EntityManager,
  mediaId: string,
): Promise<boolean> => cancelJob(manager, getJobKey(mediaId));

/** Call with the user's lock, in the transaction that then deletes the user. */
export const scheduleUserMediaRemoval = async (
  manager: EntityManager,
  userId: string,
): Promise<void> => {
  const rows = await manager.find(CatchEntity, {
    select: {id: true, mediaId: true},
    where: {userId},
  });
  const payloads: RemoveMediaPayload[] = rows.flatMap(({mediaId}) =>
    mediaId ? {mediaId} : [],
  );
  await enqueueJobs(manager, REMOVE_MEDIA_JOB, payloads, {
    priority: REMOVAL_PRIORITY,
  });
};
