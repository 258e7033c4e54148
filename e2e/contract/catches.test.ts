import {randomUUID} from 'node:crypto';
import {
  createApiClient,
  signInAngler,
  type TestAngler,
} from '../../dev/server/testAngler';
import {waitUntil} from '../../dev/server/waitUntil';
import {describeContract} from './describeContract';

const LAKE = {lat: 46.123, lon: -94.456};

const getHoursAgo = (hourCount: number) =>
  new Date(Date.now() - hourCount * 3_600_000).toISOString();

describeContract(api => {
  let angler: TestAngler;

  beforeEach(async () => {
    angler = await signInAngler(api);
  });

  const listCatchIds = async () =>
    (await angler.api.get('/catches')).data.items.map(({id}) => id);
  const getCatch = async (id: string) =>
    (await angler.api.get(`/catches/${id}`)).data;
  const editCatch = async (id: string, edit: object) =>
    (await angler.api.patch(`/catches/${id}`, edit)).data;

  test('an upload returns the measured catch', async () => {
    const {id: productId} = await angler.registerProduct('ball67');
    const fields = {
      id: randomUUID(),
      capturedAt: getHoursAgo(2),
      utcOffsetMinutes: -300,
      productId,
      tripId: randomUUID(),
      notes: 'By the dam',
      isSaved: false,
      ...LAKE,
    };

    const measuredCatch = await angler.uploadCatch({
      ...fields,
      result: {lengthMm: 500, depthMm: 100, confidence: 0.45},
    });

    expect(measuredCatch).toEqual({
      ...fields,
      mediaType: 'photo',
      markerModel: 'ball67',
      markerSizeMm: 67,
      status: 'measured',
      failReason: null,
      lengthMm: 500,
      toleranceMm: expect.any(Number),
      depthMm: 100,
      girthMm: 246,
      weightEstG: 1047,
      speciesCode: null,
      speciesConfidence: 0.45,
      speciesCandidates: Array(3).fill({
        code: expect.any(String),
        confidence: expect.any(Number),
      }),
      speciesEditedByUser: false,
      overlayGeometry: expect.any(Object),
      weather: null,
      media: expect.objectContaining({expiresAt: expect.any(String)}),
    });
  });

  test.each(['originalUrl', 'pictureUrl', 'overlayUrl', 'thumbnailUrl'])(
    '%s serves a JPEG without a session',
    async urlField => {
      const {media} = await angler.uploadCatch();

      const {data} = await createApiClient(api.url).get(media![urlField], {
        responseType: 'arraybuffer',
      });

      expect(data.toString('hex', 0, 3)).toBe('ffd8ff');
    },
  );

  test('a repeated upload returns the existing catch', async () => {
    const {id} = await angler.uploadCatch({notes: 'First'});

    const repeatedCatch = await angler.uploadCatch({id, notes: 'Second'});

    expect(repeatedCatch.notes).toBe('First');
    expect(await listCatchIds()).toEqual([id]);
  });

  test('a failed catch keeps no location, notes, media or measurement', async () => {
    const {id} = await angler.uploadCatch({
      ...LAKE,
      notes: 'Private',
      result: {failReason: 'marker_not_found'},
    });

    expect(await editCatch(id, {notes: 'Ignored'})).toMatchObject({
      status: 'failed',
      failReason: 'marker_not_found',
      lat: null,
      notes: '',
      media: null,
      lengthMm: null,
    });
  });

  test.each([
    ['product_not_found', 422, {productId: randomUUID()}],
    ['unsupported_media', 415, {media: Buffer.from('This is not a picture')}],
    ['invalid_request', 400, {lat: 46}],
  ])('an upload is refused with %s', async (code, statusCode, options) => {
    const {data} = await angler.postCatch(options);

    expect(data).toMatchObject({statusCode, code});
    expect(await listCatchIds()).toEqual([]);
  });

  test('lists catches newest first, a page at a time', async () => {
    const [middle, oldest, newest] = await Promise.all(
      [2, 3, 1].map(hourCount =>
        angler.uploadCatch({capturedAt: getHoursAgo(hourCount)}),
      ),
    );
    const getPage = async (cursor?: string) =>
      (await angler.api.get('/catches', {params: {limit: 2, cursor}})).data;

    const firstPage = await getPage();
    const secondPage = await getPage(firstPage.nextCursor);

    expect(firstPage.items).toMatchObject([{id: newest.id}, {id: middle.id}]);
    expect(secondPage).toMatchObject({
      items: [{id: oldest.id}],
      nextCursor: null,
    });
  });

  test('an edit changes only the fields that it names', async () => {
    const {id} = await angler.uploadCatch({...LAKE, notes: 'Kept'});

    const editedCatch = await editCatch(id, {speciesCode: 'bluegill'});

    expect(editedCatch).toMatchObject({
      ...LAKE,
      notes: 'Kept',
      speciesCode: 'bluegill',
      speciesEditedByUser: true,
    });
  });

  test('an edit to an unknown species is refused', async () => {
    const {id} = await angler.uploadCatch();

    expect(await editCatch(id, {speciesCode: 'kraken'})).toMatchObject({
      statusCode: 422,
      code: 'species_not_found',
    });
  });

  test('a deleted catch refuses edits', async () => {
    const {id} = await angler.uploadCatch();

    await angler.api.delete(`/catches/${id}`);

    expect(await editCatch(id, {notes: 'Late'})).toMatchObject({
      statusCode: 410,
      code: 'catch_deleted',
    });
  });

  test('a deletion that arrives before its upload takes precedence', async () => {
    const id = randomUUID();
    expect((await angler.api.delete(`/catches/${id}`)).status).toBe(204);

    const {data} = await angler.postCatch({id});

    expect(data).toMatchObject({statusCode: 410, code: 'catch_deleted'});
  });

  test('another angler can neither read, edit, replace nor delete a catch', async () => {
    const {id} = await angler.uploadCatch();
    const otherAngler = await signInAngler(api);
    const path = `/catches/${id}`;

    expect((await otherAngler.api.get(path)).status).toBe(404);
    expect((await otherAngler.api.patch(path, {notes: 'Mine'})).status).toBe(
      404,
    );
    expect((await otherAngler.postCatch({id})).status).toBe(409);
    await otherAngler.api.delete(path);
    expect(await getCatch(id)).toMatchObject({id, notes: ''});
  });

  test('a location that follows a recent upload brings the weather', async () => {
    const {id} = await angler.uploadCatch();

    await editCatch(id, LAKE);

    const weather = await waitUntil(async () => (await getCatch(id)).weather);
    expect(weather).toMatchObject({tempC: expect.any(Number)});
  });

  test('the weather of an old catch is looked up on request', async () => {
    const {id} = await angler.uploadCatch({
      ...LAKE,
      capturedAt: getHoursAgo(5),
    });

    const {data} = await angler.api.post(`/catches/${id}/weather`);

    expect(data.weather).toEqual({
      tempC: expect.any(Number),
      pressureHpa: expect.any(Number),
      windMs: expect.any(Number),
      description: expect.any(String),
    });
  });

  test('a weather look-up needs a location', async () => {
    const {id} = await angler.uploadCatch();

    const {data} = await angler.api.post(`/catches/${id}/weather`);

    expect(data).toMatchObject({statusCode: 422, code: 'location_missing'});
  });
});
