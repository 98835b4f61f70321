import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { createAdministrator, createUser } from '../../factories/accounts.js';
import {
  createApplicant,
  createApplication,
  createCertification,
  decideApplication,
  getUserCertification,
  REJECTION,
  submitApplication,
} from '../../factories/certifications.js';
import {
  createProductLine,
  createQuiz,
  FAILING_ANSWERS,
  submitQuiz,
} from '../../factories/questionnaires.js';
import {
  countStatuses,
  createClient,
  sendConcurrentRequests,
  testServer,
  useTestServer,
} from '../../support/test-server.js';

useTestServer();

async function createApplicantWithQuiz(quizFields) {
  const { user, line } = await createApplicant();
  return { user, line, quiz: await createQuiz({ productLine: line.name, ...quizFields }) };
}

describe('GET /certifications', () => {
  it("pages the product lines by name, each with the user's state", async () => {
    const user = await createUser();
    await Promise.all(['Ceramics', 'Accessories', 'baths'].map((name) => createProductLine(name)));
    await submitApplication({ user, line: { name: 'Baths' } });

    const { body: firstPage } = await createClient(user).get('/certifications?limit=2');
    const { body: secondPage } = await createClient(user)
      .get('/certifications')
      .query({ limit: 1, cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items]).toMatchObject([
      { productLine: 'Accessories', state: null, validUntil: null, canApply: true },
      { productLine: 'baths', state: 'applied', canApply: false },
      { productLine: 'Ceramics', state: null },
    ]);
  });
});

describe('GET /product-lines/:id/certification', () => {
  it.each([
    ['a colleague', ({ companyId }) => createUser({ companyId })],
    ['another company', () => createUser()],
  ])('hides a certification from %s', async (description, createOtherUser) => {
    const { user, line } = await createCertification();

    const certification = await getUserCertification({ user: await createOtherUser(user), line });

    expect(certification).toMatchObject({ id: null, state: null, certificateUrl: null });
  });

  it('names the quiz that the user has to pass', async () => {
    const applicant = await createApplicantWithQuiz();

    const { quiz } = await getUserCertification(applicant);

    expect(quiz).toMatchObject({ id: applicant.quiz.id, passed: false, scorePct: null });
  });

  it('returns 404 for an unknown product line', async () => {
    const client = createClient(await createUser());

    expect((await client.get(`/product-lines/${randomUUID()}/certification`)).status).toBe(404);
  });
});

describe('POST /certifications', () => {
  it('lets an employee apply for a line without a quiz', async () => {
    const { user, line } = await createApplicant({ role: 'employee' });

    const response = await submitApplication({ user, line });

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      userId: user.id,
      productLine: line.name,
      state: 'applied',
      validUntil: null,
      quizResult: null,
    });
  });

  it('returns QUIZ_REQUIRED with the quiz after a failed attempt', async () => {
    const { user, line, quiz } = await createApplicantWithQuiz();
    await submitQuiz(user, quiz, FAILING_ANSWERS);

    const response = await submitApplication({ user, line });

    expect(response.status).toBe(409);
    expect(response.body).toMatchObject({ code: 'QUIZ_REQUIRED', quizId: quiz.id });
  });

  it("counts neither a colleague's pass nor a pass of an untagged quiz", async () => {
    const { user, line, quiz } = await createApplicantWithQuiz();
    await submitQuiz(await createUser({ companyId: user.companyId }), quiz);
    await submitQuiz(user, await createQuiz());

    expect((await submitApplication({ user, line })).body.code).toBe('QUIZ_REQUIRED');
  });

  it("attaches a pass of any one of the line's quizzes", async () => {
    const { user, line, quiz } = await createApplicantWithQuiz();
    await createQuiz({ productLine: line.name, publishedAt: '2021-01-01T00:00:00Z' });
    await submitQuiz(user, quiz);

    const { body } = await submitApplication({ user, line });

    expect(body.quizResult).toMatchObject({ quizId: quiz.id, title: quiz.title, scorePct: 80 });
  });

  it('attaches the first pass, not a later practice attempt', async () => {
    const { user, line, quiz } = await createApplicantWithQuiz();
    const passedAt = testServer.clock.getCurrentTime();
    testServer.clock.setTime(passedAt);
    await submitQuiz(user, quiz);
    testServer.clock.setTime(addHours(passedAt, 24));
    expect((await submitQuiz(user, quiz)).body.passed).toBe(true);

    const { body } = await submitApplication({ user, line });

    expect(body.quizResult.at).toBe(passedAt.toISOString());
  });

  it('attaches a pass of a quiz that has been unpublished since', async () => {
    const { user, line, quiz } = await createApplicantWithQuiz();
    await submitQuiz(user, quiz);
    await createClient(await createAdministrator())
      .patch(`/admin/quizzes/${quiz.id}`)
      .send({ publishedAt: null })
      .expect(200);

    const { body } = await submitApplication({ user, line });

    expect(body.quizResult.quizId).toBe(quiz.id);
  });

  it.each([null, '2999-01-01T00:00:00Z'])(
    'requires no quiz whose publishedAt is %s',
    async (publishedAt) => {
      const applicant = await createApplicantWithQuiz({ publishedAt });

      expect((await submitApplication(applicant)).status).toBe(201);
    },
  );

  it.each([undefined, '', 7, 'No such line'])('refuses the productLine %j', async (name) => {
    const response = await submitApplication({ user: await createUser(), line: { name } });

    expect(response.status).toBe(400);
    expect(response.body.fieldErrors).toHaveProperty('productLine');
  });

  it('stores one of 15 concurrent applications', async () => {
    const applicant = await createApplicant();

    const responses = await sendConcurrentRequests(15, () => submitApplication(applicant));

    const rows = await testServer.database.queryRows(
      'SELECT state FROM certifications WHERE user_id = $1',
      [applicant.user.id],
    );
    expect(countStatuses(responses)).toEqual({ 201: 1, 409: 14 });
    expect(rows).toEqual([{ state: 'applied' }]);
  });

  it('accepts a new application after a rejection', async () => {
    const application = await createApplication();
    await decideApplication(application, REJECTION);

    await submitApplication(application);

    expect(await getUserCertification(application)).toMatchObject({
      state: 'applied',
      reason: null,
    });
  });

  it('keeps the product line from being deleted', async () => {
    const { line } = await createApplication();

    const client = createClient(await createAdministrator());
    const response = await client.delete(`/admin/product-lines/${line.id}`);

    expect(response.body.code).toBe('PRODUCT_LINE_IN_USE');
  });
});
