import { expect, it } from 'vitest';
import { createAdministrator, createCompany } from '../../factories/accounts.js';
import { createTeam } from '../../factories/memberships.js';
import { createClient, useTestServer } from '../../support/test-server.js';
import { downloadRows } from '../../support/workbooks.js';

useTestServer();

async function getAsAdministrator(path, query) {
  return createClient(await createAdministrator())
    .get(path)
    .query(query)
    .expect(200);
}

it('filters companies by status and text, and sorts them', async () => {
  await createCompany({ name: 'Vogel Nord', points: 3000 });
  await createCompany({ name: 'Vogel Süd', points: 4000 });
  await createCompany({ name: 'Vogel West', points: 10 });
  await createCompany({ name: 'Nowak Badwerk', points: 3000 });

  const { body } = await getAsAdministrator('/admin/companies', {
    q: 'vogel',
    status: 'Gold',
    sort: 'points',
    order: 'DESC',
  });

  expect(body).toMatchObject({
    totalCount: 2,
    items: [{ name: 'Vogel Süd' }, { name: 'Vogel Nord' }],
  });
});

it('lists a closed company without users', async () => {
  const { owner, companyId } = await createTeam();
  await createClient(owner).delete('/company');

  const { body } = await getAsAdministrator('/admin/companies', { isClosed: true });

  expect(body.items).toMatchObject([{ id: companyId, isClosed: true, userCount: 0 }]);
});

it('returns one company with its user count', async () => {
  const { companyId } = await createTeam();

  const { body } = await getAsAdministrator(`/admin/companies/${companyId}`);

  expect(body).toMatchObject({ name: 'Berger Haustechnik', userCount: 2, closedAt: null });
});

it('exports the filtered companies with formulas as text', async () => {
  await createCompany({ name: '=Export GmbH', points: 1000 });
  await createCompany({ name: 'Export KG' });
  const client = createClient(await createAdministrator());

  const rows = await downloadRows(client.get('/admin/companies/export?q=export&status=Silver'));

  expect(rows).toMatchObject([
    { Company: '=Export GmbH', Phone: '+49301234567', Points: 1000, Verification: 'Verified' },
  ]);
});

it("lists a company's users, removed ones included", async () => {
  const { owner, colleague, companyId } = await createTeam({ role: 'owner' });
  await createClient(owner).delete(`/company/users/${colleague.id}`);

  const { body } = await getAsAdministrator('/admin/users', { companyId, sort: 'state' });

  expect(body.items).toMatchObject([
    { id: owner.id, state: 'active', isLastOwner: true, companyName: 'Berger Haustechnik' },
    { id: colleague.id, state: 'removed', isLastOwner: false },
  ]);
});

it('finds a user by e-mail address', async () => {
  const { colleague } = await createTeam();

  const { body } = await getAsAdministrator('/admin/users', {
    q: colleague.email.toUpperCase(),
    state: 'active',
  });

  expect(body.items).toMatchObject([{ id: colleague.id }]);
});
