import type { RouteRegistrar } from '../types';

export const registerUserRoutes: RouteRegistrar = () => {};
