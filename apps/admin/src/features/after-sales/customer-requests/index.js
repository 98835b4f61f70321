import CustomerRequestIcon from '@mui/icons-material/PersonPinCircleOutlined';
import { CustomerRequestDetail } from './CustomerRequestDetail';
import { CustomerRequestCreate, CustomerRequestEdit } from './CustomerRequestForms';
import { CustomerRequestList } from './CustomerRequestList';

export const resources = [
  {
    name: 'customer-requests',
    icon: CustomerRequestIcon,
    list: CustomerRequestList,
    show: CustomerRequestDetail,
    create: CustomerRequestCreate,
    edit: CustomerRequestEdit,
    recordRepresentation: (request) => `Request from ${request.consumerContact.name}`,
    options: {
      label: 'Customer requests',
      menuGroup: 'Operations',
      menuIndex: 20,
      roles: ['service'],
    },
  },
];
