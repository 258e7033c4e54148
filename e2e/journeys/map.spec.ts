import type {Page} from '@playwright/test';
import {uploadSampleTrip} from '../../dev/replay/sampleTrip';
import {expect, test} from '../support/fixtures';
import {selectTab} from '../support/steps';

const SPOT = {lat: 45.348912, lon: -111.717234};
const NEARBY_SPOT = {lat: 45.3502, lon: -111.7172};
const DISTANT_SPOT = {lat: 46.8, lon: -113.9};

const getPins = (page: Page) => page.getByRole('button', {name: /^Pin: /});

test('check 11: the Map of an empty account says "No catches yet"', async ({
  page,
}) => {
  await selectTab(page, 'Map');

  await expect(
    page.getByRole('heading', {name: 'No catches yet', exact: true}),
  ).toBeVisible();
});

test('a pin opens its catch, with its exact coordinates', async ({
  angler,
  openPhone,
}) => {
  await angler.uploadCatch(SPOT);
  const {page} = await openPhone({angler});
  await selectTab(page, 'Map');

  await getPins(page).click();

  await expect(page.getByTestId('catch-coordinates')).toHaveText(
    '45.348912, -111.717234',
  );
});

test('a cluster opens into its pins', async ({angler, openPhone}) => {
  await Promise.all(
    [SPOT, NEARBY_SPOT, DISTANT_SPOT].map(spot => angler.uploadCatch(spot)),
  );
  const {page} = await openPhone({angler});
  await selectTab(page, 'Map');

  await page.getByRole('button', {name: 'Group of 2 catches'}).click();

  await expect(getPins(page)).toHaveCount(2);
});

test('catches from one spot open as a list', async ({angler, openPhone}) => {
  await Promise.all([SPOT, SPOT].map(spot => angler.uploadCatch(spot)));
  const {page} = await openPhone({angler});
  await selectTab(page, 'Map');

  await page.getByRole('button', {name: 'Group of 2 catches'}).click();

  await expect(page.getByText('2 catches at this spot')).toBeVisible();
});

test('"Fit map" brings back a pin that was dragged out of view', async ({
  angler,
  openPhone,
}) => {
  await angler.uploadCatch(SPOT);
  const {page} = await openPhone({angler});
  await selectTab(page, 'Map');
  const map = page.getByTestId('map');
  await map.dragTo(map, {
    sourcePosition: {x: 20, y: 200},
    targetPosition: {x: 320, y: 200},
  });
  await expect(getPins(page)).not.toBeInViewport();

  await page.getByRole('button', {name: 'Fit map'}).click();

  await expect(getPins(page)).toBeInViewport();
});

test("the Journal's filter applies to the pins", async ({
  angler,
  openPhone,
}) => {
  await angler.uploadCatch({...SPOT, notes: 'On a popper'});
  await angler.uploadCatch(DISTANT_SPOT);
  const {page} = await openPhone({angler});
  await expect(page.getByTestId('catch-tile')).toHaveCount(2);

  await page.getByPlaceholder('Search').fill('popper');
  await expect(page.getByTestId('catch-tile')).toHaveCount(1);
  await selectTab(page, 'Map');

  await expect(getPins(page)).toHaveCount(1);
});

test('trip routes can be switched on', async ({angler, openPhone}) => {
  await angler.uploadCatch(SPOT);
  await uploadSampleTrip(angler.api);
  const {page} = await openPhone({angler});
  await selectTab(page, 'Map');
  await expect(getPins(page)).toBeVisible();
  await expect(page.getByTestId('map-polyline')).toBeHidden();

  await page.getByRole('switch', {name: 'Trip routes'}).click();

  await expect(page.getByTestId('map-polyline')).toBeVisible();
});

test('offline, the Map lists the catches', async ({angler, openPhone}) => {
  await angler.uploadCatch(SPOT);
  const phone = await openPhone({angler});
  const {page} = phone;
  await selectTab(page, 'Map');
  await expect(getPins(page)).toBeVisible();

  await phone.setOffline(true);

  await expect(page.getByTestId('map')).toBeHidden();
  await expect(
    page.getByRole('button', {name: /largemouth bass/i}),
  ).toBeVisible();
});

test('a catch without a location can be pinned', async ({
  angler,
  openPhone,
}) => {
  const {id} = await angler.uploadCatch({lat: null, lon: null});
  const {page} = await openPhone({angler});
  await page.getByTestId('catch-tile').click();
  await page.getByRole('button', {name: 'Pin location'}).click();

  await page.getByRole('button', {name: 'Use my location'}).click();
  await expect(page.getByLabel('Latitude')).toHaveValue('45.012300');
  await page.getByRole('button', {name: 'Save', exact: true}).click();

  await expect
    .poll(async () => (await angler.api.get(`/catches/${id}`)).data)
    .toMatchObject({lat: 45.0123, lon: -93.4567});
});

test('the pin editor opens on the exact spot, and a tap moves the pin', async ({
  angler,
  openPhone,
}) => {
  await angler.uploadCatch(SPOT);
  const {page} = await openPhone({angler});
  await page.getByTestId('catch-tile').click();
  await page.getByRole('button', {name: 'Move pin'}).click();
  await expect(page.getByLabel('Latitude')).toHaveValue('45.348912');
  await expect(page.getByLabel('Longitude')).toHaveValue('-111.717234');

  await page
    .getByTestId('map')
    .last()
    .click({position: {x: 50, y: 100}});
  await page.getByRole('button', {name: 'Save', exact: true}).click();

  await expect(page.getByTestId('catch-coordinates')).toHaveText(
    /^45\.35\d+, -111\.720\d+$/,
  );
});
