import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Button } from '../../../components/ui/Button/Button';
import { Hero } from '../../../components/ui/Hero/Hero';
import { StatusCard } from '../../../components/loyalty/StatusCard/StatusCard';

/** Scanning works offline, so the button does not wait for `statusSummary`. */
export function ScanHero({ statusSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scanButton = (
    <Button
      variant={statusSummary ? 'primary' : 'inverse'}
      icon="scan-outline"
      label={t('home.scan')}
      onPress={() => navigation.navigate('Scan')}
    />
  );

  return statusSummary ? (
    <StatusCard statusSummary={statusSummary}>{scanButton}</StatusCard>
  ) : (
    <Hero>
      <AppText variant="header" color="onBrand">
        {t('home.scanPrompt')}
      </AppText>
      {scanButton}
    </Hero>
  );
}
