import { FittingProductListScreen } from '../../screens/FittingProductList/FittingProductListScreen';
import { ProductCategoryScreen } from '../../screens/Products/ProductCategoryScreen';
import { SparePartDetailScreen } from '../../screens/SparePartDetail/SparePartDetailScreen';

export const catalogRoutes = [
  { name: 'ProductCategory', component: ProductCategoryScreen, titleKey: 'search.allProducts' },
  { name: 'SparePartDetail', component: SparePartDetailScreen, titleKey: 'sparePart.title' },
  {
    name: 'FittingProductList',
    component: FittingProductListScreen,
    titleKey: 'sparePart.fittingProducts',
  },
];
