import { useTranslation } from 'react-i18next';
import { QuestionRunner } from '../../components/learning/QuestionRunner/QuestionRunner';
import { useQuizSubmission } from '../../hooks/useQuizzes';

export function QuizQuestionsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { quiz } = route.params;
  const submission = useQuizSubmission(quiz);

  return (
    <QuestionRunner
      questionnaire={quiz}
      reviewMessage={t(quiz.passed ? 'quiz.practiceReviewMessage' : 'quiz.reviewMessage')}
      onSubmit={submission.mutateAsync}
      onResult={(result) => navigation.replace('QuizResult', { quiz, result })}
    />
  );
}
