import type {Page} from '@playwright/test';

export const clickButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name, exact: true}).click();

export const clickDialogButton = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', {name, exact: true}).click();

export const selectTab = (page: Page, name: string) =>
  page.getByRole('tab', {name}).click();

export const navigateBack = (page: Page) =>
  page.getByLabel(/back$/i).filter({visible: true}).click();

/** From any tab, opens the leaderboard of the contest named "Spring Open". */
export const openLeaderboard = async (
  page: Page,
  listName: 'Mine' | 'Joined' | 'Public',
) => {
  await selectTab(page, 'Contests');
  await selectTab(page, listName);
  await clickButton(page, /Spring Open/);
};

/** From any tab, opens the Catch Detail of the newest catch. */
export const openNewestCatch = async (page: Page) => {
  await selectTab(page, 'Journal');
  await page.getByTestId('catch-tile').first().click();
};
