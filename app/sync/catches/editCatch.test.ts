import {InvalidInputError} from '@tailspan/core/api/parseInput';
import {MAX_NOTES_LENGTH} from '@tailspan/core/catches/catchSchemas';
import {createPhoneFixture} from '../../../dev/headless-phone/phoneFixture';
import {fetchOutboxItems} from '../outbox';
import {deleteCatch} from './deleteCatch';
import {
  saveCatch,
  setCatchLocation,
  setCatchNotes,
  setCatchSpecies,
} from './editCatch';
import {retryCatch} from './retryCatch';

const fixture = createPhoneFixture();

/** Runs `editAgain` while the response to the next request is on its way. */
const editDuringNextRequest = (editAgain: () => Promise<void>) => {
  const {network} = fixture.phone;
  network.beforeResponse = () => {
    network.beforeResponse = undefined;
    return editAgain();
  };
};

test('Save reaches the server', async () => {
  await saveCatch(fixture.phone.context, await fixture.capture());
  await fixture.phone.waitUntilIdle();

  expect(fixture.listServerCatches()).toMatchObject([{isSaved: true}]);
});

test('a species edit offline gives the girth and weight that the server will', async () => {
  const {phone, api} = fixture;
  api.store.species = [
    ...api.store.species,
    {...api.store.species[0], code: 'round-fish', girthRatio: 3},
  ];
  api.store.speciesVersion = '2';
  const catchId = await fixture.capture();
  phone.setOnline(false);

  await setCatchSpecies(phone.context, catchId, 'round-fish');
  const {depthMm, girthMm, weightEstG} = (await phone.findCatch(catchId))!;
  phone.setOnline(true);
  await phone.waitUntilIdle();

  expect(girthMm).toBe(depthMm! * 3);
  expect(fixture.listServerCatches()).toMatchObject([
    {girthMm, weightEstG, speciesEditedByUser: true},
  ]);
});

test('choosing "Unknown" satisfies the required species choice', async () => {
  const {phone, api} = fixture;
  api.store.setSwitches({measurement: 'low_confidence'});
  const catchId = await fixture.capture();
  expect(await phone.listCatches()).toMatchObject([{needsSpecies: true}]);

  await setCatchSpecies(phone.context, catchId, null);
  await phone.waitUntilIdle();

  expect(await phone.listCatches()).toMatchObject([
    {needsSpecies: false, speciesCode: null},
  ]);
  expect(fixture.listServerCatches()).toMatchObject([
    {speciesEditedByUser: true},
  ]);
});

test('edits of different fields on two phones both survive', async () => {
  const {phone} = fixture;
  const catchId = await fixture.capture();
  const secondPhone = await fixture.startPhone();
  phone.setOnline(false);
  await setCatchNotes(phone.context, catchId, 'On a popper');
  await setCatchSpecies(secondPhone.context, catchId, 'bluegill');
  await secondPhone.waitUntilIdle();

  phone.setOnline(true);
  await phone.waitUntilIdle();
  await secondPhone.syncNow();

  const expectedFields = {notes: 'On a popper', speciesCode: 'bluegill'};
  expect(await phone.findCatch(catchId)).toMatchObject(expectedFields);
  expect(await secondPhone.findCatch(catchId)).toMatchObject(expectedFields);
});

test('a download keeps an unsent edit', async () => {
  const {phone} = fixture;
  const catchId = await fixture.capture();
  const secondPhone = await fixture.startPhone();
  await setCatchSpecies(secondPhone.context, catchId, 'bluegill');
  await secondPhone.waitUntilIdle();
  phone.network.chooseFault = route => route.startsWith('PATCH') && 503;

  await setCatchNotes(phone.context, catchId, 'Unsent');
  await phone.waitUntilIdle();

  expect(await phone.findCatch(catchId)).toMatchObject({
    notes: 'Unsent',
    speciesCode: 'bluegill',
  });
});

test('an edit made while an earlier one is in flight is sent too', async () => {
  const {phone} = fixture;
  const catchId = await fixture.capture();
  editDuringNextRequest(() => setCatchNotes(phone.context, catchId, 'Second'));

  await setCatchNotes(phone.context, catchId, 'First');
  await phone.waitUntilIdle();

  expect(fixture.listServerCatches()).toMatchObject([{notes: 'Second'}]);
});

test('a pin moved along one axis during a request is sent with both coordinates', async () => {
  const {phone} = fixture;
  const catchId = await fixture.capture();
  editDuringNextRequest(() =>
    setCatchLocation(phone.context, catchId, {lat: 10, lon: 30}),
  );

  await setCatchLocation(phone.context, catchId, {lat: 10, lon: 20});
  await phone.waitUntilIdle();

  expect(fixture.listServerCatches()).toMatchObject([{lat: 10, lon: 30}]);
});

test('an edit of a catch deleted on another phone is dropped, and the outbox continues', async () => {
  const {phone} = fixture;
  const deletedId = await fixture.capture();
  const secondPhone = await fixture.startPhone();
  await deleteCatch(secondPhone.context, deletedId);
  await secondPhone.waitUntilIdle();
  phone.setOnline(false);
  await setCatchNotes(phone.context, deletedId, 'Too late');
  const laterId = await fixture.capture();

  phone.setOnline(true);
  await phone.waitUntilIdle();

  expect(await phone.listCatches()).toMatchObject([
    {id: laterId, status: 'measured'},
  ]);
  expect(await fetchOutboxItems(phone.context.database)).toEqual([]);
});

test('a refused edit keeps its text and can be sent again', async () => {
  const {phone} = fixture;
  const catchId = await fixture.capture();
  phone.network.chooseFault = route => route.startsWith('PATCH') && 400;
  await setCatchNotes(phone.context, catchId, 'Keep this');
  await phone.waitUntilIdle();
  expect(await phone.findCatch(catchId)).toMatchObject({
    notes: 'Keep this',
    refusal: {action: 'edit'},
  });
  phone.network.chooseFault = undefined;

  await retryCatch(phone.context, catchId);
  await phone.waitUntilIdle();

  expect(fixture.listServerCatches()).toMatchObject([{notes: 'Keep this'}]);
});

test('notes over the limit are rejected before they are stored', async () => {
  const catchId = await fixture.capture();
  const notes = 'x'.repeat(MAX_NOTES_LENGTH + 1);

  await expect(
    setCatchNotes(fixture.phone.context, catchId, notes),
  ).rejects.toBeInstanceOf(InvalidInputError);
});

test('an edit that could not be stored is not shown as stored', async () => {
  const {phone} = fixture;
  const catchId = await fixture.capture();
  phone.storage.freeBytes = 0;

  await expect(setCatchNotes(phone.context, catchId, 'Lost')).rejects.toThrow(
    'full',
  );

  expect(await phone.findCatch(catchId)).toMatchObject({notes: ''});
});
