// A page of reviews checks each against the viewer's likes, which this order keeps in adjacent index entries.
export default `
  alter table review_likes drop constraint review_likes_pkey, add primary key (user_id, review_id);
  create index on review_likes (review_id);
  drop index review_likes_user_id_idx;
`;
