import CertificationIcon from '@mui/icons-material/WorkspacePremiumOutlined';
import { CertificationList } from './CertificationList';
import { CertificationShow } from './CertificationShow';

export const resources = [
  {
    name: 'certifications',
    icon: CertificationIcon,
    list: CertificationList,
    show: CertificationShow,
    recordRepresentation: ({ userName, productLine }) => `${userName}: ${productLine}`,
    options: {
      label: 'Certifications',
      menuGroup: 'Operations',
      menuIndex: 30,
      roles: ['service'],
    },
  },
];
