import { sql } from 'kysely';

import { forEachRowBatch } from '../../db/rowBatches';
import { isNamesakeOf } from '../catalogue/namesakes';
import { MUSICBRAINZ_SOURCE } from '../catalogueImport/catalogueRecord';
import { ALBUM_WEIGHT } from '../search/searchRanks';
import type { CoverlessAlbum, CoverLocator } from './coverLocators';
import {
  type CoverContext,
  type CoverListener,
  storeCovers,
} from './storeCovers';

const BATCH_SIZE = 200;

interface MissingCoverListener extends CoverListener {
  /** Called for each album for which the locator has no file or URL. */
  onAlbumSkipped(): void;
}

/** Stores covers for up to `limit` catalogue albums that have none, most popular first. */
export const storeMissingCovers = (
  context: CoverContext,
  locateCover: CoverLocator,
  limit: number | null,
  listener: MissingCoverListener,
): Promise<void> => {
  const albumsQuery = sql<CoverlessAlbum>`
    select id, artist_name, title, left(release_date, 4) as year,
      (select external_id from album_external_ids where album_id = albums.id and source = albums.source) as external_id,
      (select external_id from album_external_ids where album_id = albums.id and source = ${MUSICBRAINZ_SOURCE}) as musicbrainz_id,
      exists (
        select from albums as other
        where ${isNamesakeOf('albums')} and other.id <> albums.id and not other.is_member_added
      ) as has_namesake
    from albums left join album_totals on album_totals.album_id = albums.id
    where cover_key is null and not is_member_added
    order by ${ALBUM_WEIGHT} desc, id limit ${limit}
  `;
  return forEachRowBatch(context.db, albumsQuery, BATCH_SIZE, albums =>
    storeCovers(
      context,
      albums.flatMap(album => {
        const location = locateCover(album);
        if (!location) {
          listener.onAlbumSkipped();
        }
        return location ? [{ albumId: album.id, location }] : [];
      }),
      listener,
    ),
  );
};
