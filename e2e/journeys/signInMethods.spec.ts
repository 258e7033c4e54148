import type {Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {
  createPhoneNumber,
  getIncorrectCode,
  getLatestCode,
  linkEmail,
  linkNewPhone,
} from '../../dev/accounts/testMethods';
import {signInAngler} from '../../dev/server/testAngler';
import {expect, test} from '../support/fixtures';
import {openSettingsPage, signOut} from '../support/settingsSteps';
import {
  clickButton,
  clickDialogButton,
  getButton,
  navigateBack,
} from '../support/steps';

const submitNumber = async (page: Page, text: string) => {
  await page.getByRole('textbox', {name: 'Mobile number'}).fill(text);
  await clickButton(page, 'Send the code');
};

const requestCode = async (page: Page, text: string) => {
  await submitNumber(page, text);
  await expect(page.getByText('Check your messages')).toBeVisible();
};

const enterCode = (page: Page, code: string) =>
  page.getByRole('textbox', {name: 'Code'}).fill(code);

const openAddPhone = async (page: Page) => {
  await openSettingsPage(page, 'Sign-in Methods');
  await clickButton(page, 'Add a phone number');
};

test('check 12: a linked phone number signs in to the same journal', async ({
  angler,
  openPhone,
  server,
}) => {
  await angler.uploadCatch({result: {speciesCode: 'northern-pike'}});
  const {page} = await openPhone({angler, locale: 'en-US'});
  await openAddPhone(page);
  await requestCode(page, '(651) 555-0142');
  await enterCode(page, getLatestCode(server.inbox, '+16515550142'));
  await expect(getButton(page, 'Remove +1 651 555 0142')).toBeVisible();
  await navigateBack(page);
  await signOut(page);
  await clickButton(page, 'Sign in by phone');
  // This catch is not on the phone, so only the new session can download it.
  const secondSession = await signInAngler(server, {email: angler.email});
  await secondSession.uploadCatch({result: {speciesCode: 'bluegill'}});

  await requestCode(page, '651.555.0142');
  await enterCode(page, getLatestCode(server.inbox, '+16515550142'));

  await expect(page.getByTestId('catch-tile')).toContainText([
    'Bluegill',
    'Northern pike',
  ]);
});

test('a malformed number gets an error beside the field', async ({page}) => {
  await openAddPhone(page);

  await submitNumber(page, '555-01');

  await expect(page.getByRole('alert')).toContainText(
    'That isn’t a mobile number',
  );
});

test('a failed SMS can be retried without retyping', async ({page, server}) => {
  await openAddPhone(page);
  server.inbox.isRefusing = true;
  await submitNumber(page, createPhoneNumber());
  await expect(page.getByText('The message couldn’t be sent')).toBeVisible();

  server.inbox.isRefusing = false;
  await clickButton(page, 'Try again');

  await expect(page.getByText('Check your messages')).toBeVisible();
});

test('a wrong code can be corrected', async ({angler, openPhone, server}) => {
  const number = await linkNewPhone(server, angler);
  const {page} = await openPhone();
  await clickButton(page, 'Sign in by phone');
  await requestCode(page, number);
  const code = getLatestCode(server.inbox, number);
  await enterCode(page, getIncorrectCode(code));
  await expect(page.getByText('That code isn’t right')).toBeVisible();

  await enterCode(page, code);
  await clickButton(page, 'Verify');

  await expect(page.getByText('No catches yet')).toBeVisible();
});

test('a new code can be requested after 30 seconds', async ({page, server}) => {
  const number = createPhoneNumber();
  await openAddPhone(page);
  await requestCode(page, number);
  await expect(getButton(page, /^Send a new code in/)).toBeDisabled();

  await page.clock.setSystemTime(Date.now() + 30_000);
  await clickButton(page, 'Send a new code');

  await expect(page.getByText('A new code is on its way')).toBeVisible();
  expect(server.inbox.listMessages(number)).toHaveLength(2);
});

test('a number of another account is refused with the reason', async ({
  page,
  server,
}) => {
  const number = await linkNewPhone(server, await signInAngler(server));
  await openAddPhone(page);
  await requestCode(page, number);

  await enterCode(page, getLatestCode(server.inbox, number));

  await expect(
    page.getByText('belongs to another Tailspan account'),
  ).toBeVisible();
});

test('an extra email is added by its link', async ({page, server}) => {
  const email = `${randomUUID()}@example.com`;
  await openSettingsPage(page, 'Sign-in Methods');
  await clickButton(page, 'Add an email');
  await page.getByRole('textbox', {name: 'Email'}).fill(email.toUpperCase());
  await clickButton(page, 'Send the link');
  await expect(page.getByText('Check your email')).toBeVisible();

  await page.goto(server.inbox.getLatestLink(email));
  await page.getByRole('link').click();

  await expect(page.getByText('Email added')).toBeVisible();
  await openSettingsPage(page, 'Sign-in Methods');
  await expect(getButton(page, `Remove ${email}`)).toBeVisible();
});

test('every email but the last can be removed', async ({
  angler,
  openPhone,
  server,
}) => {
  await linkEmail(server, angler, `${randomUUID()}@example.com`);
  const {page} = await openPhone({angler});
  await openSettingsPage(page, 'Sign-in Methods');

  await clickButton(page, `Remove ${angler.email}`);
  await clickDialogButton(page, 'Remove');

  await expect(page.getByText('Add another before removing')).toBeVisible();
  await expect(page.getByText(angler.email)).toHaveCount(0);
  await expect(getButton(page, /^Remove/)).toHaveCount(0);
});
