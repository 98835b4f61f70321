import { readFile } from 'node:fs/promises';
import { registerOwner } from '../../dev/stack/accounts.js';
import { readWorkbookRows } from '../../services/api/test/support/workbooks.js';
import { expect, test } from '../support/fixtures.js';

test('the export holds the companies of the chosen status', async ({ backend, openBackOffice }) => {
  await registerOwner(backend, { company: { name: 'Kessler Bäder' } });
  const { companyId } = await registerOwner(backend, { company: { name: 'Thiele Wärme' } });
  await backend.administrator.api.post(`/admin/companies/${companyId}/points-adjustments`, {
    delta: 50_000,
    reason: 'Opening balance',
  });
  const backOffice = await openBackOffice();
  await backOffice.openMenuItem('Companies');
  const filteredResponse = backOffice.page.waitForResponse(/status=Gold/);
  await backOffice.selectOption('Status', 'Gold');
  await filteredResponse;

  const download = backOffice.page.waitForEvent('download');
  await backOffice.getButton('Export to Excel').click();

  const rows = await readWorkbookRows(await readFile(await (await download).path()));
  const companyNames = rows.map((row) => row.Company);
  expect(companyNames).toContain('Thiele Wärme');
  expect(companyNames).not.toContain('Kessler Bäder');
});
