import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui/EmptyState/EmptyState';
import { QueryScreen } from '../../components/ui/Screen/QueryScreen';
import { Screen } from '../../components/ui/Screen/Screen';
import { SubmitButton } from '../../components/ui/SubmitButton/SubmitButton';
import { useRewardDetail, useRewardRedemption } from '../../hooks/useLoyalty';
import { useCurrentUser } from '../../providers/CurrentUserProvider';
import { useDevice } from '../../providers/DeviceProvider';
import { getRewardAvailability } from '../../utils/rewardRules';
import { OpenRedemptionNotice } from './components/OpenRedemptionNotice';
import { RedemptionDialog } from './components/RedemptionDialog';
import { RewardSummary } from './components/RewardSummary';

export function RewardDetailScreen({ route, navigation }) {
  const { rewardId } = route.params;
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const isOwner = useCurrentUser().role === 'owner';
  const detailQuery = useRewardDetail(rewardId);
  const redemption = useRewardRedemption(rewardId);
  const [isConfirming, setIsConfirming] = useState(false);
  // Retry repeats the cost that the owner confirmed, even if a refetch has changed it.
  const unresolvedReward = redemption.error?.isRetryable ? redemption.variables : null;

  function closeDialog() {
    if (!redemption.isPending) {
      redemption.reset();
      setIsConfirming(false);
    }
  }

  function renderRedeemButton({ reward, statusSummary }) {
    return (
      <SubmitButton
        icon="gift-outline"
        label={t('rewards.redeem')}
        isDisabled={getRewardAvailability(reward, statusSummary) !== 'redeemable'}
        onPress={() => setIsConfirming(true)}
      />
    );
  }

  if (redemption.isSuccess) {
    return (
      <Screen>
        <EmptyState
          icon="checkmark-circle-outline"
          tone="success"
          title={t('rewards.successTitle')}
          message={t('rewards.successMessage', { title: redemption.data.rewardTitle })}
          action={{
            label: t('rewards.showRedemptions'),
            onPress: () => navigation.replace('RedemptionList'),
          }}
        />
      </Screen>
    );
  }
  return (
    <QueryScreen query={detailQuery} renderFooter={isOwner ? renderRedeemButton : undefined}>
      {({ reward, statusSummary }) => (
        <>
          <OpenRedemptionNotice rewardId={rewardId} />
          <RewardSummary reward={reward} statusSummary={statusSummary} isOwner={isOwner} />
          <RedemptionDialog
            reward={reward}
            statusSummary={statusSummary}
            isVisible={isConfirming}
            isPending={redemption.isPending}
            error={redemption.error}
            onConfirm={() =>
              redemption.mutate(unresolvedReward ?? reward, {
                onSuccess: () => haptics.signalSuccess(),
              })
            }
            onCancel={closeDialog}
          />
        </>
      )}
    </QueryScreen>
  );
}
