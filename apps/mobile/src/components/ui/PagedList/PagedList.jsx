import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, View } from 'react-native';
import { useQueryRefresh } from '../../../hooks/useQueryRefresh';
import { useColors } from '../../../theme';
import { Button } from '../Button/Button';
import { QueryFallback } from '../QueryFallback/QueryFallback';
import { RefreshFailureBanner } from '../RefreshFailureBanner/RefreshFailureBanner';
import { useStyles } from './PagedList.styles';

function NextPageStatus({ query }) {
  const { t } = useTranslation();
  const colors = useColors();

  if (query.isFetchingNextPage) {
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />;
  }
  return query.isFetchNextPageError ? (
    <Button variant="text" label={t('common.retry')} onPress={query.fetchNextPage} />
  ) : null;
}

/** A virtualized list of `query.data.items`, for `usePagedQuery`. Put it in a `ScreenFrame`. */
export function PagedList({
  query,
  renderItem,
  getItemKey = (item) => item.id,
  header,
  emptyState,
}) {
  const styles = useStyles();
  const refreshControl = useQueryRefresh(query);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  }

  return (
    <>
      <RefreshFailureBanner query={query} />
      <FlatList
        data={query.data?.items}
        renderItem={({ item, index }) => renderItem(item, index)}
        keyExtractor={getItemKey}
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
        ListEmptyComponent={query.data ? emptyState : <QueryFallback query={query} />}
        ListFooterComponent={<NextPageStatus query={query} />}
        onEndReached={loadNextPage}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
    </>
  );
}
