import { useTranslation } from 'react-i18next';
import { CatalogSearch } from '../../components/catalog/CatalogSearch/CatalogSearch';
import { ScreenFrame } from '../../components/ui/Screen/ScreenFrame';
import { SearchBar } from '../../components/ui/SearchBar/SearchBar';
import { useSearchInput } from '../../hooks/useSearchInput';
import { CatalogOverview } from './components/CatalogOverview';

export function ProductsScreen() {
  const { t } = useTranslation();
  const { text, setText, query } = useSearchInput();

  return (
    <ScreenFrame title={t('tabs.products')}>
      <SearchBar
        label={t('search.label')}
        placeholder={t('search.placeholder')}
        text={text}
        onChangeText={setText}
      />
      {query === '' ? <CatalogOverview /> : <CatalogSearch query={query} />}
    </ScreenFrame>
  );
}
