import { expect, it } from 'vitest';
import { listOperations } from '../support/operations.js';
import { useTestServer } from '../support/test-server.js';
import { createValidRequest, sendRequest } from './support/requests.js';

// The routes behind the back office's forms for a new record.
const CREATIONS = listOperations().filter(
  ({ method, path }, index, operations) =>
    method === 'post' &&
    /^\/admin\/[\w-]+$/.test(path) &&
    operations.some(({ name }) => name.startsWith(`PATCH ${path}/`)),
);

useTestServer({ LOG_LEVEL: 'error' });

it.each(CREATIONS.map((operation) => [operation.name, operation]))(
  '%s returns the first record for a repeated Idempotency-Key',
  async (name, operation) => {
    const request = await createValidRequest(operation, 'administrator');
    request.header['Idempotency-Key'] = 'attempt-1';
    const firstResponse = await sendRequest(operation, request);

    const response = await sendRequest(operation, request);

    expect(response).toMatchObject({ status: 201, body: { id: firstResponse.body.id } });
  },
);
