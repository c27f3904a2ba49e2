import { groupBy } from '../../core/collections';
import type { DatabaseTransaction } from '../../db/database';
import {
  buildAlbumNameColumns,
  lockCatalogue,
  saveAlbums,
  type StoredAlbum,
  UNSAVED_ID,
  type WithAliases,
} from '../catalogue/catalogueWrites';
import {
  getNamesakeKey,
  selectNamesakeIds,
  unzipAlbumKeys,
} from '../catalogue/namesakes';
import { queueSearchEntries } from '../search/searchQueue';
import { findMatchingAlbum } from './albumMatching';
import { mergeAlbum } from './albumMerging';
import { saveArtistRecords } from './artistMatching';
import {
  type CatalogueRecord,
  catchSkippedRow,
  isSkippedRow,
  type SkippedRow,
} from './catalogueRecord';
import { loadIdentityIndex } from './identityIndex';

const INDEXED_ALIAS_MAX_COUNT = 12;

export interface ImportedRow {
  record: CatalogueRecord;
  album: WithAliases<StoredAlbum>;
  outcome: 'added' | 'updated' | 'unchanged';
  /** True if the album is new, adopted from a member, or now credited to another name. */
  shouldSetArtist: boolean;
}

export interface BatchEntry {
  record: CatalogueRecord;
  /** The album that `record` adds if it matches none. */
  draft: StoredAlbum;
}

export const buildDraft = (record: CatalogueRecord): StoredAlbum => ({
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
});

const listAlbumAliases = ({
  artist,
  artistCredit,
  titleAliases,
}: CatalogueRecord): string[] =>
  [...new Set([...titleAliases, artist.name, ...artist.aliases])]
    .filter(alias => alias !== artistCredit)
    .slice(0, INDEXED_ALIAS_MAX_COUNT);

const saveRows = async (
  transaction: DatabaseTransaction,
  rows: ImportedRow[],
): Promise<void> => {
  const artistIds = await saveArtistRecords(
    transaction,
    rows.map(row => row.record.artist),
  );
  const changedAlbums = new Set<StoredAlbum>();
  for (const [index, row] of rows.entries()) {
    const { album, record } = row;
    if (row.shouldSetArtist) {
      album.artist_id = artistIds[index]!;
    }
    if (row.outcome !== 'unchanged') {
      album.aliases = [...(album.aliases ?? []), ...listAlbumAliases(record)];
      changedAlbums.add(album);
    }
  }
  await saveAlbums(transaction, [...changedAlbums], queueSearchEntries);
};

/** Adds or merges `entries`. Returns one result per entry, in order. */
export const importBatch = async (
  transaction: DatabaseTransaction,
  entries: BatchEntry[],
): Promise<(ImportedRow | SkippedRow)[]> => {
  const drafts = entries.map(entry => entry.draft);
  const draftsByKey = groupBy(drafts, getNamesakeKey);

  await lockCatalogue(transaction);
  const index = await loadIdentityIndex<StoredAlbum>(transaction, {
    entity: 'album',
    externalIds: entries.map(entry => entry.record.externalId),
    namesakeIdsQuery: selectNamesakeIds(unzipAlbumKeys(drafts)),
    getNameKey: getNamesakeKey,
  });
  const writtenAlbums = new Set<StoredAlbum>();

  const applyRecord = (
    record: CatalogueRecord,
    draft: StoredAlbum,
  ): ImportedRow => {
    const { externalId, isEdition } = record;
    const batchNamesakes = draftsByKey.get(getNamesakeKey(draft)) ?? [];
    const album =
      findMatchingAlbum(index, draft, externalId, batchNamesakes) ?? draft;
    const isNewLink =
      externalId !== null && !index.findByExternalId(externalId);
    if (isNewLink) {
      index.linkExternalId(externalId, album);
    }
    // Of a file's duplicate rows the first wins, so that a repeated import changes nothing.
    const overwrite =
      album.is_member_added ||
      (album.source === record.source &&
        !isEdition &&
        !writtenAlbums.has(album));
    if (overwrite) {
      writtenAlbums.add(album);
    }
    if (album === draft) {
      index.addRow(album);
      return { record, album, shouldSetArtist: true, outcome: 'added' };
    }
    const shouldSetArtist =
      album.is_member_added ||
      (overwrite && album.artist_key !== draft.artist_key);
    const isChanged = mergeAlbum(album, draft, { overwrite, isEdition });
    return {
      record,
      album,
      shouldSetArtist,
      outcome: isChanged || isNewLink ? 'updated' : 'unchanged',
    };
  };

  const results = entries.map(({ record, draft }) =>
    catchSkippedRow(record.lineNumber, () => applyRecord(record, draft)),
  );
  await saveRows(
    transaction,
    results.filter((row): row is ImportedRow => !isSkippedRow(row)),
  );
  await index.saveLinks();
  return results;
};
