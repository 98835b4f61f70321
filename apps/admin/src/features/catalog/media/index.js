import UploadIcon from '@mui/icons-material/DriveFolderUploadOutlined';
import { FileUploadPage } from './FileUploadPage';

export const resources = [
  {
    name: 'file-upload',
    icon: UploadIcon,
    list: FileUploadPage,
    options: { label: 'File upload', menuGroup: 'Catalog', menuIndex: 50, roles: ['editor'] },
  },
];
