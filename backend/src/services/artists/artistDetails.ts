import type { ArtistDetails } from '@fullspin/contract/artists';
import { type RawBuilder, sql } from 'kysely';

import { createNotFoundError } from '../../core/errors';
import type { Database } from '../../db/database';
import { lookUpRow } from '../../db/lookUpRow';
import { isAlbumListed } from '../visibility';

/** Null for an artist with fewer than 1,000 catalogue albums. */
const STORED_ALBUM_COUNT = sql`(select album_count from large_discographies where artist_id = artists.id)`;

const selectAlbumCount = (viewerId: string | null): RawBuilder<number> => sql`(
  coalesce(${STORED_ALBUM_COUNT}, (select count(*) from albums where artist_id = artists.id and not is_member_added))
  + (select count(*) from albums where artist_id = artists.id and is_member_added and ${isAlbumListed(viewerId)})
)::int`;

/** Scans the viewer's ratings if the discography is large, and otherwise the artist's albums. */
const selectViewerStars = (
  viewerId: string | null,
): RawBuilder<ArtistDetails['viewerStars']> => sql`coalesce(
  case when ${STORED_ALBUM_COUNT} is not null then (
    select json_object_agg(album_id, stars)
    from ratings, lateral ${lookUpRow('albums', sql`id = ratings.album_id`)}
    where user_id = ${viewerId} and artist_id = artists.id
  ) else (
    select json_object_agg(album_id, stars)
    from albums, lateral ${lookUpRow('ratings', sql`user_id = ${viewerId} and album_id = albums.id`)}
    where artist_id = artists.id
  ) end,
  '{}'
)`;

export const getArtistDetails = (
  db: Database,
  viewerId: string | null,
  artistId: string,
): Promise<ArtistDetails> =>
  db
    .selectFrom('artists')
    .select([
      'id',
      'name',
      selectAlbumCount(viewerId).as('albumCount'),
      selectViewerStars(viewerId).as('viewerStars'),
    ])
    .where('id', '=', artistId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Artist'));

/** Recounts the albums of the artists that have the most. Only a catalogue import changes these counts. */
export const refreshAlbumCounts = async (db: Database): Promise<void> => {
  await sql`refresh materialized view concurrently large_discographies`.execute(
    db,
  );
};
