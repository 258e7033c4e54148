import {ENTRIES_PER_ANGLER, seedContest} from '../../dev/contests/seedContest';
import {signInClub} from '../../dev/contests/testClub';
import {createTestContest} from '../../dev/contests/testContest';
import {openLeaderboard} from '../support/contestSteps';
import {expect, test} from '../support/fixtures';
import {clickButton} from '../support/steps';

test('the leaderboard is polled every 10 s, and only while it is visible', async ({
  server,
  openPhone,
}) => {
  const {organizer} = await signInClub(server);
  const contest = await createTestContest(organizer);
  const phone = await openPhone({angler: organizer});
  const {page} = phone;
  await page.clock.install();
  await phone.restartApp();
  await openLeaderboard(page, 'Mine');
  await expect(page.getByText('No fish entered yet')).toBeVisible();
  let pollCount = 0;

  await contest.addEntry(organizer);
  await page.clock.fastForward(10_000);
  await expect(page.getByTestId('leaderboard-row')).toHaveCount(1);

  await clickButton(page, 'Rules and options');
  await expect(page.getByText('Delete contest')).toBeAttached();
  page.on(
    'request',
    request => (pollCount += Number(request.url().includes('/leaderboard'))),
  );
  await page.clock.fastForward(60_000);
  await clickButton(page, /^Anglers/);
  await expect(page.getByLabel('Search anglers')).toBeVisible();
  expect(pollCount).toBe(0);
});

test("the angler's own row stays in view while further pages load", async ({
  server,
  openPhone,
}) => {
  const {organizer} = await signInClub(server);
  const contest = await createTestContest(organizer, [], {
    maxCounted: ENTRIES_PER_ANGLER,
  });
  const {catchId} = await contest.addEntry(organizer);
  await seedContest({
    databaseUrl: server.databaseUrl,
    contestId: contest.id,
    templateCatchId: catchId,
    anglerCount: 60,
  });
  const {page} = await openPhone({angler: organizer});
  const rows = page.getByTestId('leaderboard-row');
  await openLeaderboard(page, 'Mine');
  await expect(page.getByTestId('own-row')).toContainText('Rank 61 of 61');

  await expect(async () => {
    await rows.last().scrollIntoViewIfNeeded();
    expect(await rows.last().innerText()).toContain('Olive (you)');
  }).toPass();

  await expect(page.getByTestId('own-row')).toBeInViewport();
});

test('offline, the last standings stay on screen under a warning', async ({
  server,
  openPhone,
}) => {
  const {organizer} = await signInClub(server);
  await (await createTestContest(organizer)).addEntry(organizer);
  const phone = await openPhone({angler: organizer});
  const rows = phone.page.getByTestId('leaderboard-row');
  await openLeaderboard(phone.page, 'Mine');
  await expect(rows).toHaveCount(1);

  await phone.setOffline(true);

  await expect(phone.page.getByText('This may be out of date')).toBeVisible();
  await expect(rows).toHaveCount(1);
});
