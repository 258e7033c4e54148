import {DEFAULT_GIRTH_TO_DEPTH_RATIO} from '@tailspan/core/measuring/girth';
import {getSamplePath} from '../../dev/samples/samplePath';
import {SAMPLES} from '../../dev/samples/samples';
import type {TestAngler} from '../../dev/server/testAngler';
import {expect, test} from '../support/fixtures';
import {clickButton, getButton, selectTab} from '../support/steps';

const BASS_SAMPLE = SAMPLES.find(
  ({fileName}) => fileName === 'bass-ball40.jpg',
)!;
const BASS_PATH = getSamplePath(BASS_SAMPLE.fileName);

const listCatches = async (angler: TestAngler) =>
  (await angler.api.get('/catches')).data.items;

test.beforeEach(async ({angler}) => {
  await angler.registerProduct('ball40');
  await angler.api.patch('/account', {units: 'imperial'});
});

// A hook of its own, so that the phone opens after the marker is registered.
test.beforeEach(async ({page}) => {
  await expect(page.getByText('No catches yet')).toBeVisible();
});

test('check 1: a photo with the ball is measured, and saved to the Journal', async ({
  angler,
  measurer,
  page,
  phone,
}) => {
  measurer.result = 'real';

  await phone.capturePhoto(BASS_PATH);

  await expect(page.getByTestId('catch-length')).toHaveText(/\d in ± \d/, {
    timeout: 60_000,
  });
  await expect(page.getByTestId('catch-girth')).toHaveText(/\d in$/);
  await expect(page.getByTestId('catch-weight')).toHaveText(
    /^Estimated.*\d lb$/,
  );
  const [{lengthMm}] = await listCatches(angler);
  expect(Math.abs(lengthMm / BASS_SAMPLE.lengthMm - 1)).toBeLessThan(0.03);

  await page.getByRole('radio').first().click();
  await clickButton(page, 'Save');

  await expect(page.getByTestId('catch-tile')).toBeVisible();
  await expect(page.getByTestId('catch-tile')).toContainText(
    `${(lengthMm / 25.4).toFixed(1)} in`,
  );
  await expect.poll(() => listCatches(angler)).toMatchObject([{isSaved: true}]);
});

test('check 2: a photo without a marker is refused, and no measurement is saved', async ({
  angler,
  measurer,
  page,
  phone,
}) => {
  measurer.result = 'real';

  await phone.capturePhoto(getSamplePath('bass-no-marker.jpg'));

  await expect(
    page.getByText(
      'Marker not found — retake with the ball or bar fully in frame',
    ),
  ).toBeVisible({timeout: 60_000});
  await expect(getButton(page, 'Save')).toBeHidden();
  expect(await listCatches(angler)).toMatchObject([
    {status: 'failed', lengthMm: null, media: null},
  ]);
});

test('check 4: at a confidence of 0.45, Save needs a species from the picker', async ({
  angler,
  measurer,
  page,
  phone,
}) => {
  measurer.result = {confidence: 0.45};

  await phone.capturePhoto(BASS_PATH);

  const candidates = page
    .getByRole('radiogroup', {name: 'Species'})
    .getByRole('radio');
  await expect(candidates).toHaveText([
    /Largemouth bass45%/,
    /Smallmouth bass/,
    /Spotted bass/,
  ]);
  await expect(getButton(page, 'Save')).toBeDisabled();

  await candidates.nth(1).click();
  await clickButton(page, 'Save');

  await expect
    .poll(() => listCatches(angler))
    .toMatchObject([
      {
        speciesCode: 'smallmouth-bass',
        speciesEditedByUser: true,
        isSaved: true,
      },
    ]);
});

test('check 5: a length of 500 mm and a girth of 300 mm weigh 3.43 lb', async ({
  angler,
  measurer,
  page,
  phone,
}) => {
  // Without a confident species, girth uses the default ratio.
  measurer.result = {
    lengthMm: 500,
    depthMm: 300 / DEFAULT_GIRTH_TO_DEPTH_RATIO,
    confidence: 0.3,
  };

  await phone.capturePhoto(BASS_PATH);

  await expect(page.getByTestId('catch-weight')).toHaveText(
    'Estimated weight3.43 lb',
  );
  expect(await listCatches(angler)).toMatchObject([
    {lengthMm: 500, girthMm: 300, weightEstG: 1557},
  ]);
});

test('Review shows "Measuring…" until the result arrives', async ({
  measurer,
  page,
  phone,
}) => {
  measurer.result = {delayMs: 2000};

  await phone.capturePhoto(BASS_PATH);

  const status = page.getByRole('status').filter({hasText: 'Measuring…'});
  await expect(status).toBeVisible();
  await expect(page.getByTestId('measurement-overlay')).toContainText(
    '19.7 in',
  );
  await expect(status).toBeHidden();
});

test('the length on the picture has its tolerance', async ({page, phone}) => {
  await phone.capturePhoto(BASS_PATH);

  await expect(page.getByTestId('measurement-overlay')).toContainText(
    '19.7 in ± 0.4',
  );
});

