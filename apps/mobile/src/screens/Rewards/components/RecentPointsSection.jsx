import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/ui/AppText/AppText';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { PointsEntryRow } from '../../../components/loyalty/PointsEntryRow/PointsEntryRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePointsHistory } from '../../../hooks/useLoyalty';
import { PreviewSection } from './PreviewSection';

const PREVIEW_COUNT = 3;

export function RecentPointsSection() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const historyQuery = usePointsHistory();

  return (
    <PreviewSection
      title={t('pointsHistory.title')}
      query={historyQuery}
      routeName="PointsHistory"
      emptyMessage={t('pointsHistory.emptyMessage')}
    >
      {(days) => (
        <ListGroup>
          {days
            .flat()
            .slice(0, PREVIEW_COUNT)
            .map((entry) => (
              <PointsEntryRow key={entry.id} entry={entry}>
                <AppText variant="metadata" color="muted">
                  {formatDate(entry.at)}
                </AppText>
              </PointsEntryRow>
            ))}
        </ListGroup>
      )}
    </PreviewSection>
  );
}
