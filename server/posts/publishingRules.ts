import type {NewPost} from '@tailspan/core/posts/post';
import {type EntityManager, Not} from 'typeorm';
import {hasDisplayName} from '../accounts/accountQueries';
import {getOwnCatch} from '../catches/catchQueries';
import {PostEntity} from './entities/post.entity';
import {PostTombstoneEntity} from './entities/postTombstone.entity';
import {PostException} from './post.exception';

/** Needs the author's lock, so that no catch is deleted before the post is stored. */
export const assertCanPublish = async (
  manager: EntityManager,
  userId: string,
  {id, catchIds}: NewPost,
): Promise<void> => {
  if (await manager.existsBy(PostTombstoneEntity, {userId, postId: id})) {
    throw new PostException('post_deleted');
  }
  if (await manager.existsBy(PostEntity, {id, userId: Not(userId)})) {
    throw new PostException('id_conflict');
  }
  if (!(await hasDisplayName(manager, userId))) {
    throw new PostException('display_name_required');
  }
  for (const catchId of catchIds) {
    const {status} = await getOwnCatch(manager, userId, catchId);
    if (status !== 'measured') {
      throw new PostException('catch_not_measured');
    }
  }
};
