import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui/EmptyState/EmptyState';
import { PagedList } from '../../components/ui/PagedList/PagedList';
import { Pill } from '../../components/ui/Pill/Pill';
import { QuestionnaireCard } from '../../components/learning/Questionnaire/QuestionnaireCard';
import { ScreenFrame } from '../../components/ui/Screen/ScreenFrame';
import { useSurveys } from '../../hooks/useSurveys';

export function SurveyListScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useSurveys();

  function renderSurvey(survey) {
    return (
      <QuestionnaireCard
        questionnaire={survey}
        icon="chatbox-ellipses-outline"
        isCompleted={survey.completed}
        onPress={() => navigation.navigate('Survey', { surveyId: survey.id })}
      >
        <Pill
          tone={survey.completed ? 'success' : 'primary'}
          label={t(survey.completed ? 'survey.completed' : 'questionnaire.new')}
        />
      </QuestionnaireCard>
    );
  }

  return (
    <ScreenFrame>
      <PagedList
        query={query}
        renderItem={renderSurvey}
        emptyState={
          <EmptyState
            icon="chatbox-ellipses-outline"
            title={t('survey.emptyTitle')}
            message={t('survey.emptyMessage')}
          />
        }
      />
    </ScreenFrame>
  );
}
