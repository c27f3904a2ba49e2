// Tier -1 takes the 2,000 heaviest rows of tier 0. The foreign key cost an import one query a row,
// and albums and artists are never deleted.
const alterSearchTable = (table: string): string => `
  alter table ${table}
    drop constraint ${table}_id_fkey,
    drop constraint ${table}_tier_check,
    add check (tier between -1 and 3);
  update ${table} set tier = -1 where id = any(array(
    select id from ${table} where tier = 0 order by weight desc, id limit 2000
  ));
  create index "${table}_tier_-1" on ${table} using gin (tokens) where tier = -1;
`;

export default `
  ${alterSearchTable('album_search')}
  ${alterSearchTable('artist_search')}

  alter table artist_external_ids add column alias_checksum bigint;

  -- A queued row is read once, seconds later, so compressing it only takes time.
  alter table search_queue alter column entries set storage external;
`;
