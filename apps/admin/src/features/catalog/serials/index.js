import SerialIcon from '@mui/icons-material/PinOutlined';
import { SerialCreate, SerialEdit } from './SerialForms';
import { SerialList } from './SerialList';

export const resources = [
  {
    name: 'serials',
    icon: SerialIcon,
    list: SerialList,
    create: SerialCreate,
    edit: SerialEdit,
    recordRepresentation: ({ serial }) => `Serial number ${serial}`,
    options: { label: 'Serial numbers', menuGroup: 'Catalog', menuIndex: 30, roles: ['editor'] },
  },
];
