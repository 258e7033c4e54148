import {createSharingFixture} from '../../../dev/science/sharingFixture';
import {getEffectiveConsent} from '../../database/tables/science';
import {writeBatch} from '../../database/writeBatch';
import {applyConsentChanges, withdrawConsent} from './consentActions';

const {fixture, fetchState, enableSharing, captureAndSave, getRecords} =
  createSharingFixture();

const isGrantedOnPhone = async (phone = fixture.phone) =>
  getEffectiveConsent(await fetchState(phone)).granted;

const isGrantedOnServer = async () =>
  (await fixture.phone.context.client.get('/consent')).data.granted;

test('a grant reaches a second phone', async () => {
  await enableSharing();

  expect(await isGrantedOnPhone(await fixture.startPhone())).toBe(true);
});

test('a withdrawal reaches a second phone', async () => {
  await enableSharing();
  const secondPhone = await fixture.startPhone();

  await withdrawConsent(fixture.phone.context);
  await fixture.phone.waitUntilIdle();
  await secondPhone.syncNow();

  expect(await isGrantedOnPhone(secondPhone)).toBe(false);
});

test('a grant whose response is lost is withdrawn again', async () => {
  const {phone} = fixture;
  phone.network.chooseFault = () => 'drop_response';
  await expect(enableSharing()).rejects.toMatchObject({kind: 'network'});

  phone.network.chooseFault = undefined;
  await phone.syncNow();

  expect(await isGrantedOnServer()).toBe(false);
});

test('an offline withdrawal is sent after a restart', async () => {
  const {phone} = fixture;
  await enableSharing();
  phone.setOnline(false);
  await withdrawConsent(phone.context);
  await phone.restart();

  phone.setOnline(true);
  await phone.syncNow();

  expect(await isGrantedOnServer()).toBe(false);
});

test('a download does not undo an unsent withdrawal', async () => {
  const {phone} = fixture;
  await enableSharing(await fixture.startPhone());
  phone.network.chooseFault = route => route === 'PUT /consent' && 503;

  await withdrawConsent(phone.context);
  await phone.syncNow();

  expect(await isGrantedOnPhone()).toBe(false);
});

test('a stale download does not undo an acknowledged withdrawal', async () => {
  const {context} = fixture.phone;
  await enableSharing();
  const records = [(await fetchState()).serverConsent];
  await withdrawConsent(context);
  await fixture.phone.waitUntilIdle();

  await writeBatch(context.database, batch =>
    applyConsentChanges(batch, {records, deletedIds: []}, context),
  );

  expect(await isGrantedOnPhone()).toBe(false);
});

describe('a grant after an unsent withdrawal', () => {
  beforeEach(async () => {
    const {phone} = fixture;
    await enableSharing();
    phone.network.isOffline = true;
    await withdrawConsent(phone.context);
    await captureAndSave();
    phone.network.isOffline = false;
    await enableSharing();
    await phone.syncNow();
  });

  test('is not undone by the queued withdrawal', async () => {
    expect(await isGrantedOnServer()).toBe(true);
  });

  test('does not cover a catch captured in between', () => {
    expect(fixture.listServerCatches()).toMatchObject([{isSaved: true}]);
    expect(getRecords().size).toBe(0);
  });
});
