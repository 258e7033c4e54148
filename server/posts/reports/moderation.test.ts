import {randomUUID} from 'node:crypto';
import {
  addFollower,
  getFeed,
  getFirstCatchPath,
  publishPost,
  sendReport,
  signInContestMembers,
} from '../../../dev/posts/testPosts';
import {type DevServer, startDevServer} from '../../../dev/server/devServer';

let server: DevServer;
let ana, ben, post;

beforeAll(async () => {
  server = await startDevServer();
  ({ana, ben} = await signInContestMembers(server));
  await addFollower(ana, ben);
});
beforeEach(async () => {
  await server.dataSource.query('DELETE FROM reports; DELETE FROM posts');
  post = await publishPost(ana, {caption: 'Cheap lures here'});
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => server.stop());

const reportPost = (fields = {}) =>
  sendReport(ben, {anglerId: ana.id, postId: post.id, ...fields});
const listReports = () => server.runOperatorCommand('reports', 'list');
const takeDownPost = (postId = post.id) =>
  server.runOperatorCommand('posts', 'take-down', postId, '--reason', 'Spam');

describe('reports list', () => {
  test('names the reporter, the author, the reason and the post', async () => {
    await reportPost({details: 'Third time'});

    expect((await listReports()).split('\n').slice(2, 8)).toEqual([
      `From      "Ben" ${ben.id}`,
      `About     "Ana" ${ana.id}`,
      'Reason    spam',
      'Details   "Third time"',
      `Post      ${post.id}`,
      'Caption   "Cheap lures here"',
    ]);
  });

  test('has a repeated report once', async () => {
    const id = randomUUID();

    await Promise.all([reportPost({id}), reportPost({id})]);

    expect(await listReports()).toContain('Open reports: 1');
  });

  test('keeps the caption of a post that its author deleted', async () => {
    await reportPost();

    await ana.api.delete(`/posts/${post.id}`);

    expect(await listReports()).toMatch(/deleted by its author\n.*Cheap lures/);
  });

  test("escapes control characters in an angler's text", async () => {
    await reportPost({details: 'a\u001b[2J\u009b\u202e\nReport'});

    expect(await listReports()).toContain(
      String.raw`"a\u001b[2J\u009b\u202e\nReport"`,
    );
  });

  test('leaves out a dismissed report', async () => {
    const id = randomUUID();
    await sendReport(ben, {id, anglerId: ana.id});

    await server.runOperatorCommand('reports', 'dismiss', id);

    expect(await listReports()).toBe('Open reports: 0');
  });
});

test('posts show prints a working picture URL', async () => {
  jest.replaceProperty(process, 'env', server.environment);

  const output = await server.runOperatorCommand('posts', 'show', post.id);

  expect((await fetch(output.match(/http\S+/)[0])).status).toBe(200);
});

describe('posts take-down', () => {
  test('hides the post from followers', async () => {
    await takeDownPost();

    expect(await getFeed(ben)).toEqual([]);
    expect((await ben.api.get(getFirstCatchPath(post))).status).toBe(404);
  });

  test('shows the reason to the author', async () => {
    await takeDownPost();

    expect(await getFeed(ana)).toMatchObject([{takedownReason: 'Spam'}]);
  });

  test("closes the post's reports", async () => {
    await reportPost();

    await takeDownPost();

    expect(await listReports()).toBe('Open reports: 0');
  });

  test('is not undone by publishing the same id again', async () => {
    await takeDownPost();

    await publishPost(ana, {id: post.id});

    expect(await getFeed(ben)).toEqual([]);
  });

  test('is undone by posts restore', async () => {
    await takeDownPost();

    await server.runOperatorCommand('posts', 'restore', post.id);

    expect(await getFeed(ben)).toMatchObject([{id: post.id}]);
  });

  test('fails for an unknown id', async () => {
    await expect(takeDownPost(randomUUID())).rejects.toThrow(
      'No post has the id',
    );
  });
});
