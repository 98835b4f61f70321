import { FittingProductListScreen } from '../../screens/FittingProductList/FittingProductListScreen';
import { ProductListScreen } from '../../screens/ProductList/ProductListScreen';
import { SeriesListScreen } from '../../screens/SeriesList/SeriesListScreen';
import { SparePartDetailScreen } from '../../screens/SparePartDetail/SparePartDetailScreen';

export const catalogRoutes = [
  { name: 'ProductList', component: ProductListScreen, titleKey: 'browse.allProducts' },
  { name: 'SeriesList', component: SeriesListScreen, titleKey: 'browse.series' },
  { name: 'SparePartDetail', component: SparePartDetailScreen, titleKey: 'sparePart.title' },
  {
    name: 'FittingProductList',
    component: FittingProductListScreen,
    titleKey: 'sparePart.fittingProducts',
  },
];
