import SparePartIcon from '@mui/icons-material/BuildOutlined';
import { SparePartDetail } from './SparePartDetail';
import { SparePartCreate, SparePartEdit } from './SparePartForms';
import { SparePartList } from './SparePartList';

export const resources = [
  {
    name: 'spare-parts',
    icon: SparePartIcon,
    list: SparePartList,
    create: SparePartCreate,
    edit: SparePartEdit,
    show: SparePartDetail,
    recordRepresentation: ({ name, partNumber }) => `${name} (${partNumber})`,
    options: { label: 'Spare parts', menuGroup: 'Catalog', menuIndex: 20, roles: ['editor'] },
  },
];
