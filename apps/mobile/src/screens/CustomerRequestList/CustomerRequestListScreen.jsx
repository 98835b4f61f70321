import { useTranslation } from 'react-i18next';
import { CustomerRequestCard } from '../../components/after-sales/CustomerRequestCard/CustomerRequestCard';
import { EmptyState } from '../../components/ui/EmptyState/EmptyState';
import { LockedBenefitCard } from '../../components/loyalty/LockedBenefitCard/LockedBenefitCard';
import { PagedList } from '../../components/ui/PagedList/PagedList';
import { ScreenFrame } from '../../components/ui/Screen/ScreenFrame';
import { SegmentedControl } from '../../components/ui/SegmentedControl/SegmentedControl';
import { useCustomerRequests } from '../../hooks/useCustomerRequests';
import { useLockedBenefit } from '../../hooks/useLoyalty';

const EMPTY_ICONS = { offered: 'people-outline', accepted: 'briefcase-outline' };

export function CustomerRequestListScreen({ route, navigation }) {
  const { state = 'offered' } = route.params ?? {};
  const { t } = useTranslation();
  const queries = {
    offered: useCustomerRequests('offered'),
    accepted: useCustomerRequests('accepted'),
  };
  const lockedBenefit = useLockedBenefit('customerRequests');
  const isLocked = state === 'offered' && Boolean(lockedBenefit);
  // A company that has lost Gold keeps the requests that it accepted.
  const hasTabs = !isLocked || queries.accepted.data?.items.length > 0;
  const tabs = Object.keys(queries).map((value) => ({
    value,
    label: t(`customerRequests.lists.${value}.label`),
  }));

  return (
    <ScreenFrame>
      <PagedList
        query={queries[state]}
        header={
          hasTabs && (
            <SegmentedControl
              options={tabs}
              value={state}
              onChange={(value) => navigation.setParams({ state: value })}
            />
          )
        }
        renderItem={(request) => (
          <CustomerRequestCard
            request={request}
            onPress={() => navigation.navigate('CustomerRequestDetail', { requestId: request.id })}
          />
        )}
        emptyState={
          isLocked ? (
            <LockedBenefitCard
              benefit={lockedBenefit}
              message={t('customerRequests.lockedMessage')}
            />
          ) : (
            <EmptyState
              icon={EMPTY_ICONS[state]}
              title={t(`customerRequests.lists.${state}.emptyTitle`)}
              message={t(`customerRequests.lists.${state}.emptyMessage`)}
            />
          )
        }
      />
    </ScreenFrame>
  );
}
