import type { RouteRegistrar } from '../types';

export const registerDiscoverRoutes: RouteRegistrar = () => {};
