import {test as base, expect} from '@playwright/test';
import {APP_LINK_PATH} from '../../dev/preview/previewConfig';
import {startDevServer, type DevServer} from '../../dev/server/devServer';
import {signInAngler, type TestAngler} from '../../dev/server/testAngler';
import {openPhone, type PhoneOptions} from './openPhone';
import type {Phone} from './phone';
import {SwitchableMeasurer} from './switchableMeasurer';

interface WorkerFixtures {
  measurer: SwitchableMeasurer;
  /** The real server, on a temporary database that the worker's tests share. */
  server: DevServer;
}

interface TestFixtures {
  /** A new account, with no marker registered. */
  angler: TestAngler;
  /** Opens another install of the app. An uncaught error in it fails the test. */
  openPhone: (options?: PhoneOptions) => Promise<Phone>;
  /** Signed in as `angler`. The `page` fixture is this phone's page. */
  phone: Phone;
  serverReset: void;
}

const getPreviewUrl = () => process.env.PREVIEW_URL!;

export const test = base.extend<TestFixtures, WorkerFixtures>({
  measurer: [new SwitchableMeasurer(), {scope: 'worker'}],

  server: [
    async ({measurer}, provide) => {
      const server = await startDevServer({
        measurer,
        environment: {APP_LINK_PREFIX: getPreviewUrl() + APP_LINK_PATH},
      });
      await provide(server);
      await server.stop();
    },
    {scope: 'worker'},
  ],

  serverReset: [
    async ({server, measurer}, provide) => {
      measurer.result = {};
      server.inbox.isRefusing = false;
      server.weather.behavior = 'answer';
      // Every browser calls from the same address.
      await server.dataSource.query('DELETE FROM rate_limits');
      await provide();
    },
    {auto: true},
  ],

  angler: async ({server}, provide) => provide(await signInAngler(server)),

  openPhone: async ({browser, server}, provide) => {
    const environment = {
      browser,
      previewUrl: getPreviewUrl(),
      apiUrl: server.url,
    };
    const phones: Phone[] = [];
    await provide(async options => {
      const phone = await openPhone(environment, options);
      phones.push(phone);
      return phone;
    });

    const errors = phones.flatMap(phone => phone.errors);
    await Promise.all(phones.map(phone => phone.page.context().close()));
    expect(
      errors.map(error => error.stack || error.message),
      'uncaught page errors',
    ).toEqual([]);
  },

  phone: async ({openPhone: open, angler}, provide) =>
    provide(await open({angler})),

  page: ({phone}, provide) => provide(phone.page),
});

export {expect};
