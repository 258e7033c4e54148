import {createPhoneFixture} from '../../../dev/headless-phone/phoneFixture';
import {HeadlessTracker} from '../../../dev/replay/headlessTracker';
import {fetchTripPoints, tripTable} from '../../database/tables/trips';
import {deleteTrip} from './deleteTrip';
import {retryTripUpload} from './uploadTrip';
import {writeGpxFile} from './writeGpxFile';

const fixture = createPhoneFixture();

/** At 12 m/s there is one point a second. */
const recordTrip = async (pointCount = 20) => {
  const receiver = new HeadlessTracker(fixture.phone);
  await receiver.tracker.startTrip();
  await receiver.travelNorth(0, 12 * pointCount, 12);
  const trip = await receiver.tracker.stopTrip();
  await fixture.phone.waitUntilIdle();
  return trip!;
};

const listTrips = (phone = fixture.phone) =>
  tripTable.query(phone.context.database);

const exportGpx = async (trip, phone = fixture.phone) =>
  String(phone.storage.files.get(await writeGpxFile(phone.context, trip)));

test('a trip recorded offline reaches a second phone after reconnecting', async () => {
  fixture.phone.setOnline(false);
  const trip = await recordTrip();
  fixture.phone.setOnline(true);
  await fixture.phone.syncNow();

  expect(await listTrips(await fixture.startPhone())).toEqual([trip]);
});

test('a second phone exports the same GPX of a trip of several batches', async () => {
  const trip = await recordTrip(1100);
  fixture.phone.setOnline(false);

  const gpx = await exportGpx(trip, await fixture.startPhone());

  expect(gpx).toBe(await exportGpx(trip));
  expect(gpx.match(/<trkpt/g)).toHaveLength(trip.pointCount);
});

test('a trip whose points have not all arrived is not exported', async () => {
  fixture.phone.network.chooseFault = route => route.includes('/points') && 503;
  const trip = await recordTrip();

  await expect(
    exportGpx(trip, await fixture.startPhone()),
  ).rejects.toMatchObject({code: 'trip_incomplete'});
});

test('a refused upload is shown on the trip until a retry succeeds', async () => {
  fixture.phone.network.chooseFault = route => route.startsWith('PUT') && 400;
  const trip = await recordTrip();
  expect(await listTrips()).toMatchObject([{refusal: {action: 'upload'}}]);

  fixture.phone.network.chooseFault = undefined;
  await retryTripUpload(fixture.phone.context, trip.id);
  await fixture.phone.syncNow();

  expect(await listTrips()).toEqual([trip]);
  expect(await listTrips(await fixture.startPhone())).toEqual([trip]);
});

test('a refusal of points persists after the download of their summary', async () => {
  fixture.phone.network.chooseFault = route => route.includes('/points') && 413;
  await recordTrip();
  await fixture.phone.syncNow();

  expect(await listTrips()).toMatchObject([{refusal: {statusCode: 413}}]);
});

test('a deletion on another phone removes the points and the exported file here', async () => {
  const trip = await recordTrip();
  await exportGpx(trip);
  const otherPhone = await fixture.startPhone();
  await deleteTrip(otherPhone.context, trip.id);
  await otherPhone.syncNow();
  await fixture.phone.syncNow();

  expect(await listTrips()).toEqual([]);
  expect(
    await fetchTripPoints(fixture.phone.context.database, trip.id),
  ).toEqual([]);
  expect(fixture.phone.storage.files.size).toBe(0);
});

test('a download does not restore a trip whose deletion is still queued', async () => {
  fixture.phone.network.chooseFault = () => 'drop_response';
  const trip = await recordTrip();
  fixture.phone.network.chooseFault = route =>
    route.startsWith('DELETE') && 503;

  await deleteTrip(fixture.phone.context, trip.id);
  await fixture.phone.syncNow();

  expect(await listTrips()).toEqual([]);
});
