import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { renderBarcodePage } from './seed/catalog/barcodePage.js';
import { BARCODE_PAGE_FILE_NAME } from './seed/catalog/sampleCodes.js';
import { seedDatabase } from './seed/seedDatabase.js';
import { ADMINISTRATOR_LOGIN, TEST_LOGINS } from './seed/testLogins.js';
import {
  markDevelopmentDatabaseSeeded,
  prepareDevelopmentDatabase,
} from './stack/developmentDatabase.js';
import {
  backOfficeUrl,
  previewUrl,
  runExpoForPhone,
  startBackOffice,
  startPreview,
  startWatchedBackend,
} from './stack/developmentServers.js';
import { checkPrerequisites, lanAddress, ports } from './stack/developmentSettings.js';
import { extractSignInCode } from './stack/inboxClient.js';
import { PREVIEW_DIRECTORY } from './stack/paths.js';
import { printError } from './stack/SetupError.js';

function printSummary({ apiUrl, inboxUrl }) {
  const logins = [
    ...Object.values(TEST_LOGINS),
    { ...ADMINISTRATOR_LOGIN, description: 'Back office' },
  ];
  console.log(`
Fitterly is running. Ctrl-C stops it.

  App preview   ${previewUrl}
  On a phone    exp://${lanAddress}:${ports.expo} (Expo Go on an iPhone needs: npm run dev -- --online)
  Barcodes      ${previewUrl}/${BARCODE_PAGE_FILE_NAME}
  Back office   ${backOfficeUrl}
  Mail inbox    ${inboxUrl}
  API           ${apiUrl}

Test logins; each sign-in code is printed here:

${logins.map(({ email, description }) => `  ${email.padEnd(30)}${description}`).join('\n')}
`);
}

function printSignInCode(mail) {
  const code = extractSignInCode(mail);
  if (code) {
    console.log(`Sign-in code for ${mail.to[0].address}: ${code}`);
  }
}

/** Expo serves `public/`. A static page keeps bwip-js out of the preview's bundle. */
async function writeBarcodePage() {
  const publicDirectory = path.join(PREVIEW_DIRECTORY, 'public');
  await mkdir(publicDirectory, { recursive: true });
  await writeFile(path.join(publicDirectory, BARCODE_PAGE_FILE_NAME), renderBarcodePage());
}

async function main() {
  const { values: options } = parseArgs({ options: { online: { type: 'boolean' } } });
  await checkPrerequisites();
  const needsSeed = await prepareDevelopmentDatabase();

  console.log('Starting the server…');
  const backend = await startWatchedBackend();
  if (needsSeed) {
    console.log('Loading sample data…');
    await seedDatabase(backend);
    await markDevelopmentDatabaseSeeded();
  }
  backend.smtpServer.on('new', printSignInCode);

  console.log('Building the preview…');
  await writeBarcodePage();
  await Promise.all([startPreview(backend), startBackOffice(backend)]);
  printSummary(backend);

  const { exitCode } = await runExpoForPhone({ isOnline: options.online });
  process.exit(exitCode ?? 0);
}

// Exiting ends every subprocess. MailDev's own signal handlers would keep this process alive.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => process.exit(0));
}

main().catch((error) => {
  printError(error);
  process.exit(1);
});
