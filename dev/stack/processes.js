import { setTimeout } from 'node:timers/promises';
import { execa } from 'execa';
import { SetupError } from './SetupError.js';

const POLL_INTERVAL_MS = 200;
const STARTUP_TIMEOUT_MS = 180_000;

/** These variables disable Expo's network requests, and also hide its QR code. */
export const EXPO_OFFLINE_VARIABLES = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Expo Go on an iPhone needs a signed-in CLI, which `EXPO_OFFLINE` prevents. */
export function createExpoVariables({ isOnline, hasTerminal }) {
  return {
    ...EXPO_OFFLINE_VARIABLES,
    ...(isOnline && { EXPO_OFFLINE: '0' }),
    ...(hasTerminal && { EXPO_UNSTABLE_HEADLESS: '0' }),
  };
}

/** Starts a long-running process that ends with this one. Only its error output is shown. */
export function startProcess(command, commandArguments, options) {
  return execa(command, commandArguments, {
    preferLocal: true,
    reject: false,
    buffer: false,
    stdio: ['ignore', 'ignore', 'inherit'],
    ...options,
  });
}

export async function stopProcess(subprocess) {
  subprocess.kill();
  await subprocess;
}

/** Returns the first successful response of `url`, which `subprocess` serves. */
export async function waitForUrl(url, subprocess) {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (subprocess.exitCode === null && Date.now() < deadline) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) {
      return response;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new SetupError(`"${subprocess.spawnargs.join(' ')}" did not start serving ${url}`);
}
