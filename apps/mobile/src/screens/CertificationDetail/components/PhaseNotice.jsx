import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui/Notice/Notice';
import { useFormatters } from '../../../hooks/useFormatters';
import { getCertificationPhase } from '../../../utils/certificationPhases';

export function PhaseNotice({ certification }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { reason, renewal, validUntil } = certification;
  const { name, tone, icon } = getCertificationPhase(certification);
  const date = validUntil && formatDate(validUntil);
  const message = {
    applied: t('certifications.notices.applied'),
    rejected: reason,
    renewable: t('certifications.notices.renewable', { date }),
    renewalApplied: t('certifications.notices.renewalApplied', { date }),
    renewalRejected: renewal?.reason,
    expired: t('certifications.notices.expired', { date }),
  }[name];

  return message ? (
    <Notice tone={tone} icon={icon} title={t(`certifications.phases.${name}`)} message={message} />
  ) : null;
}
