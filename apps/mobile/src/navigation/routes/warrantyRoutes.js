import { WarrantyDetailScreen } from '../../screens/WarrantyDetail/WarrantyDetailScreen';
import { WarrantyFormScreen } from '../../screens/WarrantyForm/WarrantyFormScreen';
import { WarrantyListScreen } from '../../screens/WarrantyList/WarrantyListScreen';

export const warrantyRoutes = [
  {
    name: 'WarrantyList',
    component: WarrantyListScreen,
    titleKey: 'program.entries.WarrantyList.title',
  },
  { name: 'WarrantyForm', component: WarrantyFormScreen, titleKey: 'warrantyForm.title' },
  { name: 'WarrantyDetail', component: WarrantyDetailScreen, titleKey: 'warrantyDetail.title' },
];
