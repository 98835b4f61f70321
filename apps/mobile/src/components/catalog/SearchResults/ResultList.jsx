import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../ui/AppText/AppText';
import { EmptyState } from '../../ui/EmptyState/EmptyState';
import { ListGroup } from '../../ui/ListGroup/ListGroup';
import { Notice } from '../../ui/Notice/Notice';
import { PagedList } from '../../ui/PagedList/PagedList';
import { ProductLinkRow } from '../ProductRow/ProductLinkRow';
import { useStyles } from './ResultList.styles';
import { SparePartResult } from './SparePartResult';

const LIST_PROPS_BY_SCOPE = {
  spareParts: {
    getItemKey: (part) => part.partNumber,
    renderItem: (part) => (
      <ListGroup>
        <SparePartResult part={part} />
      </ListGroup>
    ),
  },
  products: {
    getItemKey: (product) => product.materialNumber,
    renderItem: (product) => (
      <ListGroup>
        <ProductLinkRow product={product} />
      </ListGroup>
    ),
  },
};

/** Returns the elements that say how the results differ from what was asked for, or null. */
function useResultNotes({ data, isOfflineResult }) {
  const { t } = useTranslation();
  if (!data || (data.isCatalogMissing && data.items.length === 0)) {
    return null;
  }

  const notes = [
    isOfflineResult && (
      <Notice
        key="offline"
        tone="neutral"
        icon="phone-portrait-outline"
        message={t(data.isCatalogMissing ? 'search.catalogMissing' : 'search.offlineResults')}
      />
    ),
    data.items.length > 0 && data.ignoredWords?.length > 0 && (
      <Notice
        key="ignored"
        tone="warning"
        message={t('search.ignoredWords', { words: data.ignoredWords.join(' ') })}
      />
    ),
    data.isSpellingCorrected && (
      <AppText key="corrected" color="muted">
        {t('search.spellingCorrected')}
      </AppText>
    ),
  ].filter(Boolean);
  return notes.length > 0 ? notes : null;
}

/** `emptyStateProps` override those of the default `EmptyState`. */
export function ResultList({ search, resultsQuery, emptyStateProps, renderItem }) {
  const { scope, query } = search;
  const { data, isPlaceholderData } = resultsQuery;
  const listProps = LIST_PROPS_BY_SCOPE[scope];
  const { t } = useTranslation();
  const styles = useStyles();
  const notes = useResultNotes(resultsQuery);

  return (
    <View
      aria-busy={isPlaceholderData}
      style={[styles.list, isPlaceholderData && styles.outdatedList]}
    >
      <PagedList
        // A new search starts at the top of the list.
        key={`${scope} ${query}`}
        query={resultsQuery}
        header={notes}
        emptyState={
          // The wrapper keeps the message at the top, above the keyboard.
          <View>
            <EmptyState
              icon="search-outline"
              title={t(`search.${scope}.emptyTitle`)}
              message={t(
                data?.isCatalogMissing ? 'search.catalogMissing' : `search.${scope}.emptyMessage`,
              )}
              {...emptyStateProps}
            />
          </View>
        }
        getItemKey={listProps.getItemKey}
        renderItem={renderItem ?? listProps.renderItem}
      />
    </View>
  );
}
