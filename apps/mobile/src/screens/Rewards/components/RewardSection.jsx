import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Card } from '../../../components/ui/Card/Card';
import { RewardAvailability } from '../../../components/loyalty/RewardAvailability/RewardAvailability';
import { Thumbnail } from '../../../components/ui/Thumbnail/Thumbnail';
import { useRewards } from '../../../hooks/useLoyalty';
import { PreviewSection } from './PreviewSection';
import { useStyles } from './RewardSection.styles';

const PREVIEW_COUNT = 8;

function RewardTile({ reward, statusSummary }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <Card
      style={styles.tile}
      onPress={() => navigation.navigate('RewardDetail', { rewardId: reward.id })}
    >
      <Thumbnail url={reward.imageUrl} icon="gift-outline" size={108} style={styles.image} />
      <View style={styles.texts}>
        <AppText variant="label" numberOfLines={2}>
          {reward.title}
        </AppText>
        <AppText variant="metadata" color="muted">
          {t('common.points', { count: reward.costPoints })}
        </AppText>
      </View>
      <RewardAvailability reward={reward} statusSummary={statusSummary} />
    </Card>
  );
}

export function RewardSection({ statusSummary }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const rewardsQuery = useRewards();

  return (
    <PreviewSection
      title={t('rewards.title')}
      query={rewardsQuery}
      routeName="RewardList"
      emptyMessage={t('rewards.emptyMessage')}
    >
      {(rewards) => (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.carousel}
          contentContainerStyle={styles.carouselContent}
        >
          {rewards.slice(0, PREVIEW_COUNT).map((reward) => (
            <RewardTile key={reward.id} reward={reward} statusSummary={statusSummary} />
          ))}
        </ScrollView>
      )}
    </PreviewSection>
  );
}
