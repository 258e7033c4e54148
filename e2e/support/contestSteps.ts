import type {Page} from '@playwright/test';
import {clickButton, selectTab} from './steps';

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
