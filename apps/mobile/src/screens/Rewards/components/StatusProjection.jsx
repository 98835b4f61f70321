import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui/Notice/Notice';

export function StatusProjection({ statusSummary }) {
  const { t } = useTranslation();
  const { status, statusYear, nextYearStatus, renewalMissingPoints, thresholds } = statusSummary;
  const willFall = nextYearStatus !== status;

  return (
    <Notice
      tone={willFall ? 'warning' : 'neutral'}
      icon={willFall ? 'trending-down-outline' : 'calendar-outline'}
      title={t('loyalty.projection', { year: statusYear + 1, status: nextYearStatus })}
      message={
        willFall
          ? t('loyalty.renewal', { count: renewalMissingPoints, status })
          : t('loyalty.yearRule', thresholds)
      }
    />
  );
}
