import { beforeEach, describe, expect, it, vi } from 'vitest';
import { ImportRunsService } from '../../../src/catalog/imports/import-runs.service.js';
import { CatalogChanges } from '../../../src/catalog/products/catalog-changes.js';
import { createAdministrator } from '../../factories/accounts.js';
import { createProduct } from '../../factories/catalog.js';
import { listOperations } from '../../support/operations.js';
import { createClient, testServer, useTestServer } from '../../support/test-server.js';
import { downloadRows } from '../../support/workbooks.js';
import { getProduct, importFile, useEmptyCatalog } from './import-requests.js';

useTestServer();
useEmptyCatalog();

let adminClient;
beforeEach(async () => {
  await testServer.database.executeStatement('DELETE FROM import_runs');
  adminClient = createClient(await createAdministrator());
});

async function createKey(headers = {}) {
  return (await adminClient.post('/admin/import-keys').set(headers).send({ name: 'PIM' })).body;
}

function importWithKey(key) {
  return createClient(key)
    .post('/admin/imports/products')
    .attach('file', Buffer.from('materialNumber,name\n1,Mixer\n2,'), 'nightly.csv');
}

async function listRuns() {
  return (await adminClient.get('/admin/import-runs')).body.items;
}

describe('an import key', () => {
  it('imports a file', async () => {
    expect((await importWithKey(await createKey())).body.createdCount).toBe(1);
  });

  it('is refused by every other route', async () => {
    const { token } = await createKey();
    const openNames = [];

    for (const { name, method, path, policy } of listOperations()) {
      const { statusCode } = await testServer.application.inject({
        method,
        url: path.replace(/\{\w+\}/g, '1'),
        headers: { Authorization: `Bearer ${token}` },
      });
      if (statusCode !== 401 && policy.audience !== 'anonymous') {
        openNames.push(name);
      }
    }

    expect(openNames.sort()).toEqual([
      'POST /admin/imports/products',
      'POST /admin/imports/serials',
      'POST /admin/imports/spare-parts',
    ]);
  });

  it('is refused after its revocation', async () => {
    const key = await createKey();

    await adminClient.delete(`/admin/import-keys/${key.id}`).expect(204);

    expect((await importWithKey(key)).status).toBe(401);
  });

  it('is not stored in clear text', async () => {
    const { token } = await createKey({ 'Idempotency-Key': 'attempt-1' });

    const rows = await testServer.database.queryRows(
      `SELECT to_json(import_keys) AS content FROM import_keys
       UNION ALL SELECT to_json(idempotency_keys) FROM idempotency_keys
       UNION ALL SELECT to_json(audit_entries) FROM audit_entries`,
    );

    expect(JSON.stringify(rows)).not.toContain(token);
  });

  it('gets a valid token from a repeated request, which creates no second key', async () => {
    const { id } = await createKey({ 'Idempotency-Key': 'attempt-1' });

    const key = await createKey({ 'Idempotency-Key': 'attempt-1' });

    expect([key.id, (await importWithKey(key)).status]).toEqual([id, 200]);
  });
});

describe('the history', () => {
  it('names the key, with the counts and the errors', async () => {
    await importWithKey(await createKey());
    const [{ id }] = await listRuns();

    expect((await adminClient.get(`/admin/import-runs/${id}`)).body).toMatchObject({
      kind: 'products',
      fileName: 'nightly.csv',
      keyName: 'PIM',
      administratorName: null,
      createdCount: 1,
      errors: [{ lineNumber: 3, column: 'name' }],
    });
  });

  it('names the administrator and the cause of a refused file', async () => {
    await importFile('products', 'number,text');

    expect(await listRuns()).toMatchObject([
      { administratorName: expect.any(String), failureMessage: expect.stringContaining('header') },
    ]);
  });

  it('omits a dry run', async () => {
    await importFile('products', 'materialNumber,name', { dryRun: true });

    expect(await listRuns()).toEqual([]);
  });

  it.each([
    [2, [false]],
    [366, []],
  ])('keeps after %i days the runs with isDryRun %j', async (days, expectedFlags) => {
    await importFile('products', 'materialNumber,name', { dryRun: true });
    await importFile('products', 'materialNumber,name');
    testServer.clock.advanceTime({ days });

    await testServer.application.get(ImportRunsService).deleteExpiredRuns();

    const runs = await testServer.database.queryRows('SELECT is_dry_run FROM import_runs');
    expect(runs.map(({ isDryRun }) => isDryRun)).toEqual(expectedFlags);
  });
});

describe('1,500 row errors', () => {
  const rows = Array.from({ length: 1500 }, (value, index) => (index % 2 ? '1,Tap' : '2,'));
  const content = ['materialNumber,name', '1,Mixer', ...rows];

  it('are counted, and the first 1,000 returned', async () => {
    const { errorCount, errors } = await importFile('products', content);

    expect([errorCount, errors.length, errors.at(-1).lineNumber]).toEqual([1500, 1000, 1002]);
  });

  it('of a dry run are all in the download', async () => {
    const { id } = await importFile('products', content, { dryRun: true });

    const errors = await downloadRows(adminClient.get(`/admin/import-runs/${id}/errors`));

    expect(errors).toHaveLength(1500);
    expect(errors[1]).toEqual({
      Line: 4,
      Column: 'materialNumber',
      Problem: 'Duplicate of line 2',
    });
  });
});

describe('while one import runs and 30 wait', () => {
  beforeEach(async () => {
    await createProduct({ materialNumber: '100' });
    let finishImports;
    const finished = new Promise((resolve) => {
      finishImports = resolve;
    });
    const applyImport = vi.fn(async (transaction) => {
      await transaction.executeStatement("UPDATE products SET name = 'Imported'");
      await finished;
    });
    const imports = Array.from({ length: 31 }, () =>
      testServer.application.get(CatalogChanges).runImport(applyImport, { isDryRun: true }),
    );
    await vi.waitUntil(() => applyImport.mock.calls.length > 0);

    return () => {
      finishImports();
      return Promise.all(imports);
    };
  });

  it('9 product edits answer that an import is running', async () => {
    const responses = await Promise.all(
      Array.from({ length: 9 }, () =>
        adminClient.patch('/admin/products/100').send({ name: 'Tap' }),
      ),
    );

    expect(responses).toMatchObject(
      Array(9).fill({ status: 409, body: { code: 'IMPORT_RUNNING' } }),
    );
  });

  it('a lookup is answered', async () => {
    expect(await getProduct('100')).toMatchObject({ materialNumber: '100' });
  });
});
