import {readExport} from '../../dev/accounts/readExport';
import {signInAngler, type TestAngler} from '../../dev/server/testAngler';
import {expect, test} from '../support/fixtures';
import {
  clickMenuRow,
  openSettingsPage,
  signOut,
} from '../support/settingsSteps';
import {
  clickButton,
  clickDialogButton,
  getButton,
  navigateBack,
} from '../support/steps';

const getServerAccount = async ({api}: TestAngler) =>
  (await api.get('/account')).data;

test('units changed offline apply at once and reach the account later', async ({
  angler,
  openPhone,
}) => {
  await angler.uploadCatch({result: {lengthMm: 508}});
  const phone = await openPhone({angler});
  const {page} = phone;
  await expect(page.getByTestId('catch-tile')).toContainText('50.8 cm');
  await phone.setOffline(true);

  await openSettingsPage(page, 'Units');
  await page.getByRole('radio', {name: 'inches/lb'}).click();
  await navigateBack(page);
  await navigateBack(page);

  await expect(page.getByTestId('catch-tile')).toContainText('20.0 in');
  await phone.setOffline(false);
  await expect
    .poll(() => getServerAccount(angler))
    .toMatchObject({units: 'imperial'});
});

test('a saved name shows in Settings and reaches the account', async ({
  angler,
  page,
}) => {
  await openSettingsPage(page, 'Profile');

  await page.getByRole('textbox', {name: 'Display name'}).fill(' Ann  Lee ');
  await clickButton(page, 'Save');

  await expect(getButton(page, 'Profile Ann Lee')).toBeVisible();
  await expect
    .poll(() => getServerAccount(angler))
    .toMatchObject({displayName: 'Ann Lee'});
});

test('the dark theme overrides the phone’s and survives a restart', async ({
  page,
  phone,
}) => {
  await openSettingsPage(page, 'Theme');
  await page.getByRole('radio', {name: 'Dark'}).click();
  await expect(getButton(page, 'Theme Dark')).toBeVisible();

  await phone.restartApp();

  await expect(page.getByText('No catches yet')).toHaveCSS(
    'color',
    'rgb(255, 255, 255)',
  );
});

test('Manage Products switches the marker that Capture uses', async ({
  angler,
  openPhone,
}) => {
  await angler.registerProduct('bar');
  await angler.registerProduct('ball67');
  const {page} = await openPhone({angler});
  await openSettingsPage(page, 'Manage Products');

  await clickButton(page, /^Use Printed bar/);
  await navigateBack(page);
  await navigateBack(page);
  await clickButton(page, 'Capture');

  await expect(getButton(page, /Printed bar/)).toBeVisible();
});

test('Manage Products removes a marker from the account', async ({
  angler,
  openPhone,
}) => {
  await angler.registerProduct('ball67');
  const {page} = await openPhone({angler});
  await openSettingsPage(page, 'Manage Products');

  await clickButton(page, 'Remove Tennis ball');
  await clickDialogButton(page, 'Remove');

  await expect(page.getByText('No marker yet')).toBeVisible();
  await expect
    .poll(async () => (await angler.api.get('/products')).data)
    .toEqual([]);
});

test('signing out everywhere ends the session of another phone', async ({
  angler,
  page,
  server,
}) => {
  const secondSession = await signInAngler(server, {email: angler.email});
  await clickButton(page, 'Settings');

  await signOut(page, 'Sign out everywhere');

  await expect(getButton(page, 'Send the link')).toBeVisible();
  expect(await getServerAccount(secondSession)).toMatchObject({
    statusCode: 401,
  });
});

test('an export that failed offline is retried and shared as one archive', async ({
  angler,
  page,
  phone,
}) => {
  await angler.uploadCatch({lat: 45.01234, lon: -93.45678});
  await openSettingsPage(page, 'Export my data');
  await phone.setOffline(true);
  await clickButton(page, 'Export');
  await expect(page.getByRole('alert')).toContainText('Can’t reach Tailspan');
  await phone.setOffline(false);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, 'Try again'),
  ]);

  const {catchRows} = await readExport(await download.path());
  expect(download.suggestedFilename()).toMatch(/^tailspan-[\d-]+\.zip$/);
  expect(catchRows).toMatchObject([
    {latitude: '45.01234', longitude: '-93.45678'},
  ]);
});

test('Delete Account removes the account after a confirmation', async ({
  angler,
  page,
  phone,
  server,
}) => {
  await openSettingsPage(page, 'Delete Account');

  await clickButton(page, 'Delete my account');
  await clickDialogButton(page, 'Delete for good');

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await phone.restartApp();
  await expect(getButton(page, 'Send the link')).toBeVisible();
  expect(
    await server.dataSource.query('SELECT 1 FROM users WHERE id = $1', [
      angler.id,
    ]),
  ).toEqual([]);
});

test('About shows the text of a package’s licence', async ({page}) => {
  await openSettingsPage(page, 'About');

  await clickMenuRow(page, 'Open-source licences');
  await clickMenuRow(page, '@babel/runtime');

  await expect(page.getByRole('dialog')).toContainText(
    'Permission is hereby granted',
  );
});
