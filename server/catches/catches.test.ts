import {randomUUID} from 'node:crypto';
import {type DevServer, startDevServer} from '../../dev/server/devServer';
import {listFiles, waitForJobs} from '../../dev/server/inspection';
import {signInAngler, type TestAngler} from '../../dev/server/testAngler';

let server: DevServer;
let angler: TestAngler;

beforeAll(async () => {
  server = await startDevServer();
  angler = await signInAngler(server);
});

afterAll(() => server.stop());

const editCatch = async (id: string, edit: object) =>
  (await angler.api.patch(`/catches/${id}`, edit)).data;

describe('listing', () => {
  test('pages run newest first, and repeat or skip nothing among equal times', async () => {
    const owner = await signInAngler(server);
    const days = ['03', '02', '02', '02', '01'];
    await Promise.all(
      days.map(day =>
        owner.uploadCatch({capturedAt: `2026-06-${day}T08:00:00Z`}),
      ),
    );
    const items = [];
    let cursor;
    do {
      const {data} = await owner.api.get('/catches', {
        params: {limit: 2, cursor},
      });
      items.push(...data.items);
      cursor = data.nextCursor;
    } while (cursor);
    expect(items.map(fish => fish.capturedAt.slice(8, 10))).toEqual(days);
    expect(new Set(items.map(fish => fish.id)).size).toBe(days.length);
  });

  test('another angler’s catch is answered like one that does not exist', async () => {
    const {id} = await angler.uploadCatch();
    const {api} = await signInAngler(server);
    const {data} = await api.get(`/catches/${id}`);
    expect(data).toEqual((await api.get(`/catches/${randomUUID()}`)).data);
  });
});

describe('edits', () => {
  test('concurrent edits of different fields are all kept', async () => {
    const {id} = await angler.uploadCatch({isSaved: false});
    const edits = [
      {notes: 'On a jig'},
      {speciesCode: 'walleye'},
      {lat: 1, lon: 2},
      {isSaved: true},
    ];
    await Promise.all(edits.map(edit => editCatch(id, edit)));
    expect((await angler.api.get(`/catches/${id}`)).data).toMatchObject(
      Object.assign({}, ...edits),
    );
  });

  test('a species edit recomputes girth and weight', async () => {
    const {id} = await angler.uploadCatch({result: {depthMm: 120}});
    expect(await editCatch(id, {speciesCode: 'northern-pike'})).toMatchObject({
      speciesEditedByUser: true,
      girthMm: 300,
      weightEstG: 1557,
    });
  });

  test('a species outside the table is refused', async () => {
    const {id} = await angler.uploadCatch();
    expect((await editCatch(id, {speciesCode: 'kraken'})).code).toBe(
      'species_not_found',
    );
  });

  test('the length cannot be edited', async () => {
    const {id} = await angler.uploadCatch();
    expect((await editCatch(id, {lengthMm: 2000})).lengthMm).toBe(500);
  });

  test('a failed catch stores no edit', async () => {
    const {id} = await angler.uploadCatch({
      result: {failReason: 'fish_not_found'},
    });
    expect((await editCatch(id, {lat: 1, lon: 2})).lat).toBeNull();
  });
});

describe('deletion', () => {
  const DELETED = {statusCode: 410, code: 'catch_deleted'};

  test('removes the files', async () => {
    await waitForJobs(server);
    const filesBefore = await listFiles(server.mediaDirectory);
    const {id} = await angler.uploadCatch();
    await angler.api.delete(`/catches/${id}`);
    await waitForJobs(server);
    expect(await listFiles(server.mediaDirectory)).toEqual(filesBefore);
  });

  test('can be repeated', async () => {
    const {id} = await angler.uploadCatch();
    await angler.api.delete(`/catches/${id}`);
    expect((await angler.api.delete(`/catches/${id}`)).status).toBe(204);
  });

  test('an upload that arrives after its deletion does not restore the catch', async () => {
    const id = randomUUID();
    await angler.api.delete(`/catches/${id}`);
    expect((await angler.postCatch({id})).data).toMatchObject(DELETED);
  });

  test('an edit of a deleted catch gets a code that tells the phone to drop it', async () => {
    const {id} = await angler.uploadCatch();
    await angler.api.delete(`/catches/${id}`);
    expect(await editCatch(id, {notes: 'Late'})).toMatchObject(DELETED);
  });

  test('another angler’s deletion of an id does not block its upload', async () => {
    const id = randomUUID();
    await (await signInAngler(server)).api.delete(`/catches/${id}`);
    expect((await angler.uploadCatch({id})).status).toBe('measured');
  });
});
