import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/ui/EmptyState/EmptyState';

/** Tells a product without `documents` or `videos` from one whose files the snapshot only counts. */
export function EmptyMediaList({ product, mediaGroup, ...emptyStateProps }) {
  const { t } = useTranslation();
  const count = product.missingFileCounts?.[mediaGroup];

  return count > 0 ? (
    <EmptyState
      icon="cloud-offline-outline"
      tone="neutral"
      title={t('files.onlineOnly')}
      message={t(`product.missing.${mediaGroup}`, { count })}
    />
  ) : (
    <EmptyState {...emptyStateProps} />
  );
}
