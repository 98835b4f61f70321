import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ListGroup/ListGroup';
import { PointsEntryRow } from '../../../components/PointsEntryRow/PointsEntryRow';
import { usePointsEntries } from '../../../hooks/useLoyalty';
import { PreviewSection } from './PreviewSection';

const PREVIEW_COUNT = 3;

export function RecentPointsSection() {
  const { t } = useTranslation();
  const entriesQuery = usePointsEntries();

  return (
    <PreviewSection
      title={t('pointsHistory.title')}
      query={entriesQuery}
      routeName="PointsHistory"
      emptyMessage={t('pointsHistory.emptyMessage')}
    >
      {(entries) => (
        <ListGroup>
          {entries.slice(0, PREVIEW_COUNT).map((entry) => (
            <PointsEntryRow key={entry.id} entry={entry} />
          ))}
        </ListGroup>
      )}
    </PreviewSection>
  );
}
