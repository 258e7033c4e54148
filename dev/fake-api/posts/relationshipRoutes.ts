import {idSchema} from '@tailspan/core/api/fields';
import {parseInput} from '@tailspan/core/api/parseInput';
import {
  type RelatedAnglerPage,
  relationshipQuerySchema,
} from '@tailspan/core/posts/relationship';
import type {Router} from 'express';
import type {FakeStore} from '../fakeStore';
import {sliceTimePage} from '../sliceTimePage';
import {getProfile} from './fakeResponses';
import type {FollowGraph} from './followGraph';

const CHANGE_ROUTES = [
  ['put', '/following/:anglerId', 'requestFollow'],
  ['delete', '/following/:anglerId', 'unfollowAngler'],
  ['put', '/followers/:anglerId', 'acceptFollower'],
  ['delete', '/followers/:anglerId', 'removeFollower'],
  ['put', '/blocks/:anglerId', 'blockAngler'],
  ['delete', '/blocks/:anglerId', 'unblockAngler'],
] as const;

export const registerRelationshipRoutes = (
  router: Router,
  store: FakeStore,
  graph: FollowGraph,
): void => {
  router.get('/relationships', (request, response) => {
    const userId = store.authenticate(request).id;
    const query = parseInput(relationshipQuerySchema, {...request.query});
    const rows = [...store.accounts.keys()].flatMap(id => {
      const edge = graph.findEdge(query.list, userId, id);
      return edge ? [{id, ...edge}] : [];
    });
    const {items, nextCursor} = sliceTimePage(rows, 'createdAt', query);
    response.json({
      items: items.map(({id, status}) => ({
        ...getProfile(store, id),
        status,
        sharedContestName: graph.findSharedContestName(userId, id),
      })),
      nextCursor,
      totalCount: rows.length,
    } satisfies RelatedAnglerPage);
  });

  router.get('/relationships/:anglerId', (request, response) => {
    const userId = store.authenticate(request).id;
    const anglerId = parseInput(idSchema, request.params.anglerId);
    response.json(graph.getRelationship(userId, anglerId));
  });

  for (const [httpMethod, path, graphMethod] of CHANGE_ROUTES) {
    router[httpMethod](path, (request, response) => {
      const userId = store.authenticate(request).id;
      graph[graphMethod](userId, parseInput(idSchema, request.params.anglerId));
      response.status(204).end();
    });
  }
};
