import type {Page} from '@playwright/test';
import {generateSerial} from '@tailspan/core/products/serial';
import {readFile} from 'node:fs/promises';
import {getSamplePath} from '../../dev/samples/samplePath';
import {expect, test} from '../support/fixtures';
import {clickButton} from '../support/steps';

const openRegistration = async (page: Page) => {
  await clickButton(page, 'Capture');
  await expect(page.getByText('No marker registered')).toBeVisible();
  await clickButton(page, 'Register');
};

const submitSerial = async (page: Page, serial: string) => {
  await page.getByRole('textbox', {name: 'Serial'}).fill(serial);
  await clickButton(page, 'Register');
};

test('a serial typed in lower case with spaces is registered', async ({
  angler,
  page,
}) => {
  const serial = generateSerial('ball67');
  await openRegistration(page);

  await submitSerial(page, serial.toLowerCase().replaceAll('-', ' '));

  await expect(
    page.getByRole('button', {name: 'Marker: Tennis ball'}),
  ).toBeVisible();
  await expect
    .poll(async () => (await angler.api.get('/products')).data)
    .toMatchObject([{serial}]);
});

test("a bar's serial is not accepted for a ball", async ({page}) => {
  await openRegistration(page);

  await submitSerial(page, generateSerial('bar'));

  await expect(page.getByRole('alert')).toHaveText(
    'That serial belongs to the other kind of marker.',
  );
});

test('an angler without a marker gets the bar as a PDF', async ({page}) => {
  await openRegistration(page);
  await clickButton(page, 'I don’t have a marker yet');

  const downloadEvent = page.waitForEvent('download');
  await clickButton(page, 'Print or share the PDF');

  const download = await downloadEvent;
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
});

test('a catch captured without a marker is measured once one is registered', async ({
  page,
  phone,
}) => {
  await phone.capturePhoto(getSamplePath('bass-ball40.jpg'));
  await expect(
    page.getByText('Register the marker in this picture'),
  ).toBeVisible();

  await clickButton(page, 'Register');
  await clickButton(page, 'I don’t have a marker yet');
  await page.getByRole('radio', {name: 'Table-tennis ball'}).click();
  await clickButton(page, 'Use this marker');

  await expect(page.getByTestId('catch-length')).toBeVisible();
});

test('a catch is measured with the marker chosen in Capture', async ({
  angler,
  openPhone,
}) => {
  await angler.registerProduct('bar');
  await angler.registerProduct('ball67');
  const {page} = await openPhone({angler});
  await clickButton(page, 'Capture');

  await clickButton(page, 'Marker: Tennis ball');
  await page.getByRole('radio', {name: 'Printed bar'}).click();
  await clickButton(page, 'Take photo');

  await expect(page.getByTestId('catch-length')).toBeVisible();
  const {data} = await angler.api.get('/catches');
  expect(data.items).toMatchObject([{markerModel: 'bar'}]);
});
