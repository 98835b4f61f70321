import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { execa } from 'execa';
import { MOBILE_DIRECTORY } from './stack/paths.js';
import { EXPO_OFFLINE_VARIABLES } from './stack/processes.js';

const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE_PATTERN =
  /^\/?(dev|e2e|apps\/mobile\/test)\/|node_modules\/react-native-web\//;

async function checkBundle(platform) {
  const bundleDirectory = path.join(MOBILE_DIRECTORY, 'dist/_expo/static/js', platform);
  const bundleName = (await readdir(bundleDirectory)).find(
    (fileName) => fileName.endsWith('.hbc') || fileName.endsWith('.js'),
  );
  const bundlePath = path.join(bundleDirectory, bundleName);
  const { sources } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));

  if (!sources.includes('/apps/mobile/App.js')) {
    throw new Error(`The ${platform} source map does not list /apps/mobile/App.js`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  const { size } = await stat(bundlePath);
  console.log(
    `${platform}: ${sources.length} modules, ${(size / 1e6).toFixed(2)} MB, none from dev/`,
  );
}

// The Hermes compiler has no build for Linux on Arm.
const bytecodeOptions =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

await execa(
  'expo',
  [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    ...bytecodeOptions,
  ],
  {
    cwd: MOBILE_DIRECTORY,
    env: { ...EXPO_OFFLINE_VARIABLES, EXPO_PUBLIC_API_URL: 'https://api.fitterly.example' },
    preferLocal: true,
  },
);
for (const platform of PLATFORMS) {
  await checkBundle(platform);
}
