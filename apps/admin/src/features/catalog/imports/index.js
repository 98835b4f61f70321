import ImportIcon from '@mui/icons-material/UploadFileOutlined';
import { ImportPage } from './ImportPage';

export const resources = [
  {
    name: 'imports',
    icon: ImportIcon,
    list: ImportPage,
    options: { label: 'Import', menuGroup: 'Catalog', menuIndex: 40, roles: ['editor'] },
  },
];
