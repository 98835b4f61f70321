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

async function openResults(backOffice, menuItem, title) {
  await backOffice.openMenuItem(menuItem);
  await backOffice.page.reload();
  await backOffice.getRow(title).click();
}

test('an attempt at a new quiz appears in its results', async ({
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
  await backOffice.openMenuItem('Quizzes');
  await backOffice.getLink('New quiz').click();
  await backOffice.getField('Pass mark').waitFor();
  await backOffice.getField('Title').fill('Trap basics');
  await backOffice.selectOption('Product line', 'Basin traps');
  await fillLastQuestion(backOffice, 'How deep is the water seal?', ['5 mm', '20 mm', '50 mm']);
  await backOffice.getByRole('radio', 'Answer 3 is correct').check();
  await backOffice.getButton('Add question').click();
  await fillLastQuestion(backOffice, 'What does a trap hold back?', ['Sewer gas', 'Limescale']);
  await backOffice.getByRole('radio', 'Answer 1 is correct').check();
  await backOffice.getField('Publish in the app').check();
  await backOffice.saveForm();
  await backOffice.getRow(/Trap basics.*Basin traps/).waitFor();

  const phone = await openPhone(await registerOwner(backend));
  await openQuestionnaire(phone, 'Quizzes', 'Trap basics');
  await phone.getButton('Start quiz').click();
  await chooseAnswers(phone, ['50 mm', 'Sewer gas']);
  await submitAnswers(phone);
  await phone.getButton('Done').waitFor();
  await openResults(backOffice, 'Quizzes', 'Trap basics');

  await expect(phone.getText('2 of 2 correct')).toBeVisible();
  await expect(backOffice.page.getByText('100% answered correctly')).toHaveCount(2);
});

test('a response to a new survey appears in its results', async ({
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
  await phone.getButton('Done').waitFor();
  await openResults(backOffice, 'Surveys', 'Ordering habits');

  await expect(phone.getText('+10 points')).toBeVisible();
  await expect(backOffice.getText('Average: 4.0 of 5')).toBeVisible();
  await expect(backOffice.getRow('+ Saturday delivery')).toBeVisible();
});
