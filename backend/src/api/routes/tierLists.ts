import type { RouteRegistrar } from '../types';

export const registerTierListRoutes: RouteRegistrar = () => {};
