import FailedMailIcon from '@mui/icons-material/UnsubscribeOutlined';
import { FailedMailList } from './FailedMailList';

export const resources = [
  {
    name: 'failed-mails',
    icon: FailedMailIcon,
    list: FailedMailList,
    options: { label: 'Failed mail', menuGroup: 'Administration', menuIndex: 40 },
  },
];
