import { registerOwner } from '../../dev/stack/accounts.js';
import { expect, test } from '../support/fixtures.js';
import { chooseAnswers, openQuestionnaire, submitAnswers } from '../support/questionnaires.js';

async function fillLastQuestion(backOffice, questionText, options) {
  await backOffice.getField('Question text').fill(questionText);
  for (const [index, option] of options.entries()) {
    if (index >= 2) {
      await backOffice.getButton('Add answer').click();
    }
    await backOffice.getByRole('textbox', new RegExp(`^Answer ${index + 1}`)).fill(option);
  }
}

async function beginQuiz(backOffice, title) {
  await backOffice.openMenuItem('Quizzes');
  await backOffice.getLink('New quiz').click();
  await backOffice.getField('Pass mark').waitFor();
  await backOffice.getField('Title').fill(title);
}

async function createAnsweredQuiz(backend, title) {
  const quiz = await backend.administrator.api.post('/admin/quizzes', {
    title,
    questions: [
      { text: 'Which way closes it?', options: ['Left', 'Right'], correctIndex: 1 },
      { text: 'Which thread?', options: ['G 1/2', 'G 1', 'G 2'], correctIndex: 0 },
    ],
    points: 5,
    passMark: 100,
    publishedAt: new Date(),
  });
  const owner = await registerOwner(backend);
  await owner.api.post(`/quizzes/${quiz.id}/attempts`, { answers: [1, 0] });
}

async function openResults(backOffice, menuItem, title) {
  await backOffice.openMenuItem(menuItem);
  await backOffice.page.reload();
  await backOffice.getRow(title).click();
}

test('a quiz made in the browser reaches the app, and its results come back', async ({
  backend,
  openBackOffice,
  openPhone,
}) => {
  const backOffice = await openBackOffice();
  await backOffice.openMenuItem('Product lines');
  await backOffice.getLink('New product line').click();
  await backOffice.getField('Description').fill('Bottle and tube traps');
  await backOffice.getField('Name').fill('Basin traps');
  await backOffice.saveForm();
  await beginQuiz(backOffice, 'Trap basics');
  await backOffice.selectOption('Product line', 'Basin traps');
  await fillLastQuestion(backOffice, 'How deep is the water seal?', ['5 mm', '20 mm', '50 mm']);
  await backOffice.getByRole('radio', 'Answer 3 is correct').check();
  await backOffice.getButton('Remove answer 1').click();
  await backOffice.getButton('Add question').click();
  await fillLastQuestion(backOffice, 'What does a trap hold back?', ['Sewer gas', 'Limescale']);
  await backOffice.getByRole('radio', 'Answer 1 is correct').check();
  await backOffice.getButton('Move up').click();
  await backOffice.getField('Publish in the app').check();
  await backOffice.saveForm();
  await expect(backOffice.getRow('Trap basics')).toContainText('Basin traps');

  const phone = await openPhone(await registerOwner(backend));
  await openQuestionnaire(phone, 'Quizzes', 'Trap basics');
  await phone.getButton('Start quiz').click();
  await chooseAnswers(phone, ['Sewer gas', '50 mm']);
  await expect(phone.page.getByRole('radio')).toHaveText([/20 mm/, /50 mm/]);
  await submitAnswers(phone);
  await expect(phone.getText('2 of 2 correct')).toBeVisible();

  await openResults(backOffice, 'Quizzes', 'Trap basics');
  await expect(backOffice.page.getByText('100% answered correctly')).toHaveCount(2);
});

test('a survey made in the browser reaches the app, and its answers come back', async ({
  backend,
  openBackOffice,
  openPhone,
}) => {
  const backOffice = await openBackOffice();
  await backOffice.openMenuItem('Surveys');
  await backOffice.getLink('New survey').click();
  await fillLastQuestion(backOffice, 'Where do you order?', ['Wholesaler', 'Online']);
  await backOffice.getField('Title').fill('Ordering habits');
  for (const [questionText, type] of [
    ['How fast is delivery?', /^Scale/],
    ['What is missing?', /^Free text/],
  ]) {
    await backOffice.getButton('Add question').click();
    await fillLastQuestion(backOffice, questionText, []);
    await backOffice.selectOption('Type', type);
  }
  await backOffice.getField('Publish in the app').check();
  await backOffice.saveForm();

  const phone = await openPhone(await registerOwner(backend));
  await openQuestionnaire(phone, 'Surveys', 'Ordering habits');
  await phone.getButton('Start survey').click();
  await chooseAnswers(phone, ['Online', '4 of 5']);
  await phone.getButton('Next').click();
  await phone.getField('Your answer').fill('+ Saturday delivery');
  await submitAnswers(phone);
  await expect(phone.getText('+10 points')).toBeVisible();

  await openResults(backOffice, 'Surveys', 'Ordering habits');
  await expect(backOffice.getText('Average: 4.0 of 5')).toBeVisible();
  await expect(backOffice.getRow('+ Saturday delivery')).toBeVisible();
});

test('errors in a question appear at its fields', async ({ openBackOffice }) => {
  const backOffice = await openBackOffice();
  await beginQuiz(backOffice, 'Incomplete quiz');
  await fillLastQuestion(backOffice, 'Which one?', ['Short', 'x'.repeat(201)]);

  await backOffice.getButton('Save').click();
  await expect(backOffice.getText('Mark the correct answer')).toBeVisible();

  await backOffice.getByRole('radio', 'Answer 1 is correct').check();
  await backOffice.getButton('Save').click();
  await expect(backOffice.getByRole('textbox', /^Answer 2/)).toHaveAccessibleDescription(/200/);
});

test('an answered quiz is revised as a duplicate, which starts as a draft', async ({
  backend,
  openBackOffice,
}) => {
  await createAnsweredQuiz(backend, 'Angle valves');
  const backOffice = await openBackOffice();
  await openResults(backOffice, 'Quizzes', 'Angle valves');

  await backOffice.getLink('Duplicate').click();
  await expect(backOffice.getByRole('textbox', /^Answer 3/)).toHaveValue('G 2');
  await expect(backOffice.page.getByLabel(/^Question text/)).toHaveCount(2);
  await backOffice.getField('Question text').fill('Which inlet thread?');
  await backOffice.saveForm();

  await expect(backOffice.getRow('Angle valves (copy)')).toContainText('Draft');
});

test('an answered quiz has locked questions, and can be unpublished', async ({
  backend,
  openBackOffice,
}) => {
  await createAnsweredQuiz(backend, 'Stop valves');
  const backOffice = await openBackOffice();
  await openResults(backOffice, 'Quizzes', 'Stop valves');

  await backOffice.getLink('Edit').click();
  await expect(backOffice.getField('Question text')).not.toBeEditable();
  await backOffice.getField('Publish in the app').uncheck();
  await backOffice.saveForm();

  await expect(backOffice.getRow('Stop valves')).toContainText('Draft');
});
