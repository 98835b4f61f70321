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
import { runScheduledTask, testServer } from '../support/test-server.js';

useCluster({ LOG_LEVEL: 'debug' });
beforeEach(() => testServer.database.executeStatement('DELETE FROM graphile_worker._private_jobs'));

/** Queues a mail, and keeps its job running on an instance until the test calls `resumeJob`. */
async function startMailJob() {
  const recipient = createEmailAddress();
  const pausedMail = testServer.inbox.pauseNextMail();
  await enqueueMail(testServer.database, recipient);
  return { recipient, resumeJob: await pausedMail };
}

function stopAllInstances(signal) {
  return Promise.all(cluster.instances.map((instance) => stopInstance(instance, signal)));
}

function countLogLines(pattern) {
  return cluster.logLines.filter((line) => pattern.test(line)).length;
}

it('keeps both instances up when a job ends during a database outage', async () => {
  const { resumeJob } = await startMailJob();
  startDatabaseOutage();

  resumeJob();
  await expect.poll(() => countLogLines(/Failed task \d+ \(deliverMail/)).toBe(1);

  const responses = await Promise.all(cluster.instances.map(({ url }) => fetch(`${url}/health`)));
  expect(responses.map(({ status }) => status)).toEqual([503, 503]);
});

it('delivers the mail of a killed instance after the lock timeout', async () => {
  const { recipient } = await startMailJob();
  await stopAllInstances('SIGKILL');
  await startMissingInstances();
  await testServer.database.executeStatement(
    `UPDATE graphile_worker._private_jobs SET locked_at = locked_at - interval '11 minutes'`,
  );

  await runScheduledTask('unlockAbandonedJobs');

  await expect.poll(() => testServer.inbox.listMails(recipient)).toHaveLength(1);
});

it('finishes a running job after SIGTERM', async () => {
  const { recipient, resumeJob } = await startMailJob();
  const exitCodes = stopAllInstances('SIGTERM');
  await expect.poll(() => countLogLines(/Runner stopping/)).toBe(2);

  resumeJob();

  expect(await exitCodes).toEqual([0, 0]);
  expect(testServer.inbox.listMails(recipient)).toHaveLength(1);
});
