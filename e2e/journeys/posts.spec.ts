import type {Page} from '@playwright/test';
import {
  getFeed,
  publishPost,
  signInContestMembers,
} from '../../dev/posts/testPosts';
import {signInAngler} from '../../dev/server/testAngler';
import {openLeaderboard, openNewestCatch} from '../support/contestSteps';
import {expect, test} from '../support/fixtures';
import {
  clickButton,
  clickDialogButton,
  getButton,
  navigateBack,
  selectTab,
} from '../support/steps';

const PIKE = {speciesCode: 'northern-pike', lengthMm: 820};
const BLUEGILL = {speciesCode: 'bluegill', lengthMm: 210};

const getPosts = (page: Page) => page.getByTestId('post');

const openPostEditor = async (page: Page) => {
  await selectTab(page, 'Posts');
  await getButton(page, 'New post').first().click();
};

const deleteNewestCatch = async (page: Page) => {
  await openNewestCatch(page);
  await clickButton(page, 'Delete');
  await clickDialogButton(page, 'Delete');
};

test('check 10: a deleted catch is gone from the Journal, the leaderboard and the post', async ({
  server,
  openPhone,
}) => {
  const {ana, contest} = await signInContestMembers(server);
  const bluegill = await contest.addEntry(ana, BLUEGILL);
  const pike = await contest.addEntry(ana, PIKE);
  await publishPost(ana, {catchIds: [pike.catchId, bluegill.catchId]});
  const {page} = await openPhone({angler: ana, reducedMotion: 'reduce'});
  await openLeaderboard(page, 'Joined');
  await expect(page.getByTestId('leaderboard-row')).toContainText('103.0');
  await navigateBack(page);
  await selectTab(page, 'Posts');
  await expect(getButton(page, /Catch 1 of 2: Northern pike/)).toBeVisible();

  await deleteNewestCatch(page);

  await expect(page.getByTestId('catch-tile')).toHaveText([/Bluegill/]);
  await selectTab(page, 'Posts');
  await expect(getButton(page, /Catch 1 of 1: Bluegill/)).toBeVisible();
  await expect
    .poll(() => getFeed(ana))
    .toMatchObject([{catches: [{id: bluegill.catchId}]}]);
  await openLeaderboard(page, 'Joined');
  await expect(page.getByTestId('leaderboard-row')).toContainText('21.0');
});

test('a catch deleted offline takes its post out of the feed at once', async ({
  server,
  openPhone,
}) => {
  const ana = await signInAngler(server, {displayName: 'Ana'});
  await publishPost(ana);
  const phone = await openPhone({angler: ana});
  const {page} = phone;
  await expect(page.getByTestId('catch-tile')).toBeVisible();
  await selectTab(page, 'Posts');
  await expect(getPosts(page)).toBeVisible();
  await phone.setOffline(true);

  await deleteNewestCatch(page);

  await selectTab(page, 'Posts');
  await expect(page.getByText('No posts yet')).toBeVisible();
});

test('a first post asks for a display name and keeps the chosen order', async ({
  angler,
  openPhone,
}) => {
  await angler.uploadCatch({result: BLUEGILL});
  await angler.uploadCatch({result: PIKE});
  const {page} = await openPhone({angler, reducedMotion: 'reduce'});
  await openPostEditor(page);

  await page.getByRole('checkbox', {name: 'Bluegill'}).click();
  await page.getByRole('checkbox', {name: 'Northern pike'}).click();
  await page.getByLabel('Caption').fill('First light <b>& fog</b>');
  await clickButton(page, 'Publish');
  await page.getByLabel('Display name').fill('Ana');
  await clickButton(page, 'Continue');

  await expect(getPosts(page)).toContainText(/Ana.*First light <b>& fog<\/b>/);
  await expect(
    getButton(page, /Catch 1 of 2: Bluegill.*Estimated/),
  ).toBeVisible();
});

test('a post needs a catch', async ({page}) => {
  await openPostEditor(page);

  await clickButton(page, 'Publish');

  await expect(page.getByText('Choose at least one catch.')).toBeVisible();
});

test('an eleventh catch cannot be chosen', async ({angler, openPhone}) => {
  const lengthsCm = Array.from({length: 11}, (_, index) => 20 + index);
  for (const lengthCm of [...lengthsCm].reverse()) {
    await angler.uploadCatch({result: {lengthMm: lengthCm * 10}});
  }
  const {page} = await openPhone({angler});
  await openPostEditor(page);

  for (const lengthCm of lengthsCm) {
    await page.getByRole('checkbox', {name: `${lengthCm}.0`}).click();
  }

  await expect(page.getByText('A post holds up to 10 catches.')).toBeVisible();
  await expect(page.getByText('10 of 10 chosen')).toBeAttached();
});

test('publishing again after a lost response makes one post', async ({
  server,
  openPhone,
}) => {
  const ana = await signInAngler(server, {displayName: 'Ana'});
  await ana.uploadCatch();
  const {page} = await openPhone({angler: ana});
  await page.route(
    `${server.url}/posts`,
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );
  await openNewestCatch(page);
  await clickButton(page, 'Post');
  await page.getByLabel('Caption').fill('Weak signal');
  await clickButton(page, 'Publish');
  await expect(page.getByText('Can’t reach Tailspan')).toBeVisible();

  await clickButton(page, 'Publish');

  await expect(getPosts(page)).toHaveText([/Weak signal/]);
});

test('an author deletes a post', async ({server, openPhone}) => {
  const ana = await signInAngler(server, {displayName: 'Ana'});
  await publishPost(ana);
  const {page} = await openPhone({angler: ana});
  await selectTab(page, 'Posts');

  await clickButton(page, 'Delete post');
  await clickDialogButton(page, 'Delete');

  await expect(page.getByText('No posts yet')).toBeVisible();
});

test('scrolling loads the next page of the feed', async ({
  server,
  openPhone,
}) => {
  const ana = await signInAngler(server, {displayName: 'Ana'});
  const {catches} = await publishPost(ana, {caption: 'The oldest post'});
  for (let index = 0; index < 20; index++) {
    await publishPost(ana, {catchIds: [catches[0].id]});
  }
  const {page} = await openPhone({angler: ana});
  await selectTab(page, 'Posts');

  await expect(async () => {
    await getPosts(page).last().scrollIntoViewIfNeeded();
    expect(await getPosts(page).last().innerText()).toContain(
      'The oldest post',
    );
  }).toPass({intervals: [100]});
});
