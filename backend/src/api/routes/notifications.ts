import type { RouteRegistrar } from '../types';

export const registerNotificationRoutes: RouteRegistrar = () => {};
