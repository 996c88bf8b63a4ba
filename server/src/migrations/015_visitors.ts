import type { Migration } from '../db/migrate';
import { mapCells } from '../discovery/cells';

export const visitors: Migration = {
  sql: `
-- The map's squares count academies too: a row's kind is a belt, or 'academy'.
truncate map_cells;
alter table map_cells alter belt type text;
alter table map_cells rename belt to kind;
alter table map_cells rename athletes to total;

create index athletes_women_by_position on athletes (belt, shown_lat, shown_lng)
  include (id, weight_kg, birth_date, adult_at, style)
  where women_training and shown_lat is not null and not suspended;
`,
  rebuild: [mapCells],
};
