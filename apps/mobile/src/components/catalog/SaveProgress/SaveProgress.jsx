import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatProductName } from '../../../utils/productNames';
import { AppText } from '../../ui/AppText/AppText';
import { ProgressBar } from '../../ui/ProgressBar/ProgressBar';
import { useStyles } from './SaveProgress.styles';

export function SaveProgress({ job }) {
  const { percentage } = job;
  const name = formatProductName(job);
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.container}>
      <ProgressBar fraction={percentage / 100} label={t('library.savingProduct', { name })} />
      <AppText variant="metadata" color="primary">
        {t('library.progress', { percentage })}
      </AppText>
    </View>
  );
}
