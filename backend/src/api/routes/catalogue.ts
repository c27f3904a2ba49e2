import type { RouteRegistrar } from '../types';

export const registerCatalogueRoutes: RouteRegistrar = () => {};
