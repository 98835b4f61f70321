import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Card } from '../../../components/ui/Card/Card';
import { ProgressBar } from '../../../components/ui/ProgressBar/ProgressBar';
import { useFormatters } from '../../../hooks/useFormatters';
import { MAX_LIBRARY_BYTES, sumSizeBytes } from '../../../offline/library/librarySize';

// Small usage would otherwise draw an empty bar.
const MIN_VISIBLE_FRACTION = 0.03;

export function StorageUsage({ savedEntries }) {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const usedBytes = sumSizeBytes(savedEntries);
  const usage = t('library.usage', {
    used: formatFileSize(usedBytes),
    limit: formatFileSize(MAX_LIBRARY_BYTES),
  });

  return (
    <Card>
      <View>
        <AppText variant="cardTitle">{usage}</AppText>
        <AppText variant="metadata" color="muted">
          {t('library.productCount', { count: savedEntries.length })}
        </AppText>
      </View>
      <ProgressBar
        fraction={Math.max(usedBytes / MAX_LIBRARY_BYTES, MIN_VISIBLE_FRACTION)}
        label={usage}
      />
    </Card>
  );
}
