import { ContactServiceScreen } from '../../screens/ContactService/ContactServiceScreen';
import { ProductPickerScreen } from '../../screens/ContactService/ProductPickerScreen';
import { TicketListScreen } from '../../screens/TicketList/TicketListScreen';
import { TicketThreadScreen } from '../../screens/TicketThread/TicketThreadScreen';

export const ticketRoutes = [
  { name: 'ContactService', component: ContactServiceScreen, titleKey: 'tickets.contactService' },
  {
    name: 'TicketProductPicker',
    component: ProductPickerScreen,
    titleKey: 'tickets.chooseProduct',
  },
  { name: 'TicketList', component: TicketListScreen, titleKey: 'tickets.listTitle' },
  { name: 'TicketThread', component: TicketThreadScreen, titleKey: 'tickets.threadTitle' },
];
