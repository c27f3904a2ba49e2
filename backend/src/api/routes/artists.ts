import type { RouteRegistrar } from '../types';

export const registerArtistRoutes: RouteRegistrar = () => {};
