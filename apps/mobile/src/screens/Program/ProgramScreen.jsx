import { useTranslation } from 'react-i18next';
import { RewardCarousel } from '../../components/loyalty/RewardCarousel/RewardCarousel';
import { StatusCard } from '../../components/loyalty/StatusCard/StatusCard';
import { QueryFallback } from '../../components/ui/QueryFallback/QueryFallback';
import { Screen } from '../../components/ui/Screen/Screen';
import { useProgramOverview } from '../../hooks/useProgramOverview';
import { useQueryRefresh } from '../../hooks/useQueryRefresh';
import { useCurrentUser } from '../../providers/CurrentUserProvider';
import { BusinessSection } from './components/BusinessSection';
import { LearningSections } from './components/LearningSections';
import { ProgramSection } from './components/ProgramSection';

/** Each section keeps the link to its list while the overview is missing, since lists open offline. */
export function ProgramScreen() {
  const { t } = useTranslation();
  const isOwner = useCurrentUser().role === 'owner';
  const overviewQuery = useProgramOverview();
  const refreshControl = useQueryRefresh(overviewQuery);
  const overview = overviewQuery.data;

  return (
    <Screen title={t('tabs.program')} query={overviewQuery} refreshControl={refreshControl}>
      {overview ? (
        <StatusCard statusSummary={overview.statusSummary} />
      ) : (
        <QueryFallback query={overviewQuery} />
      )}
      <ProgramSection routeName="Rewards" isEmpty={overview?.rewards.length === 0}>
        {overview && (
          <RewardCarousel rewards={overview.rewards} statusSummary={overview.statusSummary} />
        )}
      </ProgramSection>
      <LearningSections overview={overview} />
      {isOwner && <BusinessSection overview={overview} />}
    </Screen>
  );
}
