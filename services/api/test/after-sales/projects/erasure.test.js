import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { createAdministrator, createUser } from '../../factories/accounts.js';
import {
  createInstallationRecord,
  listRecords,
  postRecord,
  putRecord,
} from '../../factories/installation-records.js';
import { createSilverOwner, createWarranty } from '../../factories/warranties.js';
import { findStoredText } from '../../support/stored-text.js';
import {
  createClient,
  runQueuedJobs,
  sendConcurrentRequests,
  useTestServer,
} from '../../support/test-server.js';

let adminClient;
let owner;
let employee;
let consumerMarker;
let record;

useTestServer();

beforeEach(async () => {
  adminClient = createClient(await createAdministrator());
  owner = await createSilverOwner();
  employee = await createUser({ role: 'employee', companyId: owner.companyId });
  consumerMarker = randomUUID();
  record = await createInstallationRecord(employee, {
    consumerName: `Eva ${consumerMarker}`,
    consumerEmail: `${consumerMarker}@home.example`,
    note: `Ring at ${consumerMarker}`,
  });
});

function eraseConsumer(email) {
  return adminClient.post('/admin/consumer-erasures').send({ email }).expect(204);
}

it("erases a consumer's name, address and note, and keeps the installation", async () => {
  await eraseConsumer(record.consumerEmail);

  expect(await findStoredText(consumerMarker)).toEqual([]);
  expect(await listRecords(owner)).toMatchObject([{ serial: record.serial, consumerName: null }]);
});

it('keeps the data of other consumers', async () => {
  const { consumerEmail } = await createInstallationRecord(owner);

  await eraseConsumer(consumerEmail);

  expect(await listRecords(employee)).toMatchObject([{ consumerName: record.consumerName }]);
});

it('erases a record whose consumer has an address only in the warranty extension', async () => {
  await putRecord(employee, { ...record, consumerEmail: null }).expect(200);
  const { consumerEmail } = await createWarranty(owner, { serial: record.serial });

  await eraseConsumer(consumerEmail);

  expect(await findStoredText(consumerMarker)).toEqual([]);
});

it('erases the consumer of one record, and leaves nothing in the audit log', async () => {
  await adminClient.post(`/admin/installation-records/${record.id}/erase-consumer`).expect(200);

  expect(await findStoredText(consumerMarker)).toEqual([]);
});

it('does not restore an erased consumer from a repeat or a correction', async () => {
  await eraseConsumer(record.consumerEmail);

  await postRecord(employee, record).expect(201);
  const response = await putRecord(employee, record).expect(409);

  expect(response.body.code).toBe('CONSUMER_ERASED');
  expect(await findStoredText(consumerMarker)).toEqual([]);
});

it("keeps an erased user's record for the company, without its author", async () => {
  await createClient(employee).delete('/me');
  await runQueuedJobs();

  expect(await listRecords(owner)).toMatchObject([{ id: record.id, userId: null, userName: null }]);
});

it('deletes the records of a closed company, also those that arrive concurrently', async () => {
  await sendConcurrentRequests(9, (index) =>
    index === 2
      ? createClient(owner).delete('/company').expect(204)
      : postRecord(employee, { ...record, id: randomUUID() }),
  );

  expect(await findStoredText(consumerMarker)).toEqual([]);
});
