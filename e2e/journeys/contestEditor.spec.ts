import type {Page} from '@playwright/test';
import {signInClub} from '../../dev/contests/testClub';
import {createTestContest} from '../../dev/contests/testContest';
import {openLeaderboard} from '../support/contestSteps';
import {expect, test} from '../support/fixtures';
import {clickButton, clickDialogButton, selectTab} from '../support/steps';

const setDateTime = async (page: Page, label: string, localTime: string) => {
  await clickButton(page, new RegExp(`^${label},`));
  await page.getByRole('dialog').getByLabel(label).fill(localTime);
  await clickDialogButton(page, 'Done');
};

test("the editor saves every rule, with dates in the phone's time zone", async ({
  server,
  openPhone,
}) => {
  const {organizer} = await signInClub(server);
  const {page} = await openPhone({
    angler: organizer,
    timezoneId: 'America/Chicago',
  });
  await selectTab(page, 'Contests');
  await clickButton(page, 'Create a contest');

  await page.getByLabel('Contest name').fill('  Walleye   Day ');
  await setDateTime(page, 'Starts', '2035-06-02T06:30');
  await expect(
    page.getByText('The end has to be after the start.'),
  ).toBeVisible();
  await setDateTime(page, 'Ends', '2035-06-02T15:00');
  await clickButton(page, 'Increase Late uploads');
  await clickButton(page, 'Decrease Fish counted per angler');
  await clickButton(page, /^Species/);
  await page.getByLabel('Search species').fill('walleye');
  await page.getByRole('checkbox', {name: 'Walleye'}).click();
  await clickDialogButton(page, 'Done');
  await clickButton(page, 'Create contest');

  await expect(page.getByTestId('invite-code')).toBeVisible();
  expect((await organizer.api.get('/contests')).data).toMatchObject([
    {
      name: 'Walleye Day',
      startAt: '2035-06-02T11:30:00.000Z',
      endAt: '2035-06-02T20:00:00.000Z',
      lateUploadHours: 1,
      maxCounted: 2,
      speciesCodes: ['walleye'],
    },
  ]);
});

test('after the first entry, the editor locks the rules and still saves a name', async ({
  server,
  openPhone,
}) => {
  const {organizer, ana} = await signInClub(server);
  await (await createTestContest(organizer, [ana])).addEntry(ana);
  const {page} = await openPhone({angler: organizer});
  await openLeaderboard(page, 'Mine');
  await clickButton(page, 'Rules and options');
  await clickButton(page, 'Edit contest');

  await expect(
    page.getByRole('radio', {name: 'Percent of world record'}),
  ).toBeDisabled();
  await page.getByLabel('Contest name').fill('Summer Open');
  await clickButton(page, 'Save');

  await expect(page.getByRole('heading', {name: 'Summer Open'})).toBeVisible();
});

test('a replaced invite code is the one that is shared', async ({
  server,
  openPhone,
}) => {
  const {organizer} = await signInClub(server);
  const contest = await createTestContest(organizer);
  const {page} = await openPhone({angler: organizer});
  await openLeaderboard(page, 'Mine');

  await clickButton(page, 'Rules and options');
  await clickButton(page, 'Replace invite code');
  await clickDialogButton(page, 'Replace');
  await expect(page.getByTestId('invite-code')).not.toHaveText(
    contest.details.inviteCode!,
  );
  await clickButton(page, 'Share');

  const {inviteCode} = (await organizer.api.get(contest.path)).data;
  await expect(page.getByRole('dialog', {name: 'Share sheet'})).toContainText(
    inviteCode,
  );
});

test("a deleted contest leaves the organizer's list and a member's open leaderboard", async ({
  server,
  openPhone,
}) => {
  const {organizer, ana} = await signInClub(server);
  await createTestContest(organizer, [ana]);
  const {page} = await openPhone({angler: organizer});
  const {page: anaPage} = await openPhone({angler: ana});
  await openLeaderboard(anaPage, 'Joined');
  await openLeaderboard(page, 'Mine');

  await clickButton(page, 'Rules and options');
  await clickButton(page, 'Delete contest');
  await clickDialogButton(page, 'Delete');

  await expect(page.getByText('Run your own contest')).toBeVisible();
  await expect(anaPage.getByText('Contest not available')).toBeVisible();
});
