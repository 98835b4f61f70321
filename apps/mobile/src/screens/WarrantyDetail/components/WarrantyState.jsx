import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui/Notice/Notice';

export function WarrantyState({ warranty }) {
  const { t } = useTranslation();
  const { state, extraYears, grantedAt, voidedAt, voidReason } = warranty;

  return state === 'voided' ? (
    <Notice
      tone="warning"
      title={t('warrantyDetail.voidedAt', { voidedAt })}
      message={voidReason}
    />
  ) : (
    <Notice
      tone="success"
      icon="shield-checkmark-outline"
      title={t('warranties.extraWarranty', { count: extraYears })}
      message={t('warrantyDetail.grantedAt', { grantedAt })}
    />
  );
}
