import { SafetyNoticeScreen } from '../../screens/SafetyNotice/SafetyNoticeScreen';

export const safetyNoticeRoutes = [
  { name: 'SafetyNotice', component: SafetyNoticeScreen, titleKey: 'safetyNotice.title' },
];
