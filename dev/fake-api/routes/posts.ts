import {idSchema} from '@tailspan/core/api/fields';
import {pageQuerySchema} from '@tailspan/core/api/paging';
import {parseInput} from '@tailspan/core/api/parseInput';
import {newPostSchema} from '@tailspan/core/posts/post';
import {newReportSchema} from '@tailspan/core/posts/report';
import {FakeApiError} from '../fakeApiError';
import type {RegisterRoutes} from '../fakeStore';
import {sliceTimePage} from '../sliceTimePage';
import {FollowGraph} from '../posts/followGraph';
import {PostRegistry} from '../posts/postRegistry';
import {registerRelationshipRoutes} from '../posts/relationshipRoutes';

export const registerPostRoutes: RegisterRoutes = (router, store) => {
  const graph = new FollowGraph(store);
  const registry = new PostRegistry(store, graph);
  registerRelationshipRoutes(router, store, graph);

  router.get('/posts', (request, response) => {
    const viewerId = store.authenticate(request).id;
    const query = parseInput(pageQuerySchema, {...request.query});
    response.json(
      sliceTimePage(registry.listVisiblePosts(viewerId), 'createdAt', query),
    );
  });

  router.post('/posts', (request, response) => {
    const author = store.authenticate(request);
    const newPost = parseInput(newPostSchema, request.body);
    response.status(201).json(registry.publishPost(author, newPost));
  });

  router.get('/posts/:id/catches/:catchId', (request, response) => {
    const viewerId = store.authenticate(request).id;
    const {id, catchId} = request.params;
    response.json(registry.getPostedCatch(viewerId, id, catchId));
  });

  router.delete('/posts/:id', (request, response) => {
    const authorId = store.authenticate(request).id;
    registry.deletePost(authorId, parseInput(idSchema, request.params.id));
    response.status(204).end();
  });

  // The in-memory API has no operator, so it validates a report and discards it.
  router.post('/reports', (request, response) => {
    const reporterId = store.authenticate(request).id;
    const {anglerId, postId} = parseInput(newReportSchema, request.body);
    graph.assertAnglerKnown(reporterId, anglerId);
    if (postId !== null && !registry.isAuthor(anglerId, postId)) {
      throw new FakeApiError(404, 'not_found');
    }
    response.status(204).end();
  });
};
