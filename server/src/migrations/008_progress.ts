export const progress = `
-- invite_id and class_id have no foreign keys: a session outlives what it came from.
create table training_sessions (
  id text collate "C" primary key,
  athlete_id text collate "C" not null references athletes on delete cascade,
  date date not null,
  duration_min smallint not null check (duration_min between 1 and 1440),
  type text not null,
  notes text not null,
  invite_id text collate "C",
  class_id text collate "C",
  class_date date,
  check ((class_id is null) = (class_date is null))
);
create index on training_sessions (athlete_id, date, id);
create unique index on training_sessions (athlete_id, invite_id) where invite_id is not null;
create unique index on training_sessions (athlete_id, class_id, class_date) where class_id is not null;

create domain score as smallint check (value between 1 and 10);
create table ratings (
  id text collate "C" primary key,
  rater_id text collate "C" not null references athletes on delete cascade,
  ratee_id text collate "C" not null references athletes on delete cascade,
  source_id text collate "C" not null,
  technique score not null,
  guard score not null,
  sweeps score not null,
  takedowns score not null,
  submissions score not null,
  passing score not null,
  escapes score not null,
  conditioning score not null,
  oss boolean not null,
  created_at timestamptz not null,
  unique (rater_id, source_id),
  check (rater_id <> ratee_id)
);
create index on ratings (ratee_id, created_at);

-- A challenge's fight holds its opponent's id and never their name, so a deletion leaves nothing of them.
create table fights (
  id text collate "C" primary key,
  athlete_id text collate "C" not null references athletes on delete cascade,
  challenge_id text collate "C",
  opponent_id text collate "C" references athletes on delete set null,
  opponent_name text,
  date date not null,
  result text not null check (result in ('win', 'loss', 'draw')),
  method text not null,
  event text,
  created_at timestamptz not null,
  check ((challenge_id is null) <> (opponent_name is null))
);
create index on fights (athlete_id, date, id);
create index on fights (opponent_id) where opponent_id is not null;
create unique index on fights (challenge_id, athlete_id) where challenge_id is not null;

create table promotions (
  id text collate "C" primary key,
  athlete_id text collate "C" not null references athletes on delete cascade,
  belt belt not null,
  stripes smallint not null check (stripes between 0 and 4),
  date date not null,
  is_current boolean not null
);
create index on promotions (athlete_id);

-- All of it is recounted from the tables above and from athletes.
create table progress_totals (
  athlete_id text collate "C" primary key references athletes on delete cascade,
  oss_count integer not null default 0,
  oss_at timestamptz,
  wins integer not null default 0,
  wins_at timestamptz,
  losses integer not null default 0,
  draws integer not null default 0,
  last_week integer,
  last_run integer not null default 0,
  best_streak integer not null default 0,
  city_id text collate "C",
  state_id text collate "C",
  country_id text collate "C",
  listed_from timestamptz
);
create index on progress_totals (city_id, oss_count desc, oss_at, athlete_id, listed_from) where oss_count > 0;
create index on progress_totals (state_id, oss_count desc, oss_at, athlete_id, listed_from) where oss_count > 0;
create index on progress_totals (country_id, oss_count desc, oss_at, athlete_id, listed_from) where oss_count > 0;
create index on progress_totals (city_id, wins desc, wins_at, athlete_id, listed_from) where wins > 0;
create index on progress_totals (state_id, wins desc, wins_at, athlete_id, listed_from) where wins > 0;
create index on progress_totals (country_id, wins desc, wins_at, athlete_id, listed_from) where wins > 0;
`;