test('Review shows the weather with its credit', async ({page, phone}) => {
  await phone.capturePhoto(BASS_PATH);

  await expect(page.getByText(/\d °F · /)).toBeVisible();
  await expect(page.getByText('Weather data by Open-Meteo.com')).toBeVisible();
});

test('the verified badge explains itself', async ({page, phone}) => {
  await phone.capturePhoto(BASS_PATH);

  await page.getByRole('button', {name: 'Verified'}).click();

  await expect(page.getByRole('dialog')).toContainText(
    'Your registered marker was found',
  );
});

test('"Unknown" satisfies the required species choice', async ({
  measurer,
  page,
  phone,
}) => {
  measurer.result = {confidence: 0.45};
  await phone.capturePhoto(BASS_PATH);

  await page.getByRole('radio', {name: 'Unknown'}).click();
  await clickButton(page, 'Save');

  await expect(
    page.getByRole('button', {name: 'Unknown, 19.7 in'}),
  ).toBeVisible();
});

test('a retake replaces the failed catch', async ({measurer, page, phone}) => {
  measurer.result = {failReason: 'fish_not_in_frame'};
  await phone.capturePhoto(BASS_PATH);
  await expect(page.getByText('Fish cut off')).toBeVisible();

  measurer.result = {};
  await clickButton(page, 'Retake');
  await clickButton(page, 'Take photo');
  await clickButton(page, 'Save');

  await expect(page.getByTestId('catch-tile')).toHaveText([/Largemouth bass/]);
});

test('an abandoned retake keeps the catch', async ({page, phone}) => {
  await phone.capturePhoto(BASS_PATH);

  await clickButton(page, 'Retake');
  await clickButton(page, 'Close');

  await expect(page.getByRole('button', {name: 'Needs review'})).toBeVisible();
});

test('a video stops at 10 seconds, is measured and plays back', async ({
  page,
}) => {
  await clickButton(page, 'Capture');
  await selectTab(page, 'Video');

  await clickButton(page, 'Start recording');
  await expect(page.getByRole('timer')).toHaveText(/^\d s left/);
  await expect(page.getByTestId('catch-length')).toBeVisible({timeout: 60_000});
  await clickButton(page, 'Play video');

  await expect(page.getByRole('progressbar')).toHaveAttribute(
    'aria-valuenow',
    /^[1-9]/,
  );
});

test('a refused camera is explained, and works once allowed in the settings', async ({
  page,
  phone,
}) => {
  await phone.updateSettings({refusedPermissions: ['camera']});
  await clickButton(page, 'Capture');
  await expect(page.getByText('Tailspan needs the camera')).toBeVisible();

  await clickButton(page, 'Open settings');
  await clickButton(page, 'Allow all permissions');

  await expect(getButton(page, 'Take photo')).toBeEnabled();
});

test('with location refused, the catch is measured without one', async ({
  angler,
  page,
  phone,
}) => {
  await phone.updateSettings({refusedPermissions: ['location']});
  await clickButton(page, 'Capture');
  await expect(page.getByText('Location is off')).toBeVisible();

  await clickButton(page, 'Take photo');

  await expect(page.getByTestId('catch-length')).toBeVisible();
  expect(await listCatches(angler)).toMatchObject([{lat: null, lon: null}]);
});

test('the shutter does not wait for a GPS fix', async ({
  angler,
  page,
  phone,
}) => {
  await page.evaluate(() => {
    navigator.geolocation.getCurrentPosition = () => {};
    navigator.geolocation.watchPosition = () => 0;
  });

  await phone.capturePhoto(BASS_PATH);

  // Shorter than the 20 s timeout of a fix.
  await expect(getButton(page, 'Retake')).toBeVisible({timeout: 15_000});
  await expect
    .poll(() => listCatches(angler))
    .toMatchObject([{status: 'measured', lat: null}]);
});

test('a refused upload gives its reason and can be retried', async ({
  page,
  phone,
  server,
}) => {
  await page.route(
    `${server.url}/catches`,
    route =>
      route.fulfill({
        status: 413,
        json: {code: 'media_too_large', message: 'Too large'},
      }),
    {times: 1},
  );
  await phone.capturePhoto(BASS_PATH);
  await expect(page.getByRole('alert')).toContainText(
    'Not uploaded. This photo or video is too large',
  );

  await clickButton(page, 'Try again');

  await expect(page.getByTestId('catch-length')).toBeVisible();
});

test('"Sync now" uploads a catch that a server fault left queued', async ({
  page,
  phone,
  server,
}) => {
  await page.route(`${server.url}/catches`, route =>
    route.fulfill({status: 503}),
  );
  await phone.capturePhoto(BASS_PATH);
  await expect(
    page.getByText('Queued — will measure when online'),
  ).toBeVisible();
  await clickButton(page, 'Save');
  await expect(page.getByText('1 catch to upload')).toBeVisible();

  await page.unrouteAll();
  await clickButton(page, 'Sync now');

  await expect(page.getByTestId('catch-tile')).toContainText('19.7 in');
});
