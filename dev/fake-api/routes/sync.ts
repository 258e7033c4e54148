import {parseInput} from '@tailspan/core/api/parseInput';
import type {SpeciesTable} from '@tailspan/core/species/species';
import {
  SYNC_PAGE_SIZE,
  type SyncChange,
  type SyncPage,
  syncQuerySchema,
} from '@tailspan/core/sync/sync';
import type {RegisterRoutes, SyncedRow} from '../fakeStore';

const toChange = ({kind, id, record}: SyncedRow): SyncChange =>
  record === null ? {kind, id, deleted: true} : {kind, id, record};

export const registerSyncRoutes: RegisterRoutes = (router, store) => {
  router.get('/sync', (request, response) => {
    const account = store.authenticate(request);
    const cursor = Number(
      parseInput(syncQuerySchema, {...request.query}).cursor ?? 0,
    );
    const rows = store.listRows(account.id).filter(row => row.version > cursor);
    const pageRows = rows.slice(0, SYNC_PAGE_SIZE);
    response.json({
      changes: pageRows.map(toChange),
      cursor: String(pageRows.at(-1)?.version ?? cursor),
      hasMore: rows.length > SYNC_PAGE_SIZE,
      speciesVersion: store.speciesVersion,
    } satisfies SyncPage);
  });

  router.get('/species', (request, response) => {
    store.authenticate(request);
    const {speciesVersion: version, species} = store;
    response.json({version, species} satisfies SpeciesTable);
  });
};
