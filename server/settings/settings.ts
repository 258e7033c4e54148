import os from 'node:os';
import {type InferType, number, object, string, ValidationError} from 'yup';

const MIN_SECRET_LENGTH = 32;

const requiredSchema = string().required('${path} is required');

// No message quotes the value, because an address can hold a password.
const createUrlSchema = (...schemes: string[]) =>
  string().test({
    name: 'url',
    message: `\${path} must be a URL that starts with ${schemes.join(':// or ')}://`,
    skipAbsent: true,
    test: (value = '') =>
      URL.canParse(value) &&
      schemes.some(scheme => value.startsWith(`${scheme}://`)),
  });

const httpUrlSchema = createUrlSchema('https', 'http').transform(value =>
  value.replace(/\/+$/, ''),
);

const createCountSchema = (defaultValue: number) =>
  number()
    .typeError('${path} must be a number')
    .integer()
    .min(1)
    .default(defaultValue);

const createDependentSchema = (otherName: string, schema = string()) =>
  schema.test(
    'dependent',
    `\${path} is required with ${otherName}`,
    (value, {parent}) => value !== undefined || !parent[otherName],
  );

/** Like psql, falls back to the system's user name; node-postgres reads only $USER. */
export const addDefaultDatabaseUser = (databaseUrl: string): string => {
  if (!URL.canParse(databaseUrl) || process.env.PGUSER) {
    return databaseUrl;
  }
  const url = new URL(databaseUrl);
  url.username ||= os.userInfo().username;
  return url.href;
};

const settingsSchema = object({
  DATABASE_URL: createUrlSchema('postgres', 'postgresql')
    .transform(addDefaultDatabaseUser)
    .required('${path} is required'),
  DATABASE_POOL_SIZE: createCountSchema(10).min(4),
  SECRET_KEY: requiredSchema.min(MIN_SECRET_LENGTH),
  PUBLIC_URL: httpUrlSchema.required('${path} is required'),
  APP_LINK_PREFIX: string().default('tailspan://'),
  ROLE: string()
    .oneOf(['all', 'api', 'worker'] as const)
    .default('all'),
  HOST: string().default('127.0.0.1'),
  PORT: createCountSchema(3000).max(65535),
  TRUSTED_PROXIES: string(),
  LOG_LEVEL: string()
    .oneOf(['debug', 'info', 'warn', 'error', 'silent'] as const)
    .default('info'),

  SMTP_URL: createUrlSchema('smtps', 'smtp').required('${path} is required'),
  MAIL_FROM: requiredSchema,
  SMS_GATEWAY_URL: httpUrlSchema,
  SMS_USERNAME: createDependentSchema('SMS_GATEWAY_URL'),
  SMS_PASSWORD: createDependentSchema('SMS_GATEWAY_URL'),
  SMS_FROM: createDependentSchema('SMS_GATEWAY_URL'),
  WEATHER_URL: httpUrlSchema,
  WEATHER_API_KEY: string(),

  MEDIA_DIRECTORY: string().default('.data/media'),
  TEMPORARY_DIRECTORY: string().default('.data/temporary'),
  S3_BUCKET: createDependentSchema('S3_ENDPOINT'),
  S3_ENDPOINT: createDependentSchema('S3_BUCKET', httpUrlSchema),
  S3_REGION: string().default('us-east-1'),
  S3_ACCESS_KEY_ID: createDependentSchema('S3_BUCKET'),
  S3_SECRET_ACCESS_KEY: createDependentSchema('S3_BUCKET'),

  MEASURING_WORKER_COUNT: createCountSchema(1),
  MEASURING_THREAD_COUNT: createCountSchema(2),
  MEASUREMENT_WAIT_MS: createCountSchema(10_000).min(0).max(15_000),
});

export type Settings = InferType<typeof settingsSchema>;

export type Environment = Partial<Record<keyof Settings, string>>;

/** The injection token of Settings. */
export const SETTINGS = Symbol('SETTINGS');

const ALL_SETTING_NAMES = Object.keys(settingsSchema.fields) as Array<
  keyof Settings
>;

/** Validates the named variables; an empty one counts as unset. The error names every invalid one. */
export const readSomeSettings = <TName extends keyof Settings>(
  environment: Environment,
  names: TName[],
): Pick<Settings, TName> => {
  const values = Object.fromEntries(
    names.map(name => [name, environment[name]?.trim() || undefined]),
  );
  try {
    return settingsSchema
      .pick(names)
      .validateSync(values, {abortEarly: false}) as Pick<Settings, TName>;
  } catch (error) {
    throw ValidationError.isError(error)
      ? new Error(`Invalid settings: ${error.errors.join('; ')}`)
      : error;
  }
};

export const readSettings = (environment: Environment): Settings =>
  readSomeSettings(environment, ALL_SETTING_NAMES);
