import { test } from '../../e2e/support/fixtures.js';
import {
  chooseAnswers,
  openQuestionnaire,
  submitAnswers,
} from '../../e2e/support/questionnaires.js';
import { QUIZZES } from '../seed/questionnaires/quizzes.js';
import { SURVEYS } from '../seed/questionnaires/surveys.js';
import { registerOwner } from '../stack/accounts.js';
import { capturePage, captureScreen } from './captureScreen.js';

function listAnswerLabels({ questions }, answers) {
  return questions.map(({ options }, index) => options[answers[index]]);
}

test('passing a quiz', async ({ backend, openPhone }) => {
  const owner = await registerOwner(backend);
  await backend.administrator.api.post(`/admin/companies/${owner.companyId}/points-adjustments`, {
    delta: 990,
    reason: 'Opening balance',
  });
  const phone = await openPhone(owner);
  await openQuestionnaire(phone, 'Quizzes', QUIZZES.thermostats.title);
  await captureScreen(phone, 'quiz');

  await phone.getButton('Start quiz').click();
  await chooseAnswers(phone, listAnswerLabels(QUIZZES.thermostats, [1, 1, 2, 2, 3]));
  await captureScreen(phone, 'quiz-question');

  await phone.getButton('Review answers').click();
  await phone.setAirplaneMode(true);
  await captureScreen(phone, 'quiz-review-offline');

  await phone.setAirplaneMode(false);
  await phone.getButton('Submit answers').click();
  await phone.getHeading('Passed!').waitFor();
  await captureScreen(phone, 'quiz-result-promotion');

  await phone.getButton('See correct answers').click();
  await captureScreen(phone, 'quiz-solution');
});

test('failing a quiz', async ({ backend, openPhone }) => {
  const phone = await openPhone(backend.accounts.employee);
  await openQuestionnaire(phone, 'Quizzes', QUIZZES.drainage.title);
  await phone.getButton('Start quiz').click();
  await chooseAnswers(phone, listAnswerLabels(QUIZZES.drainage, [0, 0, 0]));
  await submitAnswers(phone);
  await captureScreen(phone, 'quiz-result-failed');

  await phone.getButton('Done').click();
  await captureScreen(phone, 'quiz-list');

  await phone.getButton(new RegExp(QUIZZES.mixers.title)).click();
  await captureScreen(phone, 'quiz-passed');
});

test('a survey', async ({ backend, openPhone }) => {
  const phone = await openPhone(backend.accounts.employee);
  await openQuestionnaire(phone, 'Surveys', SURVEYS.trainings.title);
  await captureScreen(phone, 'survey');

  await phone.getButton('Start survey').click();
  await chooseAnswers(phone, ['Pre-wall installation', '4 of 5']);
  await captureScreen(phone, 'survey-scale');

  await phone.getButton('Next').click();
  await captureScreen(phone, 'survey-text');

  await submitAnswers(phone);
  await captureScreen(phone, 'survey-result');

  await phone.getButton('Done').click();
  await captureScreen(phone, 'survey-list');
});

test('back-office quizzes, surveys and product lines', async ({ openBackOffice }) => {
  const backOffice = await openBackOffice();
  for (const [menuItem, name, { title }] of [
    ['Quizzes', 'quiz', QUIZZES.mixers],
    ['Surveys', 'survey', SURVEYS.spareParts],
  ]) {
    await backOffice.openMenuItem(menuItem);
    await capturePage(backOffice, `${name}-list`);
    await backOffice.getRow(title).click();
    await capturePage(backOffice, `${name}-results`);
    await backOffice.getLink('Edit').click();
    await capturePage(backOffice, `${name}-answered`);
  }

  await backOffice.openMenuItem('Quizzes');
  await backOffice.getRow(QUIZZES.finishes.title).click();
  await capturePage(backOffice, 'quiz-edit');

  await backOffice.openMenuItem('Product lines');
  await capturePage(backOffice, 'product-lines');
});
