import { execa } from 'execa';
import { PREVIEW_DIRECTORY } from './stack/paths.js';
import { EXPO_OFFLINE_VARIABLES } from './stack/processes.js';

// The end-to-end tests serve this build with a proxy from /api to their own server.
await execa('expo', ['export', '--platform', 'web', '--no-minify'], {
  cwd: PREVIEW_DIRECTORY,
  env: { ...EXPO_OFFLINE_VARIABLES, EXPO_PUBLIC_API_URL: '/api' },
  preferLocal: true,
});
