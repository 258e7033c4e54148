import {parseInput} from '@tailspan/core/api/parseInput';
import type {ContestSettings} from '@tailspan/core/contests/contest';
import {getEditRefusal} from '@tailspan/core/contests/editRules';
import {sliceOffsetPage} from '@tailspan/core/contests/offsetPaging';
import {
  contestSettingsSchema,
  newContestSchema,
  searchPageQuerySchema,
} from '@tailspan/core/contests/schemas';
import type {Request} from 'express';
import type {RegisterContestRoutes} from './contestRegistry';
import {createContestError, FakeContest} from './fakeContest';

const editContest = (contest: FakeContest, settings: ContestSettings): void => {
  const refusal = getEditRefusal(
    contest.getDetails(contest.ownerId),
    settings,
    Date.now(),
  );
  if (refusal) {
    throw createContestError(refusal);
  }
  contest.replaceSettings(settings);
};

export const registerSettingsRoutes: RegisterContestRoutes = (
  router,
  registry,
) => {
  const {contests, store} = registry;

  const listContests = (request: Request) => {
    const anglerId = store.authenticate(request).id;
    return [...contests.values()]
      .map(contest => contest.getDetails(anglerId))
      .sort((left, right) => Date.parse(left.endAt) - Date.parse(right.endAt));
  };

  router.get('/contests', (request, response) => {
    response.json(
      listContests(request)
        .filter(({role}) => role !== null)
        .reverse(),
    );
  });

  router.get('/contests/public', (request, response) => {
    const query = parseInput(searchPageQuerySchema, {...request.query});
    const matches = listContests(request).filter(
      ({visibility, endAt, name}) =>
        visibility === 'public' &&
        Date.parse(endAt) > Date.now() &&
        name.toLowerCase().includes(query.search.toLowerCase()),
    );
    response.json(sliceOffsetPage(matches, query));
  });

  router.post('/contests', (request, response) => {
    const anglerId = store.authenticate(request).id;
    const {id, ...settings} = parseInput(newContestSchema, request.body);
    const contest =
      contests.get(id) ?? new FakeContest(store, id, anglerId, settings);
    if (contest.ownerId !== anglerId) {
      throw createContestError('id_conflict');
    }
    editContest(contest, settings);
    contests.set(id, contest);
    response.status(201).json(contest.getDetails(anglerId));
  });

  router.get('/contests/:id', (request, response) => {
    const {anglerId, contest} = registry.authorize(request, 'viewer');
    response.json(contest.getDetails(anglerId));
  });

  router.put('/contests/:id', (request, response) => {
    const {anglerId, contest} = registry.authorize(request, 'organizer');
    editContest(contest, parseInput(contestSettingsSchema, request.body));
    response.json(contest.getDetails(anglerId));
  });

  router.post('/contests/:id/invite-code', (request, response) => {
    const {anglerId, contest} = registry.authorize(request, 'organizer');
    contest.inviteCode = null;
    contest.replaceSettings(contest.settings);
    response.json(contest.getDetails(anglerId));
  });

  router.delete('/contests/:id', (request, response) => {
    const {contest} = registry.authorize(request, 'organizer');
    for (const memberId of contest.joinTimesByAnglerId.keys()) {
      contest.deleteMember(memberId);
    }
    contests.delete(contest.id);
    response.status(204).end();
  });
};
