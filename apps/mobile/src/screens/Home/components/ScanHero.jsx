import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Button } from '../../../components/ui/Button/Button';
import { Hero } from '../../../components/ui/Hero/Hero';
import { Icon } from '../../../components/ui/Icon/Icon';
import { StatusHero } from '../../../components/loyalty/StatusHero/StatusHero';
import { Touchable } from '../../../components/ui/Touchable/Touchable';
import { useStyles } from './ScanHero.styles';

function RewardsLink() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <Touchable onPress={() => navigation.navigate('Rewards')} style={styles.link}>
      <AppText variant="label" color="onBrand">
        {t('home.rewards')}
      </AppText>
      <Icon name="chevron-forward" size={16} color="onBrand" />
    </Touchable>
  );
}

/** Scanning works offline, so the button does not wait for `statusSummary`. */
export function ScanHero({ statusSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scanButton = (
    <Button
      variant="inverse"
      icon="scan-outline"
      label={t('home.scan')}
      onPress={() => navigation.navigate('Scan')}
    />
  );

  return statusSummary ? (
    <StatusHero statusSummary={statusSummary} action={<RewardsLink />}>
      {scanButton}
    </StatusHero>
  ) : (
    <Hero>
      <AppText variant="header" color="onBrand">
        {t('home.scanPrompt')}
      </AppText>
      {scanButton}
    </Hero>
  );
}
