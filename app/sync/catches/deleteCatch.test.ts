import {createPhoneFixture} from '../../../dev/headless-phone/phoneFixture';
import {createPlainJpeg} from '../../../dev/server/testAngler';
import {catchTable} from '../../database/tables/catches';
import {fetchOutboxItems} from '../outbox';
import {deleteCatch} from './deleteCatch';
import {setCatchNotes} from './editCatch';

const fixture = createPhoneFixture();

test('an offline deletion removes the catch and its files at once', async () => {
  const {phone} = fixture;
  const catchId = await fixture.capture();
  phone.setOnline(false);

  await deleteCatch(phone.context, catchId);

  expect(await phone.listCatches()).toEqual([]);
  expect(await phone.findCatch(catchId)).toBeNull();
  expect(phone.storage.files.size).toBe(0);
});

test('an acknowledged deletion leaves no row', async () => {
  const {context} = fixture.phone;

  await deleteCatch(context, await fixture.capture());
  await fixture.phone.waitUntilIdle();

  expect(await catchTable.count(context.database)).toBe(0);
  expect(await fetchOutboxItems(context.database)).toEqual([]);
});

test('a catch that only looks unsent is deleted on the server too', async () => {
  const {phone} = fixture;
  phone.network.chooseFault = () => 'drop_response';
  const catchId = await fixture.capture();
  expect(fixture.listServerCatches()).toHaveLength(1);
  phone.network.chooseFault = undefined;

  await deleteCatch(phone.context, catchId);
  await phone.waitUntilIdle();

  expect(fixture.listServerCatches()).toEqual([]);
  expect(await phone.listCatches()).toEqual([]);
});

test('the response to an upload does not restore a catch deleted meanwhile', async () => {
  const {phone} = fixture;
  phone.network.chooseFault = route => route.startsWith('DELETE') && 503;
  const catchId = await phone.capture(await createPlainJpeg());
  phone.network.beforeResponse = () => deleteCatch(phone.context, catchId);

  await phone.waitUntilIdle();

  expect(fixture.listServerCatches()).toHaveLength(1);
  expect(fixture.countRequests(`DELETE /catches/${catchId}`)).toBe(1);
  expect(await phone.listCatches()).toEqual([]);
});

test('a download does not restore a catch whose deletion is unsent', async () => {
  const {phone} = fixture;
  const catchId = await fixture.capture();
  const secondPhone = await fixture.startPhone();
  await setCatchNotes(secondPhone.context, catchId, 'Edited elsewhere');
  await secondPhone.waitUntilIdle();
  phone.network.chooseFault = route => route.startsWith('DELETE') && 503;

  await deleteCatch(phone.context, catchId);
  await phone.syncNow();

  expect(await phone.listCatches()).toEqual([]);
});

test('a captive portal does not acknowledge a deletion', async () => {
  const {phone} = fixture;
  const catchId = await fixture.capture();
  phone.network.chooseFault = () => 'captive_portal';
  await deleteCatch(phone.context, catchId);
  await phone.waitUntilIdle();
  phone.network.chooseFault = undefined;

  await phone.advanceTime(30_000);

  expect(fixture.listServerCatches()).toEqual([]);
});

test('a deletion removes the catch and its files from a second phone', async () => {
  const catchId = await fixture.capture();
  const secondPhone = await fixture.startPhone();
  expect(secondPhone.storage.files.size).toBe(2);
  await deleteCatch(fixture.phone.context, catchId);
  await fixture.phone.waitUntilIdle();

  await secondPhone.syncNow();

  expect(await secondPhone.listCatches()).toEqual([]);
  expect(secondPhone.storage.files.size).toBe(0);
});

test('a refused deletion shows the catch again, with the refusal and its picture', async () => {
  const {phone} = fixture;
  const catchId = await fixture.capture();
  phone.network.chooseFault = route => route.startsWith('DELETE') && 400;

  await deleteCatch(phone.context, catchId);
  await phone.waitUntilIdle();

  expect(await phone.listCatches()).toMatchObject([
    {refusal: {action: 'delete'}, pictureFileName: expect.any(String)},
  ]);
});
