import { milliseconds } from 'date-fns';
import { isUnansweredQueryError, translateConnectionError } from './connection-errors.js';
import { createPool } from './pool.js';
import { QueryExecutor } from './query-executor.js';

const LONG_STATEMENT_TIMEOUT_MS = milliseconds({ minutes: 10 });
// The read timeout exceeds `statement_timeout`, so that only a silent connection reaches it.
const READ_TIMEOUT_FACTOR = 1.2;
const IDLE_TRANSACTION_TIMEOUT_FACTOR = 3;

class Transaction extends QueryExecutor {
  /** Serializes transactions that use the same `lockName`, until this one ends. */
  async acquireAdvisoryLock(lockName) {
    await this.executeStatement('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [
      lockName,
    ]);
  }

  /** Raises the timeouts until this transaction ends. Call it before any savepoint. */
  async allowLongStatements() {
    await this.executeStatement(
      `SELECT set_config('statement_timeout', $1, true),
         set_config('idle_in_transaction_session_timeout', $1, true)`,
      [LONG_STATEMENT_TIMEOUT_MS],
    );
    this.readTimeoutMs = READ_TIMEOUT_FACTOR * LONG_STATEMENT_TIMEOUT_MS;
  }

  /** Returns whether the connection can be reused. Closing it rolls the transaction back too. */
  async rollBackAfterError(error) {
    if (isUnansweredQueryError(error)) {
      return false;
    }
    try {
      await this.sendQuery('ROLLBACK');
      return true;
    } catch {
      return false;
    }
  }
}

export class Database extends QueryExecutor {
  constructor(pool, readTimeoutMs) {
    super(pool, readTimeoutMs);
    this.pool = pool;
  }

  /** `callback` must send every query to its transaction: waiting for the pool can deadlock. */
  async runInTransaction(callback) {
    const client = await this.pool.connect().catch((error) => {
      throw translateConnectionError(error);
    });
    const transaction = new Transaction(client, this.readTimeoutMs);
    let isConnectionReusable = true;
    try {
      await transaction.sendQuery('BEGIN');
      const result = await callback(transaction);
      await transaction.sendQuery('COMMIT');
      return result;
    } catch (error) {
      isConnectionReusable = await transaction.rollBackAfterError(error);
      throw error;
    } finally {
      client.release(!isConnectionReusable);
    }
  }

  /** Nest calls this after the HTTP server has finished its requests in flight. */
  async onApplicationShutdown() {
    await this.pool.end();
  }
}

export function createDatabase({ databaseUrl, databasePoolSize, databaseTimeoutMs }, logger) {
  const pool = createPool(databaseUrl, logger, {
    max: databasePoolSize,
    connectionTimeoutMillis: databaseTimeoutMs,
    statement_timeout: databaseTimeoutMs,
    // Releases the locks of a transaction whose connection went silent.
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_FACTOR * databaseTimeoutMs,
  });
  return new Database(pool, READ_TIMEOUT_FACTOR * databaseTimeoutMs);
}
