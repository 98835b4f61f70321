import NewsIcon from '@mui/icons-material/NewspaperOutlined';
import { NewsCreate, NewsEdit } from './NewsForms';
import { NewsList } from './NewsList';

export const resources = [
  {
    name: 'news',
    icon: NewsIcon,
    list: NewsList,
    create: NewsCreate,
    edit: NewsEdit,
    options: { label: 'News', menuGroup: 'Publishing', menuIndex: 10, roles: ['editor'] },
  },
];
