import { useCatalogSearch } from '../../../hooks/useCatalogSearch';
import { QueryLengthGuard } from './QueryLengthGuard';
import { ResultList } from './ResultList';

function ScopeResults({ search, renderItem }) {
  return (
    <ResultList search={search} resultsQuery={useCatalogSearch(search)} renderItem={renderItem} />
  );
}

/**
 * The results for `{scope, query, category, series}`: the server's or, without them, the phone's.
 * The optional `renderItem` replaces the default rows, which open a result's detail.
 */
export function SearchResults({ renderItem, ...search }) {
  return (
    <QueryLengthGuard query={search.query}>
      <ScopeResults key={search.scope} search={search} renderItem={renderItem} />
    </QueryLengthGuard>
  );
}
