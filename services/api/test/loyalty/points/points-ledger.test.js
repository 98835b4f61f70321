import { expect, it } from 'vitest';
import { createCompany } from '../../factories/accounts.js';
import { addPoints } from '../../factories/points-ledger.js';
import { useTestServer } from '../../support/test-server.js';

useTestServer();

it.each([
  [999, 'Bronze'],
  [1000, 'Silver'],
  [2999, 'Silver'],
  [3000, 'Gold'],
])('gives a balance of %i the status %s', async (delta, expectedStatus) => {
  const company = await createCompany();

  expect(await addPoints(company.id, delta)).toEqual({
    companyPoints: delta,
    status: expectedStatus,
    previousStatus: 'Bronze',
  });
});

it('keeps the status when the balance falls', async () => {
  const company = await createCompany({ points: 3000 });

  expect(await addPoints(company.id, -2500)).toMatchObject({ companyPoints: 500, status: 'Gold' });
});

it('refuses a delta that exceeds the balance', async () => {
  const company = await createCompany({ points: 10 });

  await expect(addPoints(company.id, -11)).rejects.toMatchObject({ code: 'INSUFFICIENT_POINTS' });
});
