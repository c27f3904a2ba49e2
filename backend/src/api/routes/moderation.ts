import type { RouteRegistrar } from '../types';

export const registerModerationRoutes: RouteRegistrar = () => {};
