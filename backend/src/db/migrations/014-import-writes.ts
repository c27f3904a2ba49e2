export default `
  -- Most albums have no popularity, and an entry for each cost an import one scattered page write.
  create index popular_albums_by_artist on albums (artist_id, popularity desc, id) where popularity > 0;
  drop index albums_artist_id_popularity_id_idx;

  -- A foreign key locks the artist's row for each insert. The references hold because artists cannot be deleted.
  alter table albums drop constraint albums_artist_id_fkey;
  alter table artist_aliases drop constraint artist_aliases_artist_id_fkey;
  alter table artist_external_ids drop constraint artist_external_ids_artist_id_fkey;
  create function reject_deletion() returns trigger language plpgsql as $$
    begin
      raise restrict_violation using message = format('Rows of %s cannot be deleted', tg_table_name);
    end
  $$;
  create trigger reject_deletion before delete or truncate on artists execute function reject_deletion();
`;
