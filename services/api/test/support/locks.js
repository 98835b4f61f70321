import { expect } from 'vitest';
import { testServer } from './test-server.js';

async function countBlockedQueries() {
  const { count } = await testServer.database.queryRow(
    `SELECT count(*) FROM pg_stat_activity
     WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return count;
}

export async function waitForBlockedQueries(expectedCount) {
  await expect.poll(countBlockedQueries).toBe(expectedCount);
}

/** Keeps every write to the company waiting until `callback` has ended. */
export function runWithLockedCompany(companyId, callback) {
  return testServer.database.runInTransaction(async (transaction) => {
    await transaction.executeStatement('SELECT FROM companies WHERE id = $1 FOR UPDATE', [
      companyId,
    ]);
    return callback();
  });
}
