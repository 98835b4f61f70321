import { useQueryRefresh } from '../../../hooks/useQueryRefresh';
import { QueryFallback } from '../QueryFallback/QueryFallback';
import { Screen } from './Screen';

/** A Screen for one query. `children`, `getTitle` and `renderFooter` are functions of its data. */
export function QueryScreen({ query, getTitle, renderFooter, children, ...screenProps }) {
  const refreshControl = useQueryRefresh(query);
  const hasData = query.data !== undefined;

  return (
    <Screen
      query={query}
      refreshControl={refreshControl}
      scrolledTitle={hasData && getTitle?.(query.data)}
      footer={hasData && renderFooter?.(query.data)}
      {...screenProps}
    >
      {hasData ? children(query.data) : <QueryFallback query={query} />}
    </Screen>
  );
}
