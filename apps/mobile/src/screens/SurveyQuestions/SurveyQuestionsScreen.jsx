import { useTranslation } from 'react-i18next';
import { QuestionRunner } from '../../components/learning/QuestionRunner/QuestionRunner';
import { useSurveySubmission } from '../../hooks/useSurveys';

export function SurveyQuestionsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { survey } = route.params;
  const submission = useSurveySubmission(survey);

  return (
    <QuestionRunner
      questionnaire={survey}
      reviewMessage={t('survey.reviewMessage')}
      onSubmit={submission.mutateAsync}
      onResult={(result) =>
        navigation.replace('SurveyResult', { result, previousStatus: survey.companyStatus })
      }
    />
  );
}
