import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui/Notice/Notice';

export function StatusProjection({ level }) {
  const { t } = useTranslation();
  const { status, statusYear, nextYearStatus, renewalMissingPoints, thresholds } = level;
  const willFall = nextYearStatus !== status;

  return (
    <Notice
      tone={willFall ? 'warning' : 'neutral'}
      icon={willFall ? 'trending-down-outline' : 'calendar-outline'}
      title={t('level.projection', { year: statusYear + 1, status: nextYearStatus })}
      message={
        willFall
          ? t('level.renewal', { count: renewalMissingPoints, status })
          : t('level.yearRule', thresholds)
      }
    />
  );
}
