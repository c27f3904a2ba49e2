import { albumSchema } from '@fullspin/contract/albums';
import { uuidParamsSchema } from '@fullspin/contract/ids';
import {
  historyImportSchema,
  importOptionChangesSchema,
  moveEntriesSchema,
  reportedRowSchema,
  reportedRowsQuerySchema,
} from '@fullspin/contract/imports';
import { LIMITS } from '@fullspin/contract/limits';
import { createPageSchema, pageQuerySchema } from '@fullspin/contract/pages';

import { createConcurrencyLimiter } from '../../core/concurrencyLimiter';
import { createImport } from '../../services/imports/createImport';
import {
  findImport,
  getImport,
  listReportedRows,
  listUnmatchedAlbums,
} from '../../services/imports/importQueries';
import { moveEntries } from '../../services/imports/moveEntries';
import {
  confirmImport,
  discardPreview,
  updateImportOptions,
} from '../../services/imports/previewActions';
import { NO_CONTENT_RESPONSE } from '../responses';
import type { RouteRegistrar } from '../types';
import { readUpload } from '../uploads';

const UPLOAD_IDLE_TIMEOUT_MS = 120_000;

export const registerImportRoutes: RouteRegistrar = (server, { db }) => {
  // Building a preview reads the whole file, which can take seconds and tens of megabytes.
  const runLimited = createConcurrencyLimiter({
    taskName: 'import previews',
    maxPerAccount: 4,
    maxPerInstance: 16,
  });

  server.post(
    '/imports',
    {
      schema: {
        summary: 'Upload a history file and get its preview',
        consumes: ['multipart/form-data'],
        response: { 200: historyImportSchema },
      },
    },
    (request, reply) => {
      const { userId } = request.caller;
      reply.raw.setTimeout(UPLOAD_IDLE_TIMEOUT_MS, () => {
        // The socket is also idle while a complete upload is parsed.
        if (!request.raw.complete) {
          reply.raw.destroy();
        }
      });
      return runLimited(userId, async () => {
        const upload = await readUpload(request, LIMITS.historyFileMaxBytes);
        return createImport(db, userId, upload.fileName, upload.content);
      });
    },
  );

  server.get(
    '/imports/latest',
    {
      schema: {
        summary: 'Get the latest import, or null',
        response: { 200: historyImportSchema.nullable() },
      },
    },
    ({ caller }) => findImport(db, caller.userId),
  );

  server.get(
    '/imports/:id',
    {
      schema: {
        summary: 'Get an import with its progress or result',
        params: uuidParamsSchema,
        response: { 200: historyImportSchema },
      },
    },
    ({ caller, params }) => getImport(db, caller.userId, params.id),
  );

  server.patch(
    '/imports/:id',
    {
      schema: {
        summary: "Answer a preview's questions",
        params: uuidParamsSchema,
        body: importOptionChangesSchema,
        response: { 200: historyImportSchema },
      },
    },
    ({ caller: { userId }, params, body }) =>
      runLimited(userId, () =>
        updateImportOptions(db, userId, params.id, body),
      ),
  );

  server.delete(
    '/imports/:id',
    {
      schema: {
        summary: 'Discard a preview',
        params: uuidParamsSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ caller, params }, reply) => {
      await discardPreview(db, caller.userId, params.id);
      reply.code(204);
    },
  );

  server.post(
    '/imports/:id/confirm',
    {
      schema: {
        summary: 'Start a previewed import',
        params: uuidParamsSchema,
        body: importOptionChangesSchema,
        response: { 200: historyImportSchema },
      },
    },
    ({ caller: { userId }, params, body }) =>
      runLimited(userId, () => confirmImport(db, userId, params.id, body)),
  );

  server.get(
    '/imports/:id/rows',
    {
      schema: {
        summary: "List an import's refused rows, or its rows with notices",
        params: uuidParamsSchema,
        querystring: reportedRowsQuerySchema,
        response: { 200: createPageSchema(reportedRowSchema) },
      },
    },
    ({ caller, params, query }) =>
      listReportedRows(db, caller.userId, params.id, query),
  );

  server.get(
    '/imports/:id/unmatched-albums',
    {
      schema: {
        summary: "List the member-added albums that hold an import's entries",
        params: uuidParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(albumSchema) },
      },
    },
    ({ caller, params, query }) =>
      listUnmatchedAlbums(db, caller.userId, params.id, query),
  );

  server.post(
    '/imports/moves',
    {
      schema: {
        summary:
          "Move one's entries from a member-added album to another album",
        body: moveEntriesSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ caller, body }, reply) => {
      await moveEntries(db, caller.userId, body);
      reply.code(204);
    },
  );
};
