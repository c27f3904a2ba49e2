import type { Album } from '@fullspin/contract/albums';
import type { ArtistDetails } from '@fullspin/contract/artists';
import type { Page, PageQuery } from '@fullspin/contract/pages';
import { sql } from 'kysely';
import { z } from 'zod';

import {
  buildPage,
  cursorBigintSchema,
  cursorTextSchema,
  decodeCursor,
} from '../../core/cursors';
import { createNotFoundError } from '../../core/errors';
import type { Database } from '../../db/database';
import { getReleaseSortKey } from '../albums/releaseDates';
import { ALBUM_COLUMNS, mapAlbumRow } from '../rows/albumRow';
import { isAlbumListed } from '../visibility';

const albumCursorSchema = z.tuple([cursorTextSchema, cursorBigintSchema]);
const RELEASE_SORT_KEY = getReleaseSortKey('asc');

export const getArtistDetails = (
  db: Database,
  viewerId: string | null,
  artistId: string,
): Promise<ArtistDetails> => {
  // One scan gives both figures, because Various Artists can have 100,000 albums.
  const discography = sql<Pick<ArtistDetails, 'albumCount' | 'viewerStars'>>`(
    select count(*)::int as "albumCount", coalesce(
      json_object_agg(id, (select stars from ratings where user_id = ${viewerId} and album_id = albums.id))
        filter (where id in (select album_id from ratings where user_id = ${viewerId})),
      '{}'
    ) as "viewerStars"
    from albums where artist_id = ${artistId} and ${isAlbumListed(viewerId)}
  )`;
  return db
    .selectFrom(['artists', discography.as('discography')])
    .select(['id', 'name', 'albumCount', 'viewerStars'])
    .where('id', '=', artistId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Artist'));
};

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
