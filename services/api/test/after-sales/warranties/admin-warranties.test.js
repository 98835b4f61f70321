import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createAdministrator } from '../../factories/accounts.js';
import { createSerial } from '../../factories/catalog.js';
import {
  createSilverOwner,
  createWarranty,
  listWarranties,
  requestGrant,
  requestResend,
  voidWarranty,
} from '../../factories/warranties.js';
import {
  createClient,
  runQueuedJobs,
  testServer,
  useTestServer,
} from '../../support/test-server.js';
import { downloadRows } from '../../support/workbooks.js';

useTestServer();

async function searchWarrantyIds(query) {
  const client = createClient(await createAdministrator());
  const { body } = await client.get('/admin/warranty-extensions').query(query).expect(200);
  return body.items.map(({ id }) => id);
}

describe('lookup', () => {
  let granted;
  let voided;

  beforeAll(async () => {
    const owner = await createSilverOwner();
    granted = await createWarranty(owner, {
      serial: (await createSerial({ serial: 'QX771204' })).serial,
      consumerName: 'Theo Brandt',
      consumerEmail: 'tb@home.example',
    });
    voided = await createWarranty(owner);
    await voidWarranty(voided);
  });

  it.each(['qx-7712 04', 'x7712', 'brandt', 'TB@home.example'])('finds "%s"', async (q) => {
    expect(await searchWarrantyIds({ q })).toEqual([granted.id]);
  });

  it('filters by state', async () => {
    const { companyId } = voided;

    expect(await searchWarrantyIds({ companyId, state: 'voided' })).toEqual([voided.id]);
  });

  it.each(['grantedAt', 'serial', 'consumerName', 'companyName', 'installDate'])(
    'sorts by %s in both directions',
    async (sort) => {
      const ascendingIds = await searchWarrantyIds({ sort, order: 'ASC' });

      expect(await searchWarrantyIds({ sort, order: 'DESC' })).toEqual(ascendingIds.toReversed());
    },
  );

  it('keeps the extension of a closed company valid', async () => {
    const owner = await createSilverOwner();
    const { id, companyId } = await createWarranty(owner);

    await createClient(owner).delete('/company').expect(204);

    expect(await searchWarrantyIds({ companyId, state: 'granted' })).toEqual([id]);
  });
});

it('refuses to delete the serial of an extension', async () => {
  const { serial } = await createWarranty(await createSilverOwner());

  const response = await createClient(await createAdministrator()).delete(
    `/admin/serials/${serial}`,
  );

  expect(response).toMatchObject({ status: 409, body: { code: 'RECORD_IN_USE' } });
});

describe('voiding', () => {
  let owner;
  let warranty;

  beforeEach(async () => {
    owner = await createSilverOwner();
    warranty = await createWarranty(owner);
  });

  it('frees the yearly allowance, and shows the owner the reason', async () => {
    await voidWarranty(warranty, 'Typing error');

    expect(await listWarranties(owner)).toMatchObject({
      remainingCount: 10,
      items: [{ state: 'voided', voidReason: 'Typing error', certificateUrl: null }],
    });
  });

  it('frees the serial', async () => {
    await voidWarranty(warranty);

    const response = await requestGrant(await createSilverOwner(), { serial: warranty.serial });

    expect(response.status).toBe(201);
  });

  it('deletes the certificate file', async () => {
    await voidWarranty(warranty);
    await runQueuedJobs();

    expect((await createClient().get(warranty.certificateUrl)).status).toBe(404);
  });

  it('replaces a queued confirmation with a cancellation', async () => {
    await voidWarranty(warranty);
    await runQueuedJobs();

    expect(testServer.inbox.listMails(warranty.consumerEmail)).toMatchObject([
      { subject: 'Your warranty extension has been cancelled', attachments: [] },
    ]);
  });

  it('notifies the owner once for concurrent requests', async () => {
    await Promise.all([voidWarranty(warranty), voidWarranty(warranty)]);

    expect((await createClient(owner).get('/notifications')).body.items).toMatchObject([
      { type: 'warrantyVoided', subjectId: warranty.id, params: { serial: warranty.serial } },
    ]);
  });

  it('refuses to resend afterwards', async () => {
    await voidWarranty(warranty);

    const { body } = await requestResend(owner, warranty);

    expect(body.code).toBe('WARRANTY_CERTIFICATE_UNAVAILABLE');
  });

  it('requires a reason', async () => {
    expect((await voidWarranty(warranty, ' ')).body.fieldErrors).toHaveProperty('reason');
  });

  it('returns 404 for an unknown extension', async () => {
    expect((await voidWarranty({ id: randomUUID() })).status).toBe(404);
  });
});

it('exports the filtered warranty extensions', async () => {
  const warranty = await createWarranty(await createSilverOwner(), { consumerName: '=Jana Öhl' });
  const client = createClient(await createAdministrator());

  const rows = await downloadRows(client.get('/admin/warranty-extensions/export?q=jana'));

  expect(rows).toMatchObject([
    {
      'Serial number': warranty.serial,
      Product: warranty.product.name,
      Consumer: '=Jana Öhl',
      Installed: new Date(warranty.installDate),
      State: 'Granted',
    },
  ]);
});
