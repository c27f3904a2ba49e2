import { z } from 'zod';

import { checkDatabase } from '../../services/health';
import type { RouteRegistrar } from '../types';

export const registerSystemRoutes: RouteRegistrar = (server, { pool }) => {
  server.get(
    '/health',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Check that the database answers',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await checkDatabase(pool);
      return { status: 'ok' as const };
    },
  );

  server.get(
    '/openapi.json',
    { config: { access: 'public' }, schema: { summary: 'Get this document' } },
    () => server.swagger(),
  );
};
