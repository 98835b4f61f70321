import { useTranslation } from 'react-i18next';
import { RestrictionNotice } from '../../components/accounts/RestrictionNotice/RestrictionNotice';
import { StatusBadge } from '../../components/loyalty/StatusBadge/StatusBadge';
import { ListGroup } from '../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../components/ui/ListRow/ListRow';
import { QueryFallback } from '../../components/ui/QueryFallback/QueryFallback';
import { Screen } from '../../components/ui/Screen/Screen';
import { useStatusSummary, useLoyaltyRefetch } from '../../hooks/useLoyalty';
import { useQueryRefresh } from '../../hooks/useQueryRefresh';
import { BenefitSection } from './components/BenefitSection';
import { EarningSection } from './components/EarningSection';
import { RecentPointsSection } from './components/RecentPointsSection';
import { RewardSection } from './components/RewardSection';
import { StatusProjection } from './components/StatusProjection';

export function RewardsScreen({ navigation }) {
  const { t } = useTranslation();
  const statusQuery = useStatusSummary();
  const refreshControl = useQueryRefresh({ ...statusQuery, refetch: useLoyaltyRefetch() });
  const statusSummary = statusQuery.data;

  return (
    <Screen query={statusQuery} refreshControl={refreshControl}>
      {statusSummary ? (
        <>
          <ListGroup>
            <ListRow
              icon="wallet-outline"
              title={t('common.points', { count: statusSummary.points })}
              subtitle={t('rewards.balance')}
              trailing={<StatusBadge status={statusSummary.status} />}
            />
          </ListGroup>
          <RestrictionNotice statusSummary={statusSummary} />
          <StatusProjection statusSummary={statusSummary} />
          <RewardSection statusSummary={statusSummary} />
          <ListGroup>
            <ListRow
              icon="receipt-outline"
              title={t('redemptions.title')}
              onPress={() => navigation.navigate('RedemptionList')}
            />
          </ListGroup>
          {!statusSummary.isSuspended && <BenefitSection benefits={statusSummary.benefits} />}
          <RecentPointsSection />
          <EarningSection />
        </>
      ) : (
        <QueryFallback query={statusQuery} />
      )}
    </Screen>
  );
}
