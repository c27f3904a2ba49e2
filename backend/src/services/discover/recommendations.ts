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
  const rows = await db
    .selectFrom(selectCandidates(viewerId, genres).as('candidates'))
    .innerJoin('albums', 'albums.id', 'candidates.album_id')
    .leftJoin('album_totals', 'album_totals.album_id', 'albums.id')
    .select([...ALBUM_COLUMNS, 'friend_rating_count'])
    .orderBy(score, 'desc')
    .orderBy(sql`coalesce(rating_count, 0)`, 'desc')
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
