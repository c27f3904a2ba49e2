export default `
  create table reports (
    id uuid primary key default gen_random_uuid(),
    reporter_id uuid not null references profiles on delete cascade,
    target_type text not null check (target_type in ('review', 'message', 'profile', 'list')),
    target_id uuid not null,
    target_user_id uuid not null references profiles on delete cascade,
    reason text not null check (reason in ('spam', 'abuse', 'other')),
    note text not null check (char_length(note) <= 500),
    state text not null default 'open' check (state in ('open', 'actioned', 'dismissed')),
    created_at timestamptz(3) not null default now()
  );
  create index on reports (state, created_at, id);
  create index on reports (reporter_id);
  create index on reports (target_user_id);
`;
