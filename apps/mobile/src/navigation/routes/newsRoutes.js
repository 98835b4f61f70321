import { NewsArticleScreen } from '../../screens/NewsArticle/NewsArticleScreen';
import { NewsFeedScreen } from '../../screens/NewsFeed/NewsFeedScreen';

export const newsRoutes = [
  { name: 'NewsFeed', component: NewsFeedScreen, titleKey: 'news.title' },
  { name: 'NewsArticle', component: NewsArticleScreen, titleKey: 'news.articleTitle' },
];
