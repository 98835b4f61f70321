import { useTranslation } from 'react-i18next';
import { RestrictionNotice } from '../../../components/accounts/RestrictionNotice/RestrictionNotice';
import { LockedBenefitCard } from '../../../components/loyalty/LockedBenefitCard/LockedBenefitCard';
import { Notice } from '../../../components/ui/Notice/Notice';
import { useLockedBenefit, useStatusSummary } from '../../../hooks/useLoyalty';
import { AllowanceHero } from './AllowanceHero';

export function AllowanceHeader({ allowance }) {
  const { t } = useTranslation();
  const { data: statusSummary } = useStatusSummary();
  const nextBenefit = useLockedBenefit('warrantyExtensions');

  if (statusSummary?.isSuspended) {
    return <RestrictionNotice statusSummary={statusSummary} />;
  }
  if (allowance.yearlyLimit > 0) {
    return <AllowanceHero allowance={allowance} nextBenefit={nextBenefit} />;
  }
  if (!nextBenefit) {
    return <Notice icon="lock-closed-outline" message={t('errors.INSUFFICIENT_STATUS')} />;
  }

  const { extraYears, yearlyLimit } = nextBenefit;
  return (
    <LockedBenefitCard
      benefit={nextBenefit}
      message={t('warranties.lockedMessage', { count: extraYears, yearlyLimit })}
    />
  );
}
