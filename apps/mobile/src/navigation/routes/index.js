import { accountRoutes } from './accountRoutes';
import { catalogRoutes } from './catalogRoutes';
import { certificationRoutes } from './certificationRoutes';
import { customerRequestRoutes } from './customerRequestRoutes';
import { eventRoutes } from './eventRoutes';
import { projectRoutes } from './projectRoutes';
import { loyaltyRoutes } from './loyaltyRoutes';
import { newsRoutes } from './newsRoutes';
import { notificationRoutes } from './notificationRoutes';
import { partsListRoutes } from './partsListRoutes';
import { productRoutes } from './productRoutes';
import { quizRoutes } from './quizRoutes';
import { safetyNoticeRoutes } from './safetyNoticeRoutes';
import { scanRoutes } from './scanRoutes';
import { surveyRoutes } from './surveyRoutes';
import { ticketRoutes } from './ticketRoutes';
import { warrantyRoutes } from './warrantyRoutes';

export const FEATURE_ROUTES = [
  ...accountRoutes,
  ...catalogRoutes,
  ...certificationRoutes,
  ...customerRequestRoutes,
  ...eventRoutes,
  ...projectRoutes,
  ...loyaltyRoutes,
  ...newsRoutes,
  ...notificationRoutes,
  ...partsListRoutes,
  ...productRoutes,
  ...quizRoutes,
  ...safetyNoticeRoutes,
  ...scanRoutes,
  ...surveyRoutes,
  ...ticketRoutes,
  ...warrantyRoutes,
];
