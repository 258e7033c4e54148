import {
  addFollower,
  getFeed,
  getFirstCatchPath,
  listRelatedNames,
  publishPost,
  sendReport,
  signInContestMembers,
} from '../../dev/posts/testPosts';
import {signInAngler} from '../../dev/server/testAngler';
import {describeContract} from './describeContract';

const VISIBLE = {feedLength: 1, detailsStatus: 200};
const HIDDEN = {feedLength: 0, detailsStatus: 404};

describeContract(api => {
  let organizer, ana, ben, contest, post;

  const getPostAccess = async viewer => ({
    feedLength: (await getFeed(viewer)).length,
    detailsStatus: (await viewer.api.get(getFirstCatchPath(post))).status,
  });

  const getRelationship = async (caller, other) =>
    (await caller.api.get(`/relationships/${other.id}`)).data;

  beforeEach(async () => {
    ({organizer, ana, ben, contest} = await signInContestMembers(api));
    post = await publishPost(ana);
  });

  test('a request alone shows no post', async () => {
    await ben.api.put(`/following/${ana.id}`);

    expect(await listRelatedNames(ana, 'requests')).toEqual(['Ben']);
    expect(await getPostAccess(ben)).toEqual(HIDDEN);
  });

  test('a follow works in one direction', async () => {
    await addFollower(ben, ana);

    expect(await getPostAccess(ben)).toEqual(HIDDEN);
  });

  test('an angler who did not ask cannot be accepted', async () => {
    expect((await ana.api.put(`/followers/${ben.id}`)).status).toBe(404);
  });

  test('anglers cannot follow themselves', async () => {
    expect((await ana.api.put(`/following/${ana.id}`)).status).toBe(403);
  });

  test('an unrelated angler cannot follow, block or report', async () => {
    const unrelatedAngler = await signInAngler(api, {displayName: 'Sam'});

    const responses = [
      await unrelatedAngler.api.put(`/following/${ana.id}`),
      await unrelatedAngler.api.put(`/blocks/${ana.id}`),
      await sendReport(unrelatedAngler, {anglerId: ana.id}),
    ];

    expect(responses.map(({data}) => data.code)).toEqual([
      'shared_contest_required',
      'not_found',
      'not_found',
    ]);
  });

  test('a request shows only a name and the shared contest', async () => {
    await ben.api.put(`/following/${ana.id}`);

    const {data} = await ana.api.get('/relationships?list=requests');

    expect(data.items).toEqual([
      {
        anglerId: ben.id,
        displayName: 'Ben',
        status: 'requested',
        sharedContestName: 'Spring Open',
      },
    ]);
  });

  test('a list is paged and counted', async () => {
    await ben.api.put(`/following/${ana.id}`);
    await organizer.api.put(`/following/${ana.id}`);
    const url = '/relationships?list=requests&limit=1';

    const {data: firstPage} = await ana.api.get(url);
    const {data: lastPage} = await ana.api.get(
      `${url}&cursor=${firstPage.nextCursor}`,
    );

    const names = [...firstPage.items, ...lastPage.items].map(
      ({displayName}) => displayName,
    );
    expect(names.sort()).toEqual(['Ben', 'Olive']);
    expect(lastPage).toMatchObject({nextCursor: null, totalCount: 2});
  });

  test('a block takes precedence over a simultaneous acceptance', async () => {
    await ben.api.put(`/following/${ana.id}`);

    await Promise.all([
      ana.api.put(`/followers/${ben.id}`),
      ben.api.put(`/blocks/${ana.id}`),
    ]);

    expect(await getPostAccess(ben)).toEqual(HIDDEN);
  });

  describe('an accepted follower', () => {
    beforeEach(() => addFollower(ana, ben));

    test('sees own and followed posts, newest first', async () => {
      const ownPost = await publishPost(ben);

      expect(await getFeed(ben)).toMatchObject([
        {id: ownPost.id},
        {id: post.id},
      ]);
    });

    test('cannot read a catch that is not in the post', async () => {
      const {id} = await ana.uploadCatch();

      expect(
        (await ben.api.get(`/posts/${post.id}/catches/${id}`)).status,
      ).toBe(404);
    });

    test('stays accepted after a repeated request', async () => {
      await ben.api.put(`/following/${ana.id}`);

      expect(await listRelatedNames(ana, 'followers')).toEqual(['Ben']);
    });

    test('keeps access after leaving the contest', async () => {
      await ben.api.delete(`${contest.path}/membership`);

      expect(await getPostAccess(ben)).toEqual(VISIBLE);
    });

    test.each([
      ['unfollowing', () => ben.api.delete(`/following/${ana.id}`)],
      ['being removed', () => ana.api.delete(`/followers/${ben.id}`)],
      ['blocking', () => ben.api.put(`/blocks/${ana.id}`)],
      ['being blocked', () => ana.api.put(`/blocks/${ben.id}`)],
    ])('loses access after %s', async (_title, endFollow) => {
      await endFollow();

      expect(await getPostAccess(ben)).toEqual(HIDDEN);
    });
  });

  describe('a blocked angler who asks to follow', () => {
    beforeEach(async () => {
      await ana.api.put(`/blocks/${ben.id}`);
      await ben.api.put(`/following/${ana.id}`);
    });

    test('sees an unanswered request', async () => {
      expect(await getRelationship(ben, ana)).toEqual({
        outgoingStatus: 'requested',
        incomingStatus: null,
        isBlocked: false,
      });
    });

    test('is listed as blocked and not as a request', async () => {
      expect(await listRelatedNames(ana, 'blocked')).toEqual(['Ben']);
      expect(await listRelatedNames(ana, 'requests')).toEqual([]);
    });

    test('cannot be accepted', async () => {
      expect((await ana.api.put(`/followers/${ben.id}`)).status).toBe(404);
    });

    test('cannot be followed', async () => {
      expect((await ana.api.put(`/following/${ben.id}`)).data.code).toBe(
        'angler_blocked',
      );
    });

    test('has to ask again after an unblock', async () => {
      await ana.api.delete(`/blocks/${ben.id}`);

      expect(await getRelationship(ana, ben)).toEqual({
        outgoingStatus: null,
        incomingStatus: null,
        isBlocked: false,
      });
    });

    test("can report the blocker's post", async () => {
      const {status} = await sendReport(ben, {
        anglerId: ana.id,
        postId: post.id,
      });

      expect(status).toBe(204);
    });
  });

  test('a report cannot attribute a post to another angler', async () => {
    const {status} = await sendReport(ben, {
      anglerId: organizer.id,
      postId: post.id,
    });

    expect(status).toBe(404);
  });
});
