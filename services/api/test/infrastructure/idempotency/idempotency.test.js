import { randomUUID } from 'node:crypto';
import { expect, it, vi } from 'vitest';
import { IdempotencyService } from '../../../src/infrastructure/idempotency/idempotency.service.js';
import { testServer, useTestServer } from '../../support/test-server.js';

useTestServer();

function createKey() {
  return { key: 'key-1', actorId: randomUUID(), route: 'POST /records' };
}

function runTransaction(key, payload, callback) {
  return testServer.application
    .get(IdempotencyService)
    .runIdempotentTransaction(key, payload, callback);
}

it('returns the first result to a concurrent repeat', async () => {
  const key = createKey();
  const createRecord = vi.fn(() => ({ id: randomUUID() }));

  const results = await Promise.all([
    runTransaction(key, {}, createRecord),
    runTransaction(key, {}, createRecord),
  ]);

  expect(results[1]).toEqual(results[0]);
  expect(createRecord).toHaveBeenCalledOnce();
});

it('refuses the same key with another payload', async () => {
  const key = createKey();
  await runTransaction(key, { delta: 1 }, () => 'first');

  await expect(runTransaction(key, { delta: 2 }, () => 'second')).rejects.toMatchObject({
    code: 'IDEMPOTENCY_KEY_REUSED',
  });
});

it('keeps the key usable after a failure', async () => {
  const key = createKey();
  await expect(runTransaction(key, {}, () => Promise.reject(new Error('Failure')))).rejects.toThrow(
    'Failure',
  );

  expect(await runTransaction(key, {}, () => 'second')).toBe('second');
});

it('scopes a key to its actor', async () => {
  await runTransaction(createKey(), {}, () => 'first');

  expect(await runTransaction(createKey(), {}, () => 'second')).toBe('second');
});
