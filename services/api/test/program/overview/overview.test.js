import { addDays } from 'date-fns';
import { beforeEach, expect, it } from 'vitest';
import { createUser } from '../../factories/accounts.js';
import { createApplication } from '../../factories/certifications.js';
import {
  createCustomerRequest,
  createGoldOwner,
  generatePostcode,
} from '../../factories/customer-requests.js';
import { createBooking, createEvent } from '../../factories/events.js';
import {
  createProductLine,
  createQuiz,
  createSurvey,
  FAILING_ANSWERS,
  submitQuiz,
  submitSurvey,
} from '../../factories/questionnaires.js';
import { createReward } from '../../factories/rewards.js';
import { createWarranty } from '../../factories/warranties.js';
import { createClient, testServer, useTestServer } from '../../support/test-server.js';

useTestServer();

beforeEach(async () => {
  await testServer.database.executeStatement('UPDATE questionnaires SET published_at = NULL');
});

async function getOverview(user) {
  return (await createClient(user).get('/program').expect(200)).body;
}

it('lists the six rewards whose cost is nearest to the balance', async () => {
  for (const costPoints of [10, 400, 450, 500, 550, 600, 650, 9000]) {
    await createReward({ costPoints });
  }

  const { rewards } = await getOverview(await createUser({ company: { points: 520 } }));

  expect(rewards.map((reward) => reward.costPoints)).toEqual([400, 450, 500, 550, 600, 650]);
});

it('skips a passed quiz and one that cannot be repeated yet', async () => {
  const user = await createUser();
  const openQuiz = await createQuiz();
  await submitQuiz(user, await createQuiz());
  await submitQuiz(user, await createQuiz(), FAILING_ANSWERS);

  expect((await getOverview(user)).nextQuiz.id).toBe(openQuiz.id);
});

it('offers a failed quiz again after 24 hours', async () => {
  const user = await createUser();
  const quiz = await createQuiz();
  await submitQuiz(user, quiz, FAILING_ANSWERS);

  testServer.clock.advanceTime({ hours: 24 });

  expect((await getOverview(user)).nextQuiz.id).toBe(quiz.id);
});

it("starts the three product lines with the user's application", async () => {
  await Promise.all(['Basins', 'Cisterns', 'Drains'].map((name) => createProductLine(name)));
  const { user } = await createApplication();

  const { certifications } = await getOverview(user);

  expect(certifications).toMatchObject([
    { state: 'applied' },
    { productLine: 'Basins' },
    { productLine: 'Cisterns' },
  ]);
});

it('has no next survey once all are completed', async () => {
  const user = await createUser();
  await submitSurvey(user, await createSurvey());

  expect((await getOverview(user)).nextSurvey).toBeNull();
});

it('offers a survey that the user has not completed', async () => {
  const survey = await createSurvey();

  expect((await getOverview(await createUser())).nextSurvey.id).toBe(survey.id);
});

it('skips a booked training and a full one', async () => {
  const user = await createUser();
  await createBooking(user, await createEvent());
  await createBooking(await createUser(), await createEvent({ capacity: 1 }));
  const event = await createEvent({
    startsAt: addDays(testServer.clock.getCurrentTime(), 20).toISOString(),
  });

  expect((await getOverview(user)).nextEvent.id).toBe(event.id);
});

it("counts an owner's remaining warranty extensions and open customer requests", async () => {
  const postcode = generatePostcode();
  const owner = await createGoldOwner(postcode);
  await createWarranty(owner);
  await createCustomerRequest({ postcode });

  expect((await getOverview(owner)).benefitCounts).toEqual({
    warrantyYearlyLimit: 50,
    remainingWarrantyCount: 49,
    openRequestCount: 1,
  });
});

it('has no benefit counts for an employee', async () => {
  expect((await getOverview(await createUser({ role: 'employee' }))).benefitCounts).toBeNull();
});
