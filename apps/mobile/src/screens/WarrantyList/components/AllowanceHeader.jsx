import { useTranslation } from 'react-i18next';
import { LockedBenefitCard } from '../../../components/loyalty/LockedBenefitCard/LockedBenefitCard';
import { Notice } from '../../../components/ui/Notice/Notice';
import { useLockedBenefit } from '../../../hooks/useLoyalty';
import { AllowanceHero } from './AllowanceHero';

export function AllowanceHeader({ allowance }) {
  const { t } = useTranslation();
  const nextBenefit = useLockedBenefit('warrantyExtensions');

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
