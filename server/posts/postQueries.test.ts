import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {type DevServer, startDevServer} from '../../dev/server/devServer';
import {UserEntity} from '../accounts/user.entity';
import {FollowEntity} from './entities/follow.entity';
import {PostEntity} from './entities/post.entity';
import {listFeedRows} from './postQueries';

const USER_IDS = Array.from({length: 8}, () => randomUUID());
const [VIEWER_ID, UNFOLLOWED_ID, ...FOLLOWED_IDS] = USER_IDS;

let server: DevServer;

beforeAll(async () => {
  server = await startDevServer();
  const {manager} = server.dataSource;
  await manager.insert(
    UserEntity,
    USER_IDS.map(id => ({id})),
  );
  await manager.insert(
    FollowEntity,
    FOLLOWED_IDS.map(followeeId => ({
      followerId: VIEWER_ID,
      followeeId,
      status: 'accepted' as const,
    })),
  );
});

afterAll(() => server.stop());

// Few distinct times, so that many posts tie.
const positionFields = {
  id: fc.uuid(),
  createdAt: fc.nat(9).map(epochMs => new Date(epochMs)),
};

const postsArbitrary = fc.uniqueArray(
  fc.record({
    ...positionFields,
    userId: fc.constantFrom(...USER_IDS),
    takedownReason: fc.constantFrom(null, null, 'Spam'),
  }),
  {selector: post => post.id, minLength: 20, maxLength: 40},
);

const formatCursor = ({createdAt, id}) => `${createdAt.getTime()}_${id}`;

const isVisible = ({userId, takedownReason}) =>
  userId === VIEWER_ID || (userId !== UNFOLLOWED_ID && takedownReason === null);

test('a feed page has the newest visible posts after its cursor', async () => {
  const {manager} = server.dataSource;
  await fc.assert(
    fc.asyncProperty(
      postsArbitrary,
      fc.record(positionFields).map(formatCursor),
      fc.integer({min: 1, max: 5}),
      async (posts, cursor, limit) => {
        await manager.query('DELETE FROM posts');
        await manager.insert(
          PostEntity,
          posts.map(post => ({...post, caption: ''})),
        );

        const rows = await listFeedRows(manager, VIEWER_ID, {cursor, limit});

        expect(rows.map(formatCursor)).toEqual(
          posts
            .filter(isVisible)
            .map(formatCursor)
            .filter(position => position < cursor)
            .sort()
            .reverse()
            .slice(0, limit + 1),
        );
      },
    ),
    {seed: 1, numRuns: 40},
  );
});
