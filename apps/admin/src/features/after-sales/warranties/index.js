import WarrantyIcon from '@mui/icons-material/VerifiedUserOutlined';
import { WarrantyDetail } from './WarrantyDetail';
import { WarrantyList } from './WarrantyList';

export const resources = [
  {
    name: 'warranty-extensions',
    icon: WarrantyIcon,
    list: WarrantyList,
    show: WarrantyDetail,
    recordRepresentation: (warranty) => `Warranty extension for ${warranty.serial}`,
    options: {
      label: 'Warranty extensions',
      menuGroup: 'Operations',
      menuIndex: 50,
      roles: ['service'],
    },
  },
];
