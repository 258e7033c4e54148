import type {ContestDetails} from '@tailspan/core/contests/contest';
import type {
  FollowStatus,
  Relationship,
  RelationshipList,
} from '@tailspan/core/posts/relationship';
import {FakeApiError} from '../fakeApiError';
import type {FakeStore} from '../fakeStore';
import {createPostError} from './fakeResponses';

interface Edge {
  /** Null for a block. */
  status: FollowStatus | null;
  createdAt: string;
}

const getEdgeKey = (sourceId: string, targetId: string) =>
  `${sourceId}/${targetId}`;

const createEdge = (status: Edge['status']): Edge => ({
  status,
  createdAt: new Date().toISOString(),
});

export class FollowGraph {
  private readonly follows = new Map<string, Edge>();
  private readonly blocks = new Map<string, Edge>();

  constructor(private readonly store: FakeStore) {}

  /** Returns the follow or block that puts anglerId in this list of userId. */
  findEdge(
    list: RelationshipList,
    userId: string,
    anglerId: string,
  ): Edge | undefined {
    const incoming = this.findIncomingFollow(userId, anglerId);
    return {
      requests: incoming?.status === 'requested' ? incoming : undefined,
      followers: incoming?.status === 'accepted' ? incoming : undefined,
      following: this.follows.get(getEdgeKey(userId, anglerId)),
      blocked: this.blocks.get(getEdgeKey(userId, anglerId)),
    }[list];
  }

  getRelationship(userId: string, anglerId: string): Relationship {
    const key = getEdgeKey(userId, anglerId);
    return {
      outgoingStatus: this.follows.get(key)?.status ?? null,
      incomingStatus: this.findIncomingFollow(userId, anglerId)?.status ?? null,
      isBlocked: this.blocks.has(key),
    };
  }

  findSharedContestName(userId: string, anglerId: string): string | null {
    const contests = this.store
      .listRecords<ContestDetails>(userId, 'contest')
      .filter(({id}) => this.store.findRecord(anglerId, 'contest', id));
    const privateContest = contests.find(
      ({visibility}) => visibility === 'private',
    );
    return (privateContest ?? contests[0])?.name ?? null;
  }

  assertAnglerKnown(userId: string, anglerId: string): void {
    const relationship = this.getRelationship(userId, anglerId);
    if (
      !Object.values(relationship).some(Boolean) &&
      !this.sharesContestWith(userId, anglerId)
    ) {
      throw new FakeApiError(404, 'not_found');
    }
  }

  requestFollow(userId: string, anglerId: string): void {
    const key = getEdgeKey(userId, anglerId);
    if (this.blocks.has(key)) {
      throw createPostError('angler_blocked');
    }
    if (this.follows.has(key)) {
      return;
    }
    if (!this.sharesContestWith(userId, anglerId)) {
      throw createPostError('shared_contest_required');
    }
    this.follows.set(key, createEdge('requested'));
  }

  acceptFollower(userId: string, anglerId: string): void {
    const follow = this.findIncomingFollow(userId, anglerId);
    if (!follow) {
      throw new FakeApiError(404, 'not_found');
    }
    follow.status = 'accepted';
  }

  unfollowAngler(userId: string, anglerId: string): void {
    this.follows.delete(getEdgeKey(userId, anglerId));
  }

  removeFollower(userId: string, anglerId: string): void {
    this.follows.delete(getEdgeKey(anglerId, userId));
  }

  blockAngler(userId: string, anglerId: string): void {
    this.assertAnglerKnown(userId, anglerId);
    this.blocks.set(getEdgeKey(userId, anglerId), createEdge(null));
    this.unfollowAngler(userId, anglerId);
    this.removeFollower(userId, anglerId);
  }

  unblockAngler(userId: string, anglerId: string): void {
    if (this.blocks.delete(getEdgeKey(userId, anglerId))) {
      this.removeFollower(userId, anglerId);
    }
  }

  private findIncomingFollow(
    userId: string,
    anglerId: string,
  ): Edge | undefined {
    return this.blocks.has(getEdgeKey(userId, anglerId))
      ? undefined
      : this.follows.get(getEdgeKey(anglerId, userId));
  }

  private sharesContestWith(userId: string, anglerId: string): boolean {
    return (
      userId !== anglerId &&
      this.findSharedContestName(userId, anglerId) !== null
    );
  }
}
