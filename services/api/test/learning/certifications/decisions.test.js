import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createAdministrator } from '../../factories/accounts.js';
import {
  APPROVAL,
  createApplicant,
  createApplication,
  createCertification,
  decideApplication,
  getUserCertification,
  REJECTION,
  submitApplication,
} from '../../factories/certifications.js';
import { listNotifications } from '../../factories/notifications.js';
import { createQuiz, submitQuiz } from '../../factories/questionnaires.js';
import { extractPdfText } from '../../support/pdf-text.js';
import {
  countStatuses,
  createClient,
  runQueuedJobs,
  sendConcurrentRequests,
  testServer,
  useTestServer,
} from '../../support/test-server.js';

const MARKUP_NAME = "Łukasz <b>O'Neil</b>";

useTestServer();

async function receiveMails({ user }) {
  await runQueuedJobs();
  return testServer.inbox.listMails(user.email);
}

async function listCertifications(query) {
  const client = createClient(await createAdministrator());
  const { body } = await client.get('/admin/certifications').query(query).expect(200);
  return body.items;
}

describe('PATCH /admin/certifications/:id', () => {
  it.each([
    ['certificationApproved', APPROVAL],
    ['certificationRejected', REJECTION],
  ])('sends the notification %s', async (type, decision) => {
    const { id, user, line } = await createApplication();

    await decideApplication({ id }, decision);

    expect(await listNotifications(user)).toMatchObject([
      { type, subjectId: line.id, params: { productLine: line.name } },
    ]);
  });

  it('gives the applicant the reason of a rejection', async () => {
    const application = await createApplication();

    await decideApplication(application, REJECTION);

    const [mail] = await receiveMails(application);
    expect(mail.text).toContain(REJECTION.reason);
    expect(await getUserCertification(application)).toMatchObject(REJECTION);
  });

  it.each([
    ['reason', { state: 'rejected' }],
    ['reason', { state: 'rejected', reason: ' ' }],
    ['state', { state: 'expired' }],
  ])('names %s as invalid in %j', async (fieldName, decision) => {
    const response = await decideApplication(await createApplication(), decision);

    expect(response.status).toBe(400);
    expect(response.body.fieldErrors).toHaveProperty(fieldName);
  });

  it('returns 404 for an unknown certification', async () => {
    expect((await decideApplication({ id: randomUUID() }, APPROVAL)).status).toBe(404);
  });

  it('applies one of concurrent opposite decisions, and notifies once', async () => {
    const application = await createApplication();

    const responses = await sendConcurrentRequests(8, (index) =>
      decideApplication(application, index % 2 === 0 ? APPROVAL : REJECTION),
    );

    const { state } = await getUserCertification(application);
    expect(countStatuses(responses)).toEqual({ 200: 4, 409: 4 });
    expect(responses.filter(({ body }) => body.state === state)).toHaveLength(4);
    expect(await receiveMails(application)).toHaveLength(1);
  });
});

describe('the certificate', () => {
  it('shows the name as text, with the product line and the dates', async () => {
    testServer.clock.setTime('2027-03-01T10:00:00Z');
    const certification = await createCertification({ name: MARKUP_NAME });

    const { certificateUrl } = await getUserCertification(certification);
    const response = await createClient().get(certificateUrl).responseType('blob');

    const text = await extractPdfText(response.body);
    expect(text).toContain(MARKUP_NAME);
    expect(text).toContain(certification.line.name);
    expect(text).toContain('Issued on 1 March 2027 Valid until 1 March 2029');
  });

  it('is refused without its signature', async () => {
    const { certificateUrl } = await createCertification();

    expect((await createClient().get(certificateUrl.split('?')[0])).status).toBe(404);
  });

  it("is mailed in the user's language once the SMTP server has recovered", async () => {
    testServer.clock.setTime('2027-03-01T10:00:00Z');
    testServer.inbox.isAvailable = false;
    const certification = await createCertification({ language: 'de' });
    await runQueuedJobs();
    testServer.inbox.isAvailable = true;

    const [{ attachments }] = await receiveMails(certification);

    expect(attachments[0].filename).toBe(`Zertifikat-${certification.number}.pdf`);
    expect(await extractPdfText(attachments[0].content)).toContain('Gültig bis 1. März 2029');
  });

  it('is mailed with the name as text', async () => {
    const [mail] = await receiveMails(await createCertification({ name: MARKUP_NAME }));

    expect(mail.text).toContain(MARKUP_NAME);
    expect(mail.html).toContain('Łukasz &lt;b&gt;O&#39;Neil&lt;/b&gt;');
  });
});

describe('GET /admin/certifications', () => {
  it.each([
    ['approved', '2029-03-01T12:00:00Z'],
    ['expired', '2029-03-02T12:00:00Z'],
  ])('matches only the state %s at %s', async (expectedState, time) => {
    testServer.clock.setTime('2027-03-01T10:00:00Z');
    const { productLineId } = await createCertification();
    testServer.clock.setTime(time);

    for (const state of ['applied', 'approved', 'rejected', 'expired']) {
      expect(await listCertifications({ productLineId, state })).toMatchObject(
        state === expectedState ? [{ state }] : [],
      );
    }
  });

  it('lists a pending application under the state applied, with its quiz result', async () => {
    const { user, line } = await createApplicant();
    const quiz = await createQuiz({ productLine: line.name });
    await submitQuiz(user, quiz);
    await submitApplication({ user, line });

    const items = await listCertifications({ productLineId: line.id, state: 'applied' });

    expect(items).toMatchObject([{ quizResult: { title: quiz.title, scorePct: 80 } }]);
  });

  it('filters by userId', async () => {
    const [{ id, userId }] = await Promise.all([createApplication(), createApplication()]);

    expect(await listCertifications({ userId })).toMatchObject([{ id }]);
  });

  it.each(['userName', 'userEmail', 'companyName', 'number'])('searches by %s', async (field) => {
    const certification = await createCertification({
      name: randomUUID(),
      company: { name: randomUUID() },
    });

    const items = await listCertifications({ q: certification[field] });

    expect(items).toMatchObject([{ id: certification.id }]);
  });

  it.each(['appliedAt', 'userName', 'companyName', 'productLine', 'state', 'validUntil'])(
    'sorts by %s in both directions',
    async (sort) => {
      const name = randomUUID();
      await Promise.all([createApplication({ name }), createApplication({ name })]);

      const ascending = await listCertifications({ q: name, sort, order: 'ASC' });
      const descending = await listCertifications({ q: name, sort, order: 'DESC' });

      expect(descending).toEqual([ascending[1], ascending[0]]);
    },
  );
});
