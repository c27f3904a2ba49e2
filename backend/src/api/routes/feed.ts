import { feedItemSchema } from '@fullspin/contract/feed';
import { commonFriendSchema } from '@fullspin/contract/follows';
import { createPageSchema, pageQuerySchema } from '@fullspin/contract/pages';
import { suggestedUserSchema } from '@fullspin/contract/users';

import { listFeed } from '../../services/feed';
import { listCommonFriends } from '../../services/follows/commonFriends';
import { listSuggestedUsers } from '../../services/follows/suggestions';
import type { RouteRegistrar } from '../types';

export const registerFeedRoutes: RouteRegistrar = (server, { db }) => {
  server.get(
    '/feed',
    {
      schema: {
        summary: 'List the activity of the users I follow',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(feedItemSchema) },
      },
    },
    ({ caller, query }) => listFeed(db, caller.userId, query),
  );

  server.get(
    '/feed/common-friends',
    {
      schema: {
        summary:
          'List users whom two or more of my followees follow, as one page',
        response: { 200: createPageSchema(commonFriendSchema) },
      },
    },
    ({ caller }) => listCommonFriends(db, caller.userId),
  );

  server.get(
    '/feed/suggestions',
    {
      schema: {
        summary: 'List public users to follow, as one page',
        response: { 200: createPageSchema(suggestedUserSchema) },
      },
    },
    ({ caller }) => listSuggestedUsers(db, caller.userId),
  );
};
