import {readFile} from 'node:fs/promises';
import type {Page} from '@playwright/test';
import {applyOffset} from '@tailspan/core/trips/coordinates';
import {uploadSampleTrip} from '../../dev/replay/sampleTrip';
import {getSamplePath} from '../../dev/samples/samplePath';
import {expect, test} from '../support/fixtures';
import {clickButton, selectTab} from '../support/steps';

const START = {lat: 45.0123, lon: -93.4567};
const FOREGROUND_BANNER = 'records only while the app is open';

const startTrip = async (page: Page) => {
  await selectTab(page, 'Trip');
  await clickButton(page, 'Start trip');
  await clickButton(page, 'Continue');
  await expect(
    page.getByRole('img', {name: 'Start of the route'}),
  ).toBeVisible();
};

/** The steps are paced, because the recorder drops an impossibly fast one. */
const moveNorth = async (page: Page, fromM: number, toM: number) => {
  for (let northM = fromM + 20; northM <= toM; northM += 20) {
    const {lat, lon} = applyOffset(START, {eastM: 0, northM});
    await page
      .context()
      .setGeolocation({latitude: lat, longitude: lon, accuracy: 5});
    await page.evaluate(() => new Promise(resolve => setTimeout(resolve, 500)));
  }
};

const expectDistance = (page: Page, expectedM: number) =>
  expect
    .poll(async () => {
      const text = await page
        .getByTestId('trip-distance')
        .filter({visible: true})
        .innerText();
      return Number(/(\d+)\sm$/.exec(text)?.[1]);
    })
    .toBeCloseTo(expectedM, -1);

test('check 9: without background location the banner appears, and a 200 m walk reads about 200 m', async ({
  page,
}) => {
  await startTrip(page);
  await expect(page.getByText(FOREGROUND_BANNER)).toBeVisible();

  await moveNorth(page, 0, 200);

  await expectDistance(page, 200);
});

test('with background location there is no banner', async ({page, phone}) => {
  await phone.updateSettings({refusedPermissions: []});

  await startTrip(page);

  await expect(page.getByText(FOREGROUND_BANNER)).toBeHidden();
});

test('without location a trip still starts, and says that it has no route', async ({
  page,
  phone,
}) => {
  await phone.updateSettings({refusedPermissions: ['location']});
  await selectTab(page, 'Trip');

  await clickButton(page, 'Start trip');

  await expect(page.getByText('so there is no route')).toBeVisible();
});

test('a trip goes on after the app is killed', async ({page, phone}) => {
  await startTrip(page);
  await moveNorth(page, 0, 60);
  await expectDistance(page, 60);

  await phone.restartApp();
  await selectTab(page, 'Trip');
  await expect(page.getByText('Recording', {exact: true})).toBeVisible();
  await moveNorth(page, 60, 120);

  await expectDistance(page, 120);
});

test('travel during a pause is not counted', async ({page}) => {
  await startTrip(page);
  await moveNorth(page, 0, 60);
  await expectDistance(page, 60);

  await clickButton(page, 'Pause');
  await expect(page.getByText('Paused')).toBeVisible();
  await moveNorth(page, 60, 100);
  await clickButton(page, 'Resume');
  await expect(page.getByText('Recording', {exact: true})).toBeVisible();
  await moveNorth(page, 100, 160);

  await expectDistance(page, 120);
  await expect(page.getByTestId('map-polyline')).toHaveCount(2);
});

test('an offline trip is saved with its catch, and syncs later', async ({
  angler,
  openPhone,
}) => {
  const phone = await openPhone({angler});
  const {page} = phone;
  await phone.setOffline(true);
  await startTrip(page);
  await phone.capturePhoto(getSamplePath('bass-ball40.jpg'));
  await clickButton(page, 'Save');
  await selectTab(page, 'Trip');
  await expect(page.getByTestId('trip-catch-count')).toHaveText('Catches1');

  await clickButton(page, 'Stop');
  await clickButton(page, 'Stop and save');

  await expect(page.getByRole('heading', {name: 'Trip Summary'})).toBeVisible();
  await expect(
    page.getByTestId('catch-tile').filter({visible: true}),
  ).toHaveCount(1);
  await phone.setOffline(false);
  await expect
    .poll(async () => (await angler.api.get('/trips')).data.items)
    .toHaveLength(1);
});

test('a past trip is exported as GPX', async ({angler, openPhone}) => {
  const {points} = await uploadSampleTrip(angler.api);
  const {page} = await openPhone({angler});
  await selectTab(page, 'Trip');
  await page.getByTestId('trip-row').click();

  const download = page.waitForEvent('download');
  await clickButton(page, 'Export GPX');
  await clickButton(page, 'Export');

  const gpx = await readFile(await (await download).path(), 'utf8');
  expect(gpx.match(/<trkpt/g)).toHaveLength(points.length);
});

test('deleting a trip keeps its catch in the Journal', async ({
  angler,
  openPhone,
}) => {
  const {trip} = await uploadSampleTrip(angler.api);
  await angler.uploadCatch({tripId: trip.id});
  const {page} = await openPhone({angler});
  await selectTab(page, 'Trip');
  await page.getByTestId('trip-row').click();

  await clickButton(page, 'Delete');
  await clickButton(page, 'Delete trip');

  await expect(page.getByText('No trips yet')).toBeVisible();
  await selectTab(page, 'Journal');
  await expect(page.getByTestId('catch-tile')).toHaveCount(1);
});
