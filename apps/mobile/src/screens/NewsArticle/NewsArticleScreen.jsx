import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/ui/AppText/AppText';
import { EmptyState } from '../../components/ui/EmptyState/EmptyState';
import { NewsCover } from '../../components/program/NewsCover/NewsCover';
import { NewsMetadata } from '../../components/program/NewsMetadata/NewsMetadata';
import { ErrorNotice } from '../../components/ui/ErrorNotice/ErrorNotice';
import { QueryScreen } from '../../components/ui/Screen/QueryScreen';
import { Screen } from '../../components/ui/Screen/Screen';
import { useDeviceAction } from '../../hooks/useDeviceAction';
import { useNewsItem } from '../../hooks/useNews';
import { useDevice } from '../../providers/DeviceProvider';
import { ArticleBody } from './components/ArticleBody';
import { useStyles } from './NewsArticleScreen.styles';

const TITLE_OFFSET = 300;

export function NewsArticleScreen({ navigation, route }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fileViewer, linking } = useDevice();
  const newsQuery = useNewsItem(route.params.newsId);
  const { runAction: openLink, error: linkError } = useDeviceAction((url) =>
    url.startsWith('http') ? fileViewer.openInBrowser(url) : linking.openUrl(url),
  );

  if (newsQuery.error?.status === 404) {
    return (
      <Screen>
        <EmptyState
          icon="newspaper-outline"
          title={t('news.withdrawn.title')}
          message={t('news.withdrawn.message')}
          action={{
            label: t('news.withdrawn.action'),
            onPress: () => navigation.popTo('NewsFeed'),
          }}
        />
      </Screen>
    );
  }
  return (
    <QueryScreen
      query={newsQuery}
      getTitle={({ title }) => title}
      titleOffset={TITLE_OFFSET}
      renderFooter={() => linkError && <ErrorNotice error={linkError} />}
    >
      {(newsItem) => (
        <>
          <NewsCover url={newsItem.imageUrl} />
          <NewsMetadata newsItem={newsItem} />
          <AppText variant="hero" role="heading">
            {newsItem.title}
          </AppText>
          {Boolean(newsItem.summary) && (
            <AppText variant="header" color="muted" style={styles.summary}>
              {newsItem.summary}
            </AppText>
          )}
          <ArticleBody html={newsItem.body} onLinkPress={openLink} />
        </>
      )}
    </QueryScreen>
  );
}
