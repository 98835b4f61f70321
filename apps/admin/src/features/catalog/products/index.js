import ProductIcon from '@mui/icons-material/Inventory2Outlined';
import { ProductDetail } from './ProductDetail';
import { ProductCreate, ProductEdit } from './ProductForms';
import { ProductList } from './ProductList';
import { formatProduct } from './ProductReferences';

export const resources = [
  {
    name: 'products',
    icon: ProductIcon,
    list: ProductList,
    create: ProductCreate,
    edit: ProductEdit,
    show: ProductDetail,
    recordRepresentation: formatProduct,
    options: { label: 'Products', menuGroup: 'Catalog', menuIndex: 10, roles: ['editor'] },
  },
];
