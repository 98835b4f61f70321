import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../../components/ui/AppText/AppText';
import { useColors } from '../../../theme';
import { RING_SIZE, useStyles } from './ScoreRing.styles';

const FILL_DURATION_MS = 700;
const STROKE_WIDTH = 12;
const RADIUS = (RING_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function ScoreRing({ scorePct, color }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const fraction = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - fraction.get()),
  }));

  useEffect(() => {
    fraction.set(withTiming(scorePct / 100, { duration: FILL_DURATION_MS }));
  }, [fraction, scorePct]);

  return (
    <View
      accessible
      role="img"
      aria-label={t('quiz.result.scoreLabel', { scorePct })}
      style={styles.container}
    >
      <View style={styles.ring}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.track} />
          <AnimatedCircle
            {...CIRCLE_PROPS}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      <AppText variant="hero" maxFontSizeMultiplier={1.3}>
        {t('quiz.result.score', { scorePct })}
      </AppText>
    </View>
  );
}
