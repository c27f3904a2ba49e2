import type { RouteRegistrar } from '../types';

export const registerListenLaterRoutes: RouteRegistrar = () => {};
