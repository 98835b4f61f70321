import { accountRoutes } from './accountRoutes';
import { loyaltyRoutes } from './loyaltyRoutes';
import { notificationRoutes } from './notificationRoutes';
import { productRoutes } from './productRoutes';
import { scanRoutes } from './scanRoutes';

export const FEATURE_ROUTES = [
  ...accountRoutes,
  ...loyaltyRoutes,
  ...notificationRoutes,
  ...productRoutes,
  ...scanRoutes,
];
