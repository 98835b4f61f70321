import { notificationRoutes } from './notificationRoutes';
import { productRoutes } from './productRoutes';

export const FEATURE_ROUTES = [...notificationRoutes, ...productRoutes];
