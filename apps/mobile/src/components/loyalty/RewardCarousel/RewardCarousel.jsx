import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../ui/AppText/AppText';
import { Card } from '../../ui/Card/Card';
import { CardStrip } from '../../ui/CardStrip/CardStrip';
import { Thumbnail } from '../../ui/Thumbnail/Thumbnail';
import { RewardAvailability } from '../RewardAvailability/RewardAvailability';
import { useStyles } from './RewardCarousel.styles';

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

export function RewardCarousel({ rewards, statusSummary }) {
  return (
    <CardStrip>
      {rewards.map((reward) => (
        <RewardTile key={reward.id} reward={reward} statusSummary={statusSummary} />
      ))}
    </CardStrip>
  );
}
