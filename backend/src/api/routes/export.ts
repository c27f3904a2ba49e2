import { once } from 'node:events';
import { PassThrough } from 'node:stream';

import { createConcurrencyLimiter } from '../../core/concurrencyLimiter';
import { writeAccountArchive } from '../../services/export/accountArchive';
import type { RouteRegistrar } from '../types';

const DOWNLOAD_IDLE_TIMEOUT_MS = 60_000;

export const registerExportRoutes: RouteRegistrar = (server, context) => {
  // An export holds a pooled database connection for as long as its download takes.
  const runLimited = createConcurrencyLimiter({
    taskName: 'exports',
    maxPerAccount: 2,
    maxPerInstance: 8,
  });

  server.get(
    '/account/export',
    {
      exposeHeadRoute: false,
      schema: {
        summary: 'Download everything the account holds as a ZIP file',
        produces: ['application/zip'],
      },
    },
    async ({ caller: { userId } }, reply) => {
      const body = new PassThrough();
      runLimited(userId, () =>
        writeAccountArchive(context, userId, body),
      ).catch(error => body.destroy(error));
      reply.raw.setTimeout(DOWNLOAD_IDLE_TIMEOUT_MS, () => reply.raw.destroy());
      // The ZIP headers wait for the first bytes, so that an earlier failure is sent as a JSON error.
      await once(body, 'readable');
      return reply
        .type('application/zip')
        .header('content-disposition', 'attachment; filename="fullspin.zip"')
        .header('cache-control', 'no-store')
        .send(body);
    },
  );
};
