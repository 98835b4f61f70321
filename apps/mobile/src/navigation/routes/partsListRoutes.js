import { PartsListScreen } from '../../screens/PartsList/PartsListScreen';

export const partsListRoutes = [
  { name: 'PartsList', component: PartsListScreen, titleKey: 'partsList.title' },
];
