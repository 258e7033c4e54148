import {
  addFollower,
  getFeed,
  publishPost,
  signInContestMembers,
} from '../../dev/posts/testPosts';
import {openLeaderboard} from '../support/contestSteps';
import {expect, test} from '../support/fixtures';
import {
  clickButton,
  getButton,
  navigateBack,
  selectTab,
} from '../support/steps';

/** Chooses the action in the angler's menu, then confirms it. */
const confirmMenuAction = async (
  page,
  anglerName: string,
  actionName: string,
) => {
  await clickButton(page, `Options for ${anglerName}`);
  await clickButton(page, actionName);
  await page
    .getByLabel(`${anglerName}?`)
    .getByRole('button', {name: actionName})
    .click();
};

test('another contest member sees posts only once the author accepts', async ({
  server,
  openPhone,
}) => {
  const {ana, ben, contest} = await signInContestMembers(server);
  const {catchId} = await contest.addEntry(ana);
  await publishPost(ana, {catchIds: [catchId], caption: 'For followers'});
  const {page: benPage} = await openPhone({angler: ben});
  await openLeaderboard(benPage, 'Joined');
  await benPage.getByTestId('leaderboard-row').click();
  await clickButton(benPage, 'Follow');
  await expect(getButton(benPage, 'Requested')).toBeVisible();
  await navigateBack(benPage);
  await navigateBack(benPage);
  await selectTab(benPage, 'Posts');
  await expect(benPage.getByText('No posts yet')).toBeVisible();
  await selectTab(benPage, 'Journal');

  const {page: anaPage} = await openPhone({angler: ana});
  await selectTab(anaPage, 'Posts');
  await clickButton(anaPage, '1 angler asks to follow you');
  await expect(anaPage.getByText('With you in Spring Open')).toBeVisible();
  await clickButton(anaPage, 'Accept: Ben');
  await expect(anaPage.getByText('No requests waiting')).toBeVisible();

  await selectTab(benPage, 'Posts');
  await expect(benPage.getByText('For followers')).toBeVisible();
});

test('an author removes a follower', async ({server, openPhone}) => {
  const {ana, ben} = await signInContestMembers(server);
  await addFollower(ana, ben);
  await publishPost(ana);
  const {page} = await openPhone({angler: ana});
  await selectTab(page, 'Posts');
  await clickButton(page, 'Followers');

  await confirmMenuAction(page, 'Ben', 'Remove follower');

  await expect(page.getByText('No followers yet')).toBeVisible();
  expect(await getFeed(ben)).toEqual([]);
});

test('a follower blocks an author, then unblocks them', async ({
  server,
  openPhone,
}) => {
  const {ana, ben} = await signInContestMembers(server);
  await addFollower(ana, ben);
  await publishPost(ana);
  const {page} = await openPhone({angler: ben});
  await selectTab(page, 'Posts');

  await confirmMenuAction(page, 'Ana', 'Block');
  await expect(page.getByText('No posts yet')).toBeVisible();

  await clickButton(page, 'Followers');
  await selectTab(page, 'Blocked');
  await clickButton(page, 'Options for Ana');
  await clickButton(page, 'Unblock');
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
});

test('a reported post is taken down, and its author reads why', async ({
  server,
  openPhone,
}) => {
  const {ana, ben} = await signInContestMembers(server);
  await addFollower(ana, ben);
  const {id: postId} = await publishPost(ana);
  const {page: benPage} = await openPhone({angler: ben});
  await selectTab(benPage, 'Posts');
  await clickButton(benPage, 'Options for Ana');
  await clickButton(benPage, 'Report post');
  await benPage.getByRole('radio', {name: 'Spam or a scam'}).click();
  await clickButton(benPage, 'Send report');
  await expect(benPage.getByText('Report sent.')).toBeVisible();
  expect(await server.runOperatorCommand('reports', 'list')).toContain(postId);

  await server.runOperatorCommand(
    'posts',
    'take-down',
    postId,
    '--reason',
    'Advertising',
  );

  const {page: anaPage} = await openPhone({angler: ana});
  await selectTab(anaPage, 'Posts');
  await expect(anaPage.getByText('Reason: Advertising')).toBeVisible();
});
