export default `
  create table lists (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references profiles on delete cascade,
    type text not null check (type in ('tierlist', 'ranking')),
    title text not null check (char_length(title) between 1 and 80),
    artist_id bigint references artists,
    tiers jsonb check (jsonb_array_length(tiers) between 2 and 8),
    album_ids bigint[] check (cardinality(album_ids) <= 100),
    state text not null check (state in ('draft', 'published')),
    visibility text not null default 'public' check (visibility in ('public', 'hidden')),
    created_at timestamptz(3) not null default now(),
    updated_at timestamptz(3) not null default now(),
    check ((type = 'tierlist') = (artist_id is not null and tiers is not null)),
    check ((type = 'ranking') = (album_ids is not null))
  );
  create index on lists (user_id, type, created_at, id);
`;
