import ImportIcon from '@mui/icons-material/UploadFileOutlined';
import { ImportRunDetail } from './history/ImportRunDetail';
import { ImportRunList } from './history/ImportRunList';
import { ImportPage } from './ImportPage';
import { ImportKeyList } from './keys/ImportKeyList';
import { MappingList } from './mapping/MappingList';

export const resources = [
  {
    name: 'imports',
    icon: ImportIcon,
    list: ImportPage,
    options: { label: 'Import', menuGroup: 'Catalog', menuIndex: 40, roles: ['editor'] },
  },
  // The import page's tabs lead to these.
  {
    name: 'import-runs',
    list: ImportRunList,
    show: ImportRunDetail,
    recordRepresentation: 'fileName',
    options: { label: 'Import history', roles: ['editor'] },
  },
  {
    name: 'import-mappings',
    list: MappingList,
    options: { label: 'Import mappings', roles: ['editor'] },
  },
  {
    name: 'import-keys',
    list: ImportKeyList,
    options: { label: 'Import keys', roles: ['editor'] },
  },
];
