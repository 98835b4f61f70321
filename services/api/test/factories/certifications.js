import { createClient } from '../support/test-server.js';
import { createAdministrator, createSession, createUser } from './accounts.js';
import { createProductLine } from './questionnaires.js';

export const APPROVAL = { state: 'approved' };
export const REJECTION = { state: 'rejected', reason: 'Please attend the training first.' };

// Each request has a new session, since these tests move the clock by years.

export async function submitApplication({ user, line }) {
  const client = createClient(await createSession(user));
  return client.post('/certifications').send({ productLine: line.name });
}

export async function getUserCertification({ user, line }) {
  const client = createClient(await createSession(user));
  const { body } = await client.get(`/product-lines/${line.id}/certification`).expect(200);
  return body;
}

export async function decideApplication({ id }, decision) {
  const client = createClient(await createAdministrator());
  return client.patch(`/admin/certifications/${id}`).send(decision);
}

/** Returns a new `user`, and a new product `line` without a quiz. */
export async function createApplicant(userFields) {
  return { user: await createUser(userFields), line: await createProductLine() };
}

/** Returns a pending application, with its `user` and `line`. */
export async function createApplication(userFields) {
  const applicant = await createApplicant(userFields);
  const { body } = await submitApplication(applicant);
  return { ...body, ...applicant };
}

/** Returns an approved certification, with its `user` and `line`. */
export async function createCertification(userFields) {
  const application = await createApplication(userFields);
  const { body } = await decideApplication(application, APPROVAL);
  return { ...application, ...body };
}
