import { CustomerRequestDetailScreen } from '../../screens/CustomerRequestDetail/CustomerRequestDetailScreen';
import { CustomerRequestListScreen } from '../../screens/CustomerRequestList/CustomerRequestListScreen';

export const customerRequestRoutes = [
  {
    name: 'CustomerRequestList',
    component: CustomerRequestListScreen,
    titleKey: 'program.entries.CustomerRequestList.title',
  },
  {
    name: 'CustomerRequestDetail',
    component: CustomerRequestDetailScreen,
    titleKey: 'customerRequests.detailTitle',
  },
];
