import {parseInput} from '@tailspan/core/api/parseInput';
import {type FlaggedEntry, getEntryId} from '@tailspan/core/contests/entry';
import {sliceOffsetPage} from '@tailspan/core/contests/offsetPaging';
import {
  entryRequestSchema,
  offsetPageQuerySchema,
  rejectionSchema,
} from '@tailspan/core/contests/schemas';
import {getOwnCatch} from '../catchRecords';
import {FakeApiError} from '../fakeApiError';
import type {RegisterContestRoutes} from './contestRegistry';
import {createContestError, type FakeContest} from './fakeContest';
import {createFakeEntry, type FakeEntry} from './fakeEntry';

const getEntry = (contest: FakeContest, entryId: string): FakeEntry => {
  const entry = contest.entries.get(entryId);
  if (!entry) {
    throw new FakeApiError(404, 'not_found');
  }
  return entry;
};

const assertNotRejected = ({record}: FakeEntry): void => {
  if (record.rejectionReason) {
    throw createContestError('entry_rejected');
  }
};

const listFlaggedEntries = (contest: FakeContest): FlaggedEntry[] =>
  [...contest.entries.values()]
    .filter(({pendingFlags}) => pendingFlags.length > 0)
    .map(entry => ({
      ...entry.shared,
      anglerId: entry.anglerId,
      displayName: contest.getDisplayName(entry.anglerId),
      capturedAt: entry.capturedAt,
      suggestedSpeciesCodes: entry.suggestedSpeciesCodes,
      clockOffsetMs: 0,
      flags: entry.pendingFlags,
      lookAlike: null,
    }));

export const registerEntryRoutes: RegisterContestRoutes = (
  router,
  registry,
) => {
  router.get('/contests/:id/entries', (request, response) => {
    const {anglerId, contest} = registry.authorize(request, 'member');
    response.json(
      [...contest.entries.values()]
        .filter(entry => entry.anglerId === anglerId)
        .map(({record}) => record),
    );
  });

  router.post('/contests/:id/entries', (request, response) => {
    const {anglerId, contest} = registry.authorize(request, 'member');
    const {catchId} = parseInput(entryRequestSchema, request.body);
    const fish = getOwnCatch(registry.store, anglerId, catchId);
    const species = registry.store.findSpecies(fish.speciesCode ?? '');
    const entry =
      contest.entries.get(getEntryId(contest.id, catchId)) ??
      createFakeEntry(contest, anglerId, fish, species);
    contest.putEntry(entry);
    response.status(201).json(entry.record);
  });

  router.delete('/contests/:id/entries/:entryId', (request, response) => {
    const {anglerId, contest} = registry.authorize(request, 'member');
    const entry = contest.entries.get(request.params.entryId);
    if (entry?.anglerId === anglerId) {
      assertNotRejected(entry);
      contest.deleteEntries(candidate => candidate === entry);
    }
    response.status(204).end();
  });

  router.get('/contests/:id/entries/flagged', (request, response) => {
    const {contest} = registry.authorize(request, 'organizer');
    const query = parseInput(offsetPageQuerySchema, {...request.query});
    response.json(sliceOffsetPage(listFlaggedEntries(contest), query));
  });

  router.post(
    '/contests/:id/entries/:entryId/approval',
    (request, response) => {
      const {contest} = registry.authorize(request, 'organizer');
      const entry = getEntry(contest, request.params.entryId);
      assertNotRejected(entry);
      contest.putEntry({...entry, pendingFlags: []});
      response.status(204).end();
    },
  );

  router.post(
    '/contests/:id/entries/:entryId/rejection',
    (request, response) => {
      const {contest} = registry.authorize(request, 'organizer');
      const {reason} = parseInput(rejectionSchema, request.body);
      const entry = getEntry(contest, request.params.entryId);
      const record = {...entry.record, rejectionReason: reason};
      contest.putEntry({...entry, record, pendingFlags: []});
      response.status(204).end();
    },
  );
};
