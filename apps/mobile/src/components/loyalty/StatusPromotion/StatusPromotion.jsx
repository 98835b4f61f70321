import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useStatusSummary } from '../../../hooks/useLoyalty';
import { AppText } from '../../ui/AppText/AppText';
import { Hero } from '../../ui/Hero/Hero';
import { Icon } from '../../ui/Icon/Icon';
import { IconTile } from '../../ui/IconTile/IconTile';
import { useStyles } from './StatusPromotion.styles';

const MEDAL_ANIMATION = ZoomIn.duration(500);

function UnlockedBenefit({ benefit: { type, yearlyLimit, extraYears } }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View accessible style={[styles.row, styles.benefit]}>
      <Icon name="lock-open-outline" color="onBrand" />
      <View style={styles.texts}>
        <AppText variant="label" color="onBrand">
          {t(`loyalty.benefits.${type}.title`)}
        </AppText>
        <AppText variant="metadata" color="onBrand">
          {t(`loyalty.benefits.${type}.description`, { yearlyLimit, count: extraYears })}
        </AppText>
      </View>
    </View>
  );
}

/** Announces that the company has reached `status`, and names the benefits that begin there. */
export function StatusPromotion({ status }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const benefits = useStatusSummary().data?.benefits.filter(
    ({ minStatus }) => minStatus === status,
  );

  return (
    <Hero style={styles.hero}>
      <View style={styles.row}>
        <Animated.View entering={MEDAL_ANIMATION}>
          <IconTile icon="medal-outline" tone={status} size={56} />
        </Animated.View>
        <View style={styles.texts}>
          <AppText variant="section" color="onBrand" role="heading">
            {t('promotion.title', { status: t(`status.${status}`) })}
          </AppText>
          <AppText color="onBrand">{t('promotion.message')}</AppText>
        </View>
      </View>
      {benefits?.map((benefit) => (
        <UnlockedBenefit key={benefit.type} benefit={benefit} />
      ))}
    </Hero>
  );
}
