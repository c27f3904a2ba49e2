export default `
  create table follows (
    follower_id uuid not null references profiles on delete cascade,
    followee_id uuid not null references profiles on delete cascade,
    state text not null check (state in ('active', 'pending')),
    created_at timestamptz(3) not null default now(),
    primary key (follower_id, followee_id) include (state),
    check (follower_id <> followee_id)
  );
  create index on follows (followee_id, state, created_at, follower_id);
  create index on follows (follower_id, created_at, followee_id) where state = 'active';

  create table blocks (
    blocker_id uuid not null references profiles on delete cascade,
    blocked_id uuid not null references profiles on delete cascade,
    created_at timestamptz(3) not null default now(),
    primary key (blocker_id, blocked_id),
    check (blocker_id <> blocked_id)
  );
  create index on blocks (blocked_id, blocker_id);
  create index on profiles (id) where status = 'deleting';

  create table activities (
    id bigint primary key generated always as identity,
    actor_id uuid not null references profiles on delete cascade,
    log_id uuid references logs on delete cascade,
    list_id uuid references lists on delete cascade,
    followee_id uuid,
    created_at timestamptz(3) not null default now(),
    foreign key (actor_id, followee_id) references follows on delete cascade,
    check (num_nonnulls(log_id, list_id, followee_id) = 1)
  );
  create index on activities (actor_id, id desc) include (list_id, followee_id);
  create unique index on activities (log_id) where log_id is not null;
  create unique index on activities (list_id) where list_id is not null;
  create unique index on activities (followee_id, actor_id) where followee_id is not null;

  create table dismissals (
    user_id uuid not null references profiles on delete cascade,
    album_id bigint not null references albums,
    primary key (user_id, album_id)
  );

  -- Discover reads albums in order of popularity. The magnitude changes only when
  -- the rating count doubles, so almost every update of the totals stays heap-only.
  alter table album_totals add column rating_magnitude smallint not null generated always as (
    ceil(ln(1 + greatest(0, star_1_count + star_2_count + star_3_count + star_4_count + star_5_count)) / ln(2))
  ) stored;
  create index on album_totals (rating_magnitude desc);
  create index on albums (genre, popularity desc, id) where genre is not null;
`;
