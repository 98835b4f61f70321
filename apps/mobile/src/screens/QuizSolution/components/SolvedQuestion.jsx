import { useTranslation } from 'react-i18next';
import { AnswerOption } from '../../../components/learning/AnswerOption/AnswerOption';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Card } from '../../../components/ui/Card/Card';

export function SolvedQuestion({ number, question, answer }) {
  const { t } = useTranslation();
  const { text, options, correctIndex, explanation } = question;
  const isCorrect = answer === correctIndex;

  return (
    <Card>
      <AppText variant="cardTitle" role="heading">{`${number}. ${text}`}</AppText>
      {!isCorrect && (
        <AnswerOption
          tone="danger"
          icon="close-circle-outline"
          caption={t('questionnaire.yourAnswer')}
          label={options[answer]}
        />
      )}
      <AnswerOption
        tone="success"
        icon="checkmark-circle-outline"
        caption={t(isCorrect ? 'quiz.solution.answeredCorrectly' : 'quiz.solution.correctAnswer')}
        label={options[correctIndex]}
      />
      {Boolean(explanation) && <AppText color="muted">{explanation}</AppText>}
    </Card>
  );
}
