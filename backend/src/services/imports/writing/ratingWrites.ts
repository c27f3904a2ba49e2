import type { RowNotice } from '@fullspin/contract/imports';
import { applyDirectRating, type Rating } from '@fullspin/contract/ratings';
import { sql } from 'kysely';

import type { DatabaseTransaction } from '../../../db/database';
import { saveRatingChanges } from '../../ratings/ratingChanges';

interface ProposedRating {
  albumId: string;
  rowIndex: number;
  rating: Rating;
  existingStars: number | null;
  /** Null if the rating has no source log, or if that log is gone or has no stars. */
  sourceLogStars: number | null;
  hasConflict: boolean;
}

/** Selects each album's rating from the row with the latest date, or else from the last row. */
const selectProposedRatings = async (
  transaction: DatabaseTransaction,
  userId: string,
  importId: string,
  albumIds: string[],
): Promise<ProposedRating[]> => {
  const { rows } = await sql<ProposedRating>`
    select album_id as "albumId", row_index as "rowIndex", rating, has_conflict as "hasConflict",
      (select stars from ratings where user_id = ${userId} and album_id = latest.album_id) as "existingStars",
      (
        select stars from logs where id = (rating ->> 'sourceLogId')::uuid and album_id = latest.album_id
      ) as "sourceLogStars"
    from (
      select distinct on (album_id) album_id, row_index, rating,
        min(rating ->> 'stars') over album_rows <> max(rating ->> 'stars') over album_rows as has_conflict
      from import_rows
      where import_id = ${importId} and album_id between ${albumIds[0]} and ${albumIds.at(-1)}
        and rating is not null
      window album_rows as (partition by album_id)
      order by album_id, rated_on desc nulls last, row_index desc
    ) as latest
  `.execute(transaction);
  return rows;
};

const getNotices = (proposal: ProposedRating): RowNotice[] => {
  const { existingStars, rating, hasConflict } = proposal;
  if (existingStars !== null && existingStars !== rating.stars) {
    return ['rating_kept'];
  }
  return hasConflict ? ['rows_disagree'] : [];
};

/** A rating stays linked to its source log only if that log has the same stars. */
const resolveRating = ({ rating, sourceLogStars }: ProposedRating): Rating =>
  sourceLogStars === rating.stars
    ? rating
    : applyDirectRating({ stars: rating.stars, givenAt: rating.givenAt });

/** Rates those of `albumIds`, a sorted range of the import's albums, that the user has not rated. */
export const importRatings = async (
  transaction: DatabaseTransaction,
  userId: string,
  importId: string,
  albumIds: string[],
): Promise<void> => {
  const proposals = await selectProposedRatings(
    transaction,
    userId,
    importId,
    albumIds,
  );
  const outcomesByAlbumId = Object.fromEntries(
    proposals.map(proposal => [
      proposal.albumId,
      {
        stars: proposal.existingStars ?? proposal.rating.stars,
        new_notices: getNotices(proposal),
        added_row_index: proposal.existingStars ? null : proposal.rowIndex,
      },
    ]),
  );
  await sql`
    update import_rows set (final_stars, notices, added_entries) = (
      select stars, notices || new_notices,
        case when row_index = added_row_index then added_entries || '{rating}' else added_entries end
      from jsonb_to_record(${JSON.stringify(outcomesByAlbumId)}::jsonb -> album_id::text)
        as outcome (stars int, new_notices text[], added_row_index int)
    )
    where import_id = ${importId} and album_id between ${albumIds[0]} and ${albumIds.at(-1)}
      and rating is not null
  `.execute(transaction);
  await saveRatingChanges(
    transaction,
    proposals
      .filter(proposal => proposal.existingStars === null)
      .map(proposal => ({
        userId,
        albumId: proposal.albumId,
        rating: resolveRating(proposal),
      })),
  );
};
