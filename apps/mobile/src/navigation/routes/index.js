import { accountRoutes } from './accountRoutes';
import { catalogRoutes } from './catalogRoutes';
import { loyaltyRoutes } from './loyaltyRoutes';
import { notificationRoutes } from './notificationRoutes';
import { productRoutes } from './productRoutes';
import { quizRoutes } from './quizRoutes';
import { scanRoutes } from './scanRoutes';
import { surveyRoutes } from './surveyRoutes';

export const FEATURE_ROUTES = [
  ...accountRoutes,
  ...catalogRoutes,
  ...loyaltyRoutes,
  ...notificationRoutes,
  ...productRoutes,
  ...quizRoutes,
  ...scanRoutes,
  ...surveyRoutes,
];
