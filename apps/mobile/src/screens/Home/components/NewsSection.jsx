import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { NewsCard } from '../../../components/program/NewsCard/NewsCard';
import { Section } from '../../../components/ui/Section/Section';
import { Thumbnail } from '../../../components/ui/Thumbnail/Thumbnail';
import { useFormatters } from '../../../hooks/useFormatters';

function NewsRow({ newsItem }) {
  const navigation = useNavigation();
  const { formatDate } = useFormatters();

  return (
    <ListRow
      leading={
        <Thumbnail url={newsItem.imageUrl} icon="newspaper-outline" size={64} contentFit="cover" />
      }
      title={newsItem.title}
      subtitle={formatDate(newsItem.publishedAt)}
      onPress={() => navigation.navigate('NewsArticle', { newsId: newsItem.id })}
    />
  );
}

export function NewsSection({ newsItems }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [latestItem, ...earlierItems] = newsItems;
  const feedAction = { label: t('home.allNews'), onPress: () => navigation.navigate('NewsFeed') };

  return (
    <Section title={t('news.title')} action={latestItem && feedAction}>
      {latestItem ? (
        <NewsCard newsItem={latestItem} />
      ) : (
        <ListGroup>
          <ListRow
            icon="newspaper-outline"
            tone="neutral"
            title={t('news.empty.title')}
            subtitle={t('news.empty.message')}
          />
        </ListGroup>
      )}
      {earlierItems.length > 0 && (
        <ListGroup>
          {earlierItems.map((newsItem) => (
            <NewsRow key={newsItem.id} newsItem={newsItem} />
          ))}
        </ListGroup>
      )}
    </Section>
  );
}
