import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ui/ListGroup/ListGroup';
import { QueryFallback } from '../../components/ui/QueryFallback/QueryFallback';
import { Screen } from '../../components/ui/Screen/Screen';
import { Section } from '../../components/ui/Section/Section';
import { StatusHero } from '../../components/loyalty/StatusHero/StatusHero';
import { useStatusSummary } from '../../hooks/useLoyalty';
import { useQueryRefresh } from '../../hooks/useQueryRefresh';
import { useCurrentUser } from '../../providers/CurrentUserProvider';
import { ProgramEntry } from './components/ProgramEntry';

export function ProgramScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const statusQuery = useStatusSummary();
  const refreshControl = useQueryRefresh(statusQuery);
  const statusSummary = statusQuery.data;

  function findLowestBenefit(type) {
    return statusSummary?.benefits.find((benefit) => benefit.type === type);
  }

  return (
    <Screen title={t('tabs.program')} refreshControl={refreshControl}>
      {statusSummary ? (
        <StatusHero statusSummary={statusSummary} />
      ) : (
        <QueryFallback query={statusQuery} />
      )}
      <ListGroup>
        <ProgramEntry routeName="Rewards" icon="gift-outline" />
        <ProgramEntry routeName="QuizList" icon="bulb-outline" />
        <ProgramEntry routeName="SurveyList" icon="chatbox-ellipses-outline" />
      </ListGroup>
      <Section title={t('program.qualification')}>
        <ListGroup>
          <ProgramEntry routeName="EventList" icon="school-outline" />
          <ProgramEntry routeName="BookingList" icon="calendar-outline" />
          <ProgramEntry routeName="CertificationList" icon="ribbon-outline" />
        </ListGroup>
      </Section>
      {user.role === 'owner' && (
        <Section title={t('program.business')}>
          <ListGroup>
            <ProgramEntry
              routeName="WarrantyList"
              icon="shield-checkmark-outline"
              benefit={findLowestBenefit('warrantyExtensions')}
            />
            <ProgramEntry
              routeName="CustomerRequestList"
              icon="people-outline"
              benefit={findLowestBenefit('customerRequests')}
            />
          </ListGroup>
        </Section>
      )}
    </Screen>
  );
}
