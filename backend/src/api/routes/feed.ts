import type { RouteRegistrar } from '../types';

export const registerFeedRoutes: RouteRegistrar = () => {};
