import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../ui/AppText/AppText';
import { EmptyState } from '../../ui/EmptyState/EmptyState';
import { ListGroup } from '../../ui/ListGroup/ListGroup';
import { PagedList } from '../../ui/PagedList/PagedList';
import { ProductLinkRow } from '../ProductRow/ProductLinkRow';
import { SparePartRow } from '../SparePartRow/SparePartRow';
import { useStyles } from './ResultList.styles';

const NAMED_PRODUCT_COUNT = 2;

function SparePartResult({ part }) {
  const { t } = useTranslation();
  const { fitsProducts, fitsProductCount = fitsProducts.length } = part;
  const names = fitsProducts.slice(0, NAMED_PRODUCT_COUNT).map((product) => product.name);
  const count = fitsProductCount - names.length;

  return (
    <SparePartRow part={part}>
      {names.length > 0 && (
        <AppText variant="metadata">
          {t(count > 0 ? 'search.fitsMore' : 'search.fits', { names: names.join(', '), count })}
        </AppText>
      )}
    </SparePartRow>
  );
}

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

export function ResultList({ search, query, header, emptyMessage, renderItem }) {
  const { scope } = search;
  const listProps = LIST_PROPS_BY_SCOPE[scope];
  const { t } = useTranslation();
  const styles = useStyles();
  const spellingHint = query.data?.isSpellingCorrected && (
    <AppText color="muted">{t('search.spellingCorrected')}</AppText>
  );

  return (
    <View
      aria-busy={query.isPlaceholderData}
      style={[styles.list, query.isPlaceholderData && styles.outdatedList]}
    >
      <PagedList
        // A new search starts at the top of the list.
        key={search.query}
        query={query}
        header={
          (header || spellingHint) && (
            <>
              {header}
              {spellingHint}
            </>
          )
        }
        emptyState={
          // The wrapper keeps the message at the top, above the keyboard.
          <View>
            <EmptyState
              icon="search-outline"
              title={t(`search.${scope}.emptyTitle`)}
              message={emptyMessage}
            />
          </View>
        }
        getItemKey={listProps.getItemKey}
        renderItem={renderItem ?? listProps.renderItem}
      />
    </View>
  );
}
