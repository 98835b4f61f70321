import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { ListGroup } from '../../components/ListGroup/ListGroup';
import { PagedList } from '../../components/PagedList/PagedList';
import { PointsEntryRow } from '../../components/PointsEntryRow/PointsEntryRow';
import { ScreenFrame } from '../../components/Screen/ScreenFrame';
import { usePointsEntries } from '../../hooks/useLoyalty';

export function PointsHistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const entriesQuery = usePointsEntries();

  return (
    <ScreenFrame>
      <PagedList
        query={entriesQuery}
        renderItem={(entry) => (
          <ListGroup>
            <PointsEntryRow entry={entry} />
          </ListGroup>
        )}
        emptyState={
          <EmptyState
            icon="trending-up-outline"
            title={t('pointsHistory.emptyTitle')}
            message={t('pointsHistory.emptyMessage')}
            action={{
              label: t('level.earning.quiz.title'),
              onPress: () => navigation.navigate('QuizList'),
            }}
          />
        }
      />
    </ScreenFrame>
  );
}
