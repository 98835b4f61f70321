import { useTranslation } from 'react-i18next';
import { getRewardAvailability } from '../../../utils/rewardRules';
import { Pill } from '../../ui/Pill/Pill';

export function RewardAvailability({ reward, statusSummary }) {
  const { t } = useTranslation();
  const { minStatus, costPoints } = reward;

  switch (getRewardAvailability(reward, statusSummary)) {
    case 'suspended':
      return <Pill tone="warning" label={t('company.suspended.label')} />;
    case 'statusTooLow':
      return (
        <Pill
          tone={minStatus}
          icon="lock-closed-outline"
          label={t('rewards.fromStatus', { status: minStatus })}
        />
      );
    case 'pointsMissing':
      return (
        <Pill label={t('rewards.missingPoints', { count: costPoints - statusSummary.points })} />
      );
    default:
      return <Pill tone="success" icon="checkmark" label={t('rewards.redeemable')} />;
  }
}
