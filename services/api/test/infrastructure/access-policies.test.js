import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createAdministrator, createUser } from '../factories/accounts.js';
import { listOperations } from '../support/operations.js';
import { createClient, useTestServer } from '../support/test-server.js';

const WEBSITE_API_KEY = 'website-key-for-tests';

useTestServer({ WEBSITE_API_KEY });

/** Calls each operation as `account`, and returns those that do not answer `expectedCode`. */
async function listUnexpectedAnswers(operations, account, expectedCode) {
  const unexpectedAnswers = [];
  for (const { method, path } of operations) {
    const response = await createClient(account)[method](path.replace(/\{\w+\}/g, randomUUID()));
    if (response.body.code !== expectedCode) {
      unexpectedAnswers.push(`${method} ${path}: ${response.status}`);
    }
  }
  return unexpectedAnswers;
}

describe('declared policies', () => {
  it('exist for every route', () => {
    expect(listOperations().filter(({ policy }) => !policy)).toEqual([]);
  });

  it('require an administrator under /admin, except for sign-in', () => {
    const openPaths = listOperations()
      .filter(
        ({ path, policy }) => path.startsWith('/admin') && policy.audience !== 'administrator',
      )
      .map(({ path }) => path);

    expect(openPaths).toEqual(['/admin/auth/code', '/admin/auth/verify']);
  });
});

describe('the guard', () => {
  it.each([
    ['anonymous', () => null],
    ['user', createUser],
    ['administrator', createAdministrator],
    ['website', () => ({ token: WEBSITE_API_KEY })],
  ])(
    'refuses audience %s on the routes of every other audience',
    async (audience, createAccount) => {
      const operations = listOperations().filter(
        ({ policy }) => ![audience, 'anonymous'].includes(policy.audience),
      );

      expect(
        await listUnexpectedAnswers(operations, await createAccount(), 'UNAUTHENTICATED'),
      ).toEqual([]);
    },
  );

  it("returns OWNER_ONLY to an employee on every owner's route", async () => {
    const operations = listOperations().filter(
      ({ policy }) => policy.audience === 'user' && !policy.roles.includes('employee'),
    );

    expect(
      await listUnexpectedAnswers(operations, await createUser({ role: 'employee' }), 'OWNER_ONLY'),
    ).toEqual([]);
  });
});
