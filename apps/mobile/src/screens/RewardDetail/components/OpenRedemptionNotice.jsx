import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui/Notice/Notice';
import { useRedemptions } from '../../../hooks/useLoyalty';

/** Also tells an owner whose response was lost that the server holds the redemption. */
export function OpenRedemptionNotice({ rewardId }) {
  const { t } = useTranslation();
  const redemption = useRedemptions().data?.items.find(
    (item) => item.rewardId === rewardId && item.state === 'requested',
  );
  return (
    redemption && (
      <Notice
        icon="gift-outline"
        message={t('rewards.openRedemption', { requestedAt: redemption.requestedAt })}
      />
    )
  );
}
