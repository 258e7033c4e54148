import type {SyncChange, SyncPage} from '@tailspan/core/sync/sync';
import type {DevServices} from '../server/devServices';
import {
  getSuccessBody,
  signInAngler,
  type TestAngler,
} from '../server/testAngler';

/** Signs in three new anglers with display names. */
export const signInClub = async (
  server: Pick<DevServices, 'url' | 'inbox'>,
) => {
  const [organizer, ana, ben] = await Promise.all(
    ['Olive', 'Ana', 'Ben'].map(displayName =>
      signInAngler(server, {displayName}),
    ),
  );
  return {organizer, ana, ben};
};

export const findSyncChange = async (
  {api}: Pick<TestAngler, 'api'>,
  recordId: string,
): Promise<SyncChange | undefined> => {
  const {changes} = getSuccessBody<SyncPage>(await api.get('/sync'));
  return changes.find(({id}) => id === recordId);
};
