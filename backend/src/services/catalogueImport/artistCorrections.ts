import { type RawBuilder, sql } from 'kysely';

import type { DatabaseTransaction } from '../../db/database';
import type { StoredAlbum } from '../catalogue/catalogueRows';
import { MUSICBRAINZ_SOURCE } from './catalogueRecord';
import { isUnlinked } from './identityLookups';

/** MusicBrainz credits `album` to another artist than `oldArtistId`. */
export interface ArtistCorrection {
  album: StoredAlbum;
  oldArtistId: string;
}

const getYear = (alias: string): RawBuilder<number | null> =>
  sql`left(${sql.ref(`${alias}.release_date`)}, 4)::int`;

/**
 * If an album moved to a namesake of its artist, its source's other albums may belong there too. Each follows the
 * moved album that is nearest in release year, unless MusicBrainz credits the old artist with one that is as near.
 */
export const moveRelatedAlbums = async (
  transaction: DatabaseTransaction,
  corrections: ArtistCorrection[],
): Promise<void> => {
  if (corrections.length === 0) {
    return;
  }
  const albumIds = corrections.map(correction => correction.album.id);
  const oldArtistIds = corrections.map(correction => correction.oldArtistId);
  const yearDistance = sql`abs(${getYear('related')} - ${getYear('moved')})`;
  // `offset 0` keeps each subquery from being flattened, so that it runs once per correction.
  await sql`
    update albums set artist_id = moves.artist_id from (
      select distinct on (related.id) related.id, moved.artist_id
      from unnest(${albumIds}::bigint[], ${oldArtistIds}::bigint[]) as corrections (album_id, old_artist_id),
        lateral (
          select * from albums where id = corrections.album_id
            and (select name_key from artists where id = artist_id)
              = (select name_key from artists where id = old_artist_id)
          offset 0
        ) as moved,
        lateral (
          select array(
            select distinct ${getYear('albums')} from albums
            where artist_id = old_artist_id and release_date is not null
              and not ${isUnlinked('album', 'albums', MUSICBRAINZ_SOURCE)}
          ) as years
          offset 0
        ) as credited,
        lateral (
          select * from albums as related
          where artist_id = old_artist_id and source = moved.source and id <> all(${albumIds})
            and ${isUnlinked('album', 'related', MUSICBRAINZ_SOURCE)}
            and ${yearDistance} < all (select abs(${getYear('related')} - unnest(credited.years)))
          offset 0
        ) as related
      order by related.id, ${yearDistance}, moved.id
    ) as moves
    where albums.id = moves.id
  `.execute(transaction);
};
