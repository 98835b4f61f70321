import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { Section } from '../../../components/ui/Section/Section';
import { useFormatters } from '../../../hooks/useFormatters';
import { isQuizRequired } from '../../../utils/certificationPhases';

function CompletedStep(rowProps) {
  return <ListRow icon="checkmark" tone="success" {...rowProps} />;
}

function QuizStep({ quiz: { id, title, passed, scorePct } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return passed ? (
    <CompletedStep title={t('certifications.steps.quizPassed', { scorePct })} subtitle={title} />
  ) : (
    <ListRow
      icon="bulb-outline"
      title={t('certifications.steps.quiz')}
      subtitle={title}
      onPress={() => navigation.navigate('Quiz', { quizId: id })}
    />
  );
}

function SubmissionStep({ certification }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { state, appliedAt, quiz } = certification;

  return state === 'applied' ? (
    <CompletedStep title={t('certifications.steps.submitted')} subtitle={formatDate(appliedAt)} />
  ) : (
    <ListRow
      icon="paper-plane-outline"
      tone={isQuizRequired(certification) ? 'neutral' : 'primary'}
      title={t('certifications.steps.submit')}
      subtitle={t(quiz ? 'certifications.steps.withQuiz' : 'certifications.steps.withoutQuiz')}
    />
  );
}

export function ApplicationSteps({ certification }) {
  const { t } = useTranslation();
  const { state, quiz, quizResult } = certification;
  const isPending = state === 'applied';
  // A pending application keeps its attached result, whichever quiz is published later.
  const displayedQuiz = isPending ? quizResult && { ...quizResult, passed: true } : quiz;

  return (
    <Section title={t('certifications.steps.title')}>
      <ListGroup>
        {displayedQuiz && <QuizStep quiz={displayedQuiz} />}
        <SubmissionStep certification={certification} />
        <ListRow
          icon="ribbon-outline"
          tone={isPending ? 'primary' : 'neutral'}
          title={t('certifications.steps.certificate')}
          subtitle={t('certifications.steps.certificateHint')}
        />
      </ListGroup>
    </Section>
  );
}
