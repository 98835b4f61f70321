import { expect, it, vi } from 'vitest';
import { JobQueue } from '../../../src/infrastructure/jobs/job-queue.js';
import {
  runQueuedJobs,
  runScheduledTask,
  testServer,
  useTestServer,
} from '../../support/test-server.js';

useTestServer();

async function enqueueTask(taskName, handler) {
  const jobQueue = testServer.application.get(JobQueue);
  jobQueue.registerTask(taskName, handler);
  await jobQueue.enqueueJob(testServer.database, taskName, {});
}

it('retries a failed job in the next run when the database stores the failure slowly', async () => {
  await testServer.database.sendQuery(
    `CREATE FUNCTION delay_update() RETURNS trigger LANGUAGE plpgsql
       AS 'BEGIN PERFORM pg_sleep(0.3); RETURN NULL; END';
     CREATE TRIGGER delay_update BEFORE UPDATE OF last_error ON graphile_worker._private_jobs
       EXECUTE FUNCTION delay_update()`,
  );
  const handler = vi.fn().mockRejectedValueOnce(new Error('First attempt failed'));
  await enqueueTask('failOnce', handler);

  await runQueuedJobs();
  await runQueuedJobs();

  expect(handler).toHaveBeenCalledTimes(2);
});

it.each([
  [9, 0],
  [11, 1],
])('runs a job that was locked %i minutes ago %i more times', async (minutes, expectedCount) => {
  const handler = vi.fn();
  await enqueueTask(`lockedFor${minutes}Minutes`, handler);
  await testServer.database.executeStatement(
    `UPDATE graphile_worker._private_jobs
     SET locked_at = now() - make_interval(mins => $1), locked_by = 'killed-instance'`,
    [minutes],
  );

  await runScheduledTask('unlockAbandonedJobs');
  await runQueuedJobs();

  expect(handler).toHaveBeenCalledTimes(expectedCount);
});
