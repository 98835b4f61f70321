import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { ProductLinkRow } from '../../components/catalog/ProductRow/ProductLinkRow';
import { SearchResults } from '../../components/catalog/SearchResults/SearchResults';
import { SeriesLink } from '../../components/catalog/SeriesLink/SeriesLink';
import { AppText } from '../../components/ui/AppText/AppText';
import { ListGroup } from '../../components/ui/ListGroup/ListGroup';
import { ScreenFrame } from '../../components/ui/Screen/ScreenFrame';
import { SearchBar } from '../../components/ui/SearchBar/SearchBar';
import { useSearchInput } from '../../hooks/useSearchInput';

const LARGE_IMAGE_SIZE = 88;
// In a narrower window, the large picture would truncate most names.
const MIN_WIDTH_FOR_LARGE_IMAGE = 360;

/** Shows a picture that is large enough to identify the product by. */
function ProductCard({ product }) {
  const { width, fontScale } = useWindowDimensions();
  const isImageLarge = product.imageUrl && width / fontScale >= MIN_WIDTH_FOR_LARGE_IMAGE;

  return (
    <ListGroup>
      <ProductLinkRow product={product} imageSize={isImageLarge ? LARGE_IMAGE_SIZE : undefined} />
    </ListGroup>
  );
}

/** Lists the products of the route's `category` and `series`, both of which are optional. */
export function ProductListScreen({ navigation, route }) {
  const { category, series } = route.params ?? {};
  const { t } = useTranslation();
  const { text, setText, query } = useSearchInput();
  const title = series ?? category;

  useLayoutEffect(() => {
    if (title) {
      navigation.setOptions({ title });
    }
  }, [navigation, title]);

  return (
    <ScreenFrame>
      <SearchBar
        label={t('search.filterLabel')}
        placeholder={t('search.filterPlaceholder')}
        text={text}
        onChangeText={setText}
      >
        {!series && text === '' && <SeriesLink category={category} />}
        {Boolean(series && category) && (
          <AppText color="muted">{t('browse.inCategory', { category })}</AppText>
        )}
      </SearchBar>
      <SearchResults
        scope="products"
        query={query}
        category={category}
        series={series}
        renderItem={(product) => <ProductCard product={product} />}
      />
    </ScreenFrame>
  );
}
