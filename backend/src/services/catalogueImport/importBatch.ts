import { sql } from 'kysely';

import { addToGroup, groupBy } from '../../core/collections';
import type { Database, DatabaseTransaction } from '../../db/database';
import type { StoredAlbum } from '../catalogue/catalogueRows';
import {
  type AlbumAliases,
  buildAlbumEntry,
  lockCatalogue,
  saveCatalogueRows,
} from '../catalogue/catalogueWrites';
import { getNamesakeKey } from '../catalogue/namesakes';
import { queueSearchEntries } from '../search/searchQueue';
import { findMatchingAlbum } from './albumMatching';
import { mergeAlbum } from './albumMerging';
import { type ArtistCorrection, moveRelatedAlbums } from './artistCorrections';
import {
  catchSkippedRow,
  isSkippedRow,
  MUSICBRAINZ_SOURCE,
  type SkippedRow,
} from './catalogueRecord';
import { createIdentityIndex } from './identityIndex';
import { findAlbumRows } from './identityLookups';
import type { BatchEntry } from './sourceBatches';

export interface ImportedRow {
  entry: BatchEntry;
  album: StoredAlbum;
  outcome: 'added' | 'updated' | 'unchanged';
  /** True if the entry's external id was not known. */
  isNewLink: boolean;
}

const saveRows = async (
  transaction: DatabaseTransaction,
  rows: ImportedRow[],
  changedAlbums: Set<StoredAlbum>,
): Promise<void> => {
  await saveCatalogueRows(transaction, 'albums', [...changedAlbums]);
  const aliasesByAlbum = new Map<StoredAlbum, AlbumAliases[]>();
  for (const { album, entry, outcome } of rows) {
    if (outcome !== 'unchanged') {
      addToGroup(aliasesByAlbum, album, entry.aliases);
    }
  }
  await queueSearchEntries(
    transaction,
    'album_search',
    Array.from(aliasesByAlbum, ([album, aliases]) =>
      buildAlbumEntry(album, aliases),
    ),
  );
  const links = rows
    .filter(row => row.isNewLink)
    .map(({ album, entry }) => ({ album_id: album.id, ...entry.externalId }));
  await sql`
    insert into album_external_ids
    select * from json_populate_recordset(null::album_external_ids, ${JSON.stringify(links)})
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
  const albumRows = await findAlbumRows(
    db,
    entries.map(({ draft, externalId }) => ({
      artist_key: draft.artist_key,
      title_key: draft.title_key,
      ...externalId,
    })),
  );
  const index = createIdentityIndex<StoredAlbum>(albumRows, getNamesakeKey);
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
