import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { ICONS_BY_SOURCE } from '../../../components/loyalty/PointsEntryRow/PointsEntryRow';
import { Section } from '../../../components/ui/Section/Section';

export function EarningSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actionsBySource = {
    scan: () => navigation.popTo('Tabs', { screen: 'Scan' }),
    quiz: () => navigation.navigate('QuizList'),
    survey: () => navigation.navigate('SurveyList'),
    event: () => navigation.navigate('EventList'),
  };

  return (
    <Section title={t('loyalty.earningTitle')}>
      <ListGroup>
        {Object.entries(actionsBySource).map(([source, openScreen]) => (
          <ListRow
            key={source}
            icon={ICONS_BY_SOURCE[source]}
            title={t(`loyalty.earning.${source}.title`)}
            subtitle={t(`loyalty.earning.${source}.subtitle`)}
            onPress={openScreen}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
