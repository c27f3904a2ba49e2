export default `
  create table accounts (
    id uuid primary key default gen_random_uuid(),
    email text not null unique check (email = lower(email)),
    password_hash text,
    created_at timestamptz(3) not null default now()
  );

  create table sign_in_codes (
    email text primary key,
    code_hash text not null,
    attempt_count integer not null default 0,
    expires_at timestamptz(3) not null
  );

  create table sessions (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references accounts on delete cascade,
    last_used_token_hash text,
    created_at timestamptz(3) not null default now()
  );
  create index on sessions (user_id);

  create table refresh_tokens (
    token_hash text primary key,
    parent_token_hash text,
    session_id uuid not null references sessions on delete cascade,
    expires_at timestamptz(3) not null
  );
  create index on refresh_tokens (session_id);

  -- The column layout is the one that rate-limiter-flexible requires.
  create table rate_limits (
    key varchar(255) primary key,
    points integer not null default 0,
    expire bigint
  );

  create table avatars (
    key uuid primary key,
    user_id uuid not null references accounts on delete cascade,
    created_at timestamptz(3) not null default now(),
    unique (user_id, key)
  );

  create table profiles (
    id uuid primary key references accounts on delete cascade,
    handle text collate "C" not null check (handle ~ '^[a-z0-9_]{3,20}$'),
    display_name text not null check (char_length(display_name) between 1 and 50),
    avatar_key uuid,
    bio text not null default '' check (char_length(bio) <= 160),
    favourite_genres text[] not null check (cardinality(favourite_genres) between 1 and 5),
    pinned_album_ids bigint[] not null default '{}' check (cardinality(pinned_album_ids) <= 4),
    is_private boolean not null default false,
    visibility text not null default 'public' check (visibility in ('public', 'hidden')),
    role text not null default 'user' check (role in ('user', 'moderator')),
    status text not null default 'active' check (status in ('active', 'suspended', 'deleting')),
    muted_notification_types text[] not null default '{}',
    deletion_requested_at timestamptz(3),
    created_at timestamptz(3) not null default now(),
    constraint profiles_handle_key unique (handle),
    constraint profiles_avatar_fkey foreign key (id, avatar_key) references avatars (user_id, key)
  );
  create index on profiles (deletion_requested_at) where status = 'deleting';
`;
