import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText/AppText';
import { Button } from '../../../components/Button/Button';
import { Hero } from '../../../components/Hero/Hero';
import { StatusHero } from '../../../components/StatusHero/StatusHero';

/** Scanning works offline, so the button does not wait for `level`. */
export function ScanHero({ level }) {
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

  return level ? (
    <StatusHero level={level}>{scanButton}</StatusHero>
  ) : (
    <Hero>
      <AppText variant="header" color="onBrand">
        {t('home.scanPrompt')}
      </AppText>
      {scanButton}
    </Hero>
  );
}
