import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../ui/AppText/AppText';
import { Hero } from '../../ui/Hero/Hero';
import { ProgressBar } from '../../ui/ProgressBar/ProgressBar';
import { StatusBadge } from '../StatusBadge/StatusBadge';
import { useStyles } from './StatusHero.styles';

/** Shows the API's `StatusSummary`. `action` is beside the badge, and `children` follow the progress bar. */
export function StatusHero({ statusSummary, action, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { status, points, nextStatus, missingPoints } = statusSummary;
  const progressLabel = nextStatus
    ? t('loyalty.missingPoints', { count: missingPoints, status: nextStatus })
    : t('loyalty.highestStatus');

  return (
    <Hero>
      <View style={styles.group}>
        <View style={styles.badgeRow}>
          <StatusBadge status={status} />
          {action}
        </View>
        <AppText variant="hero" color="onBrand">
          {t('common.points', { count: points })}
        </AppText>
      </View>
      <View style={styles.group}>
        <ProgressBar
          fraction={nextStatus ? points / (points + missingPoints) : 1}
          label={progressLabel}
          isOnBrand
        />
        <AppText variant="label" color="onBrand">
          {progressLabel}
        </AppText>
      </View>
      {children}
    </Hero>
  );
}
