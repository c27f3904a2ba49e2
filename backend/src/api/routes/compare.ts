import type { RouteRegistrar } from '../types';

export const registerCompareRoutes: RouteRegistrar = () => {};
