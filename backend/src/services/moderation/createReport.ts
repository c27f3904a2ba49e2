import type { CreateReportInput, Report } from '@fullspin/contract/reports';
import { type Selectable, sql } from 'kysely';

import { AppError, createNotFoundError } from '../../core/errors';
import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';
import {
  isListVisible,
  isNotHidden,
  isProfileVisible,
  isReviewVisible,
} from '../visibility';

export const mapReportRow = (row: Selectable<Tables['reports']>): Report => ({
  id: row.id,
  targetType: row.target_type,
  targetId: row.target_id,
  reason: row.reason,
  note: row.note,
  state: row.state,
  createdAt: row.created_at,
});

/** Returns the target's author, or undefined if `reporterId` may not see the target. */
const findTargetAuthor = (
  db: Database,
  reporterId: string,
  { targetType, targetId }: CreateReportInput,
): Promise<{ id: string } | undefined> => {
  const authors = db.selectFrom('profiles').select('profiles.id');
  switch (targetType) {
    case 'profile':
      return authors
        .where('profiles.id', '=', targetId)
        .where(isProfileVisible(reporterId))
        .executeTakeFirst();
    case 'review':
      return authors
        .innerJoin('reviews', 'reviews.user_id', 'profiles.id')
        .where('reviews.id', '=', targetId)
        .where(isReviewVisible(reporterId))
        .executeTakeFirst();
    case 'list':
      return authors
        .innerJoin('lists', 'lists.user_id', 'profiles.id')
        .where('lists.id', '=', targetId)
        .where(isListVisible(reporterId))
        .executeTakeFirst();
    case 'message':
      // A block does not hide received messages, so it does not prevent a report.
      return authors
        .innerJoin('messages', 'messages.sender_id', 'profiles.id')
        .innerJoin('threads', 'threads.id', 'messages.thread_id')
        .where('messages.id', '=', targetId)
        .where(
          sql<boolean>`${reporterId} in (threads.first_user_id, threads.second_user_id)`,
        )
        .where(isNotHidden(reporterId, 'messages'))
        .where('profiles.status', '<>', 'deleting')
        .executeTakeFirst();
  }
};

/** Files a report. While it is open, a repeat on the same target replaces its reason and note. */
export const createReport = async (
  db: Database,
  reporterId: string,
  input: CreateReportInput,
): Promise<Report> => {
  const author = await findTargetAuthor(db, reporterId, input);
  if (!author) {
    throw createNotFoundError('Report target');
  }
  if (author.id === reporterId) {
    throw new AppError('forbidden', 'targetId must belong to another user');
  }
  const { reason, note } = input;
  const row = await db
    .insertInto('reports')
    .values({
      reporter_id: reporterId,
      target_type: input.targetType,
      target_id: input.targetId,
      target_user_id: author.id,
      reason,
      note,
    })
    .onConflict(conflict =>
      conflict
        .columns(['target_id', 'target_type', 'reporter_id'])
        .where('state', '=', sql.lit('open'))
        .doUpdateSet({ reason, note }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  return mapReportRow(row);
};
