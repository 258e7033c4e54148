import {generateSerial} from '@tailspan/core/products/serial';
import {createPhoneFixture} from '../../../dev/headless-phone/phoneFixture';
import {createPlainJpeg} from '../../../dev/server/testAngler';
import {fetchProducts} from '../../database/tables/products';
import {registerProduct} from '../products/registerProduct';
import {removeProduct} from '../products/removeProduct';
import {setCatchNotes, setCatchSpecies} from './editCatch';
import {retryCatch} from './retryCatch';

const UPLOAD = 'POST /catches';

const fixture = createPhoneFixture();

const captureWithFault = async fault => {
  const {network} = fixture.phone;
  network.chooseFault = () => fault;
  const catchId = await fixture.capture();
  network.chooseFault = undefined;
  return catchId;
};

test('an upload whose response is lost makes one catch', async () => {
  const catchId = await captureWithFault('drop_response');

  await fixture.phone.advanceTime(30_000);

  expect(fixture.countRequests(UPLOAD)).toBe(2);
  expect(fixture.listServerCatches()).toMatchObject([{id: catchId}]);
  expect(await fixture.phone.listCatches()).toMatchObject([
    {id: catchId, status: 'measured'},
  ]);
});

test('notes written after a lost response reach the server', async () => {
  const catchId = await captureWithFault('drop_response');

  await setCatchNotes(fixture.phone.context, catchId, 'Under the bridge');
  await fixture.phone.advanceTime(30_000);

  expect(fixture.listServerCatches()).toMatchObject([
    {notes: 'Under the bridge'},
  ]);
});

test('an upload that is cut off by a kill resumes at launch', async () => {
  const {phone} = fixture;
  const uploadStarted = new Promise(resolve => {
    phone.network.chooseFault = route => new Promise(() => resolve(route));
  });
  const catchId = await phone.capture(await createPlainJpeg());
  expect(await uploadStarted).toBe(UPLOAD);
  phone.network.chooseFault = undefined;

  await phone.restart();
  await phone.waitUntilIdle();

  expect(fixture.listServerCatches()).toMatchObject([
    {id: catchId, status: 'measured'},
  ]);
});

test('a failed catch keeps its picture, time and location on the phone only', async () => {
  const {phone, api} = fixture;
  api.store.setSwitches({measurement: 'marker_not_found'});

  const catchId = await fixture.capture({location: {lat: 46.1, lon: -94.4}});

  const localCatch = await phone.findCatch(catchId);
  expect(localCatch).toMatchObject({
    status: 'failed',
    failReason: 'marker_not_found',
    capturedAt: new Date(phone.clock.now()).toISOString(),
    lat: 46.1,
    lengthMm: null,
  });
  expect(phone.storage.files.has(localCatch!.pictureFileName!)).toBe(true);
  expect(fixture.listServerCatches()).toMatchObject([{lat: null, media: null}]);
});

describe('a refused upload', () => {
  test('is shown on its catch and not retried', async () => {
    const {phone} = fixture;
    const catchId = await captureWithFault(413);

    await phone.advanceTime(3_600_000);
    await phone.syncNow();

    expect(fixture.countRequests(UPLOAD)).toBe(1);
    expect(await phone.findCatch(catchId)).toMatchObject({
      syncState: 'refused',
      refusal: {action: 'upload', statusCode: 413},
    });
  });

  test('blocks no other catch', async () => {
    await captureWithFault(413);

    const catchId = await fixture.capture();

    expect(fixture.listServerCatches()).toMatchObject([{id: catchId}]);
  });

  test('is sent again on request, with the edits made meanwhile', async () => {
    const {phone} = fixture;
    const catchId = await captureWithFault(400);
    await setCatchSpecies(phone.context, catchId, 'bluegill');
    await phone.waitUntilIdle();

    await retryCatch(phone.context, catchId);
    await phone.waitUntilIdle();

    expect(await phone.findCatch(catchId)).toMatchObject({syncState: 'synced'});
    expect(fixture.listServerCatches()).toMatchObject([
      {speciesCode: 'bluegill'},
    ]);
  });
});

test('a catch whose file is gone is refused, not retried forever', async () => {
  const {phone} = fixture;
  const catchId = await captureWithFault('drop_request');
  phone.storage.files.clear();

  await phone.syncNow();

  expect((await phone.findCatch(catchId))?.refusal?.code).toBe('media_missing');
});

describe('the marker', () => {
  test('a catch without one waits, and is measured once one is registered', async () => {
    const phone = await fixture.startPhone('bob@example.com');
    const catchId = await fixture.capture({}, phone);
    expect(await phone.findCatch(catchId)).toMatchObject({
      syncState: 'waiting_for_marker',
    });

    await registerProduct(phone.context, generateSerial('ball67'));
    await phone.waitUntilIdle();

    expect(await phone.findCatch(catchId)).toMatchObject({
      status: 'measured',
      markerSizeMm: 67,
    });
  });

  test('one that is registered, used and removed offline still measures its catch', async () => {
    const {phone} = fixture;
    phone.setOnline(false);
    const product = await registerProduct(phone.context, generateSerial('bar'));
    const catchId = await fixture.capture({productId: product.id});
    await removeProduct(phone.context, product.id);

    phone.setOnline(true);
    await phone.waitUntilIdle();

    expect(await phone.findCatch(catchId)).toMatchObject({
      status: 'measured',
      markerModel: 'bar',
    });
    expect(await fetchProducts(phone.context.database)).toMatchObject([
      {model: 'ball40'},
    ]);
  });

  test('after a refused registration, a retry waits for the same marker model', async () => {
    const {phone} = fixture;
    phone.network.chooseFault = route => route === 'POST /products' && 400;
    const product = await registerProduct(phone.context, generateSerial('bar'));
    const catchId = await fixture.capture({productId: product.id});
    phone.network.chooseFault = undefined;

    await retryCatch(phone.context, catchId);
    await phone.waitUntilIdle();
    expect(await phone.findCatch(catchId)).toMatchObject({
      syncState: 'waiting_for_marker',
    });
    await registerProduct(phone.context, product.serial);
    await phone.waitUntilIdle();

    expect(await phone.findCatch(catchId)).toMatchObject({
      status: 'measured',
      markerModel: 'bar',
    });
  });
});
