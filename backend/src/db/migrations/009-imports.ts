export default `
  create table imports (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references profiles on delete cascade,
    state text not null check (state in ('preview', 'running', 'done', 'failed')),
    created_at timestamptz(3) not null default now()
  );
  create index on imports (user_id, created_at);
`;
