import { expect, it } from 'vitest';
import { loadConfig } from '../../../src/infrastructure/config/config.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/fitterly',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'service@manufacturer.example',
  STORAGE_DIRECTORY: 'storage',
  SIGNING_SECRET: 'x'.repeat(32),
  MANUFACTURER_NAME: 'Manufacturer',
};

it('listens on loopback, without CORS and website intake, by default', () => {
  expect(loadConfig(REQUIRED_VARIABLES)).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    corsOrigins: [],
    trustedProxies: ['loopback'],
    websiteApiKey: undefined,
  });
});

it.each(Object.keys(REQUIRED_VARIABLES))('names %s when it is empty', (name) => {
  expect(() => loadConfig({ ...REQUIRED_VARIABLES, [name]: '' })).toThrow(`${name}: is required`);
});

it.each([
  ['SIGNING_SECRET', 'short'],
  ['PORT', 'http'],
  ['PROGRAM_TIME_ZONE', 'Europe/Atlantis'],
  ['TRUSTED_PROXIES', 'everyone'],
])('names %s when it is %j', (name, value) => {
  expect(() => loadConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(name);
});
