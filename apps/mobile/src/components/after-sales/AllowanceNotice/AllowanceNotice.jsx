import { useTranslation } from 'react-i18next';
import { useCompany } from '../../../hooks/useCompany';
import { Notice } from '../../ui/Notice/Notice';

function NoAllowanceNotice() {
  const { t } = useTranslation();
  const errorCode = useCompany().data?.isSuspended ? 'COMPANY_SUSPENDED' : 'INSUFFICIENT_STATUS';
  return <Notice tone="warning" message={t(`errors.${errorCode}`)} />;
}

export function AllowanceNotice({ allowance }) {
  const { t } = useTranslation();
  const { yearlyLimit, remainingCount, extraYears } = allowance;

  if (yearlyLimit === 0) {
    return <NoAllowanceNotice />;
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
