import { execa } from 'execa';
import { MailDev } from 'maildev';
import { MANUFACTURER_NAME } from '../seed/testLogins.js';
import { createApiClient } from './apiClient.js';
import { queryDatabase } from './databases.js';
import { fetchMails } from './inboxClient.js';
import { API_DIRECTORY } from './paths.js';
import { startProcess, stopProcess, waitForUrl } from './processes.js';

export const WEBSITE_API_KEY = 'development-website-key';

/** Migrates the database, then starts a mail inbox and the server's build in `dist/`. */
export async function startBackend({
  databaseUrl,
  storageDirectory,
  ports,
  environment,
  nodeOptions = [],
}) {
  const env = {
    DATABASE_URL: databaseUrl,
    SMTP_URL: `smtp://127.0.0.1:${ports.smtp}`,
    MAIL_FROM: 'Fitterly <service@aquellia.example>',
    STORAGE_DIRECTORY: storageDirectory,
    SIGNING_SECRET: 'development-only-signing-secret-0123',
    MANUFACTURER_NAME,
    WEBSITE_API_KEY,
    HOST: '127.0.0.1',
    PORT: String(ports.api),
    LOG_LEVEL: 'warn',
    ...environment,
  };

  function runServerCommand(commandName, commandArguments = []) {
    return execa('node', [`dist/cli/${commandName}.js`, ...commandArguments], {
      cwd: API_DIRECTORY,
      env,
    });
  }

  await runServerCommand('migrate');

  const mailDev = new MailDev({
    smtp: ports.smtp,
    web: ports.inbox,
    ip: '127.0.0.1',
    webIp: '127.0.0.1',
    hideExtensions: ['STARTTLS'],
    silent: true,
  });
  const { smtp: smtpServer } = await mailDev.start();

  const apiUrl = `http://127.0.0.1:${ports.api}`;
  const inboxUrl = `http://127.0.0.1:${ports.inbox}`;
  const server = startProcess('node', [...nodeOptions, 'dist/main.js'], {
    cwd: API_DIRECTORY,
    env,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  await waitForUrl(`${apiUrl}/health`, server);

  return {
    apiUrl,
    inboxUrl,
    smtpServer,
    api: createApiClient(apiUrl),
    runServerCommand,
    listMails: (recipient) => fetchMails(inboxUrl, recipient),
    queryRows: (sql, values) => queryDatabase(databaseUrl, sql, values),
    async stopBackend() {
      await stopProcess(server);
      await mailDev.stop();
    },
  };
}
