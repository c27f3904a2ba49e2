import type { RouteRegistrar } from '../types';

export const registerAccountRoutes: RouteRegistrar = () => {};
