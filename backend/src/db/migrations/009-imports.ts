export default `
  create table imports (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references profiles on delete cascade,
    state text not null check (state in ('reading', 'preview', 'running', 'done', 'failed')),
    file_name text not null,
    file jsonb,
    options jsonb,
    preview jsonb,
    namesake_keys text[] not null default '{}',
    processed_row_count integer not null default 0,
    last_rated_album_id bigint not null default 0,
    failure_count integer not null default 0,
    created_at timestamptz(3) not null default now(),
    check (state = 'reading' or num_nulls(file, options, preview) = 0)
  );
  create index on imports (user_id, created_at);
  create index on imports (id) where state = 'running';

  -- records is json because jsonb rejects NUL, which an uploaded cell can contain.
  create table import_batches (
    import_id uuid not null references imports on delete cascade,
    batch_index integer not null,
    records json not null,
    primary key (import_id, batch_index)
  );

  create table import_rows (
    import_id uuid not null references imports on delete cascade,
    row_index integer not null,
    line_number integer,
    artist_name text not null,
    title text not null,
    reason text,
    refused_value text,
    notices text[] not null,
    album_id bigint references albums,
    log_id uuid,
    rating jsonb,
    rated_on date,
    final_stars stars,
    added_entries text[] not null,
    primary key (import_id, row_index),
    check ((reason is null) <> (album_id is null))
  );
  create index on import_rows (import_id, album_id);
  create index on import_rows (log_id) where log_id is not null;

  create table import_matches (
    user_id uuid not null references profiles on delete cascade,
    reference_key text collate "C" not null,
    album_id bigint not null references albums,
    primary key (user_id, reference_key)
  );
`;
