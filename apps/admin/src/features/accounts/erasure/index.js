import ErasureIcon from '@mui/icons-material/PersonRemoveOutlined';
import { ErasurePage } from './ErasurePage';

export const resources = [
  {
    name: 'data-erasure',
    icon: ErasureIcon,
    list: ErasurePage,
    options: { label: 'Data erasure', menuGroup: 'Administration', menuIndex: 35 },
  },
];
