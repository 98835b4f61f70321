import { screen } from '@testing-library/react-native';
import { getCollection } from '../../../test/fake-api/collections';
import { fakeApi } from '../../../test/fake-api/fakeApi';
import { addSurvey } from '../../../test/fake-api/routes/questionnaires';
import { pressButton, pressElement, pressTab, typeText } from '../../../test/interactions';
import { renderApp, restartApp } from '../../../test/renderApp';

const ATTEMPT_ROUTE = 'POST /surveys/{id}/attempts';

async function openSurvey() {
  await pressTab('Program');
  await pressButton(/Surveys/);
  await pressButton(/Spare parts service/);
}

async function navigateToTextQuestion() {
  addSurvey();
  await renderApp();
  await openSurvey();
  await pressButton('Start survey');
  await pressElement('radio', 'Online');
  await pressButton('Next');
  await pressElement('radio', '4 of 5');
  await pressButton('Next');
}

it('submits an option index, a scale value and text, also text of digits', async () => {
  await navigateToTextQuestion();
  await typeText('Your answer', '24');

  await pressButton('Review answers');
  await pressButton('Submit answers');

  expect(await screen.findByText('+20 points')).toBeOnTheScreen();
  expect(fakeApi.listRequests(ATTEMPT_ROUTE)[0].body.answers).toEqual([1, 4, '24']);
});

it('lists a survey as completed after its text question was skipped', async () => {
  await navigateToTextQuestion();

  await pressButton('Review answers');
  await pressButton('Submit answers');
  await pressButton('Done');

  expect(await screen.findByText('Completed')).toBeOnTheScreen();
});

it('stops offering a survey that was unpublished after it was loaded', async () => {
  await navigateToTextQuestion();
  fakeApi.refuseNextRequest(ATTEMPT_ROUTE, 404, { code: 'NOT_FOUND' });
  fakeApi.refuseNextRequest('GET /surveys/{id}', 404, { code: 'NOT_FOUND' });

  await pressButton('Review answers');
  await pressButton('Submit answers');
  await pressButton('Back to the overview');

  expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
});

it('shows a notice if the draft belongs to an earlier revision', async () => {
  await navigateToTextQuestion();
  getCollection('surveys')[0].revision += 1;

  await restartApp();
  await openSurvey();

  expect(await screen.findByText(/The questions have changed/)).toBeOnTheScreen();
});
