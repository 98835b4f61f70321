import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup/ListGroup';
import { ProductRow } from '../../components/ProductRow/ProductRow';
import { ScreenFrame } from '../../components/Screen/ScreenFrame';
import { SearchBar } from '../../components/SearchBar/SearchBar';
import { SearchResults } from '../../components/SearchResults/SearchResults';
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
              onPress={() => navigation.popTo('ContactService', { product })}
            />
          </ListGroup>
        )}
      />
    </ScreenFrame>
  );
}
