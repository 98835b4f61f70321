import ThresholdIcon from '@mui/icons-material/MilitaryTechOutlined';
import { StatusThresholdsPage } from './StatusThresholdsPage';

export const resources = [
  {
    name: 'status-thresholds',
    icon: ThresholdIcon,
    list: StatusThresholdsPage,
    options: { label: 'Status thresholds', menuGroup: 'Administration', menuIndex: 10 },
  },
];
