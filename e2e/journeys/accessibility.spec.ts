import type {Locator, Page} from '@playwright/test';
import {createDemo} from '../../dev/demo/createDemo';
import {listControlViolations} from '../support/controlViolations';
import {expect, test} from '../support/fixtures';
import {
  clickButton,
  getButton,
  navigateBack,
  selectTab,
} from '../support/steps';

/** Waits for loadedText, which shows that the screen has its content, and checks the controls. */
const checkScreen = async (page: Page, loadedText: string) => {
  await page.getByText(loadedText).filter({visible: true}).first().waitFor();
  expect
    .soft(await listControlViolations(page), `the screen with "${loadedText}"`)
    .toEqual([]);
};

/** Opens a screen by a control or a button's name, checks it and the screens below it, and returns. */
const visitScreen = async (
  page: Page,
  control: Locator | string,
  loadedText: string,
  visitChildScreens?: () => Promise<void>,
) => {
  const locator =
    typeof control === 'string'
      ? getButton(page, new RegExp(`^${control}`))
      : control;
  await locator.filter({visible: true}).first().click();
  await checkScreen(page, loadedText);
  await visitChildScreens?.();
  await navigateBack(page);
};

test('every control before sign-in has a label and a 44 pt target', async ({
  openPhone,
}) => {
  const {page} = await openPhone();

  await checkScreen(page, 'Send the link');
  await visitScreen(page, 'Sign in by phone', 'Mobile number');
  await visitScreen(page, 'Privacy policy', 'What we keep');
});

test('every control after sign-in has a label and a 44 pt target', async ({
  server,
  openPhone,
}) => {
  test.slow();
  const {page} = await openPhone({
    angler: await createDemo(server),
    viewport: {width: 360, height: 640},
  });

  await checkScreen(page, 'Rainbow trout');
  await clickButton(page, 'Filters');
  await checkScreen(page, 'Any day');
  await clickButton(page, 'Done');
  await visitScreen(page, 'Statistics', 'Personal bests');
  await visitScreen(
    page,
    page.getByTestId('catch-tile'),
    'Withdraw',
    async () => {
      await visitScreen(page, 'Edit notes', 'Only you can see your notes');
      await visitScreen(page, 'Move pin', 'Latitude');
    },
  );

  await selectTab(page, 'Map');
  await checkScreen(page, 'Trip routes');

  await selectTab(page, 'Trip');
  await checkScreen(page, '4 catches');
  await visitScreen(page, page.getByTestId('trip-row'), 'Export GPX');

  await selectTab(page, 'Contests');
  await checkScreen(page, 'River Rats');
  await visitScreen(page, 'Enter code', 'Got an invite code?');
  await visitScreen(page, 'Create a contest', 'Contest name');
  await visitScreen(
    page,
    page.getByText('River Rats'),
    'Best fish',
    async () => {
      await visitScreen(page, 'Rank \\d, Marta', 'Reject');
      await visitScreen(
        page,
        'Rules and options',
        'Export results',
        async () => {
          await visitScreen(page, 'Anglers', 'Priya Nair');
        },
      );
    },
  );

  await selectTab(page, 'Posts');
  await checkScreen(page, 'Ultralight gear');
  await visitScreen(page, 'New post', '0 of 10 chosen');
  await visitScreen(page, 'Followers', 'With you in');

  await visitScreen(page, 'Settings', 'Sam Rivera', async () => {
    await visitScreen(page, 'Profile', 'Display name');
    await visitScreen(page, 'Sign-in Methods', 'Add an email');
    await visitScreen(page, 'Manage Products', 'In use', async () => {
      await visitScreen(page, 'Register a marker', 'The 9 letters');
    });
    await visitScreen(page, 'Units', 'Metric');
    await visitScreen(page, 'Data Sharing', 'Share my catches');
    await visitScreen(page, 'Export my data', 'A ZIP archive');
    await visitScreen(page, 'Delete Account', 'Delete my account');
    await visitScreen(page, 'About', 'Privacy policy');
  });

  await clickButton(page, 'Capture');
  await checkScreen(page, 'Whole fish');
  await clickButton(page, 'Take photo');
  await checkScreen(page, 'Estimated weight');
});
