import { expect, it } from 'vitest';
import { FileStorage, Visibility } from '../../../src/infrastructure/files/file-storage.js';
import { JobQueue } from '../../../src/infrastructure/jobs/job-queue.js';
import { createUser } from '../../factories/accounts.js';
import { findStoredText } from '../../support/stored-text.js';
import { testServer, useTestServer } from '../../support/test-server.js';

useTestServer();

it('finds a text in a table, a queued job and a stored file, ignoring case', async () => {
  const { application, database } = testServer;
  const name = "Jörg O'Neill";
  await createUser({ name });
  await application.get(JobQueue).enqueueJob(database, 'testTask', { name });
  const fileUrl = await application
    .get(FileStorage)
    .saveBuffer(Visibility.PRIVATE, '.txt', Buffer.from(`Signed by ${name}`));

  expect(await findStoredText(name.toLowerCase())).toEqual([
    'graphile_worker._private_jobs.payload',
    'public.users.name',
    fileUrl,
  ]);
});
