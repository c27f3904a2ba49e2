import type { RouteRegistrar } from '../types';

export const registerFollowRoutes: RouteRegistrar = () => {};
