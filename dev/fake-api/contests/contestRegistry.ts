import {
  type AccessLevel,
  getAccessRefusal,
} from '@tailspan/core/contests/access';
import type {Request, Router} from 'express';
import type {FakeStore} from '../fakeStore';
import {createContestError, type FakeContest} from './fakeContest';

export type RegisterContestRoutes = (
  router: Router,
  registry: ContestRegistry,
) => void;

export class ContestRegistry {
  readonly contests = new Map<string, FakeContest>();

  constructor(readonly store: FakeStore) {
    store.events.on('catchDeleted', (_anglerId, catchId) =>
      this.contests.forEach(contest =>
        contest.deleteEntries(({record}) => record.catchId === catchId),
      ),
    );
    store.events.on('catchSpeciesEdited', (_anglerId, {id}) =>
      this.contests.forEach(contest =>
        contest.deleteEntries(
          ({record}) => record.catchId === id && !record.rejectionReason,
        ),
      ),
    );
    store.events.on('accountDeleted', anglerId =>
      this.leaveAllContests(anglerId),
    );
  }

  /** Returns the caller and the contest of the `:id` parameter, or throws the refusal. */
  authorize(request: Request<{id: string}>, requiredLevel: AccessLevel) {
    const anglerId = this.store.authenticate(request).id;
    const contest = this.contests.get(request.params.id);
    if (!contest) {
      throw createContestError('contest_not_found');
    }
    const refusal = getAccessRefusal(
      contest.settings.visibility,
      contest.getRole(anglerId),
      requiredLevel,
    );
    if (refusal) {
      throw createContestError(refusal);
    }
    return {anglerId, contest};
  }

  private leaveAllContests(anglerId: string): void {
    for (const contest of this.contests.values()) {
      contest.deleteMember(anglerId);
      const [earliestMemberId] = contest.joinTimesByAnglerId.keys();
      if (earliestMemberId) {
        contest.ownerId = earliestMemberId;
        contest.publishRecords();
      } else {
        this.contests.delete(contest.id);
      }
    }
  }
}
