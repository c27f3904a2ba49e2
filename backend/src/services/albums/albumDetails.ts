import type { AlbumDetails } from '@fullspin/contract/albumDetails';
import { STAR_VALUES } from '@fullspin/contract/stars';

import { createNotFoundError } from '../../core/errors';
import { precompileBatchedQuery } from '../../db/batchedQuery';
import type { Database } from '../../db/database';
import type { Bindables } from '../../db/precompiledQuery';
import { ALBUM_COLUMNS, mapAlbumRow } from '../rows/albumRow';
import { mapRatingRow, RATING_COLUMNS } from '../rows/ratingRow';

const HISTOGRAM_COLUMNS = STAR_VALUES.map(
  stars => `star_${stars}_count` as const,
);

const loadAlbumRows = precompileBatchedQuery(
  { valueTypes: { viewerId: 'uuid', albumId: 'bigint' } },
  (
    db,
    {
      viewerId,
      albumId,
    }: Bindables<{ viewerId: string | null; albumId: string }>,
  ) =>
    db
      .selectFrom('albums')
      .leftJoin('album_totals', 'album_totals.album_id', 'albums.id')
      .leftJoin('ratings', join =>
        join
          .onRef('ratings.album_id', '=', 'albums.id')
          .on('ratings.user_id', '=', viewerId),
      )
      .select([
        ...ALBUM_COLUMNS,
        ...RATING_COLUMNS,
        ...HISTOGRAM_COLUMNS,
        'track_count',
        'rating_sum',
        'rating_count',
      ])
      .where('albums.id', '=', albumId),
);

export const getAlbumDetails = async (
  db: Database,
  viewerId: string | null,
  albumId: string,
): Promise<AlbumDetails> => {
  const [row] = await loadAlbumRows(db, { viewerId, albumId });
  if (!row) {
    throw createNotFoundError('Album');
  }
  return {
    trackCount: row.track_count,
    ratingSum: row.rating_sum ?? 0,
    ratingCount: row.rating_count ?? 0,
    histogram: HISTOGRAM_COLUMNS.map(column => row[column] ?? 0),
    viewerRating: mapRatingRow(row),
    ...mapAlbumRow(row),
  };
};
