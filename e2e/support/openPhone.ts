import type {Browser, BrowserContextOptions} from '@playwright/test';
import type {TestAngler} from '../../dev/server/testAngler';
import {Phone} from './phone';

const PHONE_CONTEXT: BrowserContextOptions = {
  viewport: {width: 390, height: 844},
  hasTouch: true,
  permissions: ['geolocation'],
  geolocation: {latitude: 45.0123, longitude: -93.4567, accuracy: 5},
};

/** A status bar and a home bar, which content has to clear. */
const SAFE_AREA_INSETS = {top: 24, bottom: 16};

export interface PhoneOptions extends BrowserContextOptions {
  /** Starts the app signed in. */
  angler?: Pick<TestAngler, 'id' | 'sessionToken'>;
}

interface PhoneEnvironment {
  browser: Browser;
  previewUrl: string;
  apiUrl: string;
}

export const openPhone = async (
  {browser, previewUrl, apiUrl}: PhoneEnvironment,
  {angler, ...contextOptions}: PhoneOptions = {},
): Promise<Phone> => {
  const context = await browser.newContext({
    ...PHONE_CONTEXT,
    ...contextOptions,
  });
  await context.addInitScript(
    config => {
      window.previewConfig = config;
    },
    {
      apiUrl,
      initialSession: angler && {
        accountId: angler.id,
        sessionToken: angler.sessionToken,
      },
    },
  );

  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: SAFE_AREA_INSETS,
  });

  const phone = new Phone(page, apiUrl);
  await phone.launchApp(previewUrl);
  return phone;
};
