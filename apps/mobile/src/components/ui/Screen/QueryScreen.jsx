import { useQueryRefresh } from '../../../hooks/useQueryRefresh';
import { QueryFallback } from '../QueryFallback/QueryFallback';
import { Screen } from './Screen';

/** A Screen for one query. `children(data)` and `renderFooter(data)` run once there is data. */
export function QueryScreen({ query, renderFooter, children, ...screenProps }) {
  const refreshControl = useQueryRefresh(query);
  const hasData = query.data !== undefined;

  return (
    <Screen
      query={query}
      refreshControl={refreshControl}
      footer={hasData && renderFooter?.(query.data)}
      {...screenProps}
    >
      {hasData ? children(query.data) : <QueryFallback query={query} />}
    </Screen>
  );
}
