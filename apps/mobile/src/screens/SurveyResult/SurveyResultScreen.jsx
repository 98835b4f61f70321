import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button/Button';
import { IconTile } from '../../components/ui/IconTile/IconTile';
import { PointsAward } from '../../components/learning/Questionnaire/PointsAward';
import { ResultHeader } from '../../components/learning/Questionnaire/ResultHeader';
import { Screen } from '../../components/ui/Screen/Screen';

export function SurveyResultScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { result, previousStatus } = route.params;

  return (
    <Screen
      footer={<Button label={t('common.done')} onPress={() => navigation.popTo('SurveyList')} />}
    >
      <ResultHeader title={t('survey.thanks')} message={t('survey.resultMessage')}>
        <IconTile icon="checkmark-done-outline" tone="success" size={88} />
      </ResultHeader>
      <PointsAward result={result} previousStatus={previousStatus} />
    </Screen>
  );
}
