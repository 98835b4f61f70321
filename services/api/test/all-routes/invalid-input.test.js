import { describe, expect, it } from 'vitest';
import { listOperations } from '../support/operations.js';
import { useTestServer } from '../support/test-server.js';
import { applyMutation, listMutations } from './support/mutations.js';
import { WEBSITE_API_KEY, createValidRequest, sendRequest } from './support/requests.js';
import { isAllowedBySchema } from './support/schema-check.js';

const OPERATIONS = listOperations().filter((operation) => listMutations(operation).length > 0);

useTestServer({ WEBSITE_API_KEY, LOG_LEVEL: 'error' });

function createAuthorizedRequest(operation) {
  const { audience } = operation.policy;
  return createValidRequest(operation, audience === 'user' ? 'owner' : audience);
}

/** An empty or overlong path parameter matches no route. */
function isRefusal(status, { location: [part] }) {
  return status === 400 || (part === 'path' && [404, 414].includes(status));
}

/** A result is not conclusive if an earlier write to the same records can have caused it. */
async function sendMutation(operation, validRequest, mutation) {
  const request = applyMutation(validRequest, mutation);
  const { ok, status } = await sendRequest(operation, request);
  if (!isAllowedBySchema(operation, request, mutation.location)) {
    return {
      ok,
      status,
      isCorrect: isRefusal(status, mutation),
      isConclusive: isRefusal(status, mutation),
    };
  }
  return { ok, status, isCorrect: status < 500, isConclusive: ok || status >= 500 };
}

async function listFailures(operation) {
  const failures = [];
  let request = await createAuthorizedRequest(operation);
  let hasChangedRecords = false;
  for (const mutation of listMutations(operation)) {
    let result = await sendMutation(operation, request, mutation);
    if (hasChangedRecords && !result.isConclusive) {
      request = await createAuthorizedRequest(operation);
      hasChangedRecords = false;
      result = await sendMutation(operation, request, mutation);
    }
    hasChangedRecords ||= result.ok && operation.method !== 'get';
    if (!result.isCorrect) {
      failures.push(JSON.stringify({ status: result.status, ...mutation }).slice(0, 200));
    }
  }
  return failures;
}

describe.each(OPERATIONS.map((operation) => [operation.name, operation]))(
  '%s',
  (name, operation) => {
    it('refuses the input that its schema forbids, and answers no other with 5xx', async () => {
      expect(await listFailures(operation)).toEqual([]);
    });

    if (operation.bodySchema && !operation.isMultipart) {
      it('answers a body above 1 MB with 413', async () => {
        const request = await createAuthorizedRequest(operation);
        const rawBody = ' '.repeat(1024 * 1024 + 1);

        const response = await sendRequest(operation, { ...request, rawBody });

        expect(response).toMatchObject({ status: 413, body: { code: 'PAYLOAD_TOO_LARGE' } });
      });
    }
  },
);
