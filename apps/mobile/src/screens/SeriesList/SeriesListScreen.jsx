import { useTranslation } from 'react-i18next';
import { ProductGroupGrid } from '../../components/catalog/ProductGroupGrid/ProductGroupGrid';
import { AppText } from '../../components/ui/AppText/AppText';
import { EmptyState } from '../../components/ui/EmptyState/EmptyState';
import { ScreenFrame } from '../../components/ui/Screen/ScreenFrame';
import { SearchBar } from '../../components/ui/SearchBar/SearchBar';
import { useSeries } from '../../hooks/useCatalog';
import { useSearchInput } from '../../hooks/useSearchInput';

/** Lists all series if the route has no `category`. */
export function SeriesListScreen({ navigation, route }) {
  const category = route.params?.category;
  const { t } = useTranslation();
  const { text, setText, query } = useSearchInput();
  const seriesQuery = useSeries({ category, query });

  return (
    <ScreenFrame>
      <SearchBar
        label={t('browse.seriesFilterLabel')}
        placeholder={t('browse.seriesFilterPlaceholder')}
        text={text}
        onChangeText={setText}
      >
        {Boolean(category) && (
          <AppText color="muted">{t('browse.inCategory', { category })}</AppText>
        )}
      </SearchBar>
      <ProductGroupGrid
        // A new filter starts at the top of the list.
        key={query}
        query={seriesQuery}
        onSelect={(series) => navigation.push('ProductList', { category, series })}
        emptyState={<EmptyState icon="images-outline" message={t('browse.noSeries')} />}
      />
    </ScreenFrame>
  );
}
