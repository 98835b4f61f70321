import path from 'node:path';
import { secondsToMilliseconds } from 'date-fns';
import { secondsInHour } from 'date-fns/constants';
import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

/** Injection token of the object that `loadConfig` returns. */
export const CONFIG = Symbol('CONFIG');

export class ConfigError extends Error {}

function splitList(text) {
  return text
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean);
}

function isTimeZone(timeZone) {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const directorySchema = z.string().transform((directory) => path.resolve(directory));
const secondsSchema = z.coerce.number().min(0.1).max(secondsInHour);
const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'must list IP addresses, CIDR ranges, loopback, linklocal or uniquelocal',
);

const originSchema = z
  .url({ abort: true })
  .regex(/^https?:\/\/[^/?#@*]+\/?$/i, 'must list origins such as https://cdn.example.com')
  .transform((url) => new URL(url).origin);

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  DATABASE_TIMEOUT_SECONDS: secondsSchema.default(10),
  SMTP_URL: z.string().regex(/^smtps?:\/\/./, 'must start with smtp:// or smtps://'),
  MAIL_FROM: z.string().includes('@'),
  STORAGE_DIRECTORY: directorySchema,
  SIGNING_SECRET: z.string().min(MIN_SECRET_LENGTH),
  MANUFACTURER_NAME: z.string(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  TRANSFER_IDLE_TIMEOUT_SECONDS: secondsSchema.default(30),
  PROGRAM_TIME_ZONE: z
    .string()
    .refine(isTimeZone, 'must be an IANA time zone')
    .default('Europe/Berlin'),
  TRUSTED_PROXIES: z.string().transform(splitList).pipe(z.array(proxySchema)).default(['loopback']),
  CORS_ORIGINS: z.string().transform(splitList).pipe(z.array(z.url())).default([]),
  IMPORT_FILE_ORIGINS: z.string().transform(splitList).pipe(z.array(originSchema)).default([]),
  BACK_OFFICE_DIRECTORY: directorySchema.optional(),
  WEBSITE_API_KEY: z.string().min(16).optional(),
  LOG_LEVEL: z.enum(['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace']).default('info'),
});

function parseEnvironment(schema, environment) {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries), {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (!result.success) {
    const lines = result.error.issues.map((issue) => `  ${issue.path[0]}: ${issue.message}`);
    throw new ConfigError(['Invalid configuration:', ...lines].join('\n'));
  }
  return result.data;
}

export function loadDatabaseUrl(environment) {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

export function loadConfig(environment) {
  const values = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: values.DATABASE_URL,
    databasePoolSize: values.DATABASE_POOL_SIZE,
    databaseTimeoutMs: secondsToMilliseconds(values.DATABASE_TIMEOUT_SECONDS),
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    storageDirectory: values.STORAGE_DIRECTORY,
    signingSecret: values.SIGNING_SECRET,
    manufacturerName: values.MANUFACTURER_NAME,
    host: values.HOST,
    port: values.PORT,
    transferIdleTimeoutMs: secondsToMilliseconds(values.TRANSFER_IDLE_TIMEOUT_SECONDS),
    programTimeZone: values.PROGRAM_TIME_ZONE,
    trustedProxies: values.TRUSTED_PROXIES,
    corsOrigins: values.CORS_ORIGINS,
    importFileOrigins: values.IMPORT_FILE_ORIGINS,
    backOfficeDirectory: values.BACK_OFFICE_DIRECTORY,
    websiteApiKey: values.WEBSITE_API_KEY,
    logLevel: values.LOG_LEVEL,
  };
}
