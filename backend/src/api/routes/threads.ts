import type { RouteRegistrar } from '../types';

export const registerThreadRoutes: RouteRegistrar = () => {};
