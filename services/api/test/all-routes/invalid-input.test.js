import { describe, expect, it } from 'vitest';
import { listOperations } from '../support/operations.js';
import { useTestServer } from '../support/test-server.js';
import { applyMutation, listMutations } from './support/mutations.js';
import { WEBSITE_API_KEY, createValidRequest, sendRequest } from './support/requests.js';

const OPERATIONS = listOperations().filter((operation) => listMutations(operation).length > 0);

useTestServer({ WEBSITE_API_KEY, LOG_LEVEL: 'error' });

function createAuthorizedRequest(operation) {
  const { audience } = operation.policy;
  return createValidRequest(operation, audience === 'user' ? 'owner' : audience);
}

describe.each(OPERATIONS.map((operation) => [operation.name, operation]))(
  '%s',
  (name, operation) => {
    it('answers no invalid input with 5xx', async () => {
      const failures = [];
      let request = await createAuthorizedRequest(operation);

      for (const mutation of listMutations(operation)) {
        const { ok, status } = await sendRequest(operation, applyMutation(request, mutation));
        if (status >= 500) {
          failures.push(JSON.stringify({ status, ...mutation }).slice(0, 200));
        }
        if (ok && operation.method !== 'get') {
          request = await createAuthorizedRequest(operation);
        }
      }

      expect(failures).toEqual([]);
    });

    if (operation.bodySchema && !operation.isMultipart) {
      it('answers a body above 1 MB with 413', async () => {
        const request = await createAuthorizedRequest(operation);
        // The server refuses by the header, and closes the connection before a real body is sent.
        const header = { 'Content-Length': 1024 * 1024 + 1 };

        const response = await sendRequest(operation, { ...request, header });

        expect(response).toMatchObject({ status: 413, body: { code: 'PAYLOAD_TOO_LARGE' } });
      });
    }
  },
);
