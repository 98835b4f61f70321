import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenFrame } from '../../components/ui/Screen/ScreenFrame';
import { SearchBar } from '../../components/ui/SearchBar/SearchBar';
import { SearchResults } from '../../components/catalog/SearchResults/SearchResults';
import { SegmentedControl } from '../../components/ui/SegmentedControl/SegmentedControl';
import { useSearchInput } from '../../hooks/useSearchInput';
import { CategoryGrid } from './components/CategoryGrid';
import { ProductShortcuts } from './components/ProductShortcuts';

const SCOPES = ['spareParts', 'products'];

export function ProductsScreen() {
  const { t } = useTranslation();
  const { text, setText, query } = useSearchInput();
  const [scope, setScope] = useState(SCOPES[0]);

  return (
    <ScreenFrame title={t('tabs.products')}>
      <SearchBar
        label={t('search.label')}
        placeholder={t('search.placeholder')}
        text={text}
        onChangeText={setText}
      >
        {query !== '' && (
          <SegmentedControl
            options={SCOPES.map((value) => ({ value, label: t(`search.${value}.title`) }))}
            value={scope}
            onChange={setScope}
          />
        )}
      </SearchBar>
      {query === '' ? (
        <CategoryGrid header={<ProductShortcuts />} />
      ) : (
        <SearchResults scope={scope} query={query} />
      )}
    </ScreenFrame>
  );
}
