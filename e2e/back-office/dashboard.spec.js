import { randomUUID } from 'node:crypto';
import { registerOwner } from '../../dev/stack/accounts.js';
import { expect, test } from '../support/fixtures.js';

test('the dashboard lists a code that installers could not find', async ({
  backend,
  openBackOffice,
}) => {
  const owner = await registerOwner(backend);
  const items = Array.from({ length: 20 }, () => ({
    id: randomUUID(),
    code: 'MISSING4711',
    at: new Date().toISOString(),
  }));
  await owner.api.post('/scans', { items });

  const backOffice = await openBackOffice();

  await expect(backOffice.getRow('MISSING4711')).toContainText('20');
});

test('a tile opens the list that it counts', async ({ backend, openBackOffice }) => {
  await backend.administrator.api.post('/admin/customer-requests', {
    country: 'AT',
    postcode: '9900',
    description: 'The shower thermostat no longer gets warm.',
    consumerContact: { name: 'Resi Unterweger', email: 'resi@consumer.example' },
  });
  const backOffice = await openBackOffice();

  await backOffice.getLink(/^[1-9]\d* Unserved customer requests/).click();

  await expect(backOffice.getRow('Resi Unterweger')).toBeVisible();
});

test('the audit log shows who changed what', async ({ backend, openBackOffice }) => {
  const { api } = backend.administrator;
  const reward = await api.post('/admin/rewards', {
    title: 'Audited pliers',
    costPoints: 100,
    minStatus: 'Bronze',
    publishedAt: null,
  });
  await api.patch(`/admin/rewards/${reward.id}`, { costPoints: 250 });
  const backOffice = await openBackOffice();

  await backOffice.openMenuItem('Audit log');

  await expect(backOffice.getRow('Audited pliers').first()).toContainText(
    `${backend.administrator.name}Update rewardAudited pliersCost points: 100 → 250`,
  );
});
