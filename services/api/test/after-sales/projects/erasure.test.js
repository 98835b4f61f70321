import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { DomainEvent } from '../../../src/infrastructure/common/domain-events.js';
import { createAdministrator, createEmailAddress, createUser } from '../../factories/accounts.js';
import {
  acceptOffer,
  CONSUMER_CONTACT,
  createOfferedRequest,
} from '../../factories/customer-requests.js';
import {
  addRecord,
  createInstallationRecord,
  createProject,
  listProjects,
  listRecords,
  patchProject,
  postProject,
  postProjectWarranties,
} from '../../factories/installation-records.js';
import { createSilverOwner, createWarranty, requestResend } from '../../factories/warranties.js';
import { findStoredText } from '../../support/stored-text.js';
import {
  createClient,
  publishDomainEvent,
  runQueuedJobs,
  sendConcurrentRequests,
  useTestServer,
} from '../../support/test-server.js';

let adminClient;
let owner;
let employee;
let consumerMarker;
let project;
let record;

useTestServer();

beforeEach(async () => {
  adminClient = createClient(await createAdministrator());
  owner = await createSilverOwner();
  employee = await createUser({ role: 'employee', companyId: owner.companyId });
  consumerMarker = randomUUID();
  project = await createProject(employee, {
    consumerName: `Eva ${consumerMarker}`,
    consumerEmail: `${consumerMarker}@home.example`,
    address: `${consumerMarker} 4`,
    note: `Ring at ${consumerMarker}`,
  });
  record = await addRecord(employee, project);
});

function eraseConsumer(email) {
  return adminClient.post('/admin/consumer-erasures').send({ email });
}

it("erases a consumer's name, address and note, and keeps the installation", async () => {
  await eraseConsumer(record.consumerEmail);

  expect(await findStoredText(consumerMarker)).toEqual([]);
  expect(await listRecords(owner)).toMatchObject([{ serial: record.serial, consumerName: null }]);
});

it('erases a project whose e-mail address is only in the warranty form', async () => {
  await patchProject(employee, project, { consumerEmail: null });
  const { consumerEmail } = await createWarranty(owner, { serial: record.serial });

  await eraseConsumer(consumerEmail);

  expect(await findStoredText(consumerMarker)).toEqual([]);
});

it('erases a project by the corrected e-mail address of its extension', async () => {
  const { body } = await postProjectWarranties(owner, [record]);
  const consumerEmail = createEmailAddress();
  await requestResend(owner, { id: body.items[0].id, consumerEmail }).expect(200);

  await eraseConsumer(consumerEmail);

  expect(await findStoredText(consumerMarker)).toEqual([]);
});

it.each([
  ['its project', (otherRecord) => postProjectWarranties(owner, [otherRecord]).expect(201)],
  ['the warranty form', (otherRecord) => createWarranty(owner, otherRecord)],
])(
  'keeps another consumer with the serial of an extension from %s',
  async (source, grantWarranty) => {
    await patchProject(employee, project, { consumerEmail: null });
    const otherRecord = await createInstallationRecord(owner, { serial: record.serial });
    await grantWarranty(otherRecord);

    await eraseConsumer(otherRecord.consumerEmail);

    const names = (await listProjects(owner)).map(({ consumerName }) => consumerName);
    expect(new Set(names)).toEqual(new Set([null, project.consumerName]));
  },
);

it.each([
  ['projects', () => project.id],
  ['installation-records', () => record.id],
])(
  'erases the consumer by an ID of %s, and leaves nothing in the audit log',
  async (resource, getId) => {
    await adminClient.post(`/admin/${resource}/${getId()}/erase-consumer`).expect(200);

    expect(await findStoredText(consumerMarker)).toEqual([]);
  },
);

it('does not restore an erased consumer from a repeat or an edit', async () => {
  await eraseConsumer(project.consumerEmail);

  await postProject(employee, project).expect(201);
  const response = await patchProject(employee, project, { note: project.note }).expect(409);

  expect(response.body.code).toBe('CONSUMER_ERASED');
  expect(await findStoredText(consumerMarker)).toEqual([]);
});

it("keeps an erased user's project for the company, without its author", async () => {
  await createClient(employee).delete('/me');
  await runQueuedJobs();

  const noAuthor = { userId: null, userName: null };
  expect(await listProjects(owner)).toMatchObject([{ ...noAuthor, records: [noAuthor] }]);
});

it('deletes the projects of a closed company, also those that arrive concurrently', async () => {
  await sendConcurrentRequests(9, (index) =>
    index === 2
      ? createClient(owner).delete('/company').expect(204)
      : postProject(employee, { ...project, id: randomUUID() }),
  );

  expect(await findStoredText(consumerMarker)).toEqual([]);
});

describe('a contact that was copied from a customer request', () => {
  const CLEARED_CONSUMER = { consumerName: null, consumerEmail: null, address: null, note: null };
  let request;

  beforeEach(async () => {
    ({ request, owner } = await createOfferedRequest());
    await acceptOffer(owner, request).expect(200);
  });

  it.each([
    ['erasure', () => eraseConsumer(CONSUMER_CONTACT.email)],
    ['suspension', () => publishDomainEvent(DomainEvent.COMPANY_SUSPENDED, owner)],
    [
      'reopening',
      () =>
        publishDomainEvent(DomainEvent.CUSTOMER_REQUEST_REOPENED, {
          requestId: request.id,
          companyId: owner.companyId,
        }),
    ],
  ])(
    'is the only one that %s clears, although its e-mail address differs',
    async (cause, endAccess) => {
      const ownProject = await createProject(owner);
      const { id } = await createProject(owner, { customerRequestId: request.id });

      await endAccess();

      const projects = await listProjects(owner);
      expect(projects).toContainEqual(ownProject);
      expect(projects).toContainEqual(expect.objectContaining({ id, ...CLEARED_CONSUMER }));
    },
  );

  it("stays through another consumer's erasure", async () => {
    await createProject(owner, { customerRequestId: request.id });

    await eraseConsumer(project.consumerEmail);

    expect(await listProjects(owner)).toMatchObject([{ consumerName: 'Eva Lang' }]);
  });

  it('is not stored if its project arrives after the erasure', async () => {
    await eraseConsumer(CONSUMER_CONTACT.email);

    expect(await createProject(owner, { customerRequestId: request.id })).toMatchObject(
      CLEARED_CONSUMER,
    );
  });

  it('is refused from an employee', async () => {
    const fields = { ...project, id: randomUUID(), customerRequestId: request.id };

    expect((await postProject(employee, fields)).body.code).toBe('OWNER_ONLY');
  });
});
