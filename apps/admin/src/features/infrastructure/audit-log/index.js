import AuditIcon from '@mui/icons-material/HistoryOutlined';
import { AuditEntryList } from './AuditEntryList';

export const resources = [
  {
    name: 'audit-entries',
    icon: AuditIcon,
    list: AuditEntryList,
    options: { label: 'Audit log', menuGroup: 'Administration', menuIndex: 50 },
  },
];
