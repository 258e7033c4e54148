import type {Locator, Page} from '@playwright/test';
import {getSamplePath} from '../../dev/samples/samplePath';
import type {TestAngler} from '../../dev/server/testAngler';
import {expect, test as baseTest} from '../support/fixtures';
import type {Phone} from '../support/phone';

const PHOTO_PATH = getSamplePath('bass-ball40.jpg');
const MINUTE_MS = 60_000;
const CANNED_LENGTH = /50(\.0)? cm/;

const test = baseTest.extend({
  /** Has downloaded the angler's marker. */
  phone: async ({angler, openPhone}, provide) => {
    await angler.registerProduct();
    const phone = await openPhone({angler});
    await expect(phone.page.getByText('No catches yet')).toBeVisible();
    await provide(phone);
  },
});

const getTiles = (page: Page) => page.getByTestId('catch-tile');

const getButton = (scope: Page | Locator, name: string) =>
  scope.getByRole('button', {name, exact: true});

const listServerCatches = async (angler: TestAngler) =>
  (await angler.api.get('/catches')).data.items;

const expectLoadedPicture = (scope: Locator) =>
  expect(scope.locator('img')).not.toHaveJSProperty('naturalWidth', 0);

const captureOffline = async (phone: Phone) => {
  await phone.setOffline(true);
  await phone.capturePhoto(PHOTO_PATH);
  await expect(
    phone.page.getByText('Queued — will measure when online'),
  ).toBeVisible();
  await getButton(phone.page, 'Save').click();
  await expect(getTiles(phone.page)).toContainText('Pending sync');
};

const expectMeasuredTile = async (page: Page) => {
  await expect(getTiles(page)).toContainText(CANNED_LENGTH, {
    timeout: 2 * MINUTE_MS,
  });
  await expect(getTiles(page)).not.toContainText('Pending sync');
};

test('check 3: a catch made in airplane mode is measured once the network is on', async ({
  angler,
  page,
  phone,
}) => {
  await captureOffline(phone);
  expect(await listServerCatches(angler)).toEqual([]);

  await phone.setOffline(false);

  await expectMeasuredTile(page);
  await expect
    .poll(() => listServerCatches(angler))
    .toMatchObject([{status: 'measured', isSaved: true, lat: 45.0123}]);
});

test('check 3: also when the backoff has reached an hour', async ({
  page,
  phone,
}) => {
  let failedUploadCount = 0;
  // A signal too weak to carry an upload, while the phone reports itself online.
  await page.route('**/catches', route => {
    failedUploadCount += 1;
    return route.abort();
  });
  await page.clock.install();
  await phone.capturePhoto(PHOTO_PATH);
  await getButton(page, 'Save').click();
  // The fourth failure is the first that is followed by an hour's wait.
  await expect
    .poll(async () => {
      await page.clock.fastForward(10 * MINUTE_MS);
      return failedUploadCount;
    })
    .toBe(4);
  await phone.setOffline(true);
  await page.unroute('**/catches');
  await expect(getTiles(page)).toContainText('Pending sync');

  await phone.setOffline(false);

  await expectMeasuredTile(page);
});

test('check 3: also after the app was restarted offline', async ({
  page,
  phone,
}) => {
  await captureOffline(phone);
  await phone.restartApp();
  await expect(getTiles(page)).toContainText('Pending sync');

  await phone.setOffline(false);

  await expectMeasuredTile(page);
});

test('notes edited offline reach the server', async ({angler, openPhone}) => {
  await angler.uploadCatch();
  const phone = await openPhone({angler});
  const {page} = phone;
  await getTiles(page).click();
  await phone.setOffline(true);

  await page.getByRole('button', {name: 'Edit notes'}).click();
  await page
    .getByRole('textbox', {name: 'Notes', exact: true})
    .fill('By the dam');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Delete')).toBeVisible();
  await expect(page.getByText('By the dam')).toBeVisible();
  await phone.setOffline(false);

  await expect
    .poll(() => listServerCatches(angler))
    .toMatchObject([{notes: 'By the dam'}]);
});

test('a catch deleted offline stays deleted, although it was edited elsewhere', async ({
  angler,
  openPhone,
}) => {
  const {id} = await angler.uploadCatch();
  const phone = await openPhone({angler});
  const {page} = phone;
  await getTiles(page).click();
  await phone.setOffline(true);

  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();
  await expect(page.getByText('No catches yet')).toBeVisible();
  await angler.api.patch(`/catches/${id}`, {notes: 'Edited elsewhere'});
  await phone.setOffline(false);

  await expect.poll(() => listServerCatches(angler)).toEqual([]);
  await expect(getTiles(page)).toHaveCount(0);
});

test('a second phone gets the catch and browses it offline', async ({
  angler,
  openPhone,
  page,
  phone,
}) => {
  await phone.capturePhoto(PHOTO_PATH);
  await expect(page.getByTestId('catch-length')).toBeVisible();
  const secondPhone = await openPhone({angler});
  const tile = getTiles(secondPhone.page);
  await expectLoadedPicture(tile);

  await secondPhone.setOffline(true);
  await secondPhone.restartApp();

  await expectLoadedPicture(tile);
  await tile.click();
  await expect(secondPhone.page.getByTestId('catch-length')).toContainText(
    CANNED_LENGTH,
  );
});

test('a full disk at capture gives a clear message and damages nothing', async ({
  angler,
  page,
  phone,
}) => {
  await captureOffline(phone);
  await phone.updateSettings({isDiskFull: true});

  await getButton(page, 'Capture').click();
  await getButton(page, 'Take photo').click();

  await expect(page.getByText('Your phone’s storage is full')).toBeVisible();
  await phone.updateSettings({isDiskFull: false});
  await phone.restartApp();
  await phone.setOffline(false);
  await expectMeasuredTile(page);
  await expectLoadedPicture(getTiles(page));
  expect(await listServerCatches(angler)).toHaveLength(1);
});
