import { translateConnectionError } from './connection-errors.js';
import { QueryExecutor } from './query-executor.js';

class Transaction extends QueryExecutor {
  /** Serializes transactions that use the same `lockName`, until this one ends. */
  async acquireAdvisoryLock(lockName) {
    await this.executeStatement('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [
      lockName,
    ]);
  }
}

export class Database extends QueryExecutor {
  constructor(pool) {
    super(pool);
    this.pool = pool;
  }

  /** `callback` must send every query to its transaction: waiting for the pool can deadlock. */
  async runInTransaction(callback) {
    const client = await this.pool.connect().catch((error) => {
      throw translateConnectionError(error);
    });
    const transaction = new Transaction(client);
    let isConnectionBroken = false;
    try {
      await transaction.sendQuery('BEGIN');
      const result = await callback(transaction);
      await transaction.sendQuery('COMMIT');
      return result;
    } catch (error) {
      await transaction.sendQuery('ROLLBACK').catch(() => {
        isConnectionBroken = true;
      });
      throw error;
    } finally {
      client.release(isConnectionBroken);
    }
  }

  /** Nest calls this after the HTTP server has finished its requests in flight. */
  async onApplicationShutdown() {
    await this.pool.end();
  }
}
