import { PointsHistoryScreen } from '../../screens/PointsHistory/PointsHistoryScreen';
import { RedemptionListScreen } from '../../screens/RedemptionList/RedemptionListScreen';
import { RewardDetailScreen } from '../../screens/RewardDetail/RewardDetailScreen';
import { RewardListScreen } from '../../screens/RewardList/RewardListScreen';
import { RewardsScreen } from '../../screens/Rewards/RewardsScreen';

export const loyaltyRoutes = [
  { name: 'Rewards', component: RewardsScreen, titleKey: 'program.entries.Rewards.title' },
  { name: 'RewardList', component: RewardListScreen, titleKey: 'rewards.title' },
  { name: 'RewardDetail', component: RewardDetailScreen, titleKey: 'rewards.detailTitle' },
  { name: 'PointsHistory', component: PointsHistoryScreen, titleKey: 'pointsHistory.title' },
  { name: 'RedemptionList', component: RedemptionListScreen, titleKey: 'redemptions.title' },
];
