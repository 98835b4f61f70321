import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Button } from '../../../components/ui/Button/Button';
import { useStyles } from './ScanHeader.styles';

export function ScanHeader({ onOpenHistory }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.header}>
      <AppText variant="hero" role="heading">
        {t('tabs.scan')}
      </AppText>
      <Button
        variant="text"
        icon="time-outline"
        label={t('scan.history')}
        onPress={onOpenHistory}
        style={styles.historyButton}
      />
    </View>
  );
}
