import { expect, it } from 'vitest';
import { createAdministrator, createCompany, createUser } from '../../factories/accounts.js';
import { addPoints } from '../../factories/points-ledger.js';
import { createClient, testServer, useTestServer } from '../../support/test-server.js';

useTestServer();

it("lists who earned what and for what, newest first, without another company's entries", async () => {
  const employee = await createUser({ role: 'employee', name: 'Tim Roth' });
  await addPoints((await createCompany()).id, 5);
  await addPoints(employee.companyId, 50, { description: 'Welcome bonus' });
  testServer.clock.advanceTime({ minutes: 1 });
  await addPoints(employee.companyId, 20, {
    userId: employee.id,
    source: 'quiz',
    description: 'Thermostats',
  });

  const response = await createClient(employee).get('/points-entries');

  expect(response.body.items).toMatchObject([
    { source: 'quiz', delta: 20, description: 'Thermostats', userName: 'Tim Roth' },
    { source: 'adjustment', delta: 50, description: 'Welcome bonus', userName: null },
  ]);
});

it('pages through entries that share a timestamp', async () => {
  testServer.clock.setTime('2027-03-01T10:00:00Z');
  const owner = await createUser();
  await Promise.all([1, 2, 3].map((delta) => addPoints(owner.companyId, delta)));

  const { body: firstPage } = await createClient(owner).get('/points-entries?limit=2');
  const { body: secondPage } = await createClient(owner)
    .get('/points-entries')
    .query({ limit: 2, cursor: firstPage.nextCursor });

  const deltas = [...firstPage.items, ...secondPage.items].map((entry) => entry.delta);
  expect(deltas.sort()).toEqual([1, 2, 3]);
  expect(secondPage.nextCursor).toBeNull();
});

it("shows an administrator a company's entry after its user was erased", async () => {
  const user = await createUser();
  await addPoints(user.companyId, 20, { userId: user.id, source: 'quiz' });
  await testServer.database.executeStatement('DELETE FROM users WHERE id = $1', [user.id]);

  const response = await createClient(await createAdministrator())
    .get('/admin/points-entries')
    .query({ companyId: user.companyId });

  expect(response.body).toMatchObject({ totalCount: 1, items: [{ delta: 20, userName: null }] });
});
