import DownloadIcon from '@mui/icons-material/CloudDownloadOutlined';
import UploadIcon from '@mui/icons-material/DriveFolderUploadOutlined';
import { FileUploadPage } from './FileUploadPage';
import { ImportedFileList } from './imported-files/ImportedFileList';

export const resources = [
  {
    name: 'file-upload',
    icon: UploadIcon,
    list: FileUploadPage,
    options: { label: 'File upload', menuGroup: 'Catalog', menuIndex: 50, roles: ['editor'] },
  },
  {
    name: 'imported-files',
    icon: DownloadIcon,
    list: ImportedFileList,
    options: { label: 'Imported files', menuGroup: 'Catalog', menuIndex: 52, roles: ['editor'] },
  },
];
