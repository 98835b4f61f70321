import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button/Button';
import { CustomerRequestCard } from '../../components/after-sales/CustomerRequestCard/CustomerRequestCard';
import { EmptyState } from '../../components/ui/EmptyState/EmptyState';
import { Notice } from '../../components/ui/Notice/Notice';
import { QueryScreen } from '../../components/ui/Screen/QueryScreen';
import { Screen } from '../../components/ui/Screen/Screen';
import { useCustomerRequest } from '../../hooks/useCustomerRequests';
import { useMarkAllNotificationsRead } from '../../hooks/useNotifications';
import { ContactSection } from './components/ContactSection';
import { OfferActions } from './components/OfferActions';
import { OfferTerms } from './components/OfferTerms';
import { ProjectButton } from './components/ProjectButton';

export function CustomerRequestDetailScreen({ route, navigation }) {
  const { requestId } = route.params;
  const { t } = useTranslation();
  const requestQuery = useCustomerRequest(requestId);
  const { mutate: markNotificationsRead } = useMarkAllNotificationsRead();
  const isCurrent = requestQuery.isFetchedAfterMount && requestQuery.isSuccess;

  useEffect(() => {
    if (isCurrent) {
      markNotificationsRead({ subjectId: requestId });
    }
  }, [isCurrent, markNotificationsRead, requestId]);

  const showOffersAction = {
    label: t('customerRequests.showOffers'),
    onPress: () => navigation.popTo('CustomerRequestList', { state: 'offered' }),
  };

  function getOutcomeTexts(state) {
    return {
      title: t(`customerRequests.outcomes.${state}.title`),
      message: t(`customerRequests.outcomes.${state}.message`),
    };
  }

  function renderFooter(request) {
    const { state } = request;
    if (state === 'offered') {
      return <OfferActions requestId={requestId} />;
    }
    return state === 'accepted' ? (
      <ProjectButton request={request} />
    ) : (
      <Button variant="secondary" {...showOffersAction} />
    );
  }

  if (requestQuery.error?.status === 404) {
    return (
      <Screen>
        <EmptyState
          icon="close-circle-outline"
          tone="neutral"
          action={showOffersAction}
          {...getOutcomeTexts('withdrawn')}
        />
      </Screen>
    );
  }
  return (
    <QueryScreen query={requestQuery} renderFooter={renderFooter}>
      {(request) => (
        <>
          {!['offered', 'accepted'].includes(request.state) && (
            <Notice tone="warning" {...getOutcomeTexts(request.state)} />
          )}
          <CustomerRequestCard request={request} />
          {request.state === 'offered' && <OfferTerms expiresAt={request.expiresAt} />}
          {request.state === 'accepted' && <ContactSection request={request} />}
        </>
      )}
    </QueryScreen>
  );
}
