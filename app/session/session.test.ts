import {filter, firstValueFrom} from 'rxjs';
import {
  ANGLER_EMAIL,
  createPhoneFixture,
} from '../../dev/headless-phone/phoneFixture';
import {waitUntil} from '../../dev/server/waitUntil';
import {observeUnsentCatchCount} from '../database/catches/catchQueries';
import {ownAccountTable} from '../database/tables/ownAccount';
import {fetchProducts} from '../database/tables/products';
import {speciesTable} from '../database/tables/species';

const fixture = createPhoneFixture();

const captureOffline = () => {
  fixture.phone.setOnline(false);
  return fixture.capture();
};

const waitForSignOut = () =>
  firstValueFrom(
    fixture.phone.session.state.pipe(
      filter(({status}) => status === 'signedOut'),
    ),
  );

test('opens offline with its catches, account, products and species', async () => {
  const {phone} = fixture;
  await fixture.capture();
  phone.setOnline(false);

  await phone.restart();

  const {database, accountId} = phone.context;
  expect(await phone.listCatches()).toMatchObject([{status: 'measured'}]);
  expect(await ownAccountTable.find(database, accountId)).toMatchObject({
    emails: [ANGLER_EMAIL],
  });
  expect(await fetchProducts(database)).toHaveLength(1);
  expect(await speciesTable.find(database, 'bluegill')).not.toBeNull();
});

test('an unreadable keychain does not sign the angler out', async () => {
  const {phone} = fixture;
  phone.storage.isKeychainLocked = true;
  await phone.restart();
  expect(phone.session.state.value.status).toBe('unreadable');

  phone.storage.isKeychainLocked = false;
  await phone.session.restore();

  expect(phone.session.state.value.status).toBe('signedIn');
});

test('a lost keychain item loses no pending catch', async () => {
  const {phone} = fixture;
  const catchId = await captureOffline();
  phone.storage.secrets.clear();
  await phone.restart();
  expect(phone.session.state.value.status).toBe('signedOut');

  phone.setOnline(true);
  await fixture.signIn(phone);

  expect(fixture.listServerCatches()).toMatchObject([{id: catchId}]);
});

test('a reinstall clears the session that the iOS keychain kept', async () => {
  const {phone} = fixture;
  phone.storage.values.clear();

  await phone.restart();

  expect(phone.session.state.value.status).toBe('signedOut');
  expect(phone.storage.secrets.has('session')).toBe(false);
});

test('a 401 pauses the outbox until the next sign-in', async () => {
  const {phone, api} = fixture;
  api.store.accountIdsBySessionToken.clear();
  const catchId = await fixture.capture();
  expect(await waitForSignOut()).toMatchObject({isExpired: true});
  await phone.advanceTime(2 * 3_600_000);
  expect(fixture.countRequests('POST /catches')).toBe(1);

  await fixture.signIn(phone);

  expect(await phone.findCatch(catchId)).toMatchObject({
    status: 'measured',
    refusal: null,
  });
});

test('counts the catches that exist only on this phone', async () => {
  await fixture.capture();
  await captureOffline();

  const unsentCount = observeUnsentCatchCount(fixture.phone.context.database);

  expect(await firstValueFrom(unsentCount)).toBe(1);
});

test('the next account neither sees nor uploads unsent catches', async () => {
  const {phone} = fixture;
  await captureOffline();
  await phone.session.signOut();
  phone.setOnline(true);

  await fixture.signIn(phone, 'bob@example.com');

  expect(await phone.listCatches()).toEqual([]);
  expect(fixture.listServerCatches()).toEqual([]);
});

test('unsent catches are uploaded when their account signs in again', async () => {
  const {phone} = fixture;
  const catchId = await captureOffline();
  await phone.session.signOut();
  await phone.restart();
  phone.setOnline(true);
  await fixture.signIn(phone, 'bob@example.com');

  await fixture.signIn(phone);

  expect(await phone.listCatches()).toMatchObject([
    {id: catchId, status: 'measured'},
  ]);
});

test('signing out revokes the session on the server', async () => {
  const {phone, api} = fixture;
  const revocation = new Promise(
    resolve => (phone.network.beforeResponse = resolve),
  );

  await phone.session.signOut();

  expect(await revocation).toBe('DELETE /auth/session');
  expect(api.store.accountIdsBySessionToken.size).toBe(0);
});

describe('a session that was signed out offline', () => {
  const waitForEmptyKeychain = () =>
    waitUntil(async () => fixture.phone.storage.secrets.size === 0);

  beforeEach(async () => {
    fixture.phone.setOnline(false);
    await fixture.phone.session.signOut();
    await waitUntil(
      async () => fixture.countRequests('DELETE /auth/session') > 0,
    );
  });

  test('is revoked on reconnecting', async () => {
    fixture.phone.setOnline(true);
    await waitForEmptyKeychain();

    expect(fixture.api.store.accountIdsBySessionToken.size).toBe(0);
  });

  test('is revoked at the next launch', async () => {
    fixture.phone.network.isOffline = false;
    await fixture.phone.restart();
    await waitForEmptyKeychain();

    expect(fixture.api.store.accountIdsBySessionToken.size).toBe(0);
  });

  test('is not restored while its revocation is queued', async () => {
    await fixture.phone.restart();

    expect(fixture.phone.session.state.value.status).toBe('signedOut');
  });
});

test('erasing an account deletes its rows, files and session', async () => {
  const {phone} = fixture;
  const catchId = await fixture.capture();

  await phone.session.eraseAccount();
  await phone.restart();

  const databaseText = [...phone.storage.databases.values()].join();
  expect(databaseText).not.toContain(catchId);
  expect(databaseText).not.toContain(ANGLER_EMAIL);
  expect(phone.storage.files.size).toBe(0);
  expect(phone.session.state.value.status).toBe('signedOut');
});

test('erasing an account keeps the unsent catches of another', async () => {
  const {phone} = fixture;
  const catchId = await captureOffline();
  await phone.session.signOut();
  phone.setOnline(true);
  await fixture.signIn(phone, 'bob@example.com');

  await phone.session.eraseAccount();
  await fixture.signIn(phone);

  expect(await phone.findCatch(catchId)).toMatchObject({status: 'measured'});
});

test('an account can be erased after a sync has already received a 401', async () => {
  const {phone, api} = fixture;
  await fixture.capture();
  api.store.accountIdsBySessionToken.clear();
  await phone.syncNow();
  await waitForSignOut();

  await phone.session.eraseAccount();

  expect(phone.storage.files.size).toBe(0);
});
