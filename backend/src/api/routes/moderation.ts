import { userIdParamsSchema, uuidParamsSchema } from '@fullspin/contract/ids';
import {
  hiddenTargetSchema,
  openReportSchema,
  resolutionSchema,
} from '@fullspin/contract/moderation';
import { createPageSchema, pageQuerySchema } from '@fullspin/contract/pages';
import { userSchema } from '@fullspin/contract/profiles';
import { createReportSchema, reportSchema } from '@fullspin/contract/reports';

import { createReport } from '../../services/moderation/createReport';
import {
  listHiddenTargets,
  restoreTarget,
} from '../../services/moderation/hiddenTargets';
import {
  listOpenReports,
  resolveReport,
} from '../../services/moderation/reportQueue';
import {
  endSuspension,
  listSuspendedUsers,
} from '../../services/moderation/suspensions';
import { NO_CONTENT_RESPONSE } from '../responses';
import type { RouteRegistrar } from '../types';

export const registerModerationRoutes: RouteRegistrar = (server, { db }) => {
  server.post(
    '/reports',
    {
      schema: {
        summary: 'Report a review, message, profile or list',
        body: createReportSchema,
        response: { 200: reportSchema },
      },
    },
    ({ caller, body }) => createReport(db, caller.userId, body),
  );

  server.get(
    '/moderation/reports',
    {
      config: { access: 'moderator' },
      schema: {
        summary: 'List open reports, oldest first',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(openReportSchema) },
      },
    },
    ({ caller, query }) => listOpenReports(db, caller.userId, query),
  );

  server.post(
    '/moderation/reports/:id/resolution',
    {
      config: { access: 'moderator' },
      schema: {
        summary: 'Hide the content, suspend its author, or dismiss the report',
        params: uuidParamsSchema,
        body: resolutionSchema,
        response: { 200: reportSchema },
      },
    },
    ({ caller, params, body }) =>
      resolveReport(db, caller.userId, params.id, body),
  );

  server.get(
    '/moderation/hidden',
    {
      config: { access: 'moderator' },
      schema: {
        summary: 'List hidden content',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(hiddenTargetSchema) },
      },
    },
    ({ caller, query }) => listHiddenTargets(db, caller.userId, query),
  );

  server.delete(
    '/moderation/hidden/:id',
    {
      config: { access: 'moderator' },
      schema: {
        summary: 'Restore hidden content',
        params: uuidParamsSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ caller, params }, reply) => {
      await restoreTarget(db, caller.userId, params.id);
      reply.code(204);
    },
  );

  server.get(
    '/moderation/suspensions',
    {
      config: { access: 'moderator' },
      schema: {
        summary: 'List suspended users',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(userSchema) },
      },
    },
    ({ query }) => listSuspendedUsers(db, query),
  );

  server.delete(
    '/moderation/suspensions/:userId',
    {
      config: { access: 'moderator' },
      schema: {
        summary: 'End a suspension',
        params: userIdParamsSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ params }, reply) => {
      await endSuspension(db, params.userId);
      reply.code(204);
    },
  );
};
