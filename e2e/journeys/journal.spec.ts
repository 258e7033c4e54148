import type {Locator, Page} from '@playwright/test';
import {expect, test} from '../support/fixtures';
import {clickButton, clickDialogButton} from '../support/steps';

const getTiles = (page: Page) => page.getByTestId('catch-tile');

const setDay = async (page: Page, field: 'From' | 'To', day: string) => {
  await page.getByRole('button', {name: `${field}, `}).click();
  const dialog = page.getByRole('dialog', {name: field, exact: true});
  await dialog.getByRole('textbox').fill(day);
  await dialog.getByRole('button', {name: 'Done'}).click();
};

const filterBySpecies = async (page: Page, name: string) => {
  await clickButton(page, 'Filters');
  await page.getByRole('checkbox', {name}).click();
  await clickButton(page, 'Done');
};

const swipeRight = async (tile: Locator) => {
  const {mouse} = tile.page();
  const {y, height} = (await tile.boundingBox())!;
  await mouse.move(40, y + height / 2);
  await mouse.down();
  await mouse.move(240, y + height / 2, {steps: 10});
  await mouse.up();
};

test.beforeEach(async ({angler}) => {
  await angler.api.patch('/account', {units: 'metric'});
  await angler.uploadCatch({
    capturedAt: '2026-05-10T09:00:00Z',
    notes: 'Señuelo verde, by the dam',
    result: {speciesCode: 'largemouth-bass', lengthMm: 485},
  });
  // The evening of 31 May where it was caught, and already June in UTC.
  await angler.uploadCatch({
    capturedAt: '2026-06-01T03:30:00Z',
    utcOffsetMinutes: -420,
    result: {speciesCode: 'northern-pike', lengthMm: 900},
  });
  await angler.uploadCatch({
    capturedAt: '2026-07-04T09:15:00Z',
    result: {speciesCode: 'largemouth-bass', lengthMm: 300},
  });
});

test('catches are listed newest first, in the time of the place of capture', async ({
  page,
}) => {
  await expect(getTiles(page)).toContainText([
    'Jul 4, 2026',
    'May 31, 2026, 8:30 PM',
    'May 10, 2026',
  ]);
});

test('only the longest catch of a species is a personal best', async ({
  page,
}) => {
  await expect(getTiles(page).filter({hasText: 'Personal best'})).toHaveText([
    /90.0 cm/,
    /48.5 cm/,
  ]);
});

test('a species filter narrows the list and is counted', async ({page}) => {
  await filterBySpecies(page, 'Northern pike');

  await expect(getTiles(page)).toHaveText([/Northern pike/]);
  await expect(page.getByRole('button', {name: 'Filters, 1 on'})).toBeVisible();
});

test('filters survive a restart', async ({page, phone}) => {
  await filterBySpecies(page, 'Northern pike');

  await phone.restartApp();

  await expect(getTiles(page)).toHaveText([/Northern pike/]);
});

test('a date filter uses the day at the place of capture', async ({page}) => {
  await clickButton(page, 'Filters');

  await setDay(page, 'From', '2026-05-31');
  await setDay(page, 'To', '2026-05-31');

  await expect(getTiles(page)).toHaveText([/Northern pike/]);
});

test('a search of notes ignores case and accents', async ({page}) => {
  await page.getByRole('textbox', {name: 'Search notes'}).fill('DAM senuelo');

  await expect(getTiles(page)).toHaveText([/48.5 cm/]);
});

test('a search without matches offers to clear the filters', async ({page}) => {
  await page.getByRole('textbox', {name: 'Search notes'}).fill('marlin');
  await expect(page.getByText('No catches match')).toBeVisible();

  await clickButton(page, 'Clear filters');

  await expect(getTiles(page)).toHaveCount(3);
});

test('a swipe deletes a catch after a confirmation', async ({page}) => {
  await swipeRight(getTiles(page).first());

  await page.getByText('Delete').first().click();
  await clickDialogButton(page, 'Delete');

  await expect(getTiles(page)).toHaveText([/90.0 cm/, /48.5 cm/]);
});

test('Statistics shows each best as a percent of the record', async ({
  angler,
  page,
}) => {
  const {data} = await angler.api.get('/species');
  const {recordLengthMm} = data.species.find(
    ({code}: any) => code === 'largemouth-bass',
  );
  const expectedPercent = ((485 / recordLengthMm) * 100).toFixed(1);

  await clickButton(page, 'Statistics');

  await expect(page.getByRole('button', {name: '2 catches'})).toContainText(
    `48.5 cm${expectedPercent}%`,
  );
});

test('Statistics counts catches by the local month and hour', async ({
  page,
}) => {
  await clickButton(page, 'Statistics');

  await expect(page.getByLabel('May: 2, Jul: 1')).toBeVisible();
  await expect(page.getByLabel('9 AM: 2, 8 PM: 1')).toBeVisible();
});
