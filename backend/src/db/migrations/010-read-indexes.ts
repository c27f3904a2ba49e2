export default `
  -- The Feed reads a followee's logs and lists from this index alone, without passing their follows.
  create index activities_by_actor on activities (actor_id, (followee_id is null), id desc)
    include (log_id, list_id, followee_id, created_at);

  create index listen_later_items_by_date on listen_later_items (user_id, added_at, album_id) include (note);

  create index albums_added_by_members on albums (artist_id) where is_member_added;

  -- Various Artists can have 100,000 albums, which is too many to count on each request.
  create materialized view large_discographies as
    select artist_id, count(*)::int as album_count from albums
    where not is_member_added group by artist_id having count(*) >= 1000;
  create unique index on large_discographies (artist_id);

  -- These come last, because they block reads until the migration commits.
  drop index activities_actor_id_id_list_id_followee_id_idx;
  drop index listen_later_items_user_id_added_at_album_id_idx;
`;
