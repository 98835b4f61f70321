import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../components/ui/EmptyState/EmptyState';
import { ListGroup } from '../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../components/ui/ListRow/ListRow';
import { PagedList } from '../../components/ui/PagedList/PagedList';
import { RewardAvailability } from '../../components/loyalty/RewardAvailability/RewardAvailability';
import { ScreenFrame } from '../../components/ui/Screen/ScreenFrame';
import { Thumbnail } from '../../components/ui/Thumbnail/Thumbnail';
import { useStatusSummary, useRewards } from '../../hooks/useLoyalty';
import { useStyles } from './RewardListScreen.styles';

export function RewardListScreen({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const rewardsQuery = useRewards();
  const { data: statusSummary } = useStatusSummary();

  function renderReward(reward) {
    return (
      <ListGroup>
        <ListRow
          leading={<Thumbnail url={reward.imageUrl} icon="gift-outline" size={72} />}
          title={reward.title}
          subtitle={t('common.points', { count: reward.costPoints })}
          onPress={() => navigation.navigate('RewardDetail', { rewardId: reward.id })}
        >
          {statusSummary && (
            <View style={styles.availability}>
              <RewardAvailability reward={reward} statusSummary={statusSummary} />
            </View>
          )}
        </ListRow>
      </ListGroup>
    );
  }

  return (
    <ScreenFrame>
      <PagedList
        query={rewardsQuery}
        renderItem={renderReward}
        emptyState={<EmptyState icon="gift-outline" message={t('rewards.emptyMessage')} />}
      />
    </ScreenFrame>
  );
}
