import CompanyIcon from '@mui/icons-material/BusinessOutlined';
import { CompanyOverview } from './CompanyOverview';
import { CompanyList } from '../../accounts/companies/CompanyList';

export const resources = [
  {
    name: 'companies',
    icon: CompanyIcon,
    list: CompanyList,
    show: CompanyOverview,
    options: { label: 'Companies', menuGroup: 'Operations', menuIndex: 90, roles: ['service'] },
  },
];
