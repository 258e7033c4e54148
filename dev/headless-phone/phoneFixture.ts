import {afterEach, beforeEach} from '@jest/globals';
import type {Catch} from '@tailspan/core/catches/catch';
import {generateSerial} from '@tailspan/core/products/serial';
import type {Capture} from '../../app/sync/catches/captureCatch';
import {registerProduct} from '../../app/sync/products/registerProduct';
import {type FakeApi, startFakeApi} from '../fake-api/startFakeApi';
import {createPlainJpeg} from '../server/testAngler';
import {type HeadlessPhone, startHeadlessPhone} from './headlessPhone';

export const ANGLER_EMAIL = 'ann@example.com';

/** Gives each test of the calling file a fresh in-memory API and a signed-in phone with a marker. */
export const createPhoneFixture = () => {
  let phones: HeadlessPhone[] = [];

  const fixture = {
    api: {} as FakeApi,
    phone: {} as HeadlessPhone,

    signIn: async (phone: HeadlessPhone, email = ANGLER_EMAIL) => {
      await phone.session.requestEmailLink(email);
      const [, token] = fixture.api.store.messages[0].text.split('token=');
      await phone.session.verifyEmailLink(token);
      await phone.waitUntilIdle();
    },

    startSignedOutPhone: async () => {
      const phone = await startHeadlessPhone(fixture.api.url);
      phones.push(phone);
      return phone;
    },

    startPhone: async (email = ANGLER_EMAIL) => {
      const phone = await fixture.startSignedOutPhone();
      await fixture.signIn(phone, email);
      return phone;
    },

    /** Captures a photo and waits for the sync that follows. */
    capture: async (
      fields: Partial<Capture> = {},
      phone?: HeadlessPhone,
    ): Promise<string> => {
      phone ??= fixture.phone;
      const catchId = await phone.capture(await createPlainJpeg(), fields);
      await phone.waitUntilIdle();
      return catchId;
    },

    listServerCatches: (): Catch[] =>
      [...fixture.api.store.accounts.keys()].flatMap(accountId =>
        fixture.api.store.listRecords<Catch>(accountId, 'catch'),
      ),

    countRequests: (route: string): number =>
      fixture.phone.network.requestLog.filter(entry => entry === route).length,
  };

  beforeEach(async () => {
    fixture.api = await startFakeApi();
    fixture.phone = await fixture.startPhone();
    await registerProduct(fixture.phone.context, generateSerial('ball40'));
    await fixture.phone.waitUntilIdle();
    fixture.phone.network.requestLog.length = 0;
  });

  afterEach(async () => {
    await Promise.all(phones.map(phone => phone.close()));
    phones = [];
    await fixture.api.close();
  });

  return fixture;
};
