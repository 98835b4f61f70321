import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useCatalogSearch } from '../../../hooks/useCatalog';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useOfflineSearch } from '../../../hooks/useOfflineCatalog';
import { MIN_QUERY_LENGTH } from '../../../hooks/useSearchInput';
import { Button } from '../../ui/Button/Button';
import { Notice } from '../../ui/Notice/Notice';
import { useStyles as useListStyles } from '../../ui/PagedList/PagedList.styles';
import { ResultList } from './ResultList';

function OfflineResults({ search, renderItem, onRetry }) {
  const { t } = useTranslation();
  const resultsQuery = useOfflineSearch(search);
  const header = (
    <>
      <Notice
        tone="neutral"
        icon="phone-portrait-outline"
        title={onRetry && t('search.unreachable')}
        message={t('search.offlineResults')}
      />
      {onRetry && <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />}
    </>
  );

  return (
    <ResultList
      search={search}
      query={resultsQuery}
      renderItem={renderItem}
      header={header}
      emptyMessage={t('search.noOfflineResults')}
    />
  );
}

function CatalogResults({ search, renderItem }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const resultsQuery = useCatalogSearch(search);
  const hasResponse = resultsQuery.data !== undefined && !resultsQuery.isPlaceholderData;

  if (!hasResponse && (!isOnline || resultsQuery.error?.isRetryable)) {
    return (
      <OfflineResults
        search={search}
        renderItem={renderItem}
        onRetry={isOnline ? () => resultsQuery.refetch() : null}
      />
    );
  }
  return (
    <ResultList
      search={search}
      query={resultsQuery}
      renderItem={renderItem}
      emptyMessage={t(`search.${search.scope}.emptyMessage`)}
    />
  );
}

/**
 * The results for `{scope, query, category}`: the server's or, without them, the phone's own.
 * The optional `renderItem` replaces the default rows, which open a result's detail.
 */
export function SearchResults({ renderItem, ...search }) {
  const { t } = useTranslation();
  const listStyles = useListStyles();

  if (search.query !== '' && search.query.length < MIN_QUERY_LENGTH) {
    return (
      <ScrollView contentContainerStyle={listStyles.content}>
        <Notice message={t('validation.minLength', { limit: MIN_QUERY_LENGTH })} />
      </ScrollView>
    );
  }
  // The key keeps one scope's rows from standing in while the other's are loading.
  return <CatalogResults key={search.scope} search={search} renderItem={renderItem} />;
}
