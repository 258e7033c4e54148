import {Injectable} from '@nestjs/common';
import type {
  RelatedAnglerPage,
  Relationship,
  RelationshipQuery,
} from '@tailspan/core/posts/relationship';
import {DataSource, type EntityManager} from 'typeorm';
import {NotFoundApiException} from '../../http/api.exception';
import {
  type RateLimit,
  RateLimiterService,
} from '../../rate-limits/rateLimiter.service';
import {lockUsers} from '../../sync/changeLog';
import {BlockEntity} from '../entities/block.entity';
import {FollowEntity} from '../entities/follow.entity';
import {PostException} from '../post.exception';
import {
  assertAnglerKnown,
  getRelationship,
  sharesContestWith,
  listRelatedAnglers,
} from './relationshipQueries';

const FOLLOW_REQUESTS_PER_ANGLER: RateLimit = {
  name: 'follow-request',
  maxCount: 60,
  windowSeconds: 15 * 60,
};

const deleteFollowsBetween = (
  manager: EntityManager,
  userId: string,
  anglerId: string,
) =>
  manager.delete(FollowEntity, [
    {followerId: userId, followeeId: anglerId},
    {followerId: anglerId, followeeId: userId},
  ]);

@Injectable()
export class RelationshipsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly rateLimiter: RateLimiterService,
  ) {}

  getRelationship(userId: string, anglerId: string): Promise<Relationship> {
    return getRelationship(this.dataSource.manager, userId, anglerId);
  }

  listRelatedAnglers(
    userId: string,
    query: RelationshipQuery,
  ): Promise<RelatedAnglerPage> {
    return listRelatedAnglers(this.dataSource.manager, userId, query);
  }

  async requestFollow(userId: string, anglerId: string): Promise<void> {
    await this.rateLimiter.consume(FOLLOW_REQUESTS_PER_ANGLER, userId);
    await this.changeRelationship(
      userId,
      anglerId,
      async (manager, current) => {
        if (current.isBlocked) {
          throw new PostException('angler_blocked');
        }
        if (current.outgoingStatus !== null) {
          return;
        }
        if (!(await sharesContestWith(manager, userId, anglerId))) {
          throw new PostException('shared_contest_required');
        }
        await manager.insert(FollowEntity, {
          followerId: userId,
          followeeId: anglerId,
          status: 'requested',
        });
      },
    );
  }

  acceptFollower(userId: string, anglerId: string): Promise<void> {
    return this.changeRelationship(
      userId,
      anglerId,
      async (manager, current) => {
        if (current.incomingStatus === null) {
          throw new NotFoundApiException();
        }
        await manager.update(
          FollowEntity,
          {followerId: anglerId, followeeId: userId},
          {status: 'accepted'},
        );
      },
    );
  }

  async deleteFollow(
    follow: Pick<FollowEntity, 'followerId' | 'followeeId'>,
  ): Promise<void> {
    await this.dataSource.manager.delete(FollowEntity, follow);
  }

  blockAngler(userId: string, anglerId: string): Promise<void> {
    return this.changeRelationship(
      userId,
      anglerId,
      async (manager, current) => {
        if (!current.isBlocked) {
          await assertAnglerKnown(manager, userId, anglerId);
          await manager.insert(BlockEntity, {
            blockerId: userId,
            blockedId: anglerId,
          });
          await deleteFollowsBetween(manager, userId, anglerId);
        }
      },
    );
  }

  /** Also discards a request that the angler made while blocked. */
  unblockAngler(userId: string, anglerId: string): Promise<void> {
    return this.changeRelationship(
      userId,
      anglerId,
      async (manager, current) => {
        if (current.isBlocked) {
          await manager.delete(BlockEntity, {
            blockerId: userId,
            blockedId: anglerId,
          });
          await deleteFollowsBetween(manager, userId, anglerId);
        }
      },
    );
  }

  /** Locks both anglers, so that a follow cannot be accepted while a block commits. */
  private changeRelationship(
    userId: string,
    anglerId: string,
    applyChange: (
      manager: EntityManager,
      current: Relationship,
    ) => Promise<void>,
  ): Promise<void> {
    return this.dataSource.transaction(async manager => {
      await lockUsers(manager, [userId, anglerId]);
      const current = await getRelationship(manager, userId, anglerId);
      await applyChange(manager, current);
    });
  }
}
