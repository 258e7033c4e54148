import {randomUUID} from 'node:crypto';
import {
  addFollower,
  sendPost,
  signInContestMembers,
} from '../../../dev/posts/testPosts';
import {type DevServer, startDevServer} from '../../../dev/server/devServer';
import {queueBehindLock} from '../../../dev/server/queueBehindLock';

let server: DevServer;
let organizer, ana, ben, contest;

beforeAll(async () => {
  server = await startDevServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  ({organizer, ana, ben, contest} = await signInContestMembers(server));
});

test.each([
  ['a second deletion', () => ana.api.delete('/account')],
  ['an upload', () => ana.postCatch()],
  ['a catch edit', id => ana.api.patch(`/catches/${id}`, {notes: 'Late'})],
  ['a post', id => sendPost(ana, {catchIds: [id]})],
  ['a contest entry', id => contest.postEntry(ana, id)],
  ['a trip deletion', () => ana.api.delete(`/trips/${randomUUID()}`)],
  ['a consent', () => ana.api.put('/consent', {granted: true})],
])('%s that waits for the deletion gets 401', async (_name, sendRequest) => {
  const {id} = await ana.uploadCatch();

  const responses = await queueBehindLock(
    server,
    `SELECT FROM users WHERE id = '${ana.id}' FOR UPDATE`,
    [() => ana.api.delete('/account'), () => sendRequest(id)],
  );

  expect(responses.map(({status}) => status)).toEqual([204, 401]);
});

test('anglers who follow each other can delete their accounts at once', async () => {
  await addFollower(ana, ben);
  await addFollower(ben, ana);
  // Lets each deletion take one of the two rows before it asks for the other.
  await server.dataSource.query(`
    CREATE FUNCTION delay_deletion() RETURNS trigger LANGUAGE plpgsql
      AS 'BEGIN PERFORM pg_sleep(0.3); RETURN OLD; END';
    CREATE TRIGGER delay_deletion BEFORE DELETE ON follows
      FOR EACH ROW EXECUTE FUNCTION delay_deletion()`);
  await organizer.api.delete(contest.path);

  const responses = await Promise.all(
    [ana, ben].map(({api}) => api.delete('/account')),
  );

  expect(responses.map(({status}) => status)).toEqual([204, 204]);
});

test('a contest remains when its organizer and successor are deleted concurrently', async () => {
  await queueBehindLock(
    server,
    `SELECT FROM contests WHERE id = '${contest.id}' FOR UPDATE`,
    [organizer, ana].map(angler => () => angler.api.delete('/account')),
  );

  expect((await ben.api.get(contest.path)).data).toMatchObject({
    role: 'organizer',
    memberCount: 1,
  });
});
