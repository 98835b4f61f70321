import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import supertest from 'supertest';
import { afterAll, afterEach, beforeAll, inject } from 'vitest';
import { createApplication } from '../../src/application.js';
import { DomainEvents } from '../../src/infrastructure/common/domain-events.js';
import { createLogger } from '../../src/infrastructure/common/logger.js';
import { loadConfig } from '../../src/infrastructure/config/config.js';
import { Database } from '../../src/infrastructure/database/database.js';
import { JobQueue } from '../../src/infrastructure/jobs/job-queue.js';
import { cloneDatabase, dropDatabase, getDatabaseUrl } from './databases.js';
import { SmtpInbox } from './smtp-inbox.js';
import { TestClock } from './test-clock.js';

/** The current test file's `{application, url, config, clock, database, inbox, logLines}`. */
export const testServer = {};

function recordLogLine(line) {
  testServer.logLines.push(line);
  if (line.includes('Internal server error')) {
    process.stderr.write(`${JSON.parse(line).err.stack}\n`);
  }
}

function cloneTemplateDatabase() {
  return cloneDatabase(inject('templateName'));
}

async function startTestServer(overrides, createTestDatabase) {
  const inbox = new SmtpInbox();
  await inbox.startServer();
  const databaseName = await createTestDatabase();
  const environment = {
    DATABASE_URL: getDatabaseUrl(databaseName),
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Fitterly <service@manufacturer.example>',
    STORAGE_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'fitterly-test-')),
    SIGNING_SECRET: 'test-signing-secret-of-32-characters',
    MANUFACTURER_NAME: 'Test Manufacturer',
    ...overrides,
  };
  const config = loadConfig(environment);
  const clock = new TestClock(config.programTimeZone);
  Object.assign(testServer, { environment, config, clock, databaseName, inbox, logLines: [] });

  const logger = createLogger(config.logLevel, { write: recordLogLine });
  const application = await createApplication({ config, clock, logger });
  await application.listen(0, '127.0.0.1');
  Object.assign(testServer, {
    application,
    url: await application.getUrl(),
    database: application.get(Database),
  });
}

async function stopTestServer() {
  await testServer.application?.close();
  await testServer.inbox.stopServer();
  // The next file need not wait for the drop's checkpoint. The global teardown drops what remains.
  dropDatabase(testServer.databaseName).catch(() => {});
  await rm(testServer.config.storageDirectory, { recursive: true });
}

/** Runs a server with its own database, SMTP inbox and storage for the calling test file. */
export function useTestServer(environment = {}, createTestDatabase = cloneTemplateDatabase) {
  beforeAll(() => startTestServer(environment, createTestDatabase));
  afterEach(() => {
    testServer.clock.resetTime();
    testServer.inbox.clearFaults();
  });
  afterAll(stopTestServer);
}

/** Returns a supertest agent that sends the token of `account`, or no token without one. */
export function createClient(account) {
  const agent = supertest.agent(testServer.url);
  return account ? agent.auth(account.token, { type: 'bearer' }) : agent;
}

/** Runs every queued job now, those waiting for a retry included. No worker runs otherwise. */
export async function runQueuedJobs() {
  await testServer.database.executeStatement(
    `SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
     FROM graphile_worker.jobs`,
  );
  await testServer.application.get(JobQueue).runDueJobs();
}

export async function runScheduledTask(taskName) {
  await testServer.application.get(JobQueue).taskList[taskName]({});
}

export function publishDomainEvent(eventName, payload) {
  return testServer.database.runInTransaction((transaction) =>
    testServer.application.get(DomainEvents).publishEvent(transaction, eventName, payload),
  );
}

/** Calls `sendRequest(index)` `count` times at once, and returns the responses. */
export function sendConcurrentRequests(count, sendRequest) {
  return Promise.all(Array.from({ length: count }, (value, index) => sendRequest(index)));
}

/** Returns the number of responses per status, such as `{201: 1, 409: 29}`. */
export function countStatuses(responses) {
  const counts = {};
  for (const { status } of responses) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}
