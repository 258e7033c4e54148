import {readFile} from 'node:fs/promises';
import type {Page} from '@playwright/test';
import {signInClub} from '../../dev/contests/testClub';
import {
  createTestContest,
  getInstantFromNow,
} from '../../dev/contests/testContest';
import {getSamplePath} from '../../dev/samples/samplePath';
import {openLeaderboard, openNewestCatch} from '../support/contestSteps';
import {expect, test} from '../support/fixtures';
import {
  clickButton,
  clickDialogButton,
  navigateBack,
  selectTab,
} from '../support/steps';

const getRows = (page: Page) => page.getByTestId('leaderboard-row');

const joinWithCode = async (page: Page, inviteCode: string) => {
  await selectTab(page, 'Contests');
  await clickButton(page, 'Enter code');
  await page.getByLabel('Invite code').fill(inviteCode);
  await clickButton(page, 'Join');
};

const chooseDisplayName = async (page: Page, displayName: string) => {
  await expect(page.getByLabel('Display name')).toBeEmpty();
  await page.getByLabel('Display name').fill(displayName);
  await clickButton(page, 'Continue');
};

test('check 7: a 500 mm catch of a species with a 1,000 mm record scores 50.0', async ({
  angler,
  measurer,
  openPhone,
}) => {
  measurer.result = {speciesCode: 'zander', lengthMm: 500};
  await angler.registerProduct();
  const phone = await openPhone({angler});
  const {page} = phone;

  await selectTab(page, 'Contests');
  await clickButton(page, 'Create a contest');
  await page.getByLabel('Contest name').fill('Spring Open');
  await expect(page.getByRole('radio', {name: 'Private'})).toBeChecked();
  await page.getByRole('radio', {name: 'Percent of world record'}).click();
  await clickButton(page, 'Create contest');
  await chooseDisplayName(page, 'Ana');
  await clickButton(page, 'Journal');

  await phone.capturePhoto(getSamplePath('bass-ball40.jpg'));
  await expect(page.getByTestId('catch-length')).toBeVisible();
  await clickButton(page, 'Save');
  await openNewestCatch(page);
  await clickButton(page, 'Enter in Spring Open');
  await page.getByText('Entered · scores 50.0').click();

  await expect(getRows(page).getByText('50.0', {exact: true})).toBeVisible();
  await getRows(page).click();
  await expect(page.getByText(/Record 100\.0.cm.*FishBase/)).toBeVisible();
});

test('check 8: a submission to a contest that ended yesterday is refused with "Contest closed"', async ({
  server,
  openPhone,
}) => {
  const {organizer, ana} = await signInClub(server);
  const contest = await createTestContest(organizer, [ana]);
  await ana.uploadCatch({capturedAt: getInstantFromNow(-30)});
  const phone = await openPhone({angler: ana});
  const {page} = phone;
  const enterButton = page.getByRole('button', {name: 'Enter in Spring Open'});
  await openNewestCatch(page);
  await expect(enterButton).toBeVisible();

  // Offline, the phone does not learn of the end, so it is the server that refuses.
  await phone.setOffline(true);
  await enterButton.click();
  await contest.putSettings({endAt: getInstantFromNow(-24)});
  const refusal = page.waitForResponse(response => response.status() === 409);
  await phone.setOffline(false);

  expect((await (await refusal).json()).message).toBe('Contest closed');
  await expect(page.getByText('Contest closed', {exact: true})).toBeVisible();
  await expect(enterButton).toBeHidden();
  expect(await contest.getScores()).toEqual([]);
});

