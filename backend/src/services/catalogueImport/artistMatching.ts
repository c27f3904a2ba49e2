import { createNameKey } from '@fullspin/contract/searchText';
import { sql } from 'kysely';

import type { Database } from '../../db/database';
import {
  saveArtists,
  type StoredArtist,
  UNSAVED_ID,
  type WithAliases,
} from '../catalogue/catalogueWrites';
import { queueSearchEntries } from '../search/searchQueue';
import type { ArtistRecord } from './catalogueRecord';
import { type IdentityIndex, loadIdentityIndex } from './identityIndex';

type Artist = WithAliases<StoredArtist>;

const CREDIT_SEPARATOR = /^(,| (&|\/|\+|and|with|feat\.?|featuring)) /i;

/** A CSV file gives a joint credit the id of its first artist, so the credit may be stored as that artist's name. */
const isJointCredit = (credit: string, artistName: string): boolean =>
  credit.startsWith(artistName) &&
  CREDIT_SEPARATOR.test(credit.slice(artistName.length));

const resolveArtist = (
  index: IdentityIndex<Artist>,
  changedArtists: Set<Artist>,
  { externalId, name }: ArtistRecord,
): Artist => {
  const linkedArtist = index.findByExternalId(externalId);
  if (linkedArtist && !isJointCredit(linkedArtist.name, name)) {
    return linkedArtist;
  }
  const columns = {
    name,
    name_key: createNameKey(name),
    is_member_added: false,
  };
  const [namesake] = index.listNamesakes(columns.name_key, externalId);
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

/** Stores the aliases of `artists`, and returns the ids of those that gained one. */
const saveAliases = async (
  db: Database,
  artists: Artist[],
): Promise<Set<string>> => {
  const aliases = artists.flatMap(artist =>
    (artist.aliases ?? [])
      .map(alias => ({ artist_id: artist.id, name_key: createNameKey(alias) }))
      .filter(alias => alias.name_key !== artist.name_key),
  );
  const { rows } = await sql<{ artist_id: string }>`
    insert into artist_aliases
    select * from json_populate_recordset(null::artist_aliases, ${JSON.stringify(aliases)})
    on conflict do nothing returning artist_id
  `.execute(db);
  return new Set(rows.map(row => row.artist_id));
};

/** Finds or creates the artist of each record. Returns their ids, in order. */
export const saveArtistRecords = async (
  db: Database,
  records: ArtistRecord[],
): Promise<string[]> => {
  const nameKeys = [...new Set(records.map(record => record.name))].map(
    createNameKey,
  );
  const index = await loadIdentityIndex<Artist>(db, {
    entity: 'artist',
    externalIds: records.map(record => record.externalId),
    namesakeIdsQuery: sql`select id from artists where name_key = any(${nameKeys})`,
    getNameKey: artist => artist.name_key,
  });
  const changedArtists = new Set<Artist>();
  const artists = records.map(record => {
    const artist = resolveArtist(index, changedArtists, record);
    const names = new Set([...(artist.aliases ?? []), ...record.aliases]);
    names.delete(artist.name);
    artist.aliases = [...names];
    return artist;
  });

  await saveArtists(db, [...changedArtists], queueSearchEntries);
  await index.saveLinks();
  const distinctArtists = [...new Set(artists)];
  const idsWithNewAlias = await saveAliases(db, distinctArtists);
  await saveArtists(
    db,
    distinctArtists.filter(
      artist => idsWithNewAlias.has(artist.id) && !changedArtists.has(artist),
    ),
    queueSearchEntries,
  );
  return artists.map(artist => artist.id);
};
