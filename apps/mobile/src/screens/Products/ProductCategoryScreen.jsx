import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenFrame } from '../../components/ui/Screen/ScreenFrame';
import { SearchBar } from '../../components/ui/SearchBar/SearchBar';
import { SearchResults } from '../../components/catalog/SearchResults/SearchResults';
import { useSearchInput } from '../../hooks/useSearchInput';

/** Lists all products if the route has no `category`. */
export function ProductCategoryScreen({ navigation, route }) {
  const category = route.params?.category;
  const { t } = useTranslation();
  const { text, setText, query } = useSearchInput();

  useLayoutEffect(() => {
    if (category) {
      navigation.setOptions({ title: category });
    }
  }, [navigation, category]);

  return (
    <ScreenFrame>
      <SearchBar
        label={t('search.filterLabel')}
        placeholder={t('search.filterPlaceholder')}
        text={text}
        onChangeText={setText}
      />
      <SearchResults scope="products" query={query} category={category} />
    </ScreenFrame>
  );
}
