// The catalogue import reads the id 12.0 as 12.
const updateExternalIds = (table: string): string => `
  update ${table} as link set external_id = left(external_id, -2)
  where external_id like '%.0' and external_id ~ '^[0-9]+[.]0$' and not exists (
    select from ${table} where source = link.source and external_id = left(link.external_id, -2)
  );
`;

export default `
  ${updateExternalIds('album_external_ids')}
  ${updateExternalIds('artist_external_ids')}
`;
