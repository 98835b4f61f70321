import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AppText } from '../../ui/AppText/AppText';
import { Card } from '../../ui/Card/Card';
import { NewsCover } from '../NewsCover/NewsCover';
import { NewsMetadata } from '../NewsMetadata/NewsMetadata';
import { useStyles } from './NewsCard.styles';

export function NewsCard({ newsItem }) {
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <Card
      onPress={() => navigation.navigate('NewsArticle', { newsId: newsItem.id })}
      style={styles.card}
    >
      <NewsCover url={newsItem.imageUrl} style={styles.cover} />
      <View style={styles.texts}>
        <AppText variant="header" numberOfLines={4}>
          {newsItem.title}
        </AppText>
        {Boolean(newsItem.summary) && (
          <AppText color="muted" numberOfLines={3}>
            {newsItem.summary}
          </AppText>
        )}
        <NewsMetadata newsItem={newsItem} />
      </View>
    </Card>
  );
}
