import type { RouteRegistrar } from '../types';

export const registerImportRoutes: RouteRegistrar = () => {};
