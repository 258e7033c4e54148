import {mkdtemp, rm} from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import type {Environment} from '../../server/settings/settings';
import {
  createDatabaseIfMissing,
  createTemporaryDatabase,
  dropDatabase,
  getDevDatabaseUrl,
} from './database';
import {Inbox} from './inbox';
import {findFreePort, LOOPBACK_HOST} from './listen';
import {SmsGateway} from './smsGateway';
import {WeatherStandIn} from './weatherStandIn';

export interface DevServicesOptions {
  port?: number;
  inboxPort?: number;
  /** Keeps media here and uses the database at DATABASE_URL. Without it, both are temporary. */
  dataDirectory?: string;
  environment?: Environment;
}

/** Everything that a server needs around it, and the settings that point it there. */
export interface DevServices {
  /** Where the server is to listen. */
  url: string;
  environment: Environment;
  databaseUrl: string;
  mediaDirectory: string;
  temporaryDirectory: string;
  inbox: Inbox;
  weather: WeatherStandIn;
  stop: () => Promise<void>;
}

const openStorage = async (dataDirectory?: string) => {
  if (dataDirectory) {
    const databaseUrl = getDevDatabaseUrl();
    await createDatabaseIfMissing(databaseUrl);
    return {databaseUrl, directory: dataDirectory, close: async () => {}};
  }
  const databaseUrl = await createTemporaryDatabase();
  const directory = await mkdtemp(path.join(os.tmpdir(), 'tailspan-test-'));
  const close = async () => {
    await dropDatabase(databaseUrl);
    await rm(directory, {recursive: true});
  };
  return {databaseUrl, directory, close};
};

export const startDevServices = async (
  options: DevServicesOptions = {},
): Promise<DevServices> => {
  const storage = await openStorage(options.dataDirectory);
  const inbox = new Inbox();
  const smsGateway = new SmsGateway(inbox);
  const weather = new WeatherStandIn();
  await Promise.all([
    inbox.start(options.inboxPort),
    smsGateway.start(),
    weather.start(),
  ]);
  const port = options.port ?? (await findFreePort());
  const url = `http://${LOOPBACK_HOST}:${port}`;
  const mediaDirectory = path.join(storage.directory, 'media');
  const temporaryDirectory = path.join(storage.directory, 'temporary');
  return {
    url,
    databaseUrl: storage.databaseUrl,
    mediaDirectory,
    temporaryDirectory,
    inbox,
    weather,
    environment: {
      DATABASE_URL: storage.databaseUrl,
      SECRET_KEY: 'a secret key for development and tests only',
      PUBLIC_URL: url,
      HOST: LOOPBACK_HOST,
      PORT: String(port),
      // Lets a test set a distinct client address through X-Forwarded-For.
      TRUSTED_PROXIES: 'loopback',
      LOG_LEVEL: 'error',
      SMTP_URL: inbox.smtpUrl,
      MAIL_FROM: 'Tailspan <hello@tailspan.test>',
      ...smsGateway.getEnvironment(),
      WEATHER_URL: weather.url,
      MEDIA_DIRECTORY: mediaDirectory,
      TEMPORARY_DIRECTORY: temporaryDirectory,
      ...options.environment,
    },
    stop: async () => {
      await Promise.all([
        inbox.stop(),
        smsGateway.stop(),
        weather.stop(),
        storage.close(),
      ]);
    },
  };
};
