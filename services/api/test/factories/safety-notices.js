import { createClient, runQueuedJobs } from '../support/test-server.js';
import { createAdministrator } from './accounts.js';
import { createProduct, createSerial } from './catalog.js';
import { createInstallationRecord } from './installation-records.js';
import { listNotifications } from './notifications.js';
import { createWarranty } from './warranties.js';

export const NOTICE_FIELDS = {
  title: 'Risk of scalding',
  description: 'The safety stop can fail.',
  instructions: 'Replace the cartridge.',
  producedFrom: '2025-03-01',
  producedUntil: '2025-03-31',
};

export const AFFECTED_DATE = '2025-03-15';
export const UNAFFECTED_DATE = '2025-04-15';

/** Sends an administrator's request to `/admin/safety-notices<path>`. */
export async function sendNoticeRequest(method, path, body) {
  const client = createClient(await createAdministrator());
  return client[method](`/admin/safety-notices${path}`).send(body);
}

export function updateNotice({ id }, changes) {
  return sendNoticeRequest('patch', `/${id}`, changes);
}

export function publishNotice({ id }) {
  return sendNoticeRequest('post', `/${id}/publish`);
}

export function withdrawNotice({ id }, reason = 'The batch was never shipped.') {
  return sendNoticeRequest('post', `/${id}/withdraw`, { reason });
}

export async function createDraftNotice(product, fields) {
  const { materialNumber } = product ?? (await createProduct());
  const { body } = await createClient(await createAdministrator())
    .post('/admin/safety-notices')
    .send({ ...NOTICE_FIELDS, materialNumber, ...fields })
    .expect(201);
  return body;
}

export async function createPublishedNotice(product, fields) {
  return (await publishNotice(await createDraftNotice(product, fields))).body;
}

/** Creates a serial of `product`, and returns the installation record that `user` makes of it. */
export async function installSerial(user, product, productionDate = AFFECTED_DATE) {
  const { serial } = await createSerial({ product, productionDate });
  return createInstallationRecord(user, { serial });
}

/** Creates an affected serial of `product`, and returns its warranty extension. */
export async function extendAffectedSerial(owner, product) {
  const { serial } = await createSerial({ product, productionDate: AFFECTED_DATE });
  return createWarranty(owner, { serial });
}

/** Runs the queued jobs, and returns the notifications of `user`, newest first. */
export async function receiveNotifications(user) {
  await runQueuedJobs();
  return listNotifications(user);
}
