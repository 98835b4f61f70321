import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';
import { useColors } from '../../../theme';
import { AppText } from '../../ui/AppText/AppText';
import { Icon } from '../../ui/Icon/Icon';
import { ProgressBar } from '../../ui/ProgressBar/ProgressBar';
import { useStyles } from './StatusCard.styles';

const STATUS_ICONS = { Bronze: 'ribbon', Silver: 'medal', Gold: 'trophy' };

function MetalBackground({ status }) {
  const styles = useStyles();
  const gradientId = useId();
  const [startColor, endColor] = useColors().statusGradients[status];

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
      <View style={styles.emblem}>
        <Icon name={STATUS_ICONS[status]} size={64} color="onStatusOverlay" />
      </View>
    </View>
  );
}

/** Shows the API's `StatusSummary`. `children` follow the progress. */
export function StatusCard({ statusSummary, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { status, points, nextStatus, missingPoints } = statusSummary;
  const progressLabel = nextStatus
    ? t('loyalty.missingPoints', { count: missingPoints, status: nextStatus })
    : t('loyalty.highestStatus');

  return (
    <View style={styles.card}>
      <MetalBackground status={status} />
      <View>
        <AppText variant="cardTitle">{t(`status.${status}`)}</AppText>
        <AppText variant="hero">{t('common.points', { count: points })}</AppText>
      </View>
      <View style={styles.progress}>
        <ProgressBar
          fraction={nextStatus ? points / (points + missingPoints) : 1}
          label={progressLabel}
          trackStyle={styles.track}
          fillStyle={styles.fill}
        />
        <AppText variant="label">{progressLabel}</AppText>
      </View>
      {children}
    </View>
  );
}
