import { sql } from 'kysely';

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
import { getNamesakeKey } from '../catalogue/namesakes';
import { queueSearchEntries } from '../search/searchQueue';
import { findMatchingAlbum } from './albumMatching';
import { mergeAlbum } from './albumMerging';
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
  /** True if the record's external id was not known. */
  isNewLink: boolean;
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
  const changedAlbums = new Set<StoredAlbum>();
  for (const { album, record, outcome } of rows) {
    if (outcome !== 'unchanged') {
      album.aliases = [...(album.aliases ?? []), ...listAlbumAliases(record)];
      changedAlbums.add(album);
    }
  }
  await saveAlbums(transaction, [...changedAlbums], queueSearchEntries);
  const links = rows
    .filter(row => row.isNewLink)
    .map(({ album, record }) => ({ album_id: album.id, ...record.externalId }));
  await sql`
    insert into album_external_ids
    select * from json_populate_recordset(null::album_external_ids, ${JSON.stringify(links)})
  `.execute(transaction);
};

/** Adds or merges `entries`, whose drafts have an `artist_id`. Returns one result per entry, in order. */
export const importBatch = async (
  transaction: DatabaseTransaction,
  entries: BatchEntry[],
): Promise<(ImportedRow | SkippedRow)[]> => {
  const drafts = entries.map(entry => entry.draft);
  const draftsByKey = groupBy(drafts, getNamesakeKey);

  await lockCatalogue(transaction);
  const index = await loadIdentityIndex<StoredAlbum>(transaction, {
    entity: 'album',
    lookups: entries.map(({ draft, record }) => ({
      artist_key: draft.artist_key,
      title_key: draft.title_key,
      ...record.externalId,
    })),
    isNamesake: sql`
      linked_id is null and namesake.artist_key = lookup.artist_key and namesake.title_key = lookup.title_key
    `,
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
      return { record, album, isNewLink, outcome: 'added' };
    }
    if (
      album.is_member_added ||
      (overwrite && album.artist_key !== draft.artist_key)
    ) {
      album.artist_id = draft.artist_id;
    }
    const isChanged = mergeAlbum(album, draft, { overwrite, isEdition });
    return {
      record,
      album,
      isNewLink,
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
  return results;
};
