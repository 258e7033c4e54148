import {createPhoneFixture} from '../../../dev/headless-phone/phoneFixture';
import {createPlainJpeg} from '../../../dev/server/testAngler';
import {DiskFullError} from '../../device/files';
import {fetchOutboxItems} from '../outbox';
import {setCatchLocation, setCatchNotes} from './editCatch';

const LAKE = {lat: 46.123, lon: -94.456};

const fixture = createPhoneFixture();

const listBaseNames = () =>
  [...fixture.phone.storage.files.keys()]
    .map(name => name.split('/').pop())
    .sort();

test('a catch survives a kill just after the shutter', async () => {
  const {phone} = fixture;
  const catchId = await phone.capture(await createPlainJpeg());

  await phone.restart();
  await phone.waitUntilIdle();

  expect(fixture.listServerCatches()).toMatchObject([
    {id: catchId, status: 'measured'},
  ]);
});

test('stores the time with its UTC offset', async () => {
  const {clock} = fixture.phone;
  clock.timeMs = Date.parse('2026-06-01T03:30:00Z');
  clock.utcOffsetMinutes = -300;

  await fixture.capture();

  expect(fixture.listServerCatches()).toMatchObject([
    {capturedAt: '2026-06-01T03:30:00.000Z', utcOffsetMinutes: -300},
  ]);
});

test('replaces the full-size photo with a 2048 px picture and a thumbnail, also offline', async () => {
  const resizePhoto = jest.spyOn(
    fixture.phone.context.device.resizer,
    'resizePhoto',
  );
  fixture.phone.setOnline(false);

  await fixture.capture();

  expect(resizePhoto).toHaveBeenCalledWith(
    expect.stringMatching(/capture\.jpg$/),
    2048,
  );
  expect(listBaseNames()).toEqual(['picture.jpg', 'thumbnail.jpg']);
});

test('uploads the full-size photo if it cannot be downscaled', async () => {
  const {phone} = fixture;
  jest
    .spyOn(phone.context.device.resizer, 'resizePhoto')
    .mockRejectedValue(new DiskFullError());

  const localCatch = await phone.findCatch(await fixture.capture());

  expect(localCatch?.status).toBe('measured');
  expect(phone.storage.files.has(localCatch!.pictureFileName!)).toBe(true);
});

test('a pending catch is uploaded after the documents directory has moved', async () => {
  const {phone} = fixture;
  phone.setOnline(false);
  const catchId = await fixture.capture();
  const previousRootUri = phone.storage.rootUri;

  phone.storage.rootUri = 'file:///moved/';
  await phone.restart();
  phone.setOnline(true);
  await phone.waitUntilIdle();

  expect([...phone.storage.databases.values()].join()).not.toContain(
    previousRootUri,
  );
  expect(await phone.findCatch(catchId)).toMatchObject({status: 'measured'});
});

test('a retake replaces the earlier catch', async () => {
  const replacedCatchId = await fixture.capture();

  const catchId = await fixture.capture({replacedCatchId});

  expect(await fixture.phone.listCatches()).toMatchObject([{id: catchId}]);
  expect(fixture.listServerCatches()).toMatchObject([{id: catchId}]);
});

test('a retake keeps the notes of the earlier catch', async () => {
  const replacedCatchId = await fixture.capture();
  await setCatchNotes(fixture.phone.context, replacedCatchId, 'On a spinner');

  await fixture.capture({replacedCatchId});

  expect(fixture.listServerCatches()).toMatchObject([{notes: 'On a spinner'}]);
});

describe('when the database rolls back to before the downscale', () => {
  const captureAndRollBack = async () => {
    const {phone} = fixture;
    const catchId = await phone.capture(await createPlainJpeg());
    await phone.restart();
    await phone.waitUntilIdle();
    await phone.restartWithRollback();
    await phone.waitUntilIdle();
    return catchId;
  };

  test('a pending catch is measured from its downscaled picture', async () => {
    const {phone} = fixture;
    phone.setOnline(false);
    const catchId = await captureAndRollBack();

    phone.setOnline(true);
    await phone.waitUntilIdle();

    expect(fixture.listServerCatches()).toMatchObject([
      {id: catchId, status: 'measured'},
    ]);
  });

  test('an uploaded catch keeps its picture', async () => {
    const {phone} = fixture;

    const localCatch = await phone.findCatch(await captureAndRollBack());

    expect(phone.storage.files.has(localCatch!.pictureFileName!)).toBe(true);
  });
});

describe('on a full disk', () => {
  test('a capture rejects with DiskFullError and leaves nothing behind', async () => {
    const {phone} = fixture;
    phone.storage.freeBytes = 0;

    await expect(fixture.capture()).rejects.toBeInstanceOf(DiskFullError);

    expect(await phone.listCatches()).toEqual([]);
    expect(await fetchOutboxItems(phone.context.database)).toEqual([]);
    expect(listBaseNames()).toEqual([]);
  });

  test('a failed retake leaves the earlier catch intact', async () => {
    const {phone} = fixture;
    phone.setOnline(false);
    const replacedCatchId = await fixture.capture();
    phone.storage.freeBytes = 0;

    await expect(fixture.capture({replacedCatchId})).rejects.toBeInstanceOf(
      DiskFullError,
    );
    phone.storage.freeBytes = 1_000_000;
    phone.setOnline(true);
    await phone.waitUntilIdle();

    expect(await phone.listCatches()).toMatchObject([
      {id: replacedCatchId, status: 'measured'},
    ]);
  });
});

describe('a location that arrives after the upload', () => {
  const captureWithLateFix = async () => {
    let resolveFix;
    const pendingLocation = new Promise<typeof LAKE>(
      resolve => (resolveFix = resolve),
    );
    const catchId = await fixture.capture({pendingLocation});
    const deliverFix = async () => {
      resolveFix(LAKE);
      await new Promise(setImmediate);
      await fixture.phone.context.database.read(async () => {});
      await fixture.phone.waitUntilIdle();
    };
    return {catchId, deliverFix};
  };

  test('is attached, with its weather', async () => {
    const {catchId, deliverFix} = await captureWithLateFix();

    await deliverFix();

    expect(fixture.listServerCatches()).toMatchObject([LAKE]);
    expect((await fixture.phone.findCatch(catchId))?.weather).not.toBeNull();
  });

  test('is dropped if it is over a minute late', async () => {
    const {catchId, deliverFix} = await captureWithLateFix();
    await fixture.phone.advanceTime(60_001);

    await deliverFix();

    expect(await fixture.phone.findCatch(catchId)).toMatchObject({
      lat: null,
      lon: null,
    });
  });

  test('does not replace a pinned location', async () => {
    const {catchId, deliverFix} = await captureWithLateFix();
    await setCatchLocation(fixture.phone.context, catchId, {lat: 1, lon: 2});

    await deliverFix();

    expect(await fixture.phone.findCatch(catchId)).toMatchObject({
      lat: 1,
      lon: 2,
    });
  });
});

test('a location that is ready at the shutter goes with the upload', async () => {
  await fixture.capture({pendingLocation: Promise.resolve(LAKE)});

  expect(fixture.listServerCatches()).toMatchObject([LAKE]);
  expect(fixture.phone.network.requestLog).toEqual([
    'POST /catches',
    'GET /sync',
  ]);
});
