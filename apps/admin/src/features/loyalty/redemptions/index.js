import RedemptionIcon from '@mui/icons-material/LocalShippingOutlined';
import { RedemptionList } from './RedemptionList';

export const resources = [
  {
    name: 'redemptions',
    icon: RedemptionIcon,
    list: RedemptionList,
    options: { label: 'Redemptions', menuGroup: 'Operations', menuIndex: 40, roles: ['service'] },
  },
];
