import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Hero } from '../../../components/ui/Hero/Hero';
import { ProgressBar } from '../../../components/ui/ProgressBar/ProgressBar';
import { useStyles } from '../WarrantyListScreen.styles';

/** `nextBenefit` is the warranty benefit of the next status, if there is one. */
export function AllowanceHero({ allowance, nextBenefit }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { year, yearlyLimit, remainingCount, extraYears } = allowance;
  const isLimitReached = remainingCount === 0;
  const remainingText = t('warranties.remaining', { remainingCount, yearlyLimit });

  return (
    <Hero>
      <View style={styles.group}>
        <AppText variant="label" color="onBrand">
          {t('warranties.allowance', { year })}
        </AppText>
        <AppText variant="hero" color="onBrand">
          {isLimitReached ? t('errors.YEARLY_LIMIT_REACHED') : remainingText}
        </AppText>
      </View>
      {isLimitReached ? (
        <AppText color="onBrand">
          {t('warranties.limitMessage', { yearlyLimit })}
          {nextBenefit && ` ${t('warranties.higherLimit', nextBenefit)}`}
        </AppText>
      ) : (
        <View style={styles.group}>
          <ProgressBar fraction={remainingCount / yearlyLimit} label={remainingText} isOnBrand />
          <AppText variant="label" color="onBrand">
            {t('warranties.yearsPerGrant', { count: extraYears })}
          </AppText>
        </View>
      )}
    </Hero>
  );
}
