import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { createApplication } from '../../../src/application.js';
import { createLogger } from '../../../src/infrastructure/common/logger.js';
import { createUser } from '../../factories/accounts.js';
import { runWithLockedCompany, waitForBlockedQueries } from '../../support/locks.js';
import { startUnfinishedTicket } from '../../support/partial-requests.js';
import { countFiles } from '../../support/stored-files.js';
import { createClient, testServer, useTestServer } from '../../support/test-server.js';

useTestServer({ TRANSFER_IDLE_TIMEOUT_SECONDS: '0.5' });

it.each(['json', 'form'])('closes an idle %s body, and keeps no file of it', async (bodyType) => {
  const socket = await startUnfinishedTicket(await createUser(), bodyType);

  await once(socket, 'close');

  await expect.poll(() => countFiles('uploads')).toBe(0);
  expect(testServer.logLines.join()).not.toContain('Internal server error');
});

it('answers a complete request whose handler outlasts the idle timeout', async () => {
  const owner = await createUser();
  let response;

  await runWithLockedCompany(owner.companyId, async () => {
    response = Promise.resolve(createClient(owner).post('/company/invites'));
    await waitForBlockedQueries(1);
    await setTimeout(1.5 * testServer.config.transferIdleTimeoutMs);
  });

  expect((await response).status).toBe(201);
});

it('shuts down without waiting for the idle timeout of unfinished bodies', async () => {
  const application = await createApplication({
    config: { ...testServer.config, transferIdleTimeoutMs: 600_000 },
    clock: testServer.clock,
    logger: createLogger('silent'),
  });
  await application.listen(0, '127.0.0.1');
  await startUnfinishedTicket(await createUser(), 'json', application);
  await startUnfinishedTicket(await createUser(), 'form', application);
  const startTime = performance.now();

  await application.close();

  expect(performance.now() - startTime).toBeLessThan(15_000);
});
