import AdministratorIcon from '@mui/icons-material/AdminPanelSettingsOutlined';
import { AdministratorCreate, AdministratorEdit } from './AdministratorForms';
import { AdministratorList } from './AdministratorList';

export const resources = [
  {
    name: 'administrators',
    icon: AdministratorIcon,
    list: AdministratorList,
    create: AdministratorCreate,
    edit: AdministratorEdit,
    options: { label: 'Administrators', menuGroup: 'Administration', menuIndex: 30 },
  },
];
