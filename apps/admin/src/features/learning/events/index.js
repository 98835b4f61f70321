import EventIcon from '@mui/icons-material/SchoolOutlined';
import { EventDetail } from './EventDetail';
import { EventCreate, EventEdit } from './EventForms';
import { EventList } from './EventList';

export const resources = [
  {
    name: 'events',
    icon: EventIcon,
    list: EventList,
    create: EventCreate,
    edit: EventEdit,
    show: EventDetail,
    options: {
      label: 'Trainings',
      menuGroup: 'Publishing',
      menuIndex: 20,
      roles: ['editor', 'service'],
    },
  },
];
