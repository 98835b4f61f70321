import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, test as baseTest } from '@playwright/test';
import getPort from 'get-port';
import { preview as startStaticServer } from 'vite';
import { seedDatabase } from '../../dev/seed/seedDatabase.js';
import { createAdministrator } from '../../dev/stack/accounts.js';
import { startBackend } from '../../dev/stack/backend.js';
import {
  createDatabase,
  dropDatabase,
  generateTestDatabaseUrl,
} from '../../dev/stack/databases.js';
import { ADMIN_DIRECTORY, PREVIEW_DIRECTORY } from '../../dev/stack/paths.js';
import { BackOffice } from './BackOffice.js';
import { Phone } from './Phone.js';

const WORKER_FIXTURE_OPTIONS = { scope: 'worker', timeout: 600_000 };

/** The real server on a database of its own, with a signed-in `administrator`. */
async function provideBackend({ isSeeded }, runTests) {
  const databaseUrl = generateTestDatabaseUrl();
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'fitterly-e2e-'));
  await createDatabase(databaseUrl);
  let backend;
  try {
    backend = await startBackend({
      databaseUrl,
      storageDirectory,
      ports: { api: await getPort(), smtp: await getPort(), inbox: await getPort() },
      environment: {
        BACK_OFFICE_DIRECTORY: path.join(ADMIN_DIRECTORY, 'dist'),
        LOG_LEVEL: 'error',
      },
    });
    const accounts = isSeeded
      ? await seedDatabase(backend)
      : { administrator: await createAdministrator(backend) };
    await runTests({ ...backend, accounts, administrator: accounts.administrator });
  } finally {
    await backend?.stopBackend();
    await dropDatabase(databaseUrl);
    await rm(storageDirectory, { recursive: true });
  }
}

async function providePreviewUrl({ backend }, runTests) {
  const server = await startStaticServer({
    configFile: false,
    root: PREVIEW_DIRECTORY,
    logLevel: 'silent',
    preview: {
      host: '127.0.0.1',
      port: await getPort(),
      proxy: { '/api': { target: backend.apiUrl, rewrite: (url) => url.replace(/^\/api/, '') } },
    },
  });
  await runTests(server.resolvedUrls.local[0]);
  await server.close();
}

/** `openPhone(account)` starts the app on a new phone, signed in if an account is given. */
async function provideOpenPhone({ browser, backend, previewUrl }, runTest) {
  const pages = [];
  const pageErrors = [];

  await runTest(async (account) => {
    const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
    pages.push(page);
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    await page.goto(`${previewUrl}?phone`);
    const phone = new Phone(page, backend.inboxUrl);
    await phone.getButton('Send code').waitFor();
    if (account) {
      await phone.signInAs(account);
    }
    return phone;
  });

  await Promise.all(pages.map((page) => page.context().close()));
  expect(pageErrors).toEqual([]);
}

/** `openBackOffice(administrator)` signs in on a new page, unless `administrator` is null. */
async function provideOpenBackOffice({ browser, backend }, runTest) {
  const pages = [];
  const consoleErrors = [];

  function recordConsoleMessage(message) {
    // Chromium itself logs each failed request, which tests of refused input and outages provoke.
    if (
      ['error', 'warning'].includes(message.type()) &&
      !/status of 4(00|01|04|09|13)|ERR_CONNECTION_ABORTED|ERR_INTERNET_DISCONNECTED/.test(
        message.text(),
      )
    ) {
      consoleErrors.push(message.text());
    }
  }

  await runTest(async (administrator = backend.administrator) => {
    const page = await browser.newPage();
    pages.push(page);
    page.on('pageerror', (error) => consoleErrors.push(error.stack));
    page.on('console', recordConsoleMessage);
    const backOffice = new BackOffice(page, backend);
    if (administrator?.token) {
      await backOffice.openWithToken(administrator.token);
      return backOffice;
    }
    await backOffice.openPath('/login');
    if (administrator) {
      await backOffice.signInAs(administrator);
    }
    return backOffice;
  });

  await Promise.all(pages.map((page) => page.context().close()));
  expect(consoleErrors).toEqual([]);
}

// The tests of one worker share its database, so each creates records with names of its own.
export const test = baseTest.extend({
  isSeeded: [false, { scope: 'worker', option: true }],
  backend: [provideBackend, WORKER_FIXTURE_OPTIONS],
  previewUrl: [providePreviewUrl, WORKER_FIXTURE_OPTIONS],
  openPhone: provideOpenPhone,
  openBackOffice: provideOpenBackOffice,
});

export { expect };
