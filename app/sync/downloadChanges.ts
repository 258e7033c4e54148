import type {Database} from '@nozbe/watermelondb';
import type {SpeciesTable} from '@tailspan/core/species/species';
import type {SyncChange, SyncPage} from '@tailspan/core/sync/sync';
import {fetchSpeciesByCode, speciesTable} from '../database/tables/species';
import {writeBatch} from '../database/writeBatch';
import type {AccountResources} from '../session/accountContext';
import type {RecordChanges} from './syncFeature';

const SPECIES_VERSION_KEY = 'species_version';
const HAS_DOWNLOADED_KEY = 'has_downloaded';

/** Resolves to true once a download has reached the end of the feed. */
export const hasDownloadedJournal = async ({localStorage}: Database) =>
  (await localStorage.get<boolean>(HAS_DOWNLOADED_KEY)) === true;

/** A sync with nothing new writes nothing, so it also succeeds on a full disk. */
const storeIfChanged = async (
  {localStorage}: Database,
  key: string,
  value: string | boolean,
): Promise<void> => {
  if ((await localStorage.get(key)) !== value) {
    await localStorage.set(key, value);
  }
};

const downloadSpecies = async ({database, client}: AccountResources) => {
  const {data} = await client.get<SpeciesTable>('/species');
  await writeBatch(database, async batch => {
    const obsoleteSpecies = await fetchSpeciesByCode(database);
    data.species.forEach(({code}) => obsoleteSpecies.delete(code));
    await speciesTable.remove(batch, [...obsoleteSpecies.keys()]);
    await speciesTable.put(batch, data.species);
  });
  await database.localStorage.set(SPECIES_VERSION_KEY, data.version);
};

const listAppliers = ({features}: AccountResources) =>
  features.flatMap(({changeAppliers = {}}) => Object.entries(changeAppliers));

/** Names the known kinds, so that an update that adds one downloads what was skipped before. */
const getCursorKey = (resources: AccountResources): string => {
  const kinds = listAppliers(resources).map(([kind]) => kind);
  return `sync_cursor/${kinds.sort().join()}`;
};

/** Skips kinds that no feature knows, so that an old app works with a newer server. */
const applyChanges = async (
  resources: AccountResources,
  changes: SyncChange[],
): Promise<void> => {
  for (const [kind, applyKind] of listAppliers(resources)) {
    const kindChanges = changes.filter(change => change.kind === kind);
    if (kindChanges.length === 0) {
      continue;
    }
    const recordChanges = {
      records: kindChanges.flatMap(({record}) => record ?? []),
      deletedIds: kindChanges.filter(({deleted}) => deleted).map(({id}) => id),
    } as RecordChanges<never>;
    await writeBatch(resources.database, batch =>
      applyKind(batch, recordChanges, resources),
    );
  }
};

/**
 * Follows the server's change feed until it ends or `shouldStop` returns true,
 * and resolves to the number of changes. The cursor is stored after its page.
 */
export const downloadChanges = async (
  resources: AccountResources,
  shouldStop: () => boolean,
): Promise<number> => {
  const {localStorage} = resources.database;
  const cursorKey = getCursorKey(resources);
  let changeCount = 0;
  while (!shouldStop()) {
    const cursor = await localStorage.get<string>(cursorKey);
    const {data: page} = await resources.client.get<SyncPage>('/sync', {
      params: {cursor},
    });
    if (page.speciesVersion !== (await localStorage.get(SPECIES_VERSION_KEY))) {
      await downloadSpecies(resources);
    }
    await applyChanges(resources, page.changes);
    await storeIfChanged(resources.database, cursorKey, page.cursor);
    changeCount += page.changes.length;
    if (!page.hasMore) {
      await storeIfChanged(resources.database, HAS_DOWNLOADED_KEY, true);
      break;
    }
  }
  return changeCount;
};
