import { ConflictError, ValidationError } from '../../infrastructure/common/errors.js';

const SCALE_VALUES = [1, 2, 3, 4, 5];

/** Returns the `{value, label}` of each possible answer, which are none for a text question. */
export function listChoices(question) {
  if (question.type === 'scale') {
    return SCALE_VALUES.map((value) => ({ value, label: String(value) }));
  }
  return question.options.map((label, value) => ({ value, label }));
}

export function formatAnswer(question, answer) {
  return question.options.length > 0 ? question.options[answer] : answer;
}

function findAnswerError(question, answer) {
  if (question.type === 'text') {
    return typeof answer === 'number' ? 'Must be text' : null;
  }
  const values = listChoices(question).map(({ value }) => value);
  return values.includes(answer)
    ? null
    : `Must be an integer from ${values[0]} to ${values.at(-1)}`;
}

/** Throws unless `answers` holds one valid answer to each current question. */
export function validateAnswers(questionnaire, { answers, revision = questionnaire.revision }) {
  const { questions } = questionnaire;
  if (revision !== questionnaire.revision) {
    throw new ConflictError(
      'QUESTIONS_CHANGED',
      `Answers are for revision ${revision}, but the current revision is ${questionnaire.revision}`,
    );
  }
  if (answers.length !== questions.length) {
    throw new ValidationError({
      answers: `Must hold ${questions.length} answers, one per question`,
    });
  }

  const fieldErrors = questions
    .map((question, index) => [`answers.${index}`, findAnswerError(question, answers[index])])
    .filter(([, message]) => message);
  if (fieldErrors.length > 0) {
    throw new ValidationError(Object.fromEntries(fieldErrors));
  }
}
