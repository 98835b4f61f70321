import RewardIcon from '@mui/icons-material/CardGiftcardOutlined';
import { RewardCreate, RewardEdit } from './RewardForms';
import { RewardList } from './RewardList';

export const resources = [
  {
    name: 'rewards',
    icon: RewardIcon,
    list: RewardList,
    create: RewardCreate,
    edit: RewardEdit,
    options: { label: 'Rewards', menuGroup: 'Publishing', menuIndex: 50, roles: ['editor'] },
  },
];
