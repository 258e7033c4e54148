import {randomUUID} from 'node:crypto';
import {
  getFeed,
  getFirstCatchPath,
  publishPost,
  sendPost,
} from '../../dev/posts/testPosts';
import {signInAngler} from '../../dev/server/testAngler';
import {describeContract} from './describeContract';

const getIds = records => records.map(({id}) => id);

describeContract(api => {
  let ana;

  const signInOtherAngler = () => signInAngler(api, {displayName: 'Ben'});
  const uploadTwoCatches = async () =>
    getIds([await ana.uploadCatch(), await ana.uploadCatch()]);

  beforeEach(async () => {
    ana = await signInAngler(api, {displayName: 'Ana'});
  });

  test('a post has exactly the shared fields', async () => {
    const fish = await ana.uploadCatch({lat: 45, lon: -93, notes: 'Dam'});

    const {id} = await publishPost(ana, {
      catchIds: [fish.id],
      caption: ' First light \n',
    });

    expect(await getFeed(ana)).toEqual([
      {
        id,
        author: {anglerId: ana.id, displayName: 'Ana'},
        caption: 'First light',
        createdAt: expect.any(String),
        takedownReason: null,
        catches: [
          {
            id: fish.id,
            speciesCode: fish.speciesCode,
            lengthMm: fish.lengthMm,
            girthMm: fish.girthMm,
            weightEstG: fish.weightEstG,
            thumbnailUrl: expect.any(String),
          },
        ],
      },
    ]);
  });

  test("a posted catch's details add only its picture and lines", async () => {
    const post = await publishPost(ana);

    expect((await ana.api.get(getFirstCatchPath(post))).data).toEqual({
      ...post.catches[0],
      pictureUrl: expect.any(String),
      geometry: expect.objectContaining({midline: expect.any(Array)}),
    });
  });

  test("catches keep the author's order", async () => {
    const catchIds = (await uploadTwoCatches()).sort().reverse();

    expect(getIds((await publishPost(ana, {catchIds})).catches)).toEqual(
      catchIds,
    );
  });

  test('simultaneous repeats make one post', async () => {
    const request = {id: randomUUID(), catchIds: await uploadTwoCatches()};

    const posts = await Promise.all(
      Array.from({length: 10}, () => publishPost(ana, request)),
    );

    expect(await getFeed(ana)).toEqual([posts[0]]);
  });

  test('a repeat with other content replaces the content', async () => {
    const [firstId, secondId] = await uploadTwoCatches();
    const {id} = await publishPost(ana, {
      catchIds: [firstId, secondId],
      caption: 'At the dam',
    });

    await publishPost(ana, {id, catchIds: [secondId], caption: 'Somewhere'});

    expect(await getFeed(ana)).toMatchObject([
      {caption: 'Somewhere', catches: [{id: secondId}]},
    ]);
  });

  test('a repeat does not publish a deleted post again', async () => {
    const {id, catches} = await publishPost(ana);
    await ana.api.delete(`/posts/${id}`);

    const {data} = await sendPost(ana, {id, catchIds: getIds(catches)});

    expect(data.code).toBe('post_deleted');
    expect(await getFeed(ana)).toEqual([]);
  });

  const repeatedId = randomUUID();
  test.each([
    ['no catch', [], 'required'],
    ['11 catches', Array.from({length: 11}, () => randomUUID()), 'too_long'],
    ['one catch twice', [repeatedId, repeatedId.toUpperCase()], 'duplicate_id'],
  ])('a post with %s is refused', async (_title, catchIds, expectedError) => {
    expect((await sendPost(ana, {catchIds})).data.fieldErrors).toEqual({
      catchIds: expectedError,
    });
  });

  test('a failed catch cannot be posted', async () => {
    const {id} = await ana.uploadCatch({
      result: {failReason: 'marker_not_found'},
    });

    expect((await sendPost(ana, {catchIds: [id]})).data.code).toBe(
      'catch_not_measured',
    );
  });

  test('an angler without a display name cannot post', async () => {
    const {data} = await sendPost(await signInAngler(api));

    expect(data.code).toBe('display_name_required');
  });

  test("another angler's catch cannot be posted", async () => {
    const {id} = await ana.uploadCatch();

    const {status} = await sendPost(await signInOtherAngler(), {
      catchIds: [id],
    });

    expect(status).toBe(404);
  });

  test("another angler's post cannot be replaced", async () => {
    const {id} = await publishPost(ana);

    const {data} = await sendPost(await signInOtherAngler(), {id});

    expect(data.code).toBe('id_conflict');
  });

  test("another angler's post cannot be deleted", async () => {
    const {id} = await publishPost(ana);

    await (await signInOtherAngler()).api.delete(`/posts/${id}`);

    expect(getIds(await getFeed(ana))).toEqual([id]);
  });

  test('deleting a post keeps its catches', async () => {
    const {id, catches} = await publishPost(ana);

    await ana.api.delete(`/posts/${id}`);

    expect((await ana.api.get(`/catches/${catches[0].id}`)).status).toBe(200);
  });

  test('deleting a catch removes it from its post', async () => {
    const [firstId, secondId] = await uploadTwoCatches();
    await publishPost(ana, {catchIds: [firstId, secondId]});

    await ana.api.delete(`/catches/${firstId}`);

    expect(await getFeed(ana)).toMatchObject([{catches: [{id: secondId}]}]);
  });

  test('deleting all its catches at once deletes a post', async () => {
    const catchIds = await uploadTwoCatches();
    await publishPost(ana, {catchIds});

    await Promise.all(catchIds.map(id => ana.api.delete(`/catches/${id}`)));

    expect(await getFeed(ana)).toEqual([]);
  });

  test('a post shows the current species of a catch', async () => {
    const {catches} = await publishPost(ana);

    await ana.api.patch(`/catches/${catches[0].id}`, {speciesCode: 'walleye'});

    expect(await getFeed(ana)).toMatchObject([
      {catches: [{speciesCode: 'walleye'}]},
    ]);
  });

  test('a post published between two pages shifts nothing', async () => {
    const catchIds = await uploadTwoCatches();
    for (let index = 0; index < 3; index++) {
      await publishPost(ana, {catchIds});
    }
    const expectedIds = getIds(await getFeed(ana));
    const {data: firstPage} = await ana.api.get('/posts?limit=2');

    await publishPost(ana, {catchIds});

    const {data: lastPage} = await ana.api.get('/posts', {
      params: {limit: 2, cursor: firstPage.nextCursor},
    });
    expect(getIds([...firstPage.items, ...lastPage.items])).toEqual(
      expectedIds,
    );
    expect(lastPage.nextCursor).toBeNull();
  });
});
