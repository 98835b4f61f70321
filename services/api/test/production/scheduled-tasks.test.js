import { parseCronItem } from 'graphile-worker';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { expect, it } from 'vitest';
import { JobQueue } from '../../src/infrastructure/jobs/job-queue.js';
import { cluster, useCluster } from '../support/cluster.js';
import { testServer } from '../support/test-server.js';

const MOCK_DATE_URL = new URL('../support/mock-date.js', import.meta.url);

useCluster({ LOG_LEVEL: 'debug', NODE_OPTIONS: `--no-warnings --import=${MOCK_DATE_URL}` });

function countDailyMatches(cronItem) {
  const { match } = parseCronItem(cronItem);
  const times = Array.from({ length: minutesInDay }, (value, index) => ({
    min: index % minutesInHour,
    hour: Math.floor(index / minutesInHour),
    date: 2,
    month: 6,
    dow: 1,
  }));
  return times.filter((time) => match(time)).length;
}

function countCompletedRuns({ task }) {
  const pattern = new RegExp(`Completed task \\d+ \\(${task},`);
  return cluster.logLines.filter((line) => pattern.test(line)).length;
}

function countPerTask(countRuns) {
  const { cronItems } = testServer.application.get(JobQueue);
  return Object.fromEntries(cronItems.map((cronItem) => [cronItem.task, countRuns(cronItem)]));
}

it('runs each scheduled task of a day once on two instances', async () => {
  const expectedCounts = countPerTask(countDailyMatches);

  cluster.instances.forEach((instance) => instance.sendSignal('SIGUSR2'));

  await expect.poll(() => countPerTask(countCompletedRuns)).toEqual(expectedCounts);
  expect(expectedCounts).toMatchObject({ deleteExpiredSessions: 1, deleteExpiredSignInCodes: 24 });
});
