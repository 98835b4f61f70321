import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ProductGroupGrid } from '../../../components/catalog/ProductGroupGrid/ProductGroupGrid';
import { SeriesLink } from '../../../components/catalog/SeriesLink/SeriesLink';
import { EmptyState } from '../../../components/ui/EmptyState/EmptyState';
import { Section } from '../../../components/ui/Section/Section';
import { useCategories } from '../../../hooks/useCatalog';
import { FailedSavesRow } from './FailedSavesRow';
import { ProductShortcuts } from './ProductShortcuts';
import { RecentProducts } from './RecentProducts';

export function CatalogOverview() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const categoriesQuery = useCategories();

  return (
    <ProductGroupGrid
      query={categoriesQuery}
      onSelect={(category) => navigation.navigate('ProductList', { category })}
      header={
        <>
          <RecentProducts />
          <ProductShortcuts />
          <FailedSavesRow />
          <Section
            title={t('browse.categories')}
            action={{
              label: t('browse.allProducts'),
              onPress: () => navigation.navigate('ProductList'),
            }}
          >
            <SeriesLink subtitle={t('browse.bySeriesHint')} />
          </Section>
        </>
      }
      emptyState={<EmptyState icon="grid-outline" message={t('browse.noCategories')} />}
    />
  );
}
