import { uuidParamsSchema } from '@fullspin/contract/ids';
import {
  LIST_PATHS,
  listSchema,
  listSummarySchema,
  type ListType,
  saveRankingSchema,
  saveTierListSchema,
  setListStateSchema,
} from '@fullspin/contract/lists';
import { createPageSchema, pageQuerySchema } from '@fullspin/contract/pages';

import type { AppContext } from '../../services/context';
import {
  deleteList,
  saveRanking,
  saveTierList,
  setListState,
} from '../../services/lists/listEdits';
import { getList, listUserLists } from '../../services/lists/listQueries';
import { NO_CONTENT_RESPONSE } from '../responses';
import type { ApiServer, RouteRegistrar } from '../types';

const LIST_NOUNS = { tierlist: 'tier list', ranking: 'ranking' };

/** Registers the routes that tier lists and rankings have in common. */
const registerCommonRoutes = (
  server: ApiServer,
  { db }: AppContext,
  type: ListType,
): void => {
  const path = LIST_PATHS[type];
  const noun = LIST_NOUNS[type];

  server.get(
    `/users/:id${path}`,
    {
      config: { access: 'optional' },
      schema: {
        summary: `List summaries of a user's ${noun}s`,
        params: uuidParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(listSummarySchema) },
      },
    },
    ({ viewerId, params, query }) =>
      listUserLists(db, { ...query, viewerId, ownerId: params.id, type }),
  );

  server.get(
    `${path}/:id`,
    {
      config: { access: 'optional' },
      schema: {
        summary: `Get a ${noun}`,
        params: uuidParamsSchema,
        response: { 200: listSchema },
      },
    },
    ({ viewerId, params }) => getList(db, viewerId, type, params.id),
  );

  server.patch(
    `${path}/:id`,
    {
      schema: {
        summary: `Publish or unpublish my ${noun}`,
        params: uuidParamsSchema,
        body: setListStateSchema,
        response: { 200: listSchema },
      },
    },
    ({ caller: { userId }, params, body }) =>
      setListState(db, { userId, type, listId: params.id }, body.state),
  );

  server.delete(
    `${path}/:id`,
    {
      schema: {
        summary: `Delete my ${noun}`,
        params: uuidParamsSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ caller: { userId }, params }, reply) => {
      await deleteList(db, { userId, type, listId: params.id });
      reply.code(204);
    },
  );
};

export const registerListRoutes: RouteRegistrar = (server, context) => {
  server.post(
    LIST_PATHS.tierlist,
    {
      schema: {
        summary: 'Create a tier list, or replace my tier list with this id',
        body: saveTierListSchema,
        response: { 200: listSchema },
      },
    },
    ({ caller, body }) => saveTierList(context.db, caller.userId, body),
  );

  server.post(
    LIST_PATHS.ranking,
    {
      schema: {
        summary: 'Create a ranking, or replace my ranking with this id',
        body: saveRankingSchema,
        response: { 200: listSchema },
      },
    },
    ({ caller, body }) => saveRanking(context.db, caller.userId, body),
  );

  registerCommonRoutes(server, context, 'tierlist');
  registerCommonRoutes(server, context, 'ranking');
};
