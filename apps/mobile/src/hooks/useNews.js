import { useQuery } from '@tanstack/react-query';
import { PERSISTED_QUERY_OPTIONS } from '../providers/QueryCacheProvider';
import * as newsService from '../services/news.service';
import { usePagedQuery } from './usePagedQuery';

const newsKeys = {
  tags: ['news', 'tags'],
  getFeed: (tag) => ['news', 'feed', tag],
  getDetail: (newsId) => ['news', 'detail', newsId],
};

/** A `tag` of null selects all articles. */
export function useNewsFeed(tag) {
  return usePagedQuery({
    queryKey: newsKeys.getFeed(tag),
    fetchPage: (pageOptions) => newsService.listNews({ tag, ...pageOptions }),
    ...PERSISTED_QUERY_OPTIONS,
  });
}

export function useNewsTags() {
  return useQuery({
    queryKey: newsKeys.tags,
    queryFn: newsService.listNewsTags,
    ...PERSISTED_QUERY_OPTIONS,
  });
}

export function useNewsItem(newsId) {
  return useQuery({
    queryKey: newsKeys.getDetail(newsId),
    queryFn: () => newsService.getNewsItem(newsId),
    ...PERSISTED_QUERY_OPTIONS,
  });
}
