import { describe, expect, it } from 'vitest';
import {
  COMPANY_FIELDS,
  registerUser,
  requestRegistrationToken,
} from '../../accounts/auth/sign-in-requests.js';
import { createUser } from '../../factories/accounts.js';
import {
  APPROVAL,
  createApplicant,
  createCertification,
  decideApplication,
  getUserCertification,
  submitApplication,
} from '../../factories/certifications.js';
import { createQuiz, submitQuiz } from '../../factories/questionnaires.js';
import { findStoredText } from '../../support/stored-text.js';
import {
  createClient,
  runQueuedJobs,
  testServer,
  useTestServer,
} from '../../support/test-server.js';

useTestServer();

async function eraseUser(user) {
  await createClient(user).delete('/me').expect(204);
  await runQueuedJobs();
}

async function createEmployeeFields(name) {
  const { companyId } = await createUser();
  return { companyId, role: 'employee', name };
}

describe('a removed user', () => {
  it('keeps a certification after registering with another company', async () => {
    const owner = await createUser();
    const { id, user, line } = await createCertification({ companyId: owner.companyId });
    await createClient(owner).delete(`/company/users/${user.id}`).expect(204);

    const { body: session } = await registerUser({
      registrationToken: await requestRegistrationToken(user.email),
      company: COMPANY_FIELDS,
    });

    expect(await getUserCertification({ user: session.user, line })).toMatchObject({
      id,
      ...APPROVAL,
    });
  });
});

describe('erasure', () => {
  it("deletes the user's PDF and no other", async () => {
    const erased = await createCertification(await createEmployeeFields());
    const retained = await createCertification();

    await eraseUser(erased.user);

    expect((await createClient().get(erased.certificateUrl)).status).toBe(404);
    expect((await createClient().get(retained.certificateUrl)).status).toBe(200);
  });

  it('deletes an application with its reason and its queued mail', async () => {
    const { user, line } = await createApplicant(await createEmployeeFields('Quirin Zellweger'));
    await submitQuiz(user, await createQuiz({ productLine: line.name }));
    const { body: application } = await submitApplication({ user, line });
    testServer.inbox.isAvailable = false;
    await decideApplication(application, { state: 'rejected', reason: 'Sorry, Mr Zellweger.' });
    expect(await findStoredText('Zellweger')).toContain('public.certifications.reason');

    await eraseUser(user);

    expect(await findStoredText('Zellweger')).toEqual([]);
    expect(await findStoredText(application.id)).toEqual([]);
  });
});
