import { sql } from 'kysely';

import { groupBy } from '../../core/collections';
import { bindRows } from '../../db/bindRows';
import type { Database, DatabaseTransaction } from '../../db/database';
import type { StoredAlbum } from '../catalogue/catalogueRows';
import {
  buildAlbumEntry,
  lockCatalogue,
  saveCatalogueRows,
} from '../catalogue/catalogueWrites';
import { getNamesakeKey } from '../catalogue/namesakes';
import type { SearchEntry } from '../search/searchIndex';
import { queueSearchEntries } from '../search/searchQueue';
import { loadAlbumIndex } from './albumLookups';
import { findMatchingAlbum } from './albumMatching';
import { mergeAlbum } from './albumMerging';
import { type ArtistCorrection, moveRelatedAlbums } from './artistCorrections';
import {
  catchSkippedRow,
  isSkippedRow,
  MUSICBRAINZ_SOURCE,
  type SkippedRow,
} from './catalogueRecord';
import { EXTERNAL_ID_COLUMNS } from './identityLookups';
import type { BatchEntry } from './sourceBatches';

export interface ImportedRow {
  entry: BatchEntry;
  album: StoredAlbum;
  outcome: 'added' | 'updated' | 'unchanged';
  /** True if the entry's external id was not known. */
  isNewLink: boolean;
}

const omitWords = (text: string, omittedText: string): string => {
  const omittedWords = new Set(omittedText.split(' '));
  return text
    .split(' ')
    .filter(word => word && !omittedWords.has(word))
    .join(' ');
};

/** Builds an entry for each album that has new text. The names of an unchanged album are indexed already. */
const listSearchEntries = (
  rows: ImportedRow[],
  changedAlbums: Set<StoredAlbum>,
): SearchEntry[] => {
  const indexedRows = rows.filter(
    ({ album, entry: { aliases }, outcome }) =>
      changedAlbums.has(album) ||
      aliases.titleText ||
      (aliases.artistText && outcome !== 'unchanged'),
  );
  const entries: SearchEntry[] = [];
  for (const [album, albumRows] of groupBy(indexedRows, row => row.album)) {
    const entry = buildAlbumEntry(album);
    const titleTexts = albumRows.map(row => row.entry.aliases.titleText);
    const artistTexts = albumRows.map(row => row.entry.aliases.artistText);
    const nameText = changedAlbums.has(album) ? entry.searchText : '';
    entry.searchText = `${nameText} ${titleTexts.join(' ')}`.trim();
    // An artist's only alias is often their sort name, which has no new word.
    entry.inheritedText = omitWords(artistTexts.join(' '), album.search_text);
    if (changedAlbums.has(album) || entry.searchText || entry.inheritedText) {
      entries.push(entry);
    }
  }
  return entries;
};

const saveRows = async (
  transaction: DatabaseTransaction,
  rows: ImportedRow[],
  changedAlbums: Set<StoredAlbum>,
): Promise<void> => {
  await saveCatalogueRows(transaction, 'albums', [...changedAlbums]);
  await queueSearchEntries(
    transaction,
    'album_search',
    listSearchEntries(rows, changedAlbums),
  );
  const links = rows
    .filter(row => row.isNewLink)
    .map(({ album, entry }) => ({ album_id: album.id, ...entry.externalId }));
  await sql`
    insert into album_external_ids (source, external_id, album_id)
    ${bindRows(links, { ...EXTERNAL_ID_COLUMNS, album_id: 'bigint' })}
  `.execute(transaction);
};

/** Adds or merges `entries`, whose drafts have an `artist_id`. Returns one result per entry, in order. */
export const importBatch = async (
  db: Database,
  transaction: DatabaseTransaction,
  entries: BatchEntry[],
): Promise<(ImportedRow | SkippedRow)[]> => {
  const drafts = entries.map(entry => entry.draft);
  const draftsByKey = groupBy(drafts, getNamesakeKey);

  await lockCatalogue(transaction);
  // While the lock is held, other connections read the same albums as `transaction` would.
  const index = await loadAlbumIndex(db, entries);
  const writtenAlbums = new Set<StoredAlbum>();
  const changedAlbums = new Set<StoredAlbum>();
  const artistCorrections: ArtistCorrection[] = [];

  const applyEntry = (entry: BatchEntry): ImportedRow => {
    const { draft, externalId, isEdition } = entry;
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
      (album.source === draft.source &&
        !isEdition &&
        !writtenAlbums.has(album));
    if (overwrite) {
      writtenAlbums.add(album);
    }
    if (album === draft) {
      index.addRow(album);
      changedAlbums.add(album);
      return { entry, album, isNewLink, outcome: 'added' };
    }
    // Another source's album was given its artist by name, which can be a namesake.
    const isArtistIdentified =
      isNewLink && entry.artist.externalId?.source === MUSICBRAINZ_SOURCE;
    const oldArtistId = album.artist_id;
    if (
      isArtistIdentified &&
      !album.is_member_added &&
      oldArtistId !== draft.artist_id
    ) {
      artistCorrections.push({ album, oldArtistId });
    }
    if (
      album.is_member_added ||
      isArtistIdentified ||
      (overwrite && album.artist_key !== draft.artist_key)
    ) {
      album.artist_id = draft.artist_id;
    }
    const isChanged = mergeAlbum(album, draft, { overwrite, isEdition });
    if (isChanged || album.artist_id !== oldArtistId) {
      changedAlbums.add(album);
    }
    return {
      entry,
      album,
      isNewLink,
      outcome: isChanged || isNewLink ? 'updated' : 'unchanged',
    };
  };

  const results = entries.map(entry =>
    catchSkippedRow(entry.lineNumber, () => applyEntry(entry)),
  );
  await saveRows(
    transaction,
    results.filter((row): row is ImportedRow => !isSkippedRow(row)),
    changedAlbums,
  );
  await moveRelatedAlbums(transaction, artistCorrections);
  return results;
};
