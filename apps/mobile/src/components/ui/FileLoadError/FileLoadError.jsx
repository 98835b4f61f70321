import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { EmptyState } from '../EmptyState/EmptyState';
import { useAnnouncement } from '../LiveRegion/announcements';

/** Replaces an image or video that did not load. */
export function FileLoadError({ icon, onRetry }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const message = t(isOnline ? 'errors.UNKNOWN' : 'files.notSaved');
  useAnnouncement(message);

  return (
    <EmptyState
      icon={icon}
      tone="warning"
      title={t('common.loadFailed')}
      message={message}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
