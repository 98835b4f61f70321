import { Injectable } from '@nestjs/common';

@Injectable()
export class IdempotencyRepository {
  /** Returns false if the key exists. Waits for a concurrent transaction that inserted it. */
  async insertKey(transaction, { actorId, key }, requestHash, createdAt) {
    const rowCount = await transaction.executeStatement(
      `INSERT INTO idempotency_keys (actor_id, key, request_hash, created_at)
       VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING`,
      [actorId, key, requestHash, createdAt],
    );
    return rowCount === 1;
  }

  findKey(transaction, { actorId, key }) {
    return transaction.queryRow(
      'SELECT request_hash, result FROM idempotency_keys WHERE actor_id = $1 AND key = $2',
      [actorId, key],
    );
  }

  updateResult(transaction, { actorId, key }, result) {
    return transaction.executeStatement(
      'UPDATE idempotency_keys SET result = $3 WHERE actor_id = $1 AND key = $2',
      [actorId, key, JSON.stringify(result)],
    );
  }

  deleteActorKeys(executor, actorId) {
    return executor.executeStatement('DELETE FROM idempotency_keys WHERE actor_id = $1', [actorId]);
  }

  deleteKeysBefore(executor, cutoffTime) {
    return executor.executeStatement('DELETE FROM idempotency_keys WHERE created_at < $1', [
      cutoffTime,
    ]);
  }
}
