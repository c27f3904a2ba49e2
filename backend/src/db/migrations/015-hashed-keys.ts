// An import writes each of these indexes at random. Hashes make them a third as large as the text
// did, so that more of their pages stay in memory and fewer are logged whole after a checkpoint.
export default `
  create index albums_by_name_hashes on albums (hashtext(title_key), hashtext(artist_key));
  create index popular_albums_by_title_hash on albums (hashtext(title_key), popularity desc, id)
    where popularity > 0;
  create index suffixed_albums on albums (artist_key, title_key) where title ~ '[])]$| [-–—] ';

  alter table album_external_ids
    drop constraint album_external_ids_pkey,
    drop constraint album_external_ids_album_id_source_key,
    add primary key (album_id, source),
    add constraint album_external_ids_are_unique exclude using hash ((array[source, external_id]) with =);

  analyze albums, album_external_ids;
  drop index albums_by_title_hash, albums_artist_key_title_key_idx;
`;
