export default `
  create domain stars as smallint check (value between 1 and 5);

  create table logs (
    id uuid primary key,
    sequence_number bigint not null generated always as identity,
    user_id uuid not null references profiles on delete cascade,
    album_id bigint not null references albums,
    listened_on date not null check (listened_on >= '1900-01-01'),
    stars stars,
    stars_given_at timestamptz(3),
    is_relisten boolean not null,
    created_at timestamptz(3) not null default now(),
    check ((stars is null) = (stars_given_at is null))
  );
  -- A member's logs are scattered over the table, so the Diary and Stats read them from this index alone.
  create index on logs (user_id, listened_on, sequence_number)
    include (id, album_id, stars, stars_given_at, is_relisten, created_at);
  create index on logs (user_id, album_id);

  create table reviews (
    id uuid primary key default gen_random_uuid(),
    log_id uuid unique references logs on delete cascade,
    user_id uuid not null references profiles on delete cascade,
    album_id bigint not null references albums,
    body text not null check (char_length(body) between 1 and 5000),
    search_text text collate "C" not null,
    has_spoilers boolean not null,
    like_count integer not null default 0 check (like_count >= 0),
    visibility text not null default 'public' check (visibility in ('public', 'hidden')),
    created_at timestamptz(3) not null default now(),
    edited_at timestamptz(3)
  );
  create index on reviews (album_id, like_count, created_at, id);
  create index on reviews (album_id, created_at, id);
  create index on reviews (user_id, album_id);

  create table review_likes (
    review_id uuid not null references reviews on delete cascade,
    user_id uuid not null references profiles on delete cascade,
    created_at timestamptz(3) not null default now(),
    primary key (review_id, user_id)
  );
  create index on review_likes (user_id);

  create table ratings (
    user_id uuid not null references profiles on delete cascade,
    album_id bigint not null references albums,
    stars stars not null,
    given_at timestamptz(3) not null,
    source_log_id uuid,
    direct_stars stars,
    direct_given_at timestamptz(3),
    primary key (user_id, album_id) include (stars, given_at),
    check ((direct_stars is null) = (direct_given_at is null)),
    check (source_log_id is not null or direct_stars is not null)
  );
  create index on ratings (user_id, given_at, album_id);

  -- No index covers the counters, so that an update under contention stays heap-only.
  create table album_totals (
    album_id bigint primary key references albums,
    star_1_count integer not null,
    star_2_count integer not null,
    star_3_count integer not null,
    star_4_count integer not null,
    star_5_count integer not null,
    rating_count integer not null generated always as
      (star_1_count + star_2_count + star_3_count + star_4_count + star_5_count) stored,
    rating_sum integer not null generated always as
      (star_1_count + 2 * star_2_count + 3 * star_3_count + 4 * star_4_count + 5 * star_5_count) stored
  ) with (fillfactor = 70);
`;
