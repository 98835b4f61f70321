import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui/EmptyState/EmptyState';
import { PagedList } from '../../components/ui/PagedList/PagedList';
import { ScreenFrame } from '../../components/ui/Screen/ScreenFrame';
import { useRedemptions } from '../../hooks/useLoyalty';
import { RedemptionCard } from './components/RedemptionCard';

export function RedemptionListScreen({ navigation }) {
  const { t } = useTranslation();
  const redemptionsQuery = useRedemptions();

  return (
    <ScreenFrame>
      <PagedList
        query={redemptionsQuery}
        renderItem={(redemption) => <RedemptionCard redemption={redemption} />}
        emptyState={
          <EmptyState
            icon="receipt-outline"
            title={t('redemptions.emptyTitle')}
            message={t('redemptions.emptyMessage')}
            action={{
              label: t('redemptions.showRewards'),
              onPress: () => navigation.replace('RewardList'),
            }}
          />
        }
      />
    </ScreenFrame>
  );
}
