import {
  createContestRequest,
  getInstantFromNow,
} from '../../../dev/contests/testContest';
import {createPhoneFixture} from '../../../dev/headless-phone/phoneFixture';
import {contestTable, entryTable} from '../../database/tables/contests';
import {deleteCatch} from '../catches/deleteCatch';
import {setCatchSpecies} from '../catches/editCatch';
import {fetchOutboxItems} from '../outbox';
import {createContest, deleteContest, editContest} from './contestActions';
import {requestEntryAction} from './entryActions';

const fixture = createPhoneFixture();
let contest;

beforeEach(async () => {
  const {context} = fixture.phone;
  await context.client.patch('/account', {displayName: 'Ann'});
  contest = await createContest(context, createContestRequest());
});

const requestAction = async (action, catchId) => {
  await requestEntryAction(fixture.phone.context, contest.id, catchId, action);
  await fixture.phone.waitUntilIdle();
};

const reconnectPhone = async () => {
  fixture.phone.setOnline(true);
  await fixture.phone.waitUntilIdle();
};

const listLocalEntries = (phone = fixture.phone) =>
  entryTable.query(phone.context.database);

const listServerEntries = () =>
  fixture.api.store.listRecords(fixture.phone.context.accountId, 'entry');

const listOutboxItems = () => fetchOutboxItems(fixture.phone.context.database);

test('an entry of a catch captured offline survives a restart and is sent after the upload', async () => {
  fixture.phone.setOnline(false);
  const catchId = await fixture.capture();
  await requestAction('submit', catchId);
  await fixture.phone.restart();

  await reconnectPhone();

  expect(listServerEntries()).toMatchObject([{catchId}]);
  expect(await listLocalEntries()).toMatchObject([
    {serverEntry: {catchId}, pendingAction: null},
  ]);
});

test('an entry waits for a slow measurement', async () => {
  fixture.api.store.setSwitches({isMeasuringPaused: true});
  await requestAction('submit', await fixture.capture());
  expect(listServerEntries()).toEqual([]);

  fixture.api.store.setSwitches({isMeasuringPaused: false});
  await fixture.phone.advanceTime(2000);

  expect(listServerEntries()).toHaveLength(1);
});

test('an entry waits until the angler picks a species', async () => {
  fixture.api.store.setSwitches({measurement: 'low_confidence'});
  const catchId = await fixture.capture();
  await requestAction('submit', catchId);

  await setCatchSpecies(fixture.phone.context, catchId, 'walleye');
  await fixture.phone.waitUntilIdle();

  expect(listServerEntries()).toMatchObject([{speciesCode: 'walleye'}]);
});

test('a catch that is renamed and entered again offline enters as the new species', async () => {
  const catchId = await fixture.capture();
  await requestAction('submit', catchId);
  fixture.phone.setOnline(false);
  await setCatchSpecies(fixture.phone.context, catchId, 'walleye');
  await requestAction('submit', catchId);

  await reconnectPhone();

  expect(await listLocalEntries()).toMatchObject([
    {serverEntry: {speciesCode: 'walleye'}},
  ]);
});

test('a refusal is stored on the entry and not retried', async () => {
  const catchId = await fixture.capture();
  await editContest(fixture.phone.context, contest.id, {
    ...contest,
    endAt: getInstantFromNow(-1),
  });

  await requestAction('submit', catchId);

  expect(await listLocalEntries()).toMatchObject([
    {pendingAction: null, refusal: {code: 'contest_closed'}},
  ]);
  expect(await listOutboxItems()).toEqual([]);
});

test('a withdrawal removes an entry whose response was lost', async () => {
  const catchId = await fixture.capture();
  fixture.phone.network.chooseFault = () => 'drop_response';
  await requestAction('submit', catchId);
  expect(listServerEntries()).toHaveLength(1);
  fixture.phone.network.chooseFault = undefined;

  await requestAction('withdraw', catchId);
  await fixture.phone.syncNow();

  expect(listServerEntries()).toEqual([]);
});

test('a withdrawal made while the submission is in flight takes precedence', async () => {
  const {context, network} = fixture.phone;
  const catchId = await fixture.capture();
  network.beforeResponse = route =>
    route.endsWith('/entries') &&
    requestEntryAction(context, contest.id, catchId, 'withdraw');

  await requestAction('submit', catchId);

  expect(listServerEntries()).toEqual([]);
  expect(await listLocalEntries()).toMatchObject([
    {serverEntry: null, pendingAction: null},
  ]);
});

test('deleting a catch drops its queued entry', async () => {
  fixture.phone.setOnline(false);
  const catchId = await fixture.capture();
  await requestAction('submit', catchId);

  await deleteCatch(fixture.phone.context, catchId);
  await reconnectPhone();

  expect(await listLocalEntries()).toEqual([]);
  expect(await listOutboxItems()).toEqual([]);
});

test('a deleted contest leaves a second phone together with its entries', async () => {
  await requestAction('submit', await fixture.capture());
  const secondPhone = await fixture.startPhone();
  expect(await listLocalEntries(secondPhone)).toHaveLength(1);

  await deleteContest(fixture.phone.context, contest.id);
  await secondPhone.syncNow();

  expect(await contestTable.count(secondPhone.context.database)).toBe(0);
  expect(await listLocalEntries(secondPhone)).toEqual([]);
});
