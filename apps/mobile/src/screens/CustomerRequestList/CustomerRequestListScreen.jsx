import { useTranslation } from 'react-i18next';
import { RestrictionNotice } from '../../components/accounts/RestrictionNotice/RestrictionNotice';
import { CustomerRequestCard } from '../../components/after-sales/CustomerRequestCard/CustomerRequestCard';
import { EmptyState } from '../../components/ui/EmptyState/EmptyState';
import { LockedBenefitCard } from '../../components/loyalty/LockedBenefitCard/LockedBenefitCard';
import { PagedList } from '../../components/ui/PagedList/PagedList';
import { QueryScreen } from '../../components/ui/Screen/QueryScreen';
import { ScreenFrame } from '../../components/ui/Screen/ScreenFrame';
import { SegmentedControl } from '../../components/ui/SegmentedControl/SegmentedControl';
import { useCustomerRequests } from '../../hooks/useCustomerRequests';
import { useLockedBenefit, useStatusSummary } from '../../hooks/useLoyalty';

const EMPTY_ICONS = { offered: 'people-outline', accepted: 'briefcase-outline' };

export function CustomerRequestListScreen({ route, navigation }) {
  const { state = 'offered' } = route.params ?? {};
  const { t } = useTranslation();
  const queries = {
    offered: useCustomerRequests('offered'),
    accepted: useCustomerRequests('accepted'),
  };
  const statusQuery = useStatusSummary();
  const { isSuspended, isVerificationPending } = statusQuery.data ?? {};
  const lockedBenefit = useLockedBenefit('customerRequests');
  const isLocked = state === 'offered' && Boolean(lockedBenefit);
  // A company that has lost Gold keeps the requests that it accepted.
  const hasTabs = !isLocked || queries.accepted.data?.items.length > 0;
  const tabs = Object.keys(queries).map((value) => ({
    value,
    label: t(`customerRequests.lists.${value}.label`),
  }));

  function renderEmptyState() {
    if (isLocked) {
      return (
        <LockedBenefitCard benefit={lockedBenefit} message={t('customerRequests.lockedMessage')} />
      );
    }
    if (state === 'offered' && isVerificationPending) {
      return (
        <EmptyState
          icon="hourglass-outline"
          title={t('company.verificationPending.title')}
          message={t('company.verificationPending.message')}
        />
      );
    }
    return (
      <EmptyState
        icon={EMPTY_ICONS[state]}
        title={t(`customerRequests.lists.${state}.emptyTitle`)}
        message={t(`customerRequests.lists.${state}.emptyMessage`)}
      />
    );
  }

  if (isSuspended) {
    return (
      <QueryScreen query={statusQuery}>
        {(statusSummary) => <RestrictionNotice statusSummary={statusSummary} />}
      </QueryScreen>
    );
  }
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
        emptyState={renderEmptyState()}
      />
    </ScreenFrame>
  );
}
