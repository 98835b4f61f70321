import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ui/ListGroup/ListGroup';
import { ProductRow } from '../../components/catalog/ProductRow/ProductRow';
import { ScreenFrame } from '../../components/ui/Screen/ScreenFrame';
import { SearchBar } from '../../components/ui/SearchBar/SearchBar';
import { SearchResults } from '../../components/catalog/SearchResults/SearchResults';
import { useSearchInput } from '../../hooks/useSearchInput';

export function ProductPickerScreen({ navigation }) {
  const { t } = useTranslation();
  const { text, setText, query } = useSearchInput();

  return (
    <ScreenFrame>
      <SearchBar
        label={t('search.filterLabel')}
        placeholder={t('search.filterPlaceholder')}
        text={text}
        onChangeText={setText}
      />
      <SearchResults
        scope="products"
        query={query}
        renderItem={(product) => (
          <ListGroup>
            <ProductRow
              product={product}
              onPress={() => navigation.popTo('ContactService', { pickedProduct: product })}
            />
          </ListGroup>
        )}
      />
    </ScreenFrame>
  );
}
