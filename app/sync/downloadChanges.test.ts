import {randomUUID} from 'node:crypto';
import {SYNC_PAGE_SIZE} from '@tailspan/core/sync/sync';
import {createPhoneFixture} from '../../dev/headless-phone/phoneFixture';
import {speciesTable} from '../database/tables/species';
import {downloadChanges} from './downloadChanges';

const CATCH_COUNT = SYNC_PAGE_SIZE + 50;

const fixture = createPhoneFixture();

describe('a first download that is interrupted after one page', () => {
  const startInterruptedPhone = async () => {
    await fixture.capture();
    const [template] = fixture.listServerCatches();
    for (let index = 1; index < CATCH_COUNT; index++) {
      const id = randomUUID();
      fixture.api.store.putRecord(
        fixture.phone.context.accountId,
        'catch',
        id,
        {...template, id},
      );
    }
    const phone = await fixture.startSignedOutPhone();
    phone.storage.freeBytes = 1_000_000;
    let pageCount = 0;
    phone.network.chooseFault = route =>
      route === 'GET /sync' && ++pageCount > 1 && 'drop_response';
    await fixture.signIn(phone);
    return phone;
  };

  test('deletes nothing on the server', async () => {
    const phone = await startInterruptedPhone();

    await phone.syncNow();

    expect((await phone.listCatches()).length).toBeLessThan(CATCH_COUNT);
    expect(fixture.listServerCatches()).toHaveLength(CATCH_COUNT);
  });

  test('is not reported as downloaded', async () => {
    const phone = await startInterruptedPhone();
    expect(phone.context.sync.status.value.hasDownloaded).toBe(false);
  });

  test('resumes at its cursor after a restart', async () => {
    const phone = await startInterruptedPhone();
    phone.network.chooseFault = undefined;
    phone.network.requestLog.length = 0;

    await phone.restart();
    await phone.waitUntilIdle();

    expect(phone.network.requestLog).toEqual(['GET /sync']);
    expect(await phone.listCatches()).toHaveLength(CATCH_COUNT);
    expect(phone.context.sync.status.value.hasDownloaded).toBe(true);
  });
});

test('a page that could not be stored is downloaded again', async () => {
  const secondPhone = await fixture.startPhone();
  const catchId = await fixture.capture();
  secondPhone.storage.freeBytes = 0;
  await secondPhone.syncNow();
  expect(await secondPhone.listCatches()).toEqual([]);

  secondPhone.storage.freeBytes = 1_000_000;
  await secondPhone.advanceTime(30_000);

  expect(await secondPhone.listCatches()).toMatchObject([{id: catchId}]);
});

test('a change of an unknown kind is skipped', async () => {
  const {phone, api} = fixture;
  api.store.putRecord(phone.context.accountId, 'future_kind', randomUUID(), {});

  await phone.syncNow();

  expect(phone.context.sync.status.value.lastFailure).toBeNull();
});

test('an update that adds a kind downloads the changes that were skipped', async () => {
  const {phone, api} = fixture;
  const record = {id: randomUUID()};
  api.store.putRecord(
    phone.context.accountId,
    'future_kind',
    record.id,
    record,
  );
  await phone.syncNow();
  const applyFutureKind = jest.fn();
  const features = [
    ...phone.context.features,
    {changeAppliers: {future_kind: applyFutureKind}},
  ];

  await downloadChanges({...phone.context, features}, () => false);

  expect(applyFutureKind.mock.calls[0][1].records).toEqual([record]);
});

test('a new species version replaces the cached table', async () => {
  const {phone, api} = fixture;
  api.store.species = [{...api.store.species[0], recordLengthMm: 1234}];
  api.store.speciesVersion = '2';

  await phone.syncNow();

  expect(await speciesTable.query(phone.context.database)).toEqual(
    api.store.species,
  );
});
