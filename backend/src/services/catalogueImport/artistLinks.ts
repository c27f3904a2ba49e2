import { crc32 } from 'node:zlib';

import { sql } from 'kysely';

import type { Database } from '../../db/database';
import { type ArtistRecord, getExternalIdKey } from './catalogueRecord';

interface LinkedArtistRow {
  record_index: number;
  id: string;
  has_other_aliases: boolean;
  /** Loaded only for a record without aliases. */
  name: string | null;
}

export interface LinkedArtist extends LinkedArtistRow {
  /** The record that has the artist's external id. */
  record: ArtistRecord;
}

const getAliasChecksum = ({ aliases }: ArtistRecord): string | null =>
  aliases.length > 0 ? String(crc32(aliases.join('\n'))) : null;

/** Returns the stored artist of each record whose external id is known. */
export const findLinkedArtists = async (
  db: Database,
  records: ArtistRecord[],
): Promise<LinkedArtist[]> => {
  const lookups = records.map(record => ({
    alias_checksum: getAliasChecksum(record),
    ...record.externalId,
  }));
  // `offset 0` keeps the subquery from being flattened, so that each id is one index look-up.
  const { rows } = await sql<LinkedArtistRow>`
    select ordinality::int - 1 as record_index, artist.*
    from json_populate_recordset(null::artist_external_ids, ${JSON.stringify(lookups)})
      with ordinality as ids,
    lateral (
      select artist_id as id,
        link.alias_checksum is distinct from ids.alias_checksum as has_other_aliases,
        (select name from artists where id = link.artist_id and ids.alias_checksum is null)
      from artist_external_ids as link
      where source = ids.source and external_id = ids.external_id offset 0
    ) as artist
  `.execute(db);
  return rows.map(row => ({ record: records[row.record_index]!, ...row }));
};

/** Links the external id of each record to the artist id at the same index. Of equal ids the last wins. */
export const saveArtistLinks = async (
  db: Database,
  records: ArtistRecord[],
  artistIds: string[],
): Promise<void> => {
  const linksByKey = new Map<string, object>();
  for (const [index, record] of records.entries()) {
    if (record.externalId) {
      linksByKey.set(getExternalIdKey(record.externalId), {
        artist_id: artistIds[index],
        alias_checksum: getAliasChecksum(record),
        ...record.externalId,
      });
    }
  }
  await sql`
    insert into artist_external_ids
    select * from json_populate_recordset(null::artist_external_ids, ${JSON.stringify([...linksByKey.values()])})
    on conflict (external_id, source) do update set
      artist_id = excluded.artist_id,
      alias_checksum = excluded.alias_checksum
  `.execute(db);
};
