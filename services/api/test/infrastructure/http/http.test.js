import { expect, it } from 'vitest';
import { createUser } from '../../factories/accounts.js';
import { createClient, testServer, useTestServer } from '../../support/test-server.js';

useTestServer();

it('reports health with security headers', async () => {
  const response = await createClient().get('/health');

  expect(response.body).toEqual({ status: 'ok' });
  expect(response.headers['x-content-type-options']).toBe('nosniff');
});

it('returns NOT_FOUND for an unknown route', async () => {
  const response = await createClient().get('/unknown');

  expect([response.status, response.body.code]).toEqual([404, 'NOT_FOUND']);
});

it('returns VALIDATION_FAILED for malformed JSON', async () => {
  const response = await createClient().post('/auth/code').type('json').send('{"email":');

  expect([response.status, response.body.code]).toEqual([400, 'VALIDATION_FAILED']);
});

it('returns VALIDATION_FAILED for a malformed URL escape', async () => {
  const response = await createClient().get('/products/%E0%A4');

  expect([response.status, response.body.code]).toEqual([400, 'VALIDATION_FAILED']);
});

it('names the limit when a JSON body exceeds 1 MB', async () => {
  const response = await createClient()
    .post('/auth/code')
    .send({ email: 'x'.repeat(1024 * 1024) });

  expect(response.body).toEqual({
    code: 'PAYLOAD_TOO_LARGE',
    message: 'Body exceeds the limit of 1 MB',
  });
});

it('keeps the connection open after a body above the limit', async () => {
  const response = await createClient()
    .post('/auth/code')
    .set('Connection', 'keep-alive')
    .send({ email: 'x'.repeat(1024 * 1024) });

  expect(response.headers.connection).not.toBe('close');
});

it('names a field that contains a NUL character', async () => {
  const response = await createClient(await createUser()).get('/products/lookup?code=a%00b');

  expect(Object.keys(response.body.fieldErrors)).toEqual(['code']);
});

it('logs the route of a request, and neither its token nor its query', async () => {
  const user = await createUser();

  await createClient(user).get('/company/invites?limit=77&note=confidential');

  await expect.poll(() => testServer.logLines.join('')).toContain('"route":"/company/invites"');
  expect(testServer.logLines.join('')).not.toMatch(new RegExp(`confidential|${user.token}`));
});
