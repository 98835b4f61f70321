import TicketIcon from '@mui/icons-material/SupportAgentOutlined';
import { TicketList } from './TicketList';
import { TicketShow } from './TicketShow';

export const resources = [
  {
    name: 'tickets',
    icon: TicketIcon,
    list: TicketList,
    show: TicketShow,
    recordRepresentation: (ticket) => `Ticket #${ticket.number}`,
    options: { label: 'Tickets', menuGroup: 'Operations', menuIndex: 10, roles: ['service'] },
  },
];
