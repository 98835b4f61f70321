import { createInterface } from 'node:readline';
import { startBackend } from './backend.js';
import { DEVELOPMENT_DATABASE_URL } from './databases.js';
import { lanAddress, ports, storageDirectory } from './developmentSettings.js';
import { ADMIN_DIRECTORY, API_DIRECTORY, MOBILE_DIRECTORY, PREVIEW_DIRECTORY } from './paths.js';
import {
  createExpoVariables,
  EXPO_OFFLINE_VARIABLES,
  startProcess,
  waitForUrl,
} from './processes.js';
import { SetupError } from './SetupError.js';

export const previewUrl = `http://localhost:${ports.preview}`;
export const backOfficeUrl = `http://127.0.0.1:${ports.backOffice}/back-office/`;

/** Resolves after the first compilation. */
function startServerCompiler() {
  const compilerArguments = [
    'src',
    '--out-dir',
    'dist',
    '--strip-leading-paths',
    '--copy-files',
    '--watch',
  ];
  const compiler = startProcess('swc', compilerArguments, {
    cwd: API_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  return new Promise((resolve, reject) => {
    createInterface(compiler.stdout).on('line', (line) => line.includes('Watching') && resolve());
    compiler.then(() => reject(new SetupError('The server did not compile')));
  });
}

/** The server restarts when its source changes. */
export async function startWatchedBackend() {
  await startServerCompiler();
  return startBackend({
    databaseUrl: DEVELOPMENT_DATABASE_URL,
    storageDirectory,
    ports,
    environment: {
      HOST: lanAddress === '127.0.0.1' ? lanAddress : '0.0.0.0',
      CORS_ORIGINS: `${previewUrl},http://127.0.0.1:${ports.preview}`,
    },
    nodeOptions: ['--watch', '--watch-preserve-output', '--enable-source-maps'],
  });
}

export async function startBackOffice({ apiUrl }) {
  const viteArguments = ['--host', '127.0.0.1', '--port', String(ports.backOffice), '--strictPort'];
  await waitForUrl(
    backOfficeUrl,
    startProcess('vite', viteArguments, {
      cwd: ADMIN_DIRECTORY,
      env: { API_URL: apiUrl },
      stdio: ['pipe', 'ignore', 'inherit'],
    }),
  );
}

/** Resolves once the preview's bundle is built. */
export async function startPreview({ apiUrl, inboxUrl }) {
  const expo = startProcess('expo', ['start', '--localhost', '--port', String(ports.preview)], {
    cwd: PREVIEW_DIRECTORY,
    env: {
      ...EXPO_OFFLINE_VARIABLES,
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_PUBLIC_INBOX_URL: inboxUrl,
    },
  });
  const page = await waitForUrl(`${previewUrl}/?platform=web`, expo);
  const [, bundlePath] = /<script src="([^"]+)"/.exec(await page.text());
  const bundle = await fetch(new URL(bundlePath, previewUrl));
  const bundleText = await bundle.text();
  if (!bundle.ok) {
    throw new SetupError(`The preview did not build: ${bundleText}`);
  }
}

/** Expo inherits a TTY, if there is one, to show its QR code. Resolves when Expo exits. */
export function runExpoForPhone({ isOnline }) {
  const hasTerminal = Boolean(process.stdin.isTTY && process.stdout.isTTY);
  return startProcess('expo', ['start', '--port', String(ports.expo)], {
    cwd: MOBILE_DIRECTORY,
    env: {
      ...createExpoVariables({ isOnline, hasTerminal }),
      EXPO_PUBLIC_API_URL: `http://${lanAddress}:${ports.api}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
    },
    stdio: [hasTerminal ? 'inherit' : 'ignore', 'inherit', 'inherit'],
  });
}
