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
import { getNamesakeKey, selectNamesakeIds } from '../catalogue/namesakes';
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
  /** True if the record's facts, its artist included, replaced the album's. */
  overwrite: boolean;
}

const buildDraft = (record: CatalogueRecord): StoredAlbum => ({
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
    const artistId = artistIds[index]!;
    // A name alone may resolve to a namesake, so only an id moves an album to another artist.
    const canSetArtist =
      album.artist_id === UNSAVED_ID ||
      (row.overwrite && record.artist.externalId);
    if (canSetArtist && album.artist_id !== artistId) {
      album.artist_id = artistId;
      row.outcome = row.outcome === 'added' ? 'added' : 'updated';
    }
    if (row.outcome !== 'unchanged') {
      album.aliases = [...(album.aliases ?? []), ...listAlbumAliases(record)];
      changedAlbums.add(album);
    }
  }
  await saveAlbums(transaction, [...changedAlbums]);
};

/** Adds or merges `records`. Returns one result per record, in order. */
export const importBatch = async (
  transaction: DatabaseTransaction,
  records: CatalogueRecord[],
): Promise<(ImportedRow | SkippedRow)[]> => {
  const entries = records.map(record => ({
    record,
    draft: buildDraft(record),
  }));
  const drafts = entries.map(entry => entry.draft);
  const draftsByKey = groupBy(drafts, getNamesakeKey);

  await lockCatalogue(transaction);
  const index = await loadIdentityIndex<StoredAlbum>(transaction, {
    entity: 'album',
    externalIds: records.map(record => record.externalId),
    namesakeIdsQuery: selectNamesakeIds(drafts),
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
      return { record, album, overwrite, outcome: 'added' };
    }
    const isChanged = mergeAlbum(album, draft, { overwrite, isEdition });
    return {
      record,
      album,
      overwrite,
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
