import { subHours } from 'date-fns';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createLogger } from '../../../src/infrastructure/common/logger.js';
import { JobQueue } from '../../../src/infrastructure/jobs/job-queue.js';
import { testServer, useTestServer } from '../../support/test-server.js';

useTestServer({ LOG_LEVEL: 'debug' });

/** Records that each task last ran before a downtime of two days. */
function recordDowntime(taskNames) {
  return testServer.database.executeStatement(
    `INSERT INTO graphile_worker._private_known_crontabs (identifier, known_since, last_execution)
     SELECT unnest($1::text[]), now() - interval '9 days', now() - interval '2 days'`,
    [taskNames],
  );
}

async function countJobs(taskName) {
  const { count } = await testServer.database.queryRow(
    'SELECT count(*) FROM graphile_worker.jobs WHERE task_identifier = $1',
    [taskName],
  );
  return count;
}

function hasCompleted(taskName) {
  const pattern = new RegExp(`Completed task \\d+ \\(${taskName},`);
  return testServer.logLines.some((line) => pattern.test(line));
}

it('runs every scheduled task whose time fell into a downtime', async () => {
  const jobQueue = testServer.application.get(JobQueue);
  const taskNames = jobQueue.cronItems.map(({ task }) => task);
  await recordDowntime(taskNames);
  onTestFinished(() => jobQueue.stopWorker());

  await jobQueue.startWorker();

  await expect.poll(() => taskNames.filter(hasCompleted)).toEqual(taskNames);
  expect(taskNames).toContain('deleteExpiredSessions');
});

it('runs a daily task once on two instances', async () => {
  const handler = vi.fn();
  const cronPattern = `0 ${subHours(new Date(), 3).getUTCHours()} * * *`;
  const jobQueues = [1, 2].map(() => new JobQueue(testServer.config, createLogger('silent')));
  jobQueues.forEach((jobQueue) => jobQueue.registerScheduledTask('runDaily', cronPattern, handler));
  await recordDowntime(['runDaily']);

  await Promise.all(jobQueues.map((jobQueue) => jobQueue.startWorker()));
  await vi.waitUntil(() => handler.mock.calls.length > 0, { timeout: 30_000 });
  await Promise.all(jobQueues.map((jobQueue) => jobQueue.beforeApplicationShutdown()));

  expect(handler).toHaveBeenCalledOnce();
  expect(await countJobs('runDaily')).toBe(0);
});
