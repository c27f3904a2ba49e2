import { createNameKey } from '@fullspin/contract/searchText';

import type { Database, DatabaseTransaction } from '../../db/database';
import { UNSAVED_ID } from '../catalogue/catalogueRows';
import {
  type ArtistWithAliases as Artist,
  buildArtistEntry,
  lockArtists,
  saveCatalogueRows,
} from '../catalogue/catalogueWrites';
import { queueSearchEntries } from '../search/searchQueue';
import { saveAliases } from './artistAliases';
import {
  findLinkedArtists,
  type LinkedArtist,
  saveArtistLinks,
} from './artistLinks';
import {
  findAlbumArtists,
  findArtistRows,
  findArtistsByCredit,
} from './artistLookups';
import type { ArtistRecord } from './catalogueRecord';
import { createIdentityIndex, type IdentityIndex } from './identityIndex';
import type { NamesakeCache } from './namesakeCache';
import type { BatchEntry } from './sourceBatches';

const CREDIT_SEPARATOR = /(?:,| (?:&|\/|\+|and|with|feat\.?|featuring)) /i;

/** A CSV file gives a joint credit the id of one of its artists, so the credit may be stored as that artist's name. */
const isJointCredit = (credit: string, artistName: string): boolean => {
  const creditParts = credit.split(CREDIT_SEPARATOR);
  const nameParts = artistName.split(CREDIT_SEPARATOR);
  return (
    nameParts.length < creditParts.length &&
    nameParts.every(part => creditParts.includes(part))
  );
};

const resolveArtist = (
  index: IdentityIndex<Artist>,
  changedArtists: Set<Artist>,
  { externalId, name }: ArtistRecord,
  nameKey: string,
  albumArtistId: string | undefined,
): Artist => {
  const linkedArtist = index.findByExternalId(externalId);
  if (linkedArtist && !isJointCredit(linkedArtist.name, name)) {
    return linkedArtist;
  }
  const columns = {
    name,
    name_key: nameKey,
    is_member_added: false,
  };
  const namesakes = index.listNamesakes(nameKey, externalId);
  const namesake =
    namesakes.find(({ id }) => id === albumArtistId) ?? namesakes[0];
  const artist = namesake ?? linkedArtist ?? { ...columns, id: UNSAVED_ID };
  if (!namesake || namesake.is_member_added) {
    changedArtists.add(Object.assign(artist, columns));
  }
  if (!namesake) {
    index.addRow(artist);
  }
  if (externalId) {
    index.linkExternalId(externalId, artist);
  }
  return artist;
};

/**
 * Matches each entry's artist to one of `linkedArtists` by external id, or else by name, and stores what it adds.
 * Of namesakes, one who has an album of theirs precedes the heaviest. Returns the artist ids, in order.
 */
const mergeArtistRecords = async (
  db: Database,
  transaction: DatabaseTransaction,
  namesakeCache: NamesakeCache,
  entries: BatchEntry[],
  linkedArtists: LinkedArtist[],
): Promise<string[]> => {
  if (entries.length === 0) {
    return [];
  }
  const records = entries.map(entry => entry.artist);
  const lookups = records.map(({ name, externalId }) => ({
    name_key: createNameKey(name),
    source: externalId?.source ?? null,
  }));
  const albumArtists = await findAlbumArtists(db, entries, lookups);
  const artistRows = await Promise.all([
    findArtistRows(
      db,
      linkedArtists.map(artist => artist.id),
    ),
    namesakeCache.findCandidates(
      lookups.filter((_lookup, recordIndex) => !albumArtists[recordIndex]),
    ),
  ]);
  const index = createIdentityIndex<Artist>(
    [
      ...albumArtists.filter(artist => artist !== undefined),
      ...artistRows.flat(),
    ],
    linkedArtists.map(({ record, id }) => ({
      externalId: record.externalId!,
      id,
    })),
    artist => artist.name_key,
  );
  const changedArtists = new Set<Artist>();
  const artists = records.map((record, recordIndex) => {
    const artist = resolveArtist(
      index,
      changedArtists,
      record,
      lookups[recordIndex]!.name_key,
      albumArtists[recordIndex]?.id,
    );
    const names = new Set([...(artist.aliases ?? []), ...record.aliases]);
    names.delete(artist.name);
    artist.aliases = [...names];
    return artist;
  });

  await saveCatalogueRows(transaction, 'artists', [...changedArtists]);
  const artistIds = artists.map(artist => artist.id);
  namesakeCache.recordMatches(lookups, artistIds);
  const distinctArtists = [...new Set(artists)];
  const [idsWithNewAlias] = await Promise.all([
    saveAliases(transaction, distinctArtists),
    saveArtistLinks(transaction, records, artistIds),
  ]);
  await queueSearchEntries(
    transaction,
    'artist_search',
    distinctArtists
      .filter(
        artist => changedArtists.has(artist) || idsWithNewAlias.has(artist.id),
      )
      .map(buildArtistEntry),
  );
  return artistIds;
};

/** Finds or creates the artist of each entry. Returns the artist id by artist record. */
export const saveArtistRecords = async (
  db: Database,
  transaction: DatabaseTransaction,
  namesakeCache: NamesakeCache,
  entries: BatchEntry[],
): Promise<Map<ArtistRecord, string>> => {
  // While the lock is held, other connections read the same artists as `transaction` would.
  await lockArtists(transaction);
  // A source repeats an artist on each of their albums, so most records need no merging.
  // If one does, it can move the artist's external id, so the artist's other records follow it.
  const [linkedArtists, creditedArtists] = await Promise.all([
    findLinkedArtists(
      db,
      entries.map(entry => entry.artist),
    ),
    findArtistsByCredit(db, entries),
  ]);
  const outdatedIds = new Set(
    linkedArtists.filter(artist => artist.isOutdated).map(artist => artist.id),
  );
  const idsByRecord = new Map(
    [
      ...linkedArtists.filter(artist => !outdatedIds.has(artist.id)),
      ...creditedArtists,
    ].map(artist => [artist.record, artist.id]),
  );
  const otherEntries = entries.filter(entry => !idsByRecord.has(entry.artist));
  const otherIds = await mergeArtistRecords(
    db,
    transaction,
    namesakeCache,
    otherEntries,
    linkedArtists.filter(artist => outdatedIds.has(artist.id)),
  );
  otherEntries.forEach((entry, index) =>
    idsByRecord.set(entry.artist, otherIds[index]!),
  );
  return idsByRecord;
};
