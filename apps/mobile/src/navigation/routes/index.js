import { productRoutes } from './productRoutes';

export const FEATURE_ROUTES = [...productRoutes];
