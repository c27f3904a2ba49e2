import {
  diaryQuerySchema,
  diarySummarySchema,
  yearQuerySchema,
} from '@fullspin/contract/diary';
import { diaryStatsSchema } from '@fullspin/contract/diaryStats';
import { albumIdsQuerySchema } from '@fullspin/contract/ids';
import { logSchema } from '@fullspin/contract/logs';
import { createPageSchema } from '@fullspin/contract/pages';

import { listDiaryLogs } from '../../services/diary/diaryLogs';
import { getDiaryStats } from '../../services/stats/diaryStats';
import { getDiarySummary } from '../../services/diary/diarySummary';
import type { RouteRegistrar } from '../types';

export const registerDiaryRoutes: RouteRegistrar = (server, { db }) => {
  server.get(
    '/diary',
    {
      schema: {
        summary: 'List or search my logs, latest listen first',
        querystring: diaryQuerySchema,
        response: { 200: createPageSchema(logSchema) },
      },
    },
    ({ caller, query }) => listDiaryLogs(db, caller.userId, query),
  );

  server.get(
    '/diary/summary',
    {
      schema: {
        summary: 'Get my listen totals by year and month',
        querystring: albumIdsQuerySchema,
        response: { 200: diarySummarySchema },
      },
    },
    ({ caller, query }) => getDiarySummary(db, caller.userId, query.albumIds),
  );

  server.get(
    '/diary/stats',
    {
      schema: {
        summary: 'Get my stats for a year or for all time',
        querystring: yearQuerySchema,
        response: { 200: diaryStatsSchema },
      },
    },
    ({ caller, query }) => getDiaryStats(db, caller.userId, query.year),
  );
};
