import {createSharingFixture} from '../../../dev/science/sharingFixture';
import {TEST_LOCATION} from '../../../dev/science/testSharing';
import {
  saveCatch,
  setCatchLocation,
  setCatchNotes,
  setCatchSpecies,
} from '../catches/editCatch';
import {withdrawConsent} from './consentActions';

const CREATE_ROUTE = 'POST /science-records';

const {fixture, fetchState, enableSharing, captureAndSave, getRecords} =
  createSharingFixture();

test('without consent, saving a catch requests no record', async () => {
  await captureAndSave();

  expect(fixture.countRequests(CREATE_ROUTE)).toBe(0);
});

test('a catch captured before the grant and saved after it requests no record', async () => {
  const catchId = await fixture.capture({location: TEST_LOCATION});
  await enableSharing();

  await saveCatch(fixture.phone.context, catchId);
  await fixture.phone.syncNow();

  expect(fixture.countRequests(CREATE_ROUTE)).toBe(0);
});

describe('with consent', () => {
  beforeEach(() => enableSharing());

  test('each saved catch takes one request, whatever is edited later', async () => {
    await captureAndSave();
    await setCatchNotes(fixture.phone.context, await captureAndSave(), 'Windy');
    await fixture.phone.syncNow();

    expect(getRecords().size).toBe(2);
    expect(
      fixture.phone.network.requestLog.filter(route =>
        route.includes('science'),
      ),
    ).toEqual([CREATE_ROUTE, CREATE_ROUTE]);
  });

  test('an unsaved catch is not shared', async () => {
    await fixture.capture({location: TEST_LOCATION});

    expect(fixture.countRequests(CREATE_ROUTE)).toBe(0);
  });

  test('a catch is shared once its location is pinned', async () => {
    const {phone} = fixture;
    const catchId = await fixture.capture();
    await saveCatch(phone.context, catchId);
    await phone.syncNow();

    await setCatchLocation(phone.context, catchId, {lat: -33.87, lon: 151.21});
    await phone.syncNow();

    expect([...getRecords().values()]).toMatchObject([
      {gridCell: '-33.9,151.2'},
    ]);
  });

  test('an offline catch is shared after a restart, with its edited species', async () => {
    const {phone} = fixture;
    phone.setOnline(false);
    await setCatchSpecies(phone.context, await captureAndSave(), 'bluegill');
    await phone.restart();

    phone.setOnline(true);
    await phone.syncNow();

    expect([...getRecords().values()]).toMatchObject([
      {speciesCode: 'bluegill'},
    ]);
  });

  test('a catch is shared even if the response to its upload is lost', async () => {
    const {phone} = fixture;
    phone.network.chooseFault = route =>
      route === 'POST /catches' && 'drop_response';
    await captureAndSave();

    await phone.syncNow();

    expect(getRecords().size).toBe(1);
  });

  test('a retry after a lost response makes and counts one record', async () => {
    const {phone} = fixture;
    phone.network.chooseFault = route =>
      route === CREATE_ROUTE && 'drop_response';
    await captureAndSave();
    phone.network.chooseFault = undefined;

    await phone.syncNow();

    expect(fixture.countRequests(CREATE_ROUTE)).toBe(2);
    expect(getRecords().size).toBe(1);
    expect(await fetchState()).toMatchObject({
      recordCount: 1,
      isTallyCurrent: true,
    });
  });

  test('a catch saved on a second phone is shared by the phone that captured it', async () => {
    const catchId = await fixture.capture({location: TEST_LOCATION});
    const secondPhone = await fixture.startPhone();

    await saveCatch(secondPhone.context, catchId);
    await secondPhone.syncNow();
    await fixture.phone.syncNow();

    expect(secondPhone.network.requestLog).not.toContain(CREATE_ROUTE);
    expect(getRecords().size).toBe(1);
  });

  test('a record in backoff blocks no edit of its catch', async () => {
    const {phone} = fixture;
    phone.network.chooseFault = route => route === CREATE_ROUTE && 503;

    await setCatchNotes(phone.context, await captureAndSave(), 'Windy');
    await phone.waitUntilIdle();

    expect(fixture.listServerCatches()).toMatchObject([{notes: 'Windy'}]);
  });

  test('a record waits while the keychain is unreadable', async () => {
    const {phone} = fixture;
    phone.storage.isKeychainLocked = true;
    await captureAndSave();
    expect(getRecords().size).toBe(0);

    phone.storage.isKeychainLocked = false;
    await phone.syncNow();

    expect(getRecords().size).toBe(1);
  });

  describe('and a withdrawal that has not reached the server', () => {
    beforeEach(() => {
      fixture.phone.network.chooseFault = route =>
        route === 'PUT /consent' && 503;
    });

    test('no record follows an upload that was in flight', async () => {
      const {phone} = fixture;
      phone.setOnline(false);
      await captureAndSave();
      phone.network.beforeResponse = route =>
        route === 'POST /catches' && withdrawConsent(phone.context);

      phone.setOnline(true);
      await phone.syncNow();

      expect(fixture.listServerCatches()).toMatchObject([{isSaved: true}]);
      expect(getRecords().size).toBe(0);
    });

    test('a queued record is dropped', async () => {
      const {phone} = fixture;
      phone.storage.isKeychainLocked = true;
      await captureAndSave();

      await withdrawConsent(phone.context);
      phone.storage.isKeychainLocked = false;
      await phone.syncNow();

      expect(getRecords().size).toBe(0);
    });

    test("a second phone does not share this phone's later catch", async () => {
      const secondPhone = await fixture.startPhone();
      await withdrawConsent(fixture.phone.context);

      await captureAndSave();
      await secondPhone.syncNow();

      expect(await secondPhone.listCatches()).toHaveLength(1);
      expect(getRecords().size).toBe(0);
    });
  });
});
