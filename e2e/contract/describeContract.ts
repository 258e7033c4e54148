import {afterAll, beforeAll, describe} from '@jest/globals';
import {startFakeApi} from '../../dev/fake-api/startFakeApi';
import {startDevServer} from '../../dev/server/devServer';
import type {DevServices} from '../../dev/server/devServices';
import {Inbox} from '../../dev/server/inbox';

export type ApiUnderTest = Pick<DevServices, 'url' | 'inbox' | 'stop'>;

const startInMemoryApi = async (): Promise<ApiUnderTest> => {
  const {url, store, close} = await startFakeApi({
    appLinkPrefix: 'http://tailspan.test/',
  });
  const inbox = new Inbox();
  store.events.on('messageSent', ({to, text}) =>
    inbox.messages.push({to, subject: '', text}),
  );
  return {url, inbox, stop: close};
};

const IMPLEMENTATIONS = [
  {name: 'the real server', startApi: () => startDevServer()},
  {name: 'the in-memory API', startApi: startInMemoryApi},
];

/** Declares the same tests for both implementations. `api` is filled in before the first test. */
export const describeContract = (
  declareTests: (api: ApiUnderTest) => void,
): void => {
  describe.each(IMPLEMENTATIONS)('$name', ({startApi}) => {
    const api = {} as ApiUnderTest;
    beforeAll(async () => {
      Object.assign(api, await startApi());
    });
    afterAll(() => api.stop());
    declareTests(api);
  });
};
