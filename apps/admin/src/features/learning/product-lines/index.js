import ProductLineIcon from '@mui/icons-material/CategoryOutlined';
import { ProductLineCreate, ProductLineEdit } from './ProductLineForms';
import { ProductLineList } from './ProductLineList';

export const resources = [
  {
    name: 'product-lines',
    icon: ProductLineIcon,
    list: ProductLineList,
    create: ProductLineCreate,
    edit: ProductLineEdit,
    options: { label: 'Product lines', menuGroup: 'Publishing', menuIndex: 60, roles: ['editor'] },
  },
];
