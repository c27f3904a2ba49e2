export default `
  create domain report_target_type as text check (value in ('review', 'message', 'profile', 'list'));

  create table reports (
    id uuid primary key default gen_random_uuid(),
    reporter_id uuid not null references profiles on delete cascade,
    target_type report_target_type not null,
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
  create unique index on reports (target_id, target_type, reporter_id) where state = 'open';

  -- Separate from reports, so that hiding can be undone after the reporter's account is purged.
  create table hidden_targets (
    id uuid primary key default gen_random_uuid(),
    target_type report_target_type not null,
    target_id uuid not null,
    target_user_id uuid not null references profiles on delete cascade,
    created_at timestamptz(3) not null default now(),
    unique (target_id, target_type)
  );
  create index on hidden_targets (created_at, id);
  create index on hidden_targets (target_user_id);

  create index on profiles (handle) where status = 'suspended';
`;
