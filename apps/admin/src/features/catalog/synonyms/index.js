import SynonymIcon from '@mui/icons-material/ManageSearchOutlined';
import { SynonymCreate, SynonymEdit } from './SynonymForms';
import { SynonymList } from './SynonymList';

export const resources = [
  {
    name: 'synonyms',
    icon: SynonymIcon,
    list: SynonymList,
    create: SynonymCreate,
    edit: SynonymEdit,
    recordRepresentation: (group) => group.words?.join(', '),
    options: { label: 'Synonyms', menuGroup: 'Catalog', menuIndex: 70, roles: ['editor'] },
  },
];
