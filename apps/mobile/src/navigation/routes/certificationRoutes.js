import { CertificationDetailScreen } from '../../screens/CertificationDetail/CertificationDetailScreen';
import { CertificationListScreen } from '../../screens/CertificationList/CertificationListScreen';

export const certificationRoutes = [
  {
    name: 'CertificationList',
    component: CertificationListScreen,
    titleKey: 'certifications.listTitle',
  },
  {
    name: 'CertificationDetail',
    component: CertificationDetailScreen,
    titleKey: 'certifications.title',
  },
];
