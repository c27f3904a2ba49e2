export default `
  -- An index on title_key itself also fits a lookup by artist and title. A plan that chose it while
  -- the table was small read every album with the title.
  create index albums_by_title_hash on albums (hashtext(title_key), popularity desc, id);
  analyze albums;
  drop index albums_title_key_popularity_id_idx;

  -- It cost an import one query a row, and albums are never deleted.
  alter table album_external_ids drop constraint album_external_ids_album_id_fkey;
`;