test('an organizer runs a contest for two anglers', async ({
  server,
  openPhone,
}) => {
  test.slow();
  const {organizer, ana, ben} = await signInClub(server);
  await createTestContest(organizer, [], {scoring: 'percentRecord'});
  await ana.uploadCatch({result: {speciesCode: 'zander', lengthMm: 620}});
  const renamedBass = await ben.uploadCatch({result: {lengthMm: 400}});
  await ben.api.patch(`/catches/${renamedBass.id}`, {speciesCode: 'bluegill'});
  const {page} = await openPhone({angler: organizer});
  const {page: anaPage} = await openPhone({angler: ana});
  const {page: benPage} = await openPhone({angler: ben});

  await test.step('the anglers join by code and enter a fish each', async () => {
    await openLeaderboard(page, 'Mine');
    const inviteCode = await page.getByTestId('invite-code').innerText();
    for (const anglerPage of [anaPage, benPage]) {
      await joinWithCode(anglerPage, ` ${inviteCode.toLowerCase()} `);
      await clickButton(anglerPage, 'Journal');
      await openNewestCatch(anglerPage);
      await clickButton(anglerPage, 'Enter in Spring Open');
    }
  });

  await test.step('the open leaderboard shows both at the next poll', async () => {
    await expect(getRows(page)).toHaveText([/Ben.*97\.6/, /Ana.*62\.0/]);
  });

  await test.step('the organizer rejects the one flagged entry', async () => {
    await clickButton(page, 'Review');
    await expect(page.getByTestId('flagged-entry')).toHaveText([
      /Ben.*It suggested: Largemouth bass/i,
    ]);
    await clickButton(page, 'Reject');
    await page.getByLabel('Reason').fill('That is a bass');
    await clickDialogButton(page, 'Reject');
    await expect(page.getByText('Nothing to review')).toBeVisible();
    await navigateBack(page);
    await expect(getRows(page)).toHaveText([/Ana.*62\.0/]);
  });

  await test.step('the angler sees the reason', async () => {
    await navigateBack(benPage);
    await openNewestCatch(benPage);
    await expect(
      benPage.getByText('Rejected by the organizer: That is a bass'),
    ).toBeVisible();
  });

  await test.step('the organizer exports the results', async () => {
    await clickButton(page, 'Rules and options');
    const download = page.waitForEvent('download');
    await clickButton(page, /Export results/);
    expect(await readFile(await (await download).path(), 'utf8')).toContain(
      '1,Ana,62,Zander,620,62',
    );
  });

  await test.step('a removed angler loses the contest', async () => {
    await clickButton(page, /^Anglers/);
    await clickButton(page, 'Remove Ben');
    await clickDialogButton(page, 'Remove');
    await expect(page.getByText('Ben', {exact: true})).toBeHidden();
    await navigateBack(benPage);
    await selectTab(benPage, 'Contests');
    await selectTab(benPage, 'Joined');
    await expect(
      benPage.getByText('You haven’t joined a contest'),
    ).toBeVisible();
  });
});

test('an angler joins a public contest, then leaves it', async ({
  server,
  page,
}) => {
  const {organizer} = await signInClub(server);
  await createTestContest(organizer, [], {
    name: 'Harbour Derby',
    visibility: 'public',
  });

  await selectTab(page, 'Contests');
  await selectTab(page, 'Public');
  await page.getByLabel('Search public contests').fill('harbour');
  await clickButton(page, /Harbour Derby/);
  await clickButton(page, 'Join contest');
  await chooseDisplayName(page, 'Cy');
  await expect(page.getByText('You’re not on the board yet')).toBeVisible();

  await clickButton(page, 'Rules and options');
  await clickButton(page, 'Leave contest');
  await clickDialogButton(page, 'Leave');
  await selectTab(page, 'Joined');
  await expect(page.getByText('You haven’t joined a contest')).toBeVisible();
});

test('an entry made offline survives a restart and is sent on reconnecting', async ({
  server,
  openPhone,
}) => {
  const {organizer, ana} = await signInClub(server);
  const contest = await createTestContest(organizer, [ana]);
  await ana.uploadCatch({result: {lengthMm: 480}});
  const phone = await openPhone({angler: ana});
  const entryRow = phone.page.getByTestId('entry-row');
  await openNewestCatch(phone.page);
  await expect(entryRow).toBeVisible();

  await phone.setOffline(true);
  await clickButton(phone.page, 'Enter in Spring Open');
  await expect(entryRow).toContainText('Waiting to be sent');
  await phone.restartApp();
  await openNewestCatch(phone.page);
  await phone.setOffline(false);

  await expect(entryRow).toContainText('Entered');
  expect(await contest.getScores()).toEqual([['Ana', 480]]);
});
