import { loyaltyRoutes } from './loyaltyRoutes';
import { notificationRoutes } from './notificationRoutes';
import { productRoutes } from './productRoutes';

export const FEATURE_ROUTES = [...loyaltyRoutes, ...notificationRoutes, ...productRoutes];
