import type { RouteRegistrar } from '../types';

export const registerBlockRoutes: RouteRegistrar = () => {};
