import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

// Each window would spend 2 CPU seconds on rendering its omnibox popups. The switch replaces
// Playwright's own list, so the entries of that list which affect these tests follow.
const DISABLED_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'MediaRouter',
  'OptimizationHints',
  'PaintHolding',
];

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((fileName) =>
      path.join(directory, fileName),
    ),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return executablePath;
}

export default defineConfig({
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 30_000,
    locale: 'en-DE',
    timezoneId: 'Europe/Berlin',
    viewport: { width: 1440, height: 900 },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        `--disable-features=${DISABLED_FEATURES.join(',')}`,
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '**/*.spec.js' },
    { name: 'smoke', testDir: 'e2e', testMatch: '**/*.smoke.js', timeout: 900_000 },
    { name: 'bench', testDir: 'dev/bench', testMatch: '**/*.bench.js', timeout: 600_000 },
    {
      name: 'screenshots',
      testDir: 'dev/screenshots',
      testMatch: '**/*.tour.js',
      timeout: 600_000,
      use: { isSeeded: true },
    },
  ],
});
