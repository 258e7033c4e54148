import type {Database} from '@nozbe/watermelondb';
import {distinctUntilKeyChanged, type Observable, scan} from 'rxjs';
import {observeTables} from '../../database/observeTables';
import {outboxTable} from '../../database/tables/outbox';
import {useDatabaseQuery} from '../../session/queryHooks';
import {deleteCatchOperation} from '../../sync/catches/deleteCatch';
import {fetchQueuedSubjectIds} from '../../sync/outbox';

const NO_IDS: ReadonlySet<string> = new Set();

// An id stays after its deletion is sent, because the cached feed still has the catch.
const observeDeletedCatchIds = (
  database: Database,
): Observable<ReadonlySet<string>> =>
  observeTables(database, [outboxTable], () =>
    fetchQueuedSubjectIds(database, deleteCatchOperation),
  ).pipe(
    scan((seenIds, queuedIds) => new Set([...seenIds, ...queuedIds])),
    distinctUntilKeyChanged('size'),
  );

/** Returns the catches that were deleted on this phone but that the feed may still list. */
export const useDeletedCatchIds = (): ReadonlySet<string> =>
  useDatabaseQuery(observeDeletedCatchIds).data ?? NO_IDS;
