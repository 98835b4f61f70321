import { getDraft } from '../offline/draftStore';
import { useCurrentUser } from '../providers/CurrentUserProvider';
import { answerFormSchema } from '../validation/answers.schemas';
import { useHasDraft } from './useDraft';
import { useDraftForm } from './useDraftForm';

/**
 * A draft belongs to one revision of the questions and to one attempt. Neither changed questions
 * nor the attempt after a lost response inherit its answers or its idempotency key.
 */
function getDraftKey({ id, revision, lastAttemptAt }) {
  return `answers:${id}:${revision}:${lastAttemptAt}`;
}

/** Returns whether the user has begun the quiz or survey and not submitted it. */
export function useHasAnswerDraft(questionnaire) {
  return useHasDraft(getDraftKey(questionnaire));
}

/** Returns whether the user had begun an earlier revision of the questions, but not the current one. */
export function useHasOutdatedAnswerDraft(questionnaire) {
  const { id: userId } = useCurrentUser();
  const hasCurrentDraft = useHasAnswerDraft(questionnaire);
  const earlierDraftKeys = Array.from({ length: questionnaire.revision }, (value, revision) =>
    getDraftKey({ ...questionnaire, revision }),
  );
  return !hasCurrentDraft && earlierDraftKeys.some((draftKey) => getDraft(userId, draftKey));
}

/** `stepIndex` is the current question's index, or the question count during the review. */
export function useAnswerForm(questionnaire, { onSubmit, onSuccess }) {
  return useDraftForm({
    draftKey: getDraftKey(questionnaire),
    initialValues: {
      answers: questionnaire.questions.map(({ type }) => (type === 'text' ? '' : null)),
      stepIndex: 0,
      hasReachedReview: false,
    },
    schema: answerFormSchema,
    onSubmit: ({ values, idempotencyKey }) => onSubmit({ answers: values.answers, idempotencyKey }),
    onSuccess,
  });
}
