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
 * If an album moved to a namesake of its artist, its source's other albums may belong there too.
 * Each follows it, unless MusicBrainz credits the old artist with an album that is as near in release year.
 */
export const moveRelatedAlbums = async (
  transaction: DatabaseTransaction,
  { album, oldArtistId }: ArtistCorrection,
): Promise<void> => {
  await sql`
    with credited_years as materialized (
      select distinct ${getYear('albums')} as year from albums
      where artist_id = ${oldArtistId} and release_date is not null
        and not ${isUnlinked('album', 'albums', MUSICBRAINZ_SOURCE)}
    )
    update albums as related set artist_id = moved.artist_id
    from albums as moved
    where moved.id = ${album.id}
      and (select name_key from artists where id = moved.artist_id)
        = (select name_key from artists where id = ${oldArtistId})
      and related.artist_id = ${oldArtistId} and related.source = moved.source
      and ${isUnlinked('album', 'related', MUSICBRAINZ_SOURCE)}
      and abs(${getYear('related')} - ${getYear('moved')})
        < all (select abs(${getYear('related')} - year) from credited_years)
  `.execute(transaction);
};
