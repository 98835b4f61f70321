import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCatalogSearch } from '../../../hooks/useCatalogSearch';
import { SegmentedControl } from '../../ui/SegmentedControl/SegmentedControl';
import { QueryLengthGuard } from '../SearchResults/QueryLengthGuard';
import { ResultList } from '../SearchResults/ResultList';
import { useStyles } from './CatalogSearch.styles';

const OTHER_SCOPES = { spareParts: 'products', products: 'spareParts' };

function ResultTabs({ query, scope, onChangeScope }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const resultsQueries = {
    spareParts: useCatalogSearch({ scope: 'spareParts', query }),
    products: useCatalogSearch({ scope: 'products', query }),
  };
  const tabs = Object.entries(resultsQueries).map(([value, { data }]) => {
    const title = t(`search.${value}.title`);
    const total = data?.matchCount;
    return { value, label: total === undefined ? title : t('search.tabLabel', { title, total }) };
  });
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
