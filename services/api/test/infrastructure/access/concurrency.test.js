import { setTimeout } from 'node:timers/promises';
import { describe, expect, it, vi } from 'vitest';
import { MAX_WAITING_COUNT } from '../../../src/infrastructure/http/request-queues.js';
import { createEmailAddress, createUser } from '../../factories/accounts.js';
import { buildScan } from '../../factories/scans.js';
import { postTicket } from '../../factories/tickets.js';
import { runWithLockedCompany } from '../../support/locks.js';
import { startUnfinishedTicket } from '../../support/partial-requests.js';
import { countFiles } from '../../support/stored-files.js';
import {
  countStatuses,
  createClient,
  sendConcurrentRequests,
  testServer,
  useTestServer,
} from '../../support/test-server.js';

const WAIT_OPTIONS = { timeout: 30_000 };

useTestServer({ LOG_LEVEL: 'error' });

function postScan(user) {
  return createClient(user)
    .post('/scans')
    .send({ items: [buildScan('AB123456')] });
}

/** Sends `request`, and closes `socket` a moment later. Returns the status before and after. */
async function getStatusesAroundClose(request, socket) {
  const status = request.then((response) => response.status);
  const earlyStatus = await Promise.race([status, setTimeout(300, 'waiting')]);
  socket.destroy();
  return [earlyStatus, await status];
}

describe('concurrent scans of one user', () => {
  it('all succeed when they are 100', async () => {
    const user = await createUser();

    const responses = await sendConcurrentRequests(100, () => postScan(user));

    expect(countStatuses(responses)).toEqual({ 200: 100 });
  });

  it('get 429 beyond the queue, while another user is served', async () => {
    const [user, otherUser] = [await createUser(), await createUser()];
    let requests;

    const [refusal, otherResponse] = await runWithLockedCompany(user.companyId, async () => {
      requests = Array.from({ length: MAX_WAITING_COUNT + 10 }, () => postScan(user));
      return [await Promise.race(requests), await postScan(otherUser)];
    });

    expect(refusal).toMatchObject({ status: 429, headers: { 'retry-after': '1' } });
    expect(otherResponse.status).toBe(200);
    expect(Object.keys(countStatuses(await Promise.all(requests)))).toEqual(['200', '429']);
  });
});

it('serves users while the sign-in requests of one address are blocked', async () => {
  const user = await createUser();
  let signIns;

  const response = await testServer.database.runInTransaction(async (transaction) => {
    await transaction.sendQuery('LOCK TABLE sign_in_codes');
    signIns = sendConcurrentRequests(15, () =>
      createClient().post('/auth/verify').send({ email: createEmailAddress(), code: '000000' }),
    );
    await setTimeout(300);
    return createClient(user).get('/me');
  });

  expect(response.status).toBe(200);
  expect(countStatuses(await signIns)).toEqual({ 400: 15 });
});

describe('an unfinished upload', () => {
  async function startUpload(user) {
    await vi.waitUntil(async () => (await countFiles('uploads')) === 0, WAIT_OPTIONS);
    const socket = await startUnfinishedTicket(user, 'form');
    await vi.waitUntil(() => countFiles('uploads'), WAIT_OPTIONS);
    return socket;
  }

  it("keeps its user's next upload waiting", async () => {
    const user = await createUser();
    const socket = await startUpload(user);

    expect(await getStatusesAroundClose(postTicket(user), socket)).toEqual(['waiting', 201]);
  });

  it("does not delay another user's upload", async () => {
    await startUpload(await createUser());

    expect((await postTicket(await createUser())).status).toBe(201);
  });
});

it('buffers no more than 8 large JSON bodies of one address', async () => {
  const user = await createUser();
  const sockets = [];
  while (sockets.length < 8) {
    sockets.push(await startUnfinishedTicket(user, 'json'));
  }
  const request = createClient(user)
    .post('/scans')
    .send({ items: [], padding: 'x'.repeat(100_000) });

  expect(await getStatusesAroundClose(request, sockets[0])).toEqual(['waiting', 200]);
});
