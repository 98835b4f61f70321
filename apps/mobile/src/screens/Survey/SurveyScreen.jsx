import { useTranslation } from 'react-i18next';
import { OutdatedDraftNotice } from '../../components/learning/Questionnaire/OutdatedDraftNotice';
import { ListGroup } from '../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../components/ui/ListRow/ListRow';
import { Notice } from '../../components/ui/Notice/Notice';
import { QuestionnaireHero } from '../../components/learning/Questionnaire/QuestionnaireHero';
import { StartButton } from '../../components/learning/Questionnaire/StartButton';
import { QueryScreen } from '../../components/ui/Screen/QueryScreen';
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
    <QueryScreen query={query} getTitle={({ title }) => title} renderFooter={renderFooter}>
      {(survey) => (
        <>
          <QuestionnaireHero questionnaire={survey} />
          <OutdatedDraftNotice questionnaire={survey} />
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
    </QueryScreen>
  );
}
