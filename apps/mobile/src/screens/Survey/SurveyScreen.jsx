import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../components/ui/ListRow/ListRow';
import { Notice } from '../../components/ui/Notice/Notice';
import { OverviewScreen } from '../../components/learning/Questionnaire/OverviewScreen';
import { QuestionnaireHero } from '../../components/learning/Questionnaire/QuestionnaireHero';
import { StartButton } from '../../components/learning/Questionnaire/StartButton';
import { useSurvey } from '../../hooks/useSurveys';

function SurveyRules({ points }) {
  const { t } = useTranslation();

  return (
    <ListGroup>
      {points > 0 && (
        <ListRow
          icon="star-outline"
          title={t('common.points', { count: points })}
          subtitle={t('survey.rules.points')}
        />
      )}
      <ListRow
        icon="person-outline"
        title={t('survey.rules.privacyTitle')}
        subtitle={t('survey.rules.privacyMessage')}
      />
    </ListGroup>
  );
}

export function SurveyScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useSurvey(route.params.surveyId);

  function renderFooter(survey) {
    return survey.completed ? null : (
      <StartButton
        questionnaire={survey}
        label={t('survey.start')}
        onPress={() => navigation.navigate('SurveyQuestions', { survey })}
      />
    );
  }

  return (
    <OverviewScreen query={query} renderFooter={renderFooter}>
      {(survey) => (
        <>
          <QuestionnaireHero questionnaire={survey} />
          {survey.completed ? (
            <Notice
              tone="success"
              title={t('survey.thanks')}
              message={t('survey.completedMessage')}
            />
          ) : (
            <SurveyRules points={survey.points} />
          )}
        </>
      )}
    </OverviewScreen>
  );
}
