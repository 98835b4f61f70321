import { beforeEach, expect, it } from 'vitest';
import { createEmailAddress } from '../factories/accounts.js';
import { enqueueMail } from '../factories/mails.js';
import {
  cluster,
  startDatabaseOutage,
  startMissingInstances,
  stopInstance,
  useCluster,
} from '../support/cluster.js';
import { createClient, runScheduledTask, testServer } from '../support/test-server.js';

useCluster({
  instanceCount: 1,
  environment: { LOG_LEVEL: 'debug', DATABASE_TIMEOUT_SECONDS: '2' },
});
beforeEach(() => testServer.database.executeStatement('DELETE FROM graphile_worker._private_jobs'));

/** Queues a mail, and keeps its job running on an instance until the test calls `resumeJob`. */
async function startMailJob() {
  const recipient = createEmailAddress();
  const pausedMail = testServer.inbox.pauseNextMail();
  await enqueueMail(testServer.database, recipient);
  return { recipient, resumeJob: await pausedMail };
}

async function getHealthStatus() {
  return (await createClient().get('/health')).status;
}

function countLogLines(pattern) {
  return cluster.logLines.filter((line) => pattern.test(line)).length;
}

it('answers 503 on a silent database connection, and then recovers requests and jobs', async () => {
  const recipient = createEmailAddress();
  await getHealthStatus();
  cluster.databaseProxy.silenceConnections();

  await enqueueMail(testServer.database, recipient);

  expect(await getHealthStatus()).toBe(503);
  await expect.poll(getHealthStatus).toBe(200);
  await expect.poll(() => testServer.inbox.listMails(recipient)).toHaveLength(1);
});

it('keeps the instance up when a job ends during a database outage', async () => {
  const { resumeJob } = await startMailJob();
  startDatabaseOutage();

  resumeJob();
  await expect.poll(() => countLogLines(/Failed task \d+ \(deliverMail/)).toBe(1);

  expect(await getHealthStatus()).toBe(503);
});

it('delivers the mail of a killed instance after the lock timeout', async () => {
  const { recipient } = await startMailJob();
  await stopInstance(cluster.instances[0], 'SIGKILL');
  await startMissingInstances();
  await testServer.database.executeStatement(
    `UPDATE graphile_worker._private_jobs SET locked_at = locked_at - interval '11 minutes'`,
  );

  await runScheduledTask('unlockAbandonedJobs');

  await expect.poll(() => testServer.inbox.listMails(recipient)).toHaveLength(1);
});

it('finishes a running job after SIGTERM', async () => {
  const { recipient, resumeJob } = await startMailJob();
  const exitCode = stopInstance(cluster.instances[0], 'SIGTERM');
  await expect.poll(() => countLogLines(/Runner stopping/)).toBeGreaterThan(0);

  resumeJob();

  expect(await exitCode).toBe(0);
  expect(testServer.inbox.listMails(recipient)).toHaveLength(1);
});
