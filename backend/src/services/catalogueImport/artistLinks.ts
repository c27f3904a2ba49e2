import { crc32 } from 'node:zlib';

import { sql } from 'kysely';

import { bindRows } from '../../db/bindRows';
import type { Database } from '../../db/database';
import { lookUpRow } from '../../db/lookUpRow';
import {
  type ArtistRecord,
  type ExternalId,
  getExternalIdKey,
} from './catalogueRecord';
import { EXTERNAL_ID_COLUMNS, runIdLookups } from './identityLookups';

interface LinkColumns {
  artist_id: string;
  alias_checksum: string | null;
}

export interface LinkedArtist {
  id: string;
  /** The record that has the artist's external id. */
  record: ArtistRecord;
  /** False if the record that was merged last had the same names. */
  isOutdated: boolean;
}

/** A MusicBrainz record's aliases include its credited name. A CSV record has only a name. */
export const getAliasChecksum = ({
  name,
  aliases,
}: Pick<ArtistRecord, 'name' | 'aliases'>): string =>
  String(crc32(aliases.join('\n') || name));

/** Returns the stored artist of each record whose external id is known. */
export const findLinkedArtists = async (
  db: Database,
  records: ArtistRecord[],
): Promise<LinkedArtist[]> => {
  const rows = await runIdLookups(
    db,
    records,
    lookupRows => sql<LinkColumns & { record_index: number }>`
      select record_index, artist_id, alias_checksum from ${lookupRows} as lookup,
      lateral ${lookUpRow('artist_external_ids', sql`source = lookup.source and external_id = lookup.external_id`)}
    `,
  );
  return rows.map(row => {
    const record = records[row.record_index]!;
    return {
      id: row.artist_id,
      record,
      isOutdated: row.alias_checksum !== getAliasChecksum(record),
    };
  });
};

/** Links the external id of each record to the artist id at the same index. Of equal ids the last wins. */
export const saveArtistLinks = async (
  db: Database,
  records: ArtistRecord[],
  artistIds: string[],
): Promise<void> => {
  const linksByKey = new Map<string, LinkColumns & ExternalId>();
  for (const [index, record] of records.entries()) {
    if (record.externalId) {
      linksByKey.set(getExternalIdKey(record.externalId), {
        artist_id: artistIds[index]!,
        alias_checksum: getAliasChecksum(record),
        ...record.externalId,
      });
    }
  }
  const links = bindRows([...linksByKey.values()], {
    ...EXTERNAL_ID_COLUMNS,
    artist_id: 'bigint',
    alias_checksum: 'bigint',
  });
  await sql`
    insert into artist_external_ids (source, external_id, artist_id, alias_checksum) ${links}
    on conflict (external_id, source) do update set
      artist_id = excluded.artist_id,
      alias_checksum = excluded.alias_checksum
  `.execute(db);
};
