import { expect, it, onTestFinished, vi } from 'vitest';
import { JobQueue, WORKER_COUNT } from '../../../src/infrastructure/jobs/job-queue.js';
import {
  runQueuedJobs,
  runScheduledTask,
  testServer,
  useTestServer,
} from '../../support/test-server.js';

useTestServer();

async function enqueueTask(taskName, handler, options) {
  const jobQueue = testServer.application.get(JobQueue);
  jobQueue.registerTask(taskName, handler);
  await jobQueue.enqueueJob(testServer.database, taskName, {}, options);
}

it('runs a job while slow jobs occupy all of their workers', async () => {
  const jobQueue = testServer.application.get(JobQueue);
  let endSlowJobs;
  const slowResult = new Promise((resolve) => {
    endSlowJobs = resolve;
  });
  const slowHandler = vi.fn(() => slowResult);
  const handler = vi.fn();
  jobQueue.registerSlowTask('waitForHost', slowHandler);
  jobQueue.registerTask('runAtOnce', handler);
  await jobQueue.enqueueJobs(testServer.database, 'waitForHost', Array(10).fill({ payload: {} }));
  await jobQueue.startWorker();
  onTestFinished(() => Promise.all([jobQueue.stopWorker(), endSlowJobs()]));
  await expect.poll(() => slowHandler).toHaveBeenCalledTimes(WORKER_COUNT);

  await jobQueue.enqueueJob(testServer.database, 'runAtOnce', {});

  await expect.poll(() => handler).toHaveBeenCalledOnce();
});

it('tells the handler which attempt is the last', async () => {
  const handler = vi.fn().mockRejectedValue(new Error('Attempt failed'));
  await enqueueTask('failAlways', handler, { maxAttempts: 2 });

  await runQueuedJobs();
  await runQueuedJobs();

  expect(handler.mock.calls.map(([, attempt]) => attempt.isLastAttempt)).toEqual([false, true]);
});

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
