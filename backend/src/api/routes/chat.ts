import type { RouteRegistrar } from '../types';

export const registerChatRoutes: RouteRegistrar = () => {};
