import SettingsIcon from '@mui/icons-material/SettingsOutlined';
import { ProgramSettingsPage } from './ProgramSettingsPage';

export const resources = [
  {
    name: 'program-settings',
    icon: SettingsIcon,
    list: ProgramSettingsPage,
    options: { label: 'Program settings', menuGroup: 'Administration', menuIndex: 5 },
  },
];
