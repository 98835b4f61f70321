import { ScanHistoryScreen } from '../../screens/ScanHistory/ScanHistoryScreen';

export const scanRoutes = [
  { name: 'ScanHistory', component: ScanHistoryScreen, titleKey: 'scanHistory.title' },
];
