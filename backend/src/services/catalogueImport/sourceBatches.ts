import { buildSearchText } from '@fullspin/contract/searchText';

import {
  buildAlbumNameColumns,
  type StoredAlbum,
  UNSAVED_ID,
} from '../catalogue/catalogueRows';
import {
  type CatalogueRecord,
  isSkippedRow,
  type SkippedRow,
  type SourceRow,
} from './catalogueRecord';

const BATCH_SIZE = 1000;
const INDEXED_ALIAS_MAX_COUNT = 12;

/** The search text of an album's other titles, and of its artist's names. */
interface AlbumAliases {
  titleText: string;
  artistText: string;
}

export interface BatchEntry extends Pick<
  CatalogueRecord,
  'lineNumber' | 'externalId' | 'artist' | 'cover' | 'isEdition'
> {
  /** The album that the record adds if it matches none. */
  draft: StoredAlbum;
  aliases: AlbumAliases;
}

export interface SourceBatch {
  entries: BatchEntry[];
  skippedRows: SkippedRow[];
}

const buildAliases = ({
  artist,
  artistCredit,
  titleAliases,
}: CatalogueRecord): AlbumAliases => {
  const names = [...new Set([...titleAliases, artist.name, ...artist.aliases])]
    .filter(name => name !== artistCredit)
    .slice(0, INDEXED_ALIAS_MAX_COUNT);
  return {
    titleText: buildSearchText(
      ...names.filter(name => titleAliases.includes(name)),
    ),
    artistText: buildSearchText(
      ...names.filter(name => !titleAliases.includes(name)),
    ),
  };
};

const buildEntry = (record: CatalogueRecord): BatchEntry => ({
  lineNumber: record.lineNumber,
  externalId: record.externalId,
  artist: record.artist,
  cover: record.cover,
  isEdition: record.isEdition,
  draft: {
    id: UNSAVED_ID,
    artist_id: UNSAVED_ID,
    release_date: record.releaseDate,
    genre: record.genre,
    track_count: record.trackCount,
    popularity: record.popularity,
    cover_key: null,
    is_member_added: false,
    source: record.source,
    ...buildAlbumNameColumns(record.artistCredit, record.title),
  },
  aliases: buildAliases(record),
});

/** Groups `rows` into batches, and does the part of their import that needs no database. */
export async function* buildSourceBatches(
  rows: AsyncIterable<SourceRow>,
): AsyncGenerator<SourceBatch, void> {
  let batch: SourceBatch = { entries: [], skippedRows: [] };
  try {
    for await (const row of rows) {
      if (isSkippedRow(row)) {
        batch.skippedRows.push(row);
      } else {
        batch.entries.push(buildEntry(row));
      }
      if (
        Math.max(batch.entries.length, batch.skippedRows.length) === BATCH_SIZE
      ) {
        yield batch;
        batch = { entries: [], skippedRows: [] };
      }
    }
  } catch (error) {
    // The rows that precede a read error are imported.
    yield batch;
    throw error;
  }
  yield batch;
}
