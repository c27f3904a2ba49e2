import type { RouteRegistrar } from '../types';

export const registerDiaryRoutes: RouteRegistrar = () => {};
