import { deleteAccountSchema } from '@fullspin/contract/account';

import { requestAccountDeletion } from '../../services/account/deletion';
import { NO_CONTENT_RESPONSE } from '../responses';
import type { RouteRegistrar } from '../types';

export const registerAccountRoutes: RouteRegistrar = (server, { db }) => {
  server.delete(
    '/account',
    {
      config: { allowSuspended: true },
      schema: {
        summary: 'Delete my account',
        body: deleteAccountSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ caller, body }, reply) => {
      await requestAccountDeletion(db, caller.userId, body.confirmation);
      reply.code(204);
    },
  );
};
