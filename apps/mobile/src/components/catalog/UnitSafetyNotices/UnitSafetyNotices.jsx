import { useTranslation } from 'react-i18next';
import { matchSafetyNotice } from '../../../utils/matchSafetyNotice';
import { Notice } from '../../ui/Notice/Notice';
import { SafetyNoticeCard } from '../SafetyNoticeCard/SafetyNoticeCard';

/** The notices that cover `unit`, which is a record, a warranty extension or a serial's lookup. */
export function UnitSafetyNotices({ unit, isDetailed = false }) {
  const { t } = useTranslation();
  const { serial, productionDate, safetyNotices = [] } = unit;

  return safetyNotices.map((notice) => {
    const match = matchSafetyNotice(notice, productionDate);
    const summary = t(`safetyNotice.${serial ? 'serialMatches' : 'productMatches'}.${match}`, {
      serial,
    });
    return isDetailed ? (
      <SafetyNoticeCard key={notice.id} notice={notice} summary={summary} />
    ) : (
      <Notice
        key={notice.id}
        tone="danger"
        icon="warning-outline"
        title={t('notificationTypes.safetyNoticePublished.title', { title: notice.title })}
        message={`${summary}\n${notice.instructions}`}
      />
    );
  });
}
