import type {Page} from '@playwright/test';
import {publishPost} from '../../dev/posts/testPosts';
import {signInAngler} from '../../dev/server/testAngler';
import {expect, test as base} from '../support/fixtures';
import {getButton, selectTab} from '../support/steps';

const SCROLL_ANIMATION_MS = 1000;

/** The page shows four posts of three catches. Its clock moves only with runFor. */
const test = base.extend({
  page: async ({server, openPhone}, provide) => {
    const ana = await signInAngler(server, {displayName: 'Ana'});
    const catchIds = [];
    for (const speciesCode of ['bluegill', 'walleye', 'zander']) {
      catchIds.push((await ana.uploadCatch({result: {speciesCode}})).id);
    }
    for (let index = 0; index < 4; index++) {
      await publishPost(ana, {catchIds});
    }
    const {page} = await openPhone({angler: ana, reducedMotion: 'reduce'});
    await page.clock.install();
    await selectTab(page, 'Posts');
    await expect(page.getByTestId('post')).toHaveCount(4);
    await page.clock.pauseAt(Date.now() + 10_000);
    await page.emulateMedia({reducedMotion: 'no-preference'});
    await expect(getButton(page, 'Pause slides')).toHaveCount(4);
    await provide(page);
  },
});

const getCounter = (page: Page, postIndex = 0) =>
  page.getByTestId('slide-counter').nth(postIndex);

/** The browser animates the scroll in real time, whatever the page's clock. */
const runOneInterval = async (page: Page) => {
  await page.clock.runFor(4000);
  await page.waitForTimeout(SCROLL_ANIMATION_MS);
  await page.clock.runFor(200);
};

test('the carousel advances every 4 s and wraps around', async ({page}) => {
  for (const expectedText of ['2 of 3', '3 of 3', '1 of 3']) {
    await runOneInterval(page);

    await expect(getCounter(page)).toHaveText(expectedText);
  }
});

test('a carousel below the viewport does not advance', async ({page}) => {
  await runOneInterval(page);

  await expect(getCounter(page)).toHaveText('2 of 3');
  await expect(getCounter(page, 3)).toHaveText('1 of 3');
});

test('a held carousel does not advance', async ({page}) => {
  await getButton(page, /Catch 1 of 3/)
    .first()
    .hover();
  await page.mouse.down();

  await runOneInterval(page);

  await expect(getCounter(page, 1)).toHaveText('2 of 3');
  await expect(getCounter(page)).toHaveText('1 of 3');
});

test('a slide chosen with the buttons opens at full size', async ({page}) => {
  await getButton(page, 'Previous catch').first().click();
  await page.clock.resume();

  await page
    .getByTestId('post')
    .first()
    .getByRole('button', {name: 'Catch 3 of 3: Zander'})
    .click();

  await expect(page.getByRole('heading', {name: 'Zander'})).toBeVisible();
  await expect(page.getByTestId('catch-weight')).toContainText('Estimated');
});
