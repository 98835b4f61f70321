import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { execa } from 'execa';
import getPort from 'get-port';
import { TEST_LOGINS } from '../dev/seed/testLogins.js';
import { dropDatabase, generateTestDatabaseUrl } from '../dev/stack/databases.js';
import { PORT_VARIABLE_NAMES } from '../dev/stack/developmentSettings.js';
import { createExpoVariables } from '../dev/stack/processes.js';

async function createEnvironment() {
  const environment = { DATABASE_URL: generateTestDatabaseUrl(), LAN_ADDRESS: '127.0.0.1' };
  for (const variableName of PORT_VARIABLE_NAMES) {
    environment[variableName] = String(await getPort());
  }
  return environment;
}

function waitForOutput(subprocess, expectedText) {
  let output = '';
  return new Promise((resolve, reject) => {
    subprocess.all.on('data', (chunk) => {
      output += chunk;
      if (output.includes(expectedText)) {
        resolve();
      }
    });
    subprocess.then(() =>
      reject(new Error(`Exited before printing "${expectedText}":\n${output}`)),
    );
  });
}

test('npm run dev serves the app with a working test login', async ({ page }) => {
  const env = {
    ...(await createEnvironment()),
    DEV_STORAGE_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'fitterly-smoke-')),
  };
  const subprocess = execa('npm', ['run', 'dev'], {
    env,
    all: true,
    detached: true,
    reject: false,
  });
  try {
    await waitForOutput(subprocess, 'Fitterly is running');
    await page.goto(`http://localhost:${env.PREVIEW_PORT}`);
    const phoneFrame = page.frameLocator('iframe');
    await phoneFrame.getByRole('button', { name: 'Send code' }).waitFor();

    await page.getByRole('button', { name: TEST_LOGINS.silverOwner.description }).click();

    await expect(phoneFrame.getByRole('tab', { name: 'Home' })).toBeVisible();
  } finally {
    if (subprocess.exitCode === null) {
      // A terminal sends Ctrl-C to the whole process group.
      process.kill(-subprocess.pid, 'SIGINT');
    }
    await subprocess;
    await dropDatabase(env.DATABASE_URL);
    await rm(env.DEV_STORAGE_DIRECTORY, { recursive: true, force: true });
  }
});

test('npm run dev names PostgreSQL when it is unreachable', async () => {
  const env = {
    ...(await createEnvironment()),
    DATABASE_URL: `postgres://127.0.0.1:${await getPort()}/fitterly`,
  };

  const { stderr } = await execa('npm', ['run', 'dev'], { env, reject: false });

  expect(stderr).toContain('Cannot connect to PostgreSQL');
});

test('Expo stays offline unless the developer chooses online mode', () => {
  expect(createExpoVariables({ hasTerminal: true }).EXPO_OFFLINE).toBe('1');
  expect(createExpoVariables({ hasTerminal: true, isOnline: true }).EXPO_OFFLINE).toBe('0');
});
