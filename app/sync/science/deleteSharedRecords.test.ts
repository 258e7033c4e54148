import http from 'node:http';
import {MAX_SECRETS_PER_REQUEST} from '@tailspan/core/science/recordRequests';
import {
  deriveSecretHash,
  formatRecoveryCode,
} from '@tailspan/core/science/withdrawalToken';
import {createSharingFixture} from '../../../dev/science/sharingFixture';
import {deleteCatch} from '../catches/deleteCatch';
import {deleteSharedRecords} from './deleteSharedRecords';
import {refreshRecordTally} from './recordTally';
import {restoreRecoveryCode} from './restoreRecoveryCode';
import {ensureWithdrawalTokens} from './withdrawalTokens';

const OTHER_EMAIL = 'bob@example.com';

const {fixture, enableSharing, captureAndSave, getRecords} =
  createSharingFixture();

const getToken = async () =>
  (await ensureWithdrawalTokens(fixture.phone.context))[0];

const startPhoneWithCode = async (email?: string) => {
  const phone = await fixture.startPhone(email);
  await restoreRecoveryCode(
    phone.context,
    formatRecoveryCode(await getToken()),
  );
  return phone;
};

/** Copies the first record under the token's following indexes. */
const extendRecords = async (recordCount: number) => {
  const token = await getToken();
  const [record] = getRecords().values();
  for (let index = 1; index < recordCount; index++) {
    getRecords().set(deriveSecretHash(token, index), record);
  }
};

beforeEach(async () => {
  await enableSharing();
  await captureAndSave();
});

afterEach(() => jest.restoreAllMocks());

test("deletes this angler's records and no others", async () => {
  const otherPhone = await fixture.startPhone(OTHER_EMAIL);
  await enableSharing(otherPhone);
  await captureAndSave(otherPhone);
  const [, otherHash] = getRecords().keys();
  await captureAndSave();

  expect(await deleteSharedRecords(fixture.phone.context)).toBe(2);
  expect([...getRecords().keys()]).toEqual([otherHash]);
});

test('no queued record follows a deletion', async () => {
  const {phone} = fixture;
  phone.network.chooseFault = route => route === 'POST /science-records' && 503;
  await captureAndSave();
  phone.network.chooseFault = undefined;

  await deleteSharedRecords(phone.context);
  await phone.syncNow();

  expect(getRecords().size).toBe(0);
});

test('a record that is in flight is deleted too', async () => {
  const {phone} = fixture;
  let deletion;
  phone.network.chooseFault = route => {
    if (route === 'POST /science-records') {
      deletion = deleteSharedRecords(phone.context);
    }
  };

  await captureAndSave();

  expect(await deletion).toBe(2);
  expect(getRecords().size).toBe(0);
});

test('an interrupted deletion is completed by a repeat', async () => {
  const {phone} = fixture;
  await extendRecords(2 * MAX_SECRETS_PER_REQUEST + 1);
  phone.network.chooseFault = () =>
    fixture.countRequests('DELETE /science-records') > 1 && 'drop_request';
  await expect(deleteSharedRecords(phone.context)).rejects.toMatchObject({
    kind: 'network',
  });
  phone.network.chooseFault = undefined;

  await deleteSharedRecords(phone.context);

  expect(getRecords().size).toBe(0);
});

test('rejects if the keychain is unreadable', async () => {
  fixture.phone.storage.isKeychainLocked = true;

  await expect(deleteSharedRecords(fixture.phone.context)).rejects.toThrow(
    'keychain',
  );
});

test('the requests that list records carry no session', async () => {
  const emitSpy = jest.spyOn(http.Server.prototype, 'emit');

  await deleteSharedRecords(fixture.phone.context);

  const authorizations = emitSpy.mock.calls
    .filter(
      ([event, request]) =>
        event === 'request' && request.url.startsWith('/science-records'),
    )
    .map(([, request]) => request.headers.authorization);
  expect(new Set(authorizations)).toEqual(new Set([undefined]));
});

describe('a recovery code', () => {
  test('deletes every record from another account, also those of deleted catches', async () => {
    await deleteCatch(fixture.phone.context, await captureAndSave());
    await fixture.phone.syncNow();
    const newPhone = await startPhoneWithCode(OTHER_EMAIL);

    expect(await deleteSharedRecords(newPhone.context)).toBe(2);
    expect(getRecords().size).toBe(0);
  });

  test('is needed on a new install', async () => {
    const newPhone = await fixture.startPhone();

    expect(await deleteSharedRecords(newPhone.context)).toBe(0);
  });

  test('finds records beyond the first request', async () => {
    const recordCount = 2 * MAX_SECRETS_PER_REQUEST + 1;
    await extendRecords(recordCount);
    const newPhone = await startPhoneWithCode();

    expect(await refreshRecordTally(newPhone.context)).toMatchObject({
      recordCount,
    });
  });

  test("leaves the records of the phone's earlier token deletable", async () => {
    const newPhone = await fixture.startPhone();
    await captureAndSave(newPhone);

    await restoreRecoveryCode(newPhone.context, await getToken());

    expect(await deleteSharedRecords(newPhone.context)).toBe(2);
  });

  test('covers the records that two phones make with it in turn', async () => {
    const secondPhone = await startPhoneWithCode();
    for (const phone of [secondPhone, fixture.phone, secondPhone]) {
      await captureAndSave(phone);
    }

    expect(
      await deleteSharedRecords((await startPhoneWithCode()).context),
    ).toBe(4);
  });

  test('covers a record made by a phone that missed an earlier deletion', async () => {
    await extendRecords(2 * MAX_SECRETS_PER_REQUEST);
    await captureAndSave();
    const otherPhone = await startPhoneWithCode(OTHER_EMAIL);
    await deleteSharedRecords(otherPhone.context);

    await captureAndSave();

    expect(await deleteSharedRecords(otherPhone.context)).toBe(1);
  });
});
