import type { RouteRegistrar } from '../types';

export const registerExportRoutes: RouteRegistrar = () => {};
