export default `
  create table threads (
    id uuid primary key default gen_random_uuid(),
    first_user_id uuid not null references profiles on delete cascade,
    second_user_id uuid not null references profiles on delete cascade,
    message_count integer not null default 0,
    last_message_at timestamptz(3),
    unique (first_user_id, second_user_id),
    check (first_user_id < second_user_id)
  );
  create index on threads (second_user_id);

  create table messages (
    id uuid primary key,
    thread_id uuid not null references threads on delete cascade,
    sequence_number integer not null,
    sender_id uuid not null references profiles on delete cascade,
    body text not null check (char_length(body) between 1 and 1000),
    visibility text not null default 'public' check (visibility in ('public', 'hidden')),
    created_at timestamptz(3) not null default now(),
    read_at timestamptz(3),
    unique (thread_id, sequence_number)
  );
  create index on messages (sender_id);
  create index on messages (thread_id) where read_at is null;

  create table device_tokens (
    token text primary key,
    user_id uuid not null references profiles on delete cascade,
    session_id uuid not null references sessions on delete cascade,
    platform text not null
  );
  create index on device_tokens (user_id);
  create index on device_tokens (session_id);
`;
