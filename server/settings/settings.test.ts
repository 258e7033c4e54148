import {readSettings} from './settings';

const MINIMAL_ENVIRONMENT = {
  DATABASE_URL: 'postgres://tailspan@db.example.com/tailspan',
  SECRET_KEY: 'k'.repeat(32),
  PUBLIC_URL: 'https://api.example.com/',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'hello@example.com',
};

const readWith = overrides =>
  readSettings({...MINIMAL_ENVIRONMENT, ...overrides});

test.each(Object.keys(MINIMAL_ENVIRONMENT))('a missing %s is named', name => {
  expect(() => readWith({[name]: ''})).toThrow(`${name} is required`);
});

test('a short secret is refused', () => {
  expect(() => readWith({SECRET_KEY: 'short'})).toThrow('SECRET_KEY');
});

test('the message for an invalid address does not quote its password', () => {
  expect(() => readWith({SMTP_URL: 'user:hunter2@host'})).toThrow(
    /^Invalid settings: SMTP_URL must be a URL that starts with smtps:\/\/ or smtp:\/\/$/,
  );
});

test('a bucket needs its credentials', () => {
  expect(() => readWith({S3_BUCKET: 'media'})).toThrow(
    'S3_SECRET_ACCESS_KEY is required with S3_BUCKET',
  );
});

test('no outside service has a default host', () => {
  const {WEATHER_URL, SMS_GATEWAY_URL, S3_ENDPOINT} = readWith({});
  expect(WEATHER_URL ?? SMS_GATEWAY_URL ?? S3_ENDPOINT).toBeUndefined();
});

test('a trailing slash is removed from the public address', () => {
  expect(readWith({}).PUBLIC_URL).toBe('https://api.example.com');
});
