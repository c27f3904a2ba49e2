import type { RouteRegistrar } from '../types';

export const registerRankingRoutes: RouteRegistrar = () => {};
