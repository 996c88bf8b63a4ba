export const discovery = `
create table skips (
  athlete_id text collate "C" not null references athletes on delete cascade,
  skipped_id text collate "C" not null references athletes on delete cascade,
  ends_at timestamptz not null,
  primary key (athlete_id, skipped_id)
);
create index on skips (skipped_id);
create index on skips (ends_at);

-- How many athletes of a belt stand in a square of 2^level degrees. The sums are in millionths of a degree.
create table map_cells (
  level integer not null,
  x integer not null,
  y integer not null,
  belt belt not null,
  athletes integer not null,
  lat_sum bigint not null,
  lng_sum bigint not null,
  primary key (level, x, y, belt)
);
create index on map_cells (level) where athletes = 0;

-- The deck reads only these two: the first for wide filters near by, the second for narrow ones far away.
create index athletes_by_position on athletes (belt, shown_lat, shown_lng)
  include (id, weight_kg, birth_date, adult_at, style) where shown_lat is not null and not suspended;
create index athletes_by_build on athletes (belt, weight_kg, birth_date)
  include (id, adult_at, style, shown_lat, shown_lng) where shown_lat is not null and not suspended;

create index academies_by_position on academies (lat, lng);
create index academies_by_name on academies using gin (name_words) with (fastupdate = off);
`;
