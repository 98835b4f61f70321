import { useTranslation } from 'react-i18next';
import { RewardCarousel } from '../../../components/loyalty/RewardCarousel/RewardCarousel';
import { useRewards } from '../../../hooks/useLoyalty';
import { PreviewSection } from './PreviewSection';

const PREVIEW_COUNT = 8;

export function RewardSection({ statusSummary }) {
  const { t } = useTranslation();
  const rewardsQuery = useRewards();

  return (
    <PreviewSection
      title={t('rewards.title')}
      query={rewardsQuery}
      routeName="RewardList"
      emptyMessage={t('rewards.emptyMessage')}
    >
      {(rewards) => (
        <RewardCarousel rewards={rewards.slice(0, PREVIEW_COUNT)} statusSummary={statusSummary} />
      )}
    </PreviewSection>
  );
}
