import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/Notice/Notice';

export function AllowanceNotice({ allowance }) {
  const { t } = useTranslation();
  const { yearlyLimit, remainingCount, extraYears } = allowance;

  if (yearlyLimit === 0) {
    return <Notice tone="warning" message={t('errors.INSUFFICIENT_STATUS')} />;
  }
  if (remainingCount === 0) {
    return <Notice tone="warning" message={t('warranties.limitMessage', { yearlyLimit })} />;
  }
  return (
    <Notice
      icon="shield-checkmark-outline"
      title={t('warranties.extraWarranty', { count: extraYears })}
      message={t('warrantyForm.remaining', { remainingCount, yearlyLimit })}
    />
  );
}
