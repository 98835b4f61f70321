import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { EmptyState } from '../EmptyState/EmptyState';

/** Stands in for a picture or video that did not load. */
export function FileLoadError({ icon, onRetry }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <EmptyState
      icon={icon}
      tone="warning"
      title={t('common.loadFailed')}
      message={t(isOnline ? 'errors.UNKNOWN' : 'files.notSaved')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
