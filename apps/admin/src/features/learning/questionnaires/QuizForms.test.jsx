import { screen, waitFor } from '@testing-library/react';
import { userEvent } from '@testing-library/user-event';
import { describe, expect, it } from 'vitest';
import { resources } from '.';
import { clickText, ErrorResponse, findField, renderPage } from '../../../../test/renderPage';

const THREAD_QUESTION = {
  text: 'Which thread?',
  options: ['G 1/2', 'G 1', 'G 2'],
  correctIndex: 2,
};
const VALVE_QUESTION = {
  text: 'Which way closes it?',
  options: ['Left', 'Right'],
  correctIndex: 1,
};
const QUIZ = {
  id: '1',
  title: 'Angle valves',
  questions: [THREAD_QUESTION],
  points: 5,
  passMark: 100,
  attemptCount: 0,
  publishedAt: '2027-01-04T09:00:00.000Z',
  publicationState: 'published',
};

function renderQuizForm(fields, responses) {
  return renderPage(resources, '/quizzes/1', {
    'GET /quizzes/1': { ...QUIZ, ...fields },
    ...responses,
  });
}

async function clickIconButton(label) {
  await userEvent.click((await screen.findAllByLabelText(label, { selector: 'button' })).at(-1));
}

it('keeps the correct answer when an earlier answer is removed', async () => {
  const page = renderQuizForm();

  await clickIconButton('Remove answer 1');

  expect((await page.submitForm()).body.questions).toMatchObject([
    { options: ['G 1', 'G 2'], correctIndex: 1 },
  ]);
});

it('refuses a question whose correct answer was removed', async () => {
  const page = renderQuizForm();
  await clickIconButton('Remove answer 3');

  await clickText('Save');

  expect(await screen.findByText('Mark the correct answer')).toBeVisible();
  expect(page.writes).toEqual([]);
});

it('moves a question together with its answers', async () => {
  const page = renderQuizForm({ questions: [THREAD_QUESTION, VALVE_QUESTION] });

  await clickIconButton('Move up');

  expect((await page.submitForm()).body.questions).toMatchObject([VALVE_QUESTION, THREAD_QUESTION]);
});

it("shows the server's refusal of an answer at its field", async () => {
  const message = 'Must have at most 200 characters';
  const refusal = new ErrorResponse(400, { fieldErrors: { 'questions.0.options.1': message } });
  const page = renderQuizForm({}, { 'PATCH /quizzes/1': refusal });
  const answerField = await screen.findByDisplayValue('G 1');
  await userEvent.type(answerField, 'x');

  await page.submitForm();

  await waitFor(() => expect(answerField).toHaveAccessibleDescription(message));
});

describe('a quiz with attempts', () => {
  it('has read-only questions', async () => {
    renderQuizForm({ attemptCount: 1 });

    expect(await findField('Question text')).toBeDisabled();
  });

  it('can be unpublished', async () => {
    const page = renderQuizForm({ attemptCount: 1 });

    await clickText('Publish in the app');

    expect((await page.submitForm()).body).toMatchObject({ publishedAt: null });
  });

  it('is duplicated as a draft with editable questions', async () => {
    const page = renderPage(resources, '/quizzes/1/show', {
      'GET /quizzes/1': { ...QUIZ, questions: [VALVE_QUESTION, THREAD_QUESTION], attemptCount: 1 },
      'GET /quizzes/1/results': {
        attemptCount: 1,
        passedCount: 1,
        averageScorePct: 100,
        questions: [],
      },
    });
    await clickText('Duplicate');
    await userEvent.type(await screen.findByDisplayValue('G 2'), 'A');

    const { route, body } = await page.submitForm();

    expect(route).toBe('POST /quizzes');
    expect(body.publishedAt).toBeFalsy();
    expect(body).toMatchObject({
      title: 'Angle valves (copy)',
      questions: [VALVE_QUESTION, { ...THREAD_QUESTION, options: ['G 1/2', 'G 1', 'G 2A'] }],
    });
  });
});
