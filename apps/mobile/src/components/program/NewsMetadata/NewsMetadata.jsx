import { View } from 'react-native';
import { useFormatters } from '../../../hooks/useFormatters';
import { AppText } from '../../ui/AppText/AppText';
import { Pill } from '../../ui/Pill/Pill';
import { useStyles } from './NewsMetadata.styles';

export function NewsMetadata({ newsItem }) {
  const styles = useStyles();
  const { formatDate } = useFormatters();

  return (
    <View style={styles.row}>
      {newsItem.tags.map((tag) => (
        <Pill key={tag} label={tag} tone="primary" />
      ))}
      <AppText variant="metadata" color="muted">
        {formatDate(newsItem.publishedAt)}
      </AppText>
    </View>
  );
}
