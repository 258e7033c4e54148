import type {Account} from '@tailspan/core/accounts/account';
import type {Catch} from '@tailspan/core/catches/catch';
import type {
  NewPost,
  Post,
  PostedCatch,
  PostedCatchDetails,
} from '@tailspan/core/posts/post';
import {getOwnCatch} from '../catchRecords';
import {FakeApiError} from '../fakeApiError';
import type {FakeStore} from '../fakeStore';
import {createPostError, getProfile} from './fakeResponses';
import type {FollowGraph} from './followGraph';

interface StoredPost extends NewPost {
  authorId: string;
  createdAt: string;
}

// Only measured catches are posted, so their measurements and media are not null.
const toPostedCatch = (fish: Catch): PostedCatch => ({
  id: fish.id,
  speciesCode: fish.speciesCode,
  lengthMm: fish.lengthMm!,
  girthMm: fish.girthMm!,
  weightEstG: fish.weightEstG!,
  thumbnailUrl: fish.media!.thumbnailUrl,
});

export class PostRegistry {
  private readonly posts = new Map<string, StoredPost>();
  /** By `authorId/postId`. */
  private readonly tombstones = new Set<string>();

  constructor(
    private readonly store: FakeStore,
    private readonly graph: FollowGraph,
  ) {}

  publishPost(author: Account, newPost: NewPost): Post {
    const existing = this.posts.get(newPost.id);
    if (this.tombstones.has(`${author.id}/${newPost.id}`)) {
      throw createPostError('post_deleted');
    }
    if (existing && existing.authorId !== author.id) {
      throw createPostError('id_conflict');
    }
    if (author.displayName === null) {
      throw createPostError('display_name_required');
    }
    for (const catchId of newPost.catchIds) {
      if (getOwnCatch(this.store, author.id, catchId).status !== 'measured') {
        throw createPostError('catch_not_measured');
      }
    }
    const createdAt = existing?.createdAt ?? new Date().toISOString();
    const post = {...newPost, authorId: author.id, createdAt};
    this.posts.set(post.id, post);
    return this.toPost(post);
  }

  isAuthor(anglerId: string, postId: string): boolean {
    return this.posts.get(postId)?.authorId === anglerId;
  }

  deletePost(authorId: string, postId: string): void {
    this.tombstones.add(`${authorId}/${postId}`);
    if (this.isAuthor(authorId, postId)) {
      this.posts.delete(postId);
    }
  }

  listVisiblePosts(viewerId: string): Post[] {
    const isVisible = ({authorId}: StoredPost) =>
      authorId === viewerId ||
      this.graph.getRelationship(viewerId, authorId).outgoingStatus ===
        'accepted';
    return [...this.posts.values()]
      .filter(post => this.store.accounts.has(post.authorId) && isVisible(post))
      .map(post => this.toPost(post))
      .filter(({catches}) => catches.length > 0);
  }

  getPostedCatch(
    viewerId: string,
    postId: string,
    catchId: string,
  ): PostedCatchDetails {
    const post = this.listVisiblePosts(viewerId).find(({id}) => id === postId);
    if (!post?.catches.some(({id}) => id === catchId)) {
      throw new FakeApiError(404, 'not_found');
    }
    const fish = getOwnCatch(this.store, post.author.anglerId, catchId);
    return {
      ...toPostedCatch(fish),
      pictureUrl: fish.media!.pictureUrl,
      geometry: fish.overlayGeometry!,
    };
  }

  private toPost({
    id,
    authorId,
    caption,
    createdAt,
    catchIds,
  }: StoredPost): Post {
    return {
      id,
      author: getProfile(this.store, authorId),
      caption,
      createdAt,
      catches: catchIds
        .flatMap(
          catchId =>
            this.store.findRecord<Catch>(authorId, 'catch', catchId) ?? [],
        )
        .map(toPostedCatch),
      takedownReason: null,
    };
  }
}
