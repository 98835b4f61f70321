import SafetyNoticeIcon from '@mui/icons-material/WarningAmberOutlined';
import { SafetyNoticeDetail } from './SafetyNoticeDetail';
import { SafetyNoticeCreate, SafetyNoticeEdit } from './SafetyNoticeForms';
import { SafetyNoticeList } from './SafetyNoticeList';

export const resources = [
  {
    name: 'safety-notices',
    icon: SafetyNoticeIcon,
    list: SafetyNoticeList,
    show: SafetyNoticeDetail,
    create: SafetyNoticeCreate,
    edit: SafetyNoticeEdit,
    options: { label: 'Safety notices', menuGroup: 'Publishing', menuIndex: 15, roles: ['editor'] },
  },
];
