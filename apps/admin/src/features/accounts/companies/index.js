import CompanyIcon from '@mui/icons-material/BusinessOutlined';
import { CompanyDetail } from './CompanyDetail';
import { CompanyList } from './CompanyList';

export const resources = [
  {
    name: 'companies',
    icon: CompanyIcon,
    list: CompanyList,
    show: CompanyDetail,
    options: { label: 'Companies', menuGroup: 'Operations', menuIndex: 90 },
  },
];
