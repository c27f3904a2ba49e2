import type { Album } from '@fullspin/contract/albums';
import type { Page, PageQuery } from '@fullspin/contract/pages';
import { sql } from 'kysely';
import { z } from 'zod';

import {
  buildPage,
  cursorBigintSchema,
  cursorTextSchema,
  decodeCursor,
} from '../../core/cursors';
import type { Database } from '../../db/database';
import { getReleaseSortKey } from '../albums/releaseDates';
import { ALBUM_COLUMNS, mapAlbumRow } from '../rows/albumRow';
import { isAlbumListed } from '../visibility';

const albumCursorSchema = z.tuple([cursorTextSchema, cursorBigintSchema]);
const RELEASE_SORT_KEY = getReleaseSortKey('asc');

/** Pages the artist's albums, earliest release first and unknown dates last. */
export const listArtistAlbums = async (
  db: Database,
  viewerId: string | null,
  artistId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Album>> => {
  let query = db
    .selectFrom('albums')
    .select([...ALBUM_COLUMNS, RELEASE_SORT_KEY.as('release_key')])
    .where('albums.artist_id', '=', artistId)
    .where(isAlbumListed(viewerId))
    .orderBy('release_key')
    .orderBy('albums.id')
    .limit(limit + 1);
  const sortKey = decodeCursor(cursor, albumCursorSchema);
  if (sortKey) {
    query = query.where(
      sql<boolean>`(${RELEASE_SORT_KEY}, albums.id) > (${sql.join(sortKey)})`,
    );
  }
  return buildPage(await query.execute(), limit, mapAlbumRow, row => [
    row.release_key,
    row.album_id,
  ]);
};
