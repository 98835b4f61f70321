import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { fakeApi } from '../../../test/fake-api/fakeApi';
import { addQuiz } from '../../../test/fake-api/routes/questionnaires';
import {
  pressButton,
  pressElement,
  pressTab,
  setAirplaneMode,
  signInWithCode,
} from '../../../test/interactions';
import { renderApp, restartApp, testDevice } from '../../../test/renderApp';

const ATTEMPT_ROUTE = 'POST /quizzes/{id}/attempts';

async function openQuiz() {
  await pressTab('Program');
  await pressButton(/Quizzes/);
  await pressButton(/Thermostats/);
}

async function answerQuestions(startLabel = 'Start quiz') {
  await pressButton(startLabel);
  await pressElement('radio', '38 °C');
  await pressButton('Next');
  await pressElement('radio', 'Right');
}

/** Starts the app, and answers a new quiz up to the review. */
async function navigateToReview(quizFields, startLabel) {
  const quiz = addQuiz(quizFields);
  const user = await renderApp();
  await openQuiz();
  await answerQuestions(startLabel);
  await pressButton('Review answers');
  return { quiz, user };
}

async function submitWithLostResponse() {
  fakeApi.dropNextResponse(ATTEMPT_ROUTE);
  await pressButton('Submit answers');
  await screen.findByRole('button', { name: 'Retry' });
}

describe('answering', () => {
  it('requires an answer before the next question', async () => {
    addQuiz();
    await renderApp();
    await openQuiz();

    await pressButton('Start quiz');

    expect(await screen.findByRole('button', { name: 'Next' })).toBeDisabled();
  });

  it('submits an answer that was changed from the review', async () => {
    await navigateToReview();

    await pressButton(/safety stop/);
    await pressElement('radio', '45 °C');
    await pressButton('Review answers');
    await pressButton('Submit answers');

    await screen.findByText('Passed!');
    expect(fakeApi.listRequests(ATTEMPT_ROUTE)[0].body).toEqual({ answers: [1, 1], revision: 1 });
  });

  it('opens a quiz that was loaded earlier offline, with submission disabled', async () => {
    addQuiz();
    await renderApp();
    await openQuiz();
    await waitFor(async () =>
      expect(await AsyncStorage.getItem('fitterly.queryCache')).toContain('["quizzes","detail"'),
    );
    await setAirplaneMode(true);
    await restartApp();

    await openQuiz();
    await answerQuestions();
    await pressButton('Review answers');

    expect(await screen.findByRole('button', { name: 'Submit answers' })).toBeDisabled();
  });

  it('restarts without answers after QUESTIONS_CHANGED', async () => {
    const { quiz } = await navigateToReview();
    quiz.revision += 1;
    fakeApi.refuseNextRequest(ATTEMPT_ROUTE, 409, { code: 'QUESTIONS_CHANGED' });

    await pressButton('Submit answers');
    await pressButton('Back to the overview');
    await pressButton('Start quiz');

    expect(await screen.findByRole('radio', { name: '38 °C' })).not.toBeChecked();
  });
});

describe('the draft', () => {
  it('survives a restart', async () => {
    await navigateToReview();
    await restartApp();

    await openQuiz();
    await pressButton('Continue where you left off');
    await pressButton('Back to the questions');
    await pressButton('Previous');

    expect(await screen.findByRole('radio', { name: '38 °C' })).toBeChecked();
  });

  it('survives an expired session', async () => {
    const { user } = await navigateToReview();
    fakeApi.refuseNextRequest(ATTEMPT_ROUTE, 401, { code: 'UNAUTHENTICATED' });
    await pressButton('Submit answers');

    await signInWithCode(user.email);
    await pressButton('Submit answers');

    await screen.findByText('Passed!');
    expect(fakeApi.listRequests(ATTEMPT_ROUTE)[1].body.answers).toEqual([0, 1]);
  });

  it('repeats its idempotency key on Retry, and shows the original result', async () => {
    await navigateToReview({ result: { companyPoints: 1010, status: 'Silver' } });
    await submitWithLostResponse();

    await pressButton('Retry');

    expect(await screen.findByText('Silver status reached!')).toBeOnTheScreen();
    const keys = fakeApi
      .listRequests(ATTEMPT_ROUTE)
      .map(({ headers }) => headers['idempotency-key']);
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  it('is not reused by the next attempt after a lost response', async () => {
    const { quiz } = await navigateToReview({ result: { scorePct: 50, passed: false } });
    await submitWithLostResponse();
    quiz.retryAt = null;
    await restartApp();

    await openQuiz();
    await pressButton('Try again');

    expect(await screen.findByRole('radio', { name: '38 °C' })).not.toBeChecked();
  });
});

describe('the result', () => {
  it('shows the points of a pass, and no promotion if the status is unchanged', async () => {
    await navigateToReview();

    await pressButton('Submit answers');

    expect(await screen.findByText('+20 points')).toBeOnTheScreen();
    expect(screen.queryByText(/status reached/)).toBeNull();
    expect(testDevice.controls.listEvents('signalSuccess')).toHaveLength(1);
  });

  it('names only the benefits that the new status unlocks', async () => {
    await navigateToReview({ result: { companyPoints: 1010, status: 'Silver' } });

    await pressButton('Submit answers');

    expect(await screen.findAllByText(/warranty/i)).not.toHaveLength(0);
    expect(screen.queryAllByText(/customer requests/i)).toHaveLength(0);
  });

  it('links to the correct answers and their explanations after a pass', async () => {
    await navigateToReview({ passMark: 50, result: { scorePct: 50 } });
    await pressButton('Submit answers');

    await pressButton('See correct answers');

    expect(await screen.findByText('Explanation 2')).toBeOnTheScreen();
    expect(screen.getByText('You got this right')).toBeOnTheScreen();
    expect(screen.getByText('Correct answer')).toBeOnTheScreen();
  });

  it('shows the retry time and no solution after a failure', async () => {
    await navigateToReview({ result: { scorePct: 50, passed: false, pointsAwarded: 0 } });

    await pressButton('Submit answers');

    expect(await screen.findByText(/You can try again from/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'See correct answers' })).toBeNull();
    expect(testDevice.controls.listEvents('signalWarning')).toHaveLength(1);
  });

  it('labels a retake after a pass as practice', async () => {
    await navigateToReview(
      { passed: true, lastScorePct: 100, result: { pointsAwarded: 0 } },
      'Practice without points',
    );

    await pressButton('Submit answers');

    expect(await screen.findByText(/This was a practice round/)).toBeOnTheScreen();
  });
});
