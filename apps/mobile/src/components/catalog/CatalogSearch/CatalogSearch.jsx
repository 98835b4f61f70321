import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCatalogSearch } from '../../../hooks/useCatalogSearch';
import { AppText } from '../../ui/AppText/AppText';
import { SegmentedControl } from '../../ui/SegmentedControl/SegmentedControl';
import { QueryLengthGuard } from '../SearchResults/QueryLengthGuard';
import { ResultList } from '../SearchResults/ResultList';
import { useStyles } from './CatalogSearch.styles';

const OTHER_SCOPES = { spareParts: 'products', products: 'spareParts' };
// With more digits, the two tabs would not fit side by side on a small phone.
const MAX_SHOWN_COUNT = 99;

function TabLabel({ title, matchCount }) {
  const count = matchCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : matchCount;
  return (
    <>
      {title}
      {count !== undefined && <AppText variant="pill" color="muted">{` (${count})`}</AppText>}
    </>
  );
}

function ResultTabs({ query, scope, onChangeScope }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const resultsQueries = {
    spareParts: useCatalogSearch({ scope: 'spareParts', query }),
    products: useCatalogSearch({ scope: 'products', query }),
  };
  const tabs = Object.entries(resultsQueries).map(([value, { data }]) => ({
    value,
    label: <TabLabel title={t(`search.${value}.title`)} matchCount={data?.matchCount} />,
  }));
  const otherScope = OTHER_SCOPES[scope];
  const otherQuery = resultsQueries[otherScope];
  const otherCount = otherQuery.isPlaceholderData ? 0 : otherQuery.data?.matchCount;

  return (
    <>
      <View style={styles.tabs}>
        <SegmentedControl options={tabs} value={scope} onChange={onChangeScope} />
      </View>
      <ResultList
        search={{ scope, query }}
        resultsQuery={resultsQueries[scope]}
        emptyStateProps={
          otherCount > 0 && {
            message: t(`search.${otherScope}.foundInstead`),
            action: {
              label: t(`search.${otherScope}.show`, { count: otherCount }),
              onPress: () => onChangeScope(otherScope),
            },
          }
        }
      />
    </>
  );
}

/** The spare parts and the products that match `query`, in one tab each. */
export function CatalogSearch({ query }) {
  const [scope, setScope] = useState('spareParts');

  return (
    <QueryLengthGuard query={query}>
      <ResultTabs query={query} scope={scope} onChangeScope={setScope} />
    </QueryLengthGuard>
  );
}
