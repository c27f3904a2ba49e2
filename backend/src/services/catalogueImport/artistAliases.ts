import { createNameKey } from '@fullspin/contract/searchText';
import { sql } from 'kysely';

import { bindRows } from '../../db/bindRows';
import type { Database } from '../../db/database';
import type { ArtistWithAliases } from '../catalogue/catalogueWrites';

interface AliasRow {
  artist_id: string;
  name_key: string;
}

const listAliasRows = (artists: ArtistWithAliases[]): AliasRow[] => {
  const rows: AliasRow[] = [];
  for (const { id, name_key, aliases = [] } of artists) {
    const aliasKeys = new Set(aliases.map(createNameKey));
    aliasKeys.delete(name_key);
    for (const aliasKey of aliasKeys) {
      rows.push({ artist_id: id, name_key: aliasKey });
    }
  }
  return rows;
};

/** Stores the aliases of `artists`, and returns the ids of those that gained one. */
export const saveAliases = async (
  db: Database,
  artists: ArtistWithAliases[],
): Promise<Set<string>> => {
  const aliases = bindRows(listAliasRows(artists), {
    artist_id: 'bigint',
    name_key: 'text',
  });
  const { rows } = await sql<{ artist_id: string }>`
    with inserted as (
      insert into artist_aliases (artist_id, name_key) ${aliases} on conflict do nothing returning artist_id
    )
    select distinct artist_id from inserted
  `.execute(db);
  return new Set(rows.map(row => row.artist_id));
};
