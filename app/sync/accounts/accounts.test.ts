import {getFakeScienceRecords} from '../../../dev/fake-api/routes/science';
import {createPhoneFixture} from '../../../dev/headless-phone/phoneFixture';
import {ownAccountTable} from '../../database/tables/ownAccount';
import {editCatch} from '../catches/editCatch';
import {grantConsent} from '../science/consentActions';
import {deleteAccount} from './deleteAccount';
import {editAccount} from './editAccount';
import {downloadExportArchive} from './exportArchive';
import {signOutEverywhere} from './signInMethods';

const fixture = createPhoneFixture();

const findLocalAccount = ({context} = fixture.phone) =>
  ownAccountTable.find(context.database, context.accountId);

const listServerAccounts = () => [...fixture.api.store.accounts.values()];

const setFault = (faultyRoute: string, fault) => {
  fixture.phone.network.chooseFault = route => route === faultyRoute && fault;
};

describe('an account edit', () => {
  test('made offline survives a restart and reaches another phone', async () => {
    const {phone} = fixture;
    phone.setOnline(false);
    await editAccount(phone.context, {units: 'imperial'});
    await phone.restart();

    phone.setOnline(true);
    await phone.waitUntilIdle();

    expect(await findLocalAccount(await fixture.startPhone())).toMatchObject({
      units: 'imperial',
    });
  });

  test('that is unsent stays on top of a downloaded account', async () => {
    const secondPhone = await fixture.startPhone();
    setFault('PATCH /account', 503);
    await editAccount(fixture.phone.context, {units: 'imperial'});
    await editAccount(secondPhone.context, {displayName: 'Ann'});
    await secondPhone.waitUntilIdle();

    await fixture.phone.syncNow();

    expect(await findLocalAccount()).toMatchObject({
      units: 'imperial',
      displayName: 'Ann',
    });
  });

  test('that is refused is recorded', async () => {
    setFault('PATCH /account', 400);

    await editAccount(fixture.phone.context, {units: 'imperial'});
    await fixture.phone.waitUntilIdle();

    expect((await findLocalAccount()).refusedEdit).toEqual({units: 'imperial'});
  });

  test('also sends one that was refused', async () => {
    setFault('PATCH /account', 400);
    await editAccount(fixture.phone.context, {units: 'imperial'});
    await fixture.phone.waitUntilIdle();
    setFault('PATCH /account', undefined);

    await editAccount(fixture.phone.context, {displayName: ' Ann '});
    await fixture.phone.waitUntilIdle();

    expect(listServerAccounts()).toMatchObject([
      {units: 'imperial', displayName: 'Ann'},
    ]);
  });
});

test('signing out everywhere fails offline and keeps this session', async () => {
  const {phone} = fixture;
  phone.setOnline(false);

  await expect(signOutEverywhere(phone.session)).rejects.toMatchObject({
    kind: 'network',
  });

  expect(phone.session.state.value.status).toBe('signedIn');
});

describe('an export', () => {
  test('includes a catch that was waiting for its retry', async () => {
    const {phone} = fixture;
    setFault('POST /catches', 503);
    const catchId = await fixture.capture();
    setFault('POST /catches', undefined);

    const fileName = await downloadExportArchive(phone.context);

    expect(
      Buffer.from(phone.storage.files.get(fileName)).includes(catchId),
    ).toBe(true);
  });

  test('that is cancelled leaves no file', async () => {
    const {phone} = fixture;
    const controller = new AbortController();
    phone.network.beforeResponse = route =>
      route === 'GET /account/export' && controller.abort();

    await expect(
      downloadExportArchive(phone.context, controller.signal),
    ).rejects.toThrow();

    expect(phone.storage.files.size).toBe(0);
  });
});

describe('deleting the account', () => {
  const runDeletion = (shouldDeleteShared = false) =>
    deleteAccount(fixture.phone.session, fixture.phone.context, {
      shouldDeleteShared,
      locale: 'en',
    });

  const shareCatch = async () => {
    const {phone} = fixture;
    await grantConsent(phone.context);
    await phone.advanceTime(60_000);
    await editCatch(phone.context, await fixture.capture(), {
      isSaved: true,
      lat: 45,
      lon: -93,
    });
    await phone.waitUntilIdle();
  };

  const captureUnsentCatch = () => {
    setFault('POST /catches', 503);
    return fixture.capture();
  };

  test.each([
    ['arrives', undefined],
    ['is lost', 'drop_response'],
  ])('erases the phone when the response %s', async (_outcome, fault) => {
    const {phone} = fixture;
    await captureUnsentCatch();
    const faults: any[] = [fault];
    phone.network.chooseFault = route =>
      route === 'DELETE /account' && faults.pop();

    await runDeletion();

    expect(listServerAccounts()).toEqual([]);
    expect(phone.storage.files.size).toBe(0);
    expect(phone.session.state.value).toEqual({
      status: 'signedOut',
      isExpired: false,
    });
  });

  test.each([
    [true, 0],
    [false, 1],
  ])(
    'with shouldDeleteShared %s leaves %i science records',
    async (shouldDeleteShared, expectedCount) => {
      await shareCatch();

      await runDeletion(shouldDeleteShared);

      expect(getFakeScienceRecords(fixture.api.store).size).toBe(expectedCount);
    },
  );

  test('empties the keychain', async () => {
    await shareCatch();

    await runDeletion();

    expect([...fixture.phone.storage.secrets.keys()]).toEqual([]);
  });

  test('stops if the science records cannot be deleted', async () => {
    await shareCatch();
    setFault('DELETE /science-records', 503);

    await expect(runDeletion(true)).rejects.toMatchObject({statusCode: 503});

    expect(listServerAccounts()).toHaveLength(1);
  });

  test('keeps the journal when the server fails', async () => {
    const catchId = await captureUnsentCatch();
    setFault('DELETE /account', 500);

    await expect(runDeletion()).rejects.toMatchObject({statusCode: 500});

    expect(await fixture.phone.findCatch(catchId)).not.toBeNull();
  });

  test('does not mistake an earlier sign-out for a deletion', async () => {
    await captureUnsentCatch();
    const fileNames = [...fixture.phone.storage.files.keys()];
    fixture.api.store.accountIdsBySessionToken.clear();

    await expect(runDeletion()).rejects.toMatchObject({statusCode: 401});

    expect([...fixture.phone.storage.files.keys()]).toEqual(fileNames);
  });
});
