import {createSampleTrip, uploadSampleTrip} from '../../dev/replay/sampleTrip';
import {
  createApiClient,
  signInAngler,
  type TestAngler,
} from '../../dev/server/testAngler';
import {describeContract} from './describeContract';

describeContract(api => {
  let angler: TestAngler;

  beforeEach(async () => {
    angler = await signInAngler(api);
  });

  const listTripChanges = async (client = angler.api) =>
    (await client.get('/sync')).data.changes.filter(
      ({kind}) => kind === 'trip',
    );

  test('an uploaded trip is in the sync feed', async () => {
    const {trip} = await uploadSampleTrip(angler.api);

    expect(await listTripChanges()).toEqual([
      {kind: 'trip', id: trip.id, record: trip},
    ]);
  });

  test('a repeated upload stores each point once', async () => {
    const sample = await uploadSampleTrip(angler.api);
    await uploadSampleTrip(angler.api, sample);

    expect(
      (await angler.api.get(`/trips/${sample.trip.id}/points`)).data,
    ).toEqual({points: sample.points});
  });

  test('points come back in the order of their batches', async () => {
    const {trip, points} = createSampleTrip();
    await angler.api.put(`/trips/${trip.id}`, trip);
    await angler.api.put(`/trips/${trip.id}/points/10`, {points: [points[1]]});
    await angler.api.put(`/trips/${trip.id}/points/9`, {points: [points[0]]});

    expect((await angler.api.get(`/trips/${trip.id}/points`)).data).toEqual({
      points: points.slice(0, 2),
    });
  });

  test('trips are listed newest first, in pages', async () => {
    const older = await uploadSampleTrip(angler.api);
    const newer = await uploadSampleTrip(
      angler.api,
      createSampleTrip({startedAt: '2026-07-01T12:00:00Z'}),
    );

    const firstPage = (await angler.api.get('/trips?limit=1')).data;
    const secondPage = (
      await angler.api.get('/trips', {
        params: {limit: 1, cursor: firstPage.nextCursor},
      })
    ).data;

    expect(firstPage.items).toEqual([newer.trip]);
    expect(secondPage).toEqual({items: [older.trip], nextCursor: null});
  });

  test('another angler can read no part of a trip', async () => {
    const {trip} = await uploadSampleTrip(angler.api);
    const other = await signInAngler(api);

    expect((await other.api.get(`/trips/${trip.id}`)).status).toBe(404);
    expect((await other.api.get(`/trips/${trip.id}/points`)).status).toBe(404);
    expect((await other.api.get('/trips')).data.items).toEqual([]);
    expect(await listTripChanges(other.api)).toEqual([]);
  });

  test('another angler who reuses the id gets none of its points', async () => {
    const {trip} = await uploadSampleTrip(angler.api);
    const other = await signInAngler(api);
    await other.api.put(`/trips/${trip.id}`, trip);

    expect((await other.api.get(`/trips/${trip.id}/points`)).data).toEqual({
      points: [],
    });
  });

  test('another angler can neither change nor delete a trip', async () => {
    const {trip, points} = await uploadSampleTrip(angler.api);
    const other = await signInAngler(api);

    await other.api.put(`/trips/${trip.id}/points/0`, {points: []});
    await other.api.delete(`/trips/${trip.id}`);

    expect((await angler.api.get(`/trips/${trip.id}/points`)).data).toEqual({
      points,
    });
  });

  test('a trip needs a session', async () => {
    const {trip} = await uploadSampleTrip(angler.api);

    expect(
      (await createApiClient(api.url).get(`/trips/${trip.id}`)).status,
    ).toBe(401);
  });

  test('deleting a trip keeps its catches', async () => {
    const {trip} = await uploadSampleTrip(angler.api);
    const fish = await angler.uploadCatch({tripId: trip.id});
    expect(fish.tripId).toBe(trip.id);

    await angler.api.delete(`/trips/${trip.id}`);

    expect((await angler.api.get(`/catches/${fish.id}`)).data).toMatchObject({
      status: 'measured',
      tripId: null,
    });
  });

  test('an upload that arrives after the deletion does not restore the trip', async () => {
    const {trip} = createSampleTrip();
    await angler.api.delete(`/trips/${trip.id}`);

    expect((await angler.api.put(`/trips/${trip.id}`, trip)).status).toBe(404);
    expect(await listTripChanges()).toEqual([
      {kind: 'trip', id: trip.id, deleted: true},
    ]);
  });

  test.each([
    ['endedAt', '2020-01-01T00:00:00Z'],
    ['distanceM', -1],
    ['route', 'not a list'],
    ['route', ['?'.repeat(7000)]],
  ])('a bad %s is refused by name', async (field, value) => {
    const {trip} = createSampleTrip();

    const {data} = await angler.api.put(`/trips/${trip.id}`, {
      ...trip,
      [field]: value,
    });

    expect(data).toMatchObject({
      statusCode: 400,
      fieldErrors: {[field]: expect.any(String)},
    });
  });

  test('an oversized batch is refused', async () => {
    const {trip, points} = await uploadSampleTrip(angler.api);

    const {data} = await angler.api.put(`/trips/${trip.id}/points/0`, {
      points: Array(501).fill(points[0]),
    });

    expect(data.fieldErrors).toEqual({points: 'too_long'});
  });
});
