export default `
  create table listen_later_items (
    user_id uuid not null references profiles on delete cascade,
    album_id bigint not null references albums,
    note text check (char_length(note) between 1 and 200),
    added_at timestamptz(3) not null default now(),
    primary key (user_id, album_id)
  );
  create index on listen_later_items (user_id, added_at, album_id);
`;
