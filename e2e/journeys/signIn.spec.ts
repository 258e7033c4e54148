import type {Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {getSamplePath} from '../../dev/samples/samplePath';
import {expect, test} from '../support/fixtures';
import {clickButton} from '../support/steps';

const createEmail = () => `${randomUUID()}@example.com`;

const submitEmail = async (page: Page, email: string) => {
  await page.getByRole('textbox', {name: 'Email'}).fill(email);
  await clickButton(page, 'Send the link');
};

const requestLink = async (page: Page, email: string) => {
  await submitEmail(page, email);
  await expect(page.getByText('Check your email')).toBeVisible();
};

const openLink = async (page: Page, link: string) => {
  await page.goto(link);
  await page.getByRole('link').click();
};

test('a new angler signs in by email and skips registration to an empty Journal', async ({
  openPhone,
  server,
}) => {
  const {page} = await openPhone();
  const email = createEmail();

  await requestLink(page, ` ${email.toUpperCase()} `);
  await openLink(page, server.inbox.getLatestLink(email));
  await expect(page.getByText('Keep the marker beside the fish')).toBeVisible();
  await clickButton(page, 'Skip');

  await expect(page.getByText('No catches yet — tap Capture')).toBeVisible();
});

test('a malformed email gets an error beside the field', async ({
  openPhone,
}) => {
  const {page} = await openPhone();

  await submitEmail(page, 'ann@');

  await expect(page.getByRole('alert')).toHaveText(
    'Enter an email address like name@example.com.',
  );
});

test('a failed send can be retried without retyping', async ({
  openPhone,
  server,
}) => {
  const {page} = await openPhone();
  const email = createEmail();
  server.inbox.isRefusing = true;
  await submitEmail(page, email);
  await expect(page.getByText('The email couldn’t be sent')).toBeVisible();

  server.inbox.isRefusing = false;
  await clickButton(page, 'Try again');

  await expect(page.getByText(`We sent a link to ${email}`)).toBeVisible();
});

test('a used link leads back to the form with an explanation', async ({
  angler,
  openPhone,
  server,
}) => {
  const {page} = await openPhone();

  await openLink(page, server.inbox.getLatestLink(angler.email));

  await expect(
    page.getByText('That link has expired or was already used'),
  ).toBeVisible();
  await expect(page.getByRole('button', {name: 'Send the link'})).toBeVisible();
});

test('a link opened offline can be retried once connected', async ({
  angler,
  openPhone,
  server,
}) => {
  const phone = await openPhone();
  const {page} = phone;
  await requestLink(page, angler.email);
  await page.route('**/auth/verify', route => route.abort(), {times: 1});
  await openLink(page, server.inbox.getLatestLink(angler.email));
  await expect(page.getByText('Can’t reach Tailspan')).toBeVisible();

  await clickButton(page, 'Try again');

  await expect(page.getByText('No catches yet')).toBeVisible();
});

test("someone else's link does not switch a signed-in phone to their account", async ({
  angler,
  openPhone,
  server,
}) => {
  await angler.uploadCatch();
  const otherEmail = createEmail();
  await angler.api.post('/auth/email-link', {email: otherEmail});
  const {page} = await openPhone({angler});
  await expect(page.getByTestId('catch-tile')).toBeVisible();

  await openLink(page, server.inbox.getLatestLink(otherEmail));

  await expect(page.getByText('You’re already signed in')).toBeVisible();
  await expect(page.getByTestId('catch-tile')).toBeVisible();
});

test('a catch captured before a 401 is measured after signing in again', async ({
  angler,
  openPhone,
  server,
}) => {
  await angler.registerProduct();
  const phone = await openPhone({angler});
  const {page} = phone;
  await expect(page.getByText('No catches yet')).toBeVisible();
  await angler.api.delete('/auth/sessions');
  await phone.capturePhoto(getSamplePath('bass-ball40.jpg'));
  await expect(page.getByText('You’ve been signed out')).toBeVisible();

  await requestLink(page, angler.email);
  await phone.restartApp();
  await openLink(page, server.inbox.getLatestLink(angler.email));

  await expect(page.getByTestId('catch-tile')).toContainText('Largemouth bass');
});
