import {randomUUID} from 'node:crypto';
import {signInClub} from '../dev/contests/testClub';
import {sendPost} from '../dev/posts/testPosts';
import {type DevServer, startDevServer} from '../dev/server/devServer';
import {queueBehindLock} from '../dev/server/queueBehindLock';

let server: DevServer;

beforeAll(async () => {
  server = await startDevServer();
});
afterAll(() => server.stop());

test.each([
  ['catches', (angler, id) => angler.postCatch({id})],
  ['posts', (angler, id) => sendPost(angler, {id})],
])(
  'of two anglers who insert one id into %s at once, one gets id_conflict',
  async (tableName, sendRequest) => {
    const {ana, ben} = await signInClub(server);
    const id = randomUUID();

    const responses = await queueBehindLock<any>(
      server,
      `LOCK TABLE ${tableName} IN SHARE MODE`,
      [ana, ben].map(angler => () => sendRequest(angler, id)),
    );

    expect(responses.flatMap(({data}) => data.code ?? [])).toEqual([
      'id_conflict',
    ]);
  },
);
