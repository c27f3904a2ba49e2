import type { RouteRegistrar } from '../types';
import { registerAccountRoutes } from './account';
import { registerAlbumRoutes } from './albums';
import { registerArtistRoutes } from './artists';
import { registerAuthRoutes } from './auth';
import { registerBlockRoutes } from './blocks';
import { registerCatalogueRoutes } from './catalogue';
import { registerChatRoutes } from './chat';
import { registerCompareRoutes } from './compare';
import { registerDiaryRoutes } from './diary';
import { registerDiscoverRoutes } from './discover';
import { registerExportRoutes } from './export';
import { registerFeedRoutes } from './feed';
import { registerFollowRoutes } from './follows';
import { registerImportRoutes } from './imports';
import { registerListenLaterRoutes } from './listenLater';
import { registerListRoutes } from './lists';
import { registerLogRoutes } from './logs';
import { registerMediaRoutes } from './media';
import { registerModerationRoutes } from './moderation';
import { registerNotificationRoutes } from './notifications';
import { registerProfileRoutes } from './profile';
import { registerRatingRoutes } from './ratings';
import { registerReviewRoutes } from './reviews';
import { registerSystemRoutes } from './system';
import { registerThreadRoutes } from './threads';
import { registerUserRoutes } from './users';

export const ROUTE_REGISTRARS: RouteRegistrar[] = [
  registerAccountRoutes,
  registerAlbumRoutes,
  registerArtistRoutes,
  registerAuthRoutes,
  registerBlockRoutes,
  registerCatalogueRoutes,
  registerChatRoutes,
  registerCompareRoutes,
  registerDiaryRoutes,
  registerDiscoverRoutes,
  registerExportRoutes,
  registerFeedRoutes,
  registerFollowRoutes,
  registerImportRoutes,
  registerListenLaterRoutes,
  registerListRoutes,
  registerLogRoutes,
  registerMediaRoutes,
  registerModerationRoutes,
  registerNotificationRoutes,
  registerProfileRoutes,
  registerRatingRoutes,
  registerReviewRoutes,
  registerSystemRoutes,
  registerThreadRoutes,
  registerUserRoutes,
];
