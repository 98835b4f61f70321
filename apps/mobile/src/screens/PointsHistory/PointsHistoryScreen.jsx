import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui/EmptyState/EmptyState';
import { ListGroup } from '../../components/ui/ListGroup/ListGroup';
import { PagedList } from '../../components/ui/PagedList/PagedList';
import { PointsEntryRow } from '../../components/loyalty/PointsEntryRow/PointsEntryRow';
import { ScreenFrame } from '../../components/ui/Screen/ScreenFrame';
import { usePointsHistory } from '../../hooks/useLoyalty';
import { DayHeading } from '../ScanHistory/components/DayHeading';

function renderDay(entries) {
  return (
    <>
      <DayHeading time={entries[0].at} />
      <ListGroup>
        {entries.map((entry) => (
          <PointsEntryRow key={entry.id} entry={entry} />
        ))}
      </ListGroup>
    </>
  );
}

export function PointsHistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const historyQuery = usePointsHistory();

  return (
    <ScreenFrame>
      <PagedList
        query={historyQuery}
        renderItem={renderDay}
        getItemKey={(entries) => entries[0].id}
        emptyState={
          <EmptyState
            icon="trending-up-outline"
            title={t('pointsHistory.emptyTitle')}
            message={t('pointsHistory.emptyMessage')}
            action={{
              label: t('loyalty.earning.quiz.title'),
              onPress: () => navigation.navigate('QuizList'),
            }}
          />
        }
      />
    </ScreenFrame>
  );
}
