import { uuidParamsSchema } from '@fullspin/contract/ids';
import {
  createLogSchema,
  logSchema,
  updateLogSchema,
} from '@fullspin/contract/logs';

import { createLogWriter } from '../../services/logs/createLog';
import { deleteLog, updateLog } from '../../services/logs/logEdits';
import { NO_CONTENT_RESPONSE } from '../responses';
import type { RouteRegistrar } from '../types';

export const registerLogRoutes: RouteRegistrar = (server, { db }) => {
  const writeLog = createLogWriter(db);

  server.post(
    '/logs',
    {
      schema: {
        summary: 'Log a listen',
        body: createLogSchema,
        response: { 200: logSchema },
      },
    },
    ({ caller, body }) => writeLog(caller.userId, body),
  );

  server.patch(
    '/logs/:id',
    {
      schema: {
        summary: 'Edit a log',
        params: uuidParamsSchema,
        body: updateLogSchema,
        response: { 200: logSchema },
      },
    },
    ({ caller, params, body }) => updateLog(db, caller.userId, params.id, body),
  );

  server.delete(
    '/logs/:id',
    {
      schema: {
        summary: 'Delete a log and its review',
        params: uuidParamsSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ caller, params }, reply) => {
      await deleteLog(db, caller.userId, params.id);
      reply.code(204);
    },
  );
};
