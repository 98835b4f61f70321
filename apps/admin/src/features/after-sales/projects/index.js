import RecordIcon from '@mui/icons-material/PlumbingOutlined';
import { InstallationRecordDetail } from './InstallationRecordDetail';
import { InstallationRecordList } from './InstallationRecordList';

export const resources = [
  {
    name: 'installation-records',
    icon: RecordIcon,
    list: InstallationRecordList,
    show: InstallationRecordDetail,
    recordRepresentation: (record) => `Installation of ${record.serial}`,
    options: {
      label: 'Installation records',
      menuGroup: 'Operations',
      menuIndex: 55,
      roles: ['service'],
    },
  },
];
