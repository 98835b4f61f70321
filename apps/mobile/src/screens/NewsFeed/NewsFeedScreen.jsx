import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui/EmptyState/EmptyState';
import { FilterChips } from '../../components/ui/FilterChips/FilterChips';
import { NewsCard } from '../../components/program/NewsCard/NewsCard';
import { PagedList } from '../../components/ui/PagedList/PagedList';
import { ScreenFrame } from '../../components/ui/Screen/ScreenFrame';
import { useNewsFeed, useNewsTags } from '../../hooks/useNews';

export function NewsFeedScreen() {
  const { t } = useTranslation();
  const [selectedTag, setSelectedTag] = useState(null);
  const feedQuery = useNewsFeed(selectedTag);
  const tags = useNewsTags().data?.items ?? [];
  const options = [
    { value: null, label: t('news.allTags') },
    ...tags.map((tag) => ({ value: tag, label: tag })),
  ];

  return (
    <ScreenFrame>
      <PagedList
        query={feedQuery}
        header={
          tags.length > 0 && (
            <FilterChips options={options} value={selectedTag} onChange={setSelectedTag} />
          )
        }
        renderItem={(newsItem) => <NewsCard newsItem={newsItem} />}
        emptyState={
          <EmptyState
            icon="newspaper-outline"
            title={t('news.empty.title')}
            message={t('news.empty.message')}
          />
        }
      />
    </ScreenFrame>
  );
}
