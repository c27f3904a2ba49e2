import type { Recommendation } from '@fullspin/contract/discover';
import type { Page, PageQuery } from '@fullspin/contract/pages';
import { type NotNull, sql } from 'kysely';
import { z } from 'zod';

import {
  buildPage,
  cursorBigintSchema,
  decodeCursor,
} from '../../core/cursors';
import type { Database } from '../../db/database';
import { getFavouriteGenres } from '../profiles/userProfile';
import { ALBUM_COLUMNS, mapAlbumRow } from '../rows/albumRow';
import { selectFollowees } from '../visibility';
import {
  RECOMMENDATION_LIMIT,
  RECOMMENDATION_SCORE,
  selectCandidates,
} from './candidates';

// Scores change between requests, so the cursor holds the ids already listed, not a sort key.
const cursorSchema = z.array(cursorBigintSchema);

/** Lists albums by score and then by popularity, or by popularity alone if the viewer follows nobody. */
export const listRecommendations = async (
  db: Database,
  viewerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Recommendation>> => {
  const listedIds = decodeCursor(cursor, cursorSchema) ?? [];
  const genres = await getFavouriteGenres(db, viewerId);
  const score = sql`case when exists ${selectFollowees(viewerId)} then ${RECOMMENDATION_SCORE} end`;
  // Only these need their row of `albums`.
  const finalists = sql<{ album_id: string; friend_rating_count: number }>`(
    select album_id, friend_rating_count, ${score} as score, coalesce(rating_count, 0) as rating_count
    from ${selectCandidates(viewerId, genres)} as candidates left join album_totals using (album_id)
    order by score desc, rating_count desc fetch first ${RECOMMENDATION_LIMIT} rows with ties
  )`;
  const rows = await db
    .selectFrom(finalists.as('finalists'))
    .innerJoin('albums', 'albums.id', 'finalists.album_id')
    .select([...ALBUM_COLUMNS, 'friend_rating_count'])
    .orderBy(sql`score`, 'desc')
    .orderBy(sql`rating_count`, 'desc')
    .orderBy('popularity', 'desc')
    .orderBy('albums.id')
    .limit(RECOMMENDATION_LIMIT)
    .$narrowType<{ genre: NotNull }>()
    .execute();
  const unlistedRows = rows.filter(row => !listedIds.includes(row.album_id));
  return buildPage(
    unlistedRows,
    limit,
    row => ({
      album: mapAlbumRow(row),
      reason: { genre: row.genre, friendRatingCount: row.friend_rating_count },
    }),
    () => [
      ...listedIds,
      ...unlistedRows.slice(0, limit).map(row => row.album_id),
    ],
  );
};
