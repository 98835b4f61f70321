import { describe, expect, it } from 'vitest';
import { createAdministrator, createCompany, createUser } from '../../factories/accounts.js';
import {
  createQuiz,
  FAILING_ANSWERS,
  PASSING_ANSWERS,
  QUIZ_FIELDS,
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

async function getCompanyPoints(user) {
  return (await createClient(user).get('/company')).body.points;
}

describe('scoring', () => {
  it('acceptance check 8: a 20-point pass takes 990 points to Silver, and blocks a retake', async () => {
    const user = await createUser({ company: { points: 990 } });
    const quiz = await createQuiz();

    const response = await submitQuiz(user, quiz);

    expect(response.text).toBe(
      '{"scorePct":80,"passed":true,"pointsAwarded":20,"companyPoints":1010,"status":"Silver"}',
    );
    expect((await submitQuiz(user, quiz)).status).toBe(429);
  });

  it('rounds the score down, and awards nothing below the pass mark', async () => {
    const quiz = await createQuiz({ questions: QUIZ_FIELDS.questions.slice(0, 3), passMark: 67 });

    const { body } = await submitQuiz(await createUser(), quiz, [1, 1, 0]);

    expect(body).toMatchObject({ scorePct: 66, passed: false, pointsAwarded: 0, companyPoints: 0 });
  });

  it.each([
    [[1, 1, 1, 1], 'answers'],
    [[1, 1, 1, 1, 3], 'answers.4'],
    [[-1, 1, 1, 1, 1], 'answers.0'],
    [[1, null, 1, 1, 1], 'answers.1'],
  ])('refuses %j at %s without starting the retry delay', async (answers, field) => {
    const [user, quiz] = [await createUser(), await createQuiz()];

    const { body } = await submitQuiz(user, quiz, answers);

    expect(Object.keys(body.fieldErrors)).toEqual([field]);
    expect((await submitQuiz(user, quiz)).status).toBe(201);
  });

  it('refuses answers to an earlier revision of the questions', async () => {
    const quiz = await createQuiz();
    await createClient(await createAdministrator())
      .patch(`/admin/quizzes/${quiz.id}`)
      .send({ questions: quiz.questions.toReversed() });

    const { body } = await submitQuiz(await createUser(), quiz).send({ revision: quiz.revision });

    expect(body.code).toBe('QUESTIONS_CHANGED');
  });
});

describe('the 24-hour retry delay', () => {
  it.each([
    ['passed', PASSING_ANSWERS],
    ['failed', FAILING_ANSWERS],
  ])(
    'ends exactly 24 hours after a %s attempt, across a clock change',
    async (outcome, answers) => {
      const retryAt = '2027-03-28T10:00:00.000Z';
      testServer.clock.setTime('2027-03-27T10:00:00.000Z');
      const [user, quiz] = [await createUser(), await createQuiz()];
      await submitQuiz(user, quiz, answers);

      testServer.clock.setTime('2027-03-28T09:59:59.999Z');
      expect((await submitQuiz(user, quiz)).body).toMatchObject({
        code: 'QUIZ_RETRY_BLOCKED',
        retryAt,
      });
      testServer.clock.setTime(retryAt);
      expect((await submitQuiz(user, quiz)).status).toBe(201);
    },
  );

  it("does not apply to the user's colleague, who earns the points too", async () => {
    const [owner, quiz] = [await createUser(), await createQuiz()];
    const employee = await createUser({ role: 'employee', companyId: owner.companyId });
    await submitQuiz(owner, quiz);

    expect((await submitQuiz(employee, quiz)).body.companyPoints).toBe(40);
  });
});

describe('points', () => {
  it('are awarded for the first pass only', async () => {
    const [user, quiz] = [await createUser(), await createQuiz()];
    const awards = [];

    for (const answers of [FAILING_ANSWERS, PASSING_ANSWERS, FAILING_ANSWERS, PASSING_ANSWERS]) {
      awards.push((await submitQuiz(user, quiz, answers)).body.pointsAwarded);
      testServer.clock.advanceTime({ hours: 24 });
    }

    expect(awards).toEqual([0, 20, 0, 0]);
  });

  it('are awarded once for ten concurrent submissions', async () => {
    const [user, quiz] = [await createUser(), await createQuiz()];

    const responses = await sendConcurrentRequests(10, () => submitQuiz(user, quiz));

    expect(countStatuses(responses)).toEqual({ 201: 1, 429: 9 });
    expect(await getCompanyPoints(user)).toBe(20);
  });

  it('are awarded once for repeats of an idempotency key, which all get the original result', async () => {
    const [user, quiz] = [await createUser(), await createQuiz()];

    const responses = await sendConcurrentRequests(10, () =>
      submitQuiz(user, quiz).set('Idempotency-Key', 'attempt-1'),
    );

    expect(responses.map(({ body }) => body.pointsAwarded)).toEqual(Array(10).fill(20));
    expect(await getCompanyPoints(user)).toBe(20);
  });

  it('are not awarded again after the user has moved to another company', async () => {
    const [user, quiz, company] = [await createUser(), await createQuiz(), await createCompany()];
    await submitQuiz(user, quiz);
    await testServer.database.executeStatement('UPDATE users SET company_id = $2 WHERE id = $1', [
      user.id,
      company.id,
    ]);
    testServer.clock.advanceTime({ hours: 24 });

    const { body } = await submitQuiz(user, quiz);

    expect(body).toMatchObject({ passed: true, pointsAwarded: 0, companyPoints: 0 });
  });
});
