import {getSamplePath} from '../../dev/samples/samplePath';
import {expect, test} from '../support/fixtures';

const DESKTOP_VIEWPORT = {width: 1280, height: 800};

test('a sign-in link in a new tab takes the app over from the first tab', async ({
  angler,
  openPhone,
  server,
}) => {
  const {page: firstTab} = await openPhone();
  await angler.api.post('/auth/email-link', {email: angler.email});

  const secondTab = await firstTab.context().newPage();
  await secondTab.goto(server.inbox.getLatestLink(angler.email));
  await secondTab.getByRole('link').click();

  await expect(secondTab.getByText('No catches yet')).toBeVisible();
  await expect(firstTab.getByText('running in another tab')).toBeVisible();
});

test("the desktop panel's airplane mode keeps a capture off the server", async ({
  angler,
  openPhone,
}) => {
  await angler.registerProduct();
  const {page} = await openPhone({angler, viewport: DESKTOP_VIEWPORT});
  const app = page.frameLocator('iframe');
  await expect(app.getByText('No catches yet')).toBeVisible();

  await page.getByLabel('Airplane mode').check();
  await app.getByRole('button', {name: 'Capture', exact: true}).click();
  await app.getByRole('button', {name: 'Take photo'}).click();

  await expect(
    app.getByText('Queued — will measure when online'),
  ).toBeVisible();
  expect((await angler.api.get('/catches')).data.items).toEqual([]);
});

test('a capture and its picture survive an offline restart', async ({
  page,
  phone,
}) => {
  await phone.setOffline(true);
  await phone.capturePhoto(getSamplePath('bass-ball40.jpg'));
  await expect(page.getByRole('button', {name: 'Retake'})).toBeVisible();

  await phone.restartApp();

  const picture = page.getByTestId('catch-tile').locator('img');
  await expect(picture).toHaveJSProperty('complete', true);
  await expect(picture).not.toHaveJSProperty('naturalWidth', 0);
});

test('the camera records a picture as a video that the server accepts', async ({
  angler,
  openPhone,
}) => {
  await angler.registerProduct();
  const {page} = await openPhone({angler});
  await expect(page.getByText('No catches yet')).toBeVisible();
  await page.getByRole('button', {name: 'Capture', exact: true}).click();
  await page.getByText('Video', {exact: true}).click();

  await page.getByRole('button', {name: 'Start recording'}).click();
  await expect(page.getByText(/^[3-8] s left/)).toBeVisible();
  await page.getByRole('button', {name: 'Stop recording'}).click();

  await expect(page.getByTestId('catch-length')).toBeVisible();
});
