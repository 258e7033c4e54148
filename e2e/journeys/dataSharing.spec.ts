import type {Page} from '@playwright/test';
import {getSamplePath} from '../../dev/samples/samplePath';
import {createTestOrganization} from '../../dev/science/testOrganization';
import type {DevServer} from '../../dev/server/devServer';
import {createApiClient, type TestAngler} from '../../dev/server/testAngler';
import {expect, test} from '../support/fixtures';
import type {Phone} from '../support/phone';
import {clickButton, clickDialogButton, navigateBack} from '../support/steps';

const getSwitch = (page: Page) =>
  page.getByRole('switch', {name: /^Share my catches/});

const listRecords = (server: DevServer) =>
  server.dataSource.query('SELECT * FROM science_records');

const countSavedCatches = async (angler: TestAngler) => {
  const {data} = await angler.api.get<{items: {isSaved: boolean}[]}>(
    '/catches',
  );
  return data.items.filter(({isSaved}) => isSaved).length;
};

const openDataSharing = async (page: Page) => {
  await clickButton(page, 'Settings');
  await clickButton(page, 'Data Sharing');
};

const returnToJournal = async (page: Page) => {
  await navigateBack(page);
  await navigateBack(page);
};

const setSharing = async (page: Page, isEnabled: boolean) => {
  await openDataSharing(page);
  await getSwitch(page).click();
  await expect(getSwitch(page)).toBeChecked({checked: isEnabled});
  await returnToJournal(page);
};

const saveNewCatch = async (phone: Phone) => {
  await phone.capturePhoto(getSamplePath('bass-ball40.jpg'));
  await expect(phone.page.getByTestId('catch-length')).toBeVisible();
  await clickButton(phone.page, 'Save');
};

/** Data Sharing starts a sync, and a sync downloads only after it has sent the outbox. */
const flushOutbox = async (page: Page) => {
  await Promise.all([page.waitForResponse(/\/sync\b/), openDataSharing(page)]);
  await returnToJournal(page);
};

const deleteShared = async (page: Page) => {
  await clickButton(page, 'Delete what I’ve shared');
  await clickDialogButton(page, 'Delete');
};

test.beforeEach(async ({angler, server}) => {
  await angler.registerProduct('ball40');
  await server.dataSource.query('DELETE FROM science_records');
});

test('check 6: a record with a grid cell and no user id is made only while consent is on', async ({
  angler,
  page,
  phone,
  server,
}) => {
  await saveNewCatch(phone);
  await expect.poll(() => countSavedCatches(angler)).toBe(1);
  await flushOutbox(page);
  expect(await listRecords(server)).toEqual([]);

  await setSharing(page, true);
  await saveNewCatch(phone);
  await expect
    .poll(() => listRecords(server))
    .toMatchObject([{grid_cell: '45.0,-93.5'}]);
  const records = await listRecords(server);
  expect(JSON.stringify(records)).not.toContain(angler.id);
  const {key} = await createTestOrganization(server);
  const {data: csv} = await createApiClient(server.url, key).get(
    '/science-records',
  );
  expect(csv).toContain(',45.05,-93.45,');

  await setSharing(page, false);
  await saveNewCatch(phone);
  await expect.poll(() => countSavedCatches(angler)).toBe(3);
  await flushOutbox(page);
  expect(await listRecords(server)).toEqual(records);
});

test('the recovery code deletes the records from a new install', async ({
  angler,
  openPhone,
  page,
  phone,
  server,
}) => {
  await setSharing(page, true);
  await saveNewCatch(phone);
  await openDataSharing(page);
  await expect(page.getByText('1 record', {exact: true})).toBeVisible();
  await clickButton(page, /^Show recovery code/);
  const code = (await page.getByTestId('recovery-code').innerText()).replace(
    /\s+/g,
    ' ',
  );

  const {page: newPage} = await openPhone({angler});
  await openDataSharing(newPage);
  await expect(newPage.getByText('No records found')).toBeVisible();
  await clickButton(newPage, /^Enter a recovery code/);
  const codeInput = newPage.getByRole('textbox', {name: 'Recovery code'});
  await codeInput.fill(code.slice(1));
  await clickButton(newPage, 'Use this code');
  await expect(newPage.getByText('That code isn’t right')).toBeVisible();
  await codeInput.fill(code.toLowerCase());
  await clickButton(newPage, 'Use this code');
  await expect(newPage.getByText('1 record', {exact: true})).toBeVisible();

  await deleteShared(newPage);

  await expect(newPage.getByText('1 record deleted.')).toBeVisible();
  await expect(getSwitch(newPage)).not.toBeChecked();
  expect(await listRecords(server)).toEqual([]);
});

test('sharing is turned off in airplane mode, and the account follows on reconnecting', async ({
  angler,
  page,
  phone,
}) => {
  await setSharing(page, true);
  await phone.setOffline(true);
  await openDataSharing(page);

  await getSwitch(page).click();
  await expect(getSwitch(page)).not.toBeChecked();
  await expect(page.getByText('Sharing is off on this phone')).toBeVisible();
  await phone.setOffline(false);

  await expect(page.getByText('Sharing is off on this phone')).toBeHidden();
  await expect
    .poll(async () => (await angler.api.get('/consent')).data.granted)
    .toBe(false);
});

test('a deletion in airplane mode says that nothing is deleted yet', async ({
  page,
  phone,
}) => {
  await openDataSharing(page);
  await phone.setOffline(true);

  await deleteShared(page);

  await expect(page.getByText('your records aren’t deleted yet')).toBeVisible();
});
