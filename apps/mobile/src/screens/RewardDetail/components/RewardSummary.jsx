import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Card } from '../../../components/ui/Card/Card';
import { Notice } from '../../../components/ui/Notice/Notice';
import { ProgressBar } from '../../../components/ui/ProgressBar/ProgressBar';
import { RewardAvailability } from '../../../components/loyalty/RewardAvailability/RewardAvailability';
import { Thumbnail } from '../../../components/ui/Thumbnail/Thumbnail';
import { getRewardAvailability } from '../../../utils/rewardRules';
import { useStyles } from './RewardSummary.styles';

export function RewardSummary({ reward, statusSummary, isOwner }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const availability = getRewardAvailability(reward, statusSummary);

  return (
    <>
      <Thumbnail url={reward.imageUrl} icon="gift-outline" size={220} style={styles.image} />
      <AppText variant="section" role="heading">
        {reward.title}
      </AppText>
      <View style={styles.row}>
        <AppText variant="header" color="primary">
          {t('common.points', { count: reward.costPoints })}
        </AppText>
        <RewardAvailability reward={reward} statusSummary={statusSummary} />
      </View>
      {reward.description && <AppText color="muted">{reward.description}</AppText>}
      <Card>
        <View accessible style={styles.row}>
          <AppText color="muted">{t('rewards.balance')}</AppText>
          <AppText variant="label">{t('common.points', { count: statusSummary.points })}</AppText>
        </View>
        {availability === 'pointsMissing' && (
          <ProgressBar
            fraction={statusSummary.points / reward.costPoints}
            label={t('rewards.balance')}
          />
        )}
      </Card>
      {availability === 'statusTooLow' && (
        <Notice
          tone="neutral"
          icon="lock-closed-outline"
          message={t('rewards.statusRequired', { status: reward.minStatus })}
        />
      )}
      {availability === 'suspended' && (
        <Notice tone="warning" message={t('errors.COMPANY_SUSPENDED')} />
      )}
      {!isOwner && <Notice tone="neutral" message={t('rewards.ownerRedeems')} />}
    </>
  );
}
