import type { Migration } from '../db/migrate';
import { academySearchIndex } from '../search/academyIndex';
import { athleteSearchIndex } from '../search/upkeep';

const sql = `
drop table search_entries, search_typos;

-- athlete_id has no foreign key, whose index would double the cost of a write. A hook removes the rows.
create table search_entries (
  hidden_until timestamptz,
  size smallint not null,
  key text collate "C" not null,
  athlete_id text collate "C" not null,
  city_path text collate "C" not null,
  other_words text collate "C",
  card text not null
) with (autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01);
create unique index search_entries_in_order on search_entries (key, size, athlete_id, city_path)
  include (other_words, card, hidden_until);

create table athlete_vocabulary (
  key text collate "C" not null,
  word text collate "C" not null,
  primary key (key, word)
);
create table academy_vocabulary (like athlete_vocabulary including all);

alter table academies add region_ids text[] collate "C" not null default '{}';
alter table academies alter region_ids drop default;
create index academies_by_region on academies using gin (region_ids) with (fastupdate = off);
`;

export const soundSearch: Migration = { sql, rebuild: [athleteSearchIndex, academySearchIndex] };
