import {parseInput} from '@tailspan/core/api/parseInput';
import {sliceOffsetPage} from '@tailspan/core/contests/offsetPaging';
import {getContestPhase} from '@tailspan/core/contests/phase';
import {
  joinRequestSchema,
  searchPageQuerySchema,
} from '@tailspan/core/contests/schemas';
import type {RegisterContestRoutes} from './contestRegistry';
import {createContestError, type FakeContest} from './fakeContest';

const joinContest = (contest: FakeContest, anglerId: string) => {
  if (getContestPhase(contest.settings, Date.now()) === 'closed') {
    throw createContestError('contest_closed');
  }
  contest.addMember(anglerId);
  return contest.getDetails(anglerId);
};

const deleteMember = (contest: FakeContest, anglerId: string): void => {
  if (anglerId === contest.ownerId) {
    throw createContestError('organizer_cannot_leave');
  }
  contest.deleteMember(anglerId);
};

export const registerMemberRoutes: RegisterContestRoutes = (
  router,
  registry,
) => {
  router.post('/contests/join', (request, response) => {
    const anglerId = registry.store.authenticate(request).id;
    const {inviteCode} = parseInput(joinRequestSchema, request.body);
    const contest = [...registry.contests.values()].find(
      candidate => candidate.inviteCode === inviteCode,
    );
    if (!contest) {
      throw createContestError('invite_code_unknown');
    }
    response.json(joinContest(contest, anglerId));
  });

  router.put('/contests/:id/membership', (request, response) => {
    const {anglerId, contest} = registry.authorize(request, 'viewer');
    response.json(joinContest(contest, anglerId));
  });

  router.delete('/contests/:id/membership', (request, response) => {
    const {anglerId, contest} = registry.authorize(request, 'viewer');
    deleteMember(contest, anglerId);
    response.status(204).end();
  });

  router.get('/contests/:id/members', (request, response) => {
    const {contest} = registry.authorize(request, 'organizer');
    const query = parseInput(searchPageQuerySchema, {...request.query});
    const members = [...contest.joinTimesByAnglerId]
      .map(([anglerId, joinedAt]) => ({
        anglerId,
        displayName: contest.getDisplayName(anglerId),
        role: contest.getRole(anglerId),
        joinedAt,
      }))
      .filter(({displayName}) =>
        displayName.toLowerCase().includes(query.search.toLowerCase()),
      );
    response.json(sliceOffsetPage(members, query));
  });

  router.delete('/contests/:id/members/:anglerId', (request, response) => {
    const {contest} = registry.authorize(request, 'organizer');
    const {anglerId} = request.params;
    if (contest.getRole(anglerId) !== null) {
      deleteMember(contest, anglerId);
      contest.removedAnglerIds.add(anglerId);
    }
    response.status(204).end();
  });
};
