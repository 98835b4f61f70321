import { afterEach, beforeEach, expect, it } from 'vitest';
import { createLogger } from '../../../src/infrastructure/common/logger.js';
import { createDatabase } from '../../../src/infrastructure/database/database.js';
import { getDatabaseUrl } from '../../support/databases.js';
import { startDatabaseProxy } from '../../support/tcp-proxy.js';

const TIMEOUT_MS = 500;
const SLOW_STATEMENT = 'SELECT pg_sleep(0.8)';

let proxy;
let database;

beforeEach(async () => {
  const connection = await startDatabaseProxy(getDatabaseUrl('postgres'));
  proxy = connection.proxy;
  database = createDatabase(
    { databaseUrl: connection.databaseUrl, databasePoolSize: 1, databaseTimeoutMs: TIMEOUT_MS },
    createLogger('silent'),
  );
});

afterEach(async () => {
  await database.onApplicationShutdown();
  await proxy.stopServer();
});

it('replaces a connection that went silent in a transaction, and releases its locks', async () => {
  const lockName = proxy.host;
  const tryLock = () =>
    database.queryRow('SELECT pg_try_advisory_xact_lock(hashtextextended($1, 0)) AS is_free', [
      lockName,
    ]);

  const result = database.runInTransaction(async (transaction) => {
    await transaction.acquireAdvisoryLock(lockName);
    proxy.silenceConnections();
  });

  await expect(result).rejects.toMatchObject({ status: 503 });
  await expect.poll(tryLock).toEqual({ isFree: true });
});

it('completes a slow statement in a transaction that allows it', async () => {
  const rowCount = await database.runInTransaction(async (transaction) => {
    await transaction.allowLongStatements();
    return transaction.executeStatement(SLOW_STATEMENT);
  });

  expect(rowCount).toBe(1);
});

it('fails a slow statement with 503 once such a transaction has ended', async () => {
  await database.runInTransaction((transaction) => transaction.allowLongStatements());

  await expect(database.executeStatement(SLOW_STATEMENT)).rejects.toMatchObject({ status: 503 });
});
