import {Injectable, type OnModuleInit} from '@nestjs/common';
import type {Page, PageQuery} from '@tailspan/core/api/paging';
import type {
  NewPost,
  Post,
  PostedCatchDetails,
} from '@tailspan/core/posts/post';
import {DataSource, type EntityManager} from 'typeorm';
import {
  CatchLifecycleService,
  type CatchListener,
} from '../catches/catchLifecycle.service';
import {createTimePage} from '../database/timePaging';
import {NotFoundApiException} from '../http/api.exception';
import {MediaUrlsService} from '../media/mediaUrls.service';
import {
  type RateLimit,
  RateLimiterService,
} from '../rate-limits/rateLimiter.service';
import {lockUser} from '../sync/changeLog';
import {PostEntity} from './entities/post.entity';
import {PostCatchEntity} from './entities/postCatch.entity';
import {PostTombstoneEntity} from './entities/postTombstone.entity';
import {findPostRow, findVisibleCatchRow, listFeedRows} from './postQueries';
import {toPost, toPostedCatchDetails} from './postResponses';
import {assertCanPublish} from './publishingRules';

const POSTS_PER_ANGLER: RateLimit = {
  name: 'post',
  maxCount: 60,
  windowSeconds: 15 * 60,
};

const requireRow = <TRow>(row: TRow | undefined): TRow => {
  if (!row) {
    throw new NotFoundApiException();
  }
  return row;
};

/** A repeat replaces the content, because the author can edit the form after a lost response. */
const storePost = async (
  manager: EntityManager,
  userId: string,
  {id, caption, catchIds}: NewPost,
): Promise<void> => {
  const {affected} = await manager.update(PostEntity, {id, userId}, {caption});
  if (affected) {
    await manager.delete(PostCatchEntity, {postId: id});
  } else {
    await manager.insert(PostEntity, {id, userId, caption});
  }
  await manager.insert(
    PostCatchEntity,
    catchIds.map((catchId, slideIndex) => ({postId: id, catchId, slideIndex})),
  );
};

/** The foreign key removes the catch from the posts that have other catches. */
const deleteEmptiedPosts: CatchListener = async (manager, {id: catchId}) => {
  await manager.query(
    `DELETE FROM posts
     WHERE id IN (SELECT post_id FROM post_catches WHERE catch_id = $1)
       AND NOT EXISTS (SELECT FROM post_catches WHERE post_id = posts.id AND catch_id <> $1)`,
    [catchId],
  );
};

@Injectable()
export class PostsService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly mediaUrls: MediaUrlsService,
    private readonly catchLifecycle: CatchLifecycleService,
    private readonly rateLimiter: RateLimiterService,
  ) {}

  onModuleInit(): void {
    this.catchLifecycle.addListener('deleting', deleteEmptiedPosts);
  }

  async getFeed(userId: string, query: PageQuery): Promise<Page<Post>> {
    const rows = await listFeedRows(this.dataSource.manager, userId, query);
    return createTimePage(rows, 'createdAt', query, row =>
      toPost(row, this.mediaUrls),
    );
  }

  async getPostedCatch(
    userId: string,
    postId: string,
    catchId: string,
  ): Promise<PostedCatchDetails> {
    const {manager} = this.dataSource;
    const row = await findVisibleCatchRow(manager, userId, postId, catchId);
    return toPostedCatchDetails(requireRow(row), this.mediaUrls);
  }

  async publishPost(userId: string, post: NewPost): Promise<Post> {
    await this.rateLimiter.consume(POSTS_PER_ANGLER, userId);
    const row = await this.dataSource.transaction(async manager => {
      await lockUser(manager, userId);
      await assertCanPublish(manager, userId, post);
      await storePost(manager, userId, post);
      return findPostRow(manager, post.id);
    });
    return toPost(requireRow(row), this.mediaUrls);
  }

  deletePost(userId: string, id: string): Promise<void> {
    return this.dataSource.transaction(async manager => {
      await lockUser(manager, userId);
      await manager.delete(PostEntity, {id, userId});
      await manager.save(PostTombstoneEntity, {userId, postId: id});
    });
  }
}
