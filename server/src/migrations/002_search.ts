export const search = `
-- athlete_id has no foreign key, whose index would double the cost of a write. A hook removes the rows.
create table search_entries (
  hidden_until timestamptz,
  size smallint not null,
  key text collate "C" not null,
  athlete_id text collate "C" not null,
  place text collate "C" not null,
  rest text collate "C",
  card text not null
) with (autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01);
create unique index search_entries_in_order on search_entries (key, size, athlete_id, place)
  include (rest, card, hidden_until);

create table search_typos (
  key text collate "C" not null,
  word text collate "C" not null,
  primary key (key, word)
);
`;
