import type { OpenReport, Resolution } from '@fullspin/contract/moderation';
import type { Page, PageQuery } from '@fullspin/contract/pages';
import type { Report } from '@fullspin/contract/reports';
import { sql } from 'kysely';

import { buildPage, decodeCursor } from '../../core/cursors';
import { AppError, createNotFoundError } from '../../core/errors';
import type { Database } from '../../db/database';
import { mapReportRow } from './createReport';
import { hideTarget } from './hiddenTargets';
import { suspendUser } from './suspensions';
import {
  isModeratedBy,
  mapTargetRow,
  TARGET_SELECTIONS,
  targetCursorSchema,
} from './targets';

/** Lists the open reports that `moderatorId` may resolve, oldest first. */
export const listOpenReports = async (
  db: Database,
  moderatorId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<OpenReport>> => {
  let query = db
    .selectFrom('reports')
    .innerJoin('profiles', 'profiles.id', 'reports.target_user_id')
    .innerJoin('profiles as reporter', 'reporter.id', 'reports.reporter_id')
    .selectAll('reports')
    .select([...TARGET_SELECTIONS, 'reporter.handle as reporter_handle'])
    .where('reports.state', '=', 'open')
    .where('reporter.status', '<>', 'deleting')
    .where(isModeratedBy(moderatorId))
    .orderBy('reports.created_at')
    .orderBy('reports.id')
    .limit(limit + 1);
  const sortKey = decodeCursor(cursor, targetCursorSchema);
  if (sortKey) {
    query = query.where(
      sql<boolean>`(reports.created_at, reports.id) > (${sql.join(sortKey)})`,
    );
  }
  return buildPage(
    await query.execute(),
    limit,
    row => ({
      ...mapReportRow(row),
      ...mapTargetRow(row),
      reporterHandle: row.reporter_handle,
    }),
    row => [row.created_at, row.id],
  );
};

/** Applies the resolution, and closes every open report on the same target. */
export const resolveReport = (
  db: Database,
  moderatorId: string,
  reportId: string,
  { hideContent, suspendAuthor }: Resolution,
): Promise<Report> =>
  db.transaction().execute(async transaction => {
    const target = await transaction
      .selectFrom('reports')
      .innerJoin('profiles', 'profiles.id', 'reports.target_user_id')
      .select(['target_type', 'target_id', 'target_user_id'])
      .where('reports.id', '=', reportId)
      .where(isModeratedBy(moderatorId))
      .executeTakeFirstOrThrow(() => createNotFoundError('Report'));
    const closedRows = await transaction
      .updateTable('reports')
      .set({ state: hideContent || suspendAuthor ? 'actioned' : 'dismissed' })
      .where('target_id', '=', target.target_id)
      .where('target_type', '=', target.target_type)
      .where('state', '=', sql.lit('open'))
      .returningAll()
      .execute();
    const reportRow = closedRows.find(({ id }) => id === reportId);
    if (!reportRow) {
      throw new AppError('conflict', 'The report is already resolved');
    }

    if (hideContent) {
      await hideTarget(transaction, target);
    }
    if (suspendAuthor) {
      await suspendUser(transaction, target.target_user_id);
    }
    return mapReportRow(reportRow);
  });
