import { sql } from 'kysely';

import type { Migration } from '../db/migrate';
import { nearestCity } from '../regions/nearestCity';

export const results: Migration = {
  sql: `
alter domain verdict drop constraint verdict_check;
alter domain verdict add constraint verdict_check check (value in ('from', 'to', 'draw', 'not_held'));

alter table meetups
  add announced_lat latitude,
  add announced_lng longitude,
  add time_zone text not null default 'UTC',
  add agreed_start_at timestamptz,
  add proposals smallint not null default 0,
  add proposals_since timestamptz,
  add from_belt belt,
  add from_weight_kg numeric(5, 2),
  add to_belt belt,
  add to_weight_kg numeric(5, 2),
  add settle_by timestamptz,
  add interrupted_by text check (interrupted_by in ('from', 'to', 'suspension')),
  add remind_at timestamptz,
  add revision integer not null default 0;

-- The few challenges that can count as unsettled.
create index meetups_unsettled_from on meetups (from_id) where status not in ('completed', 'cancelled')
  and (from_verdict is not null or to_verdict is not null or interrupted_by is not null);
create index meetups_unsettled_to on meetups (to_id) where status not in ('completed', 'cancelled')
  and (from_verdict is not null or to_verdict is not null or interrupted_by is not null);

create table calendar_links (
  token_hash text collate "C" primary key,
  athlete_id text collate "C" not null references athletes on delete cascade,
  entry_id text,
  created_at timestamptz not null
);
create unique index on calendar_links (athlete_id, (entry_id is null));
`,

  async run(tx, now) {
    const { rows: places } = await sql<{ lat: number; lng: number }>`
      select distinct place_lat as lat, place_lng as lng from meetups where place_lat is not null`.execute(tx);
    const zones = places.map((place) => ({ ...place, zone: nearestCity(place).timeZone }));
    await sql`
      update meetups set time_zone = place.zone
      from json_to_recordset(${JSON.stringify(zones)}::text::json) as place (lat float8, lng float8, zone text)
      where (place_lat, place_lng) = (place.lat, place.lng)`.execute(tx);

    // A challenge that has already started gets its 14 days from the upgrade.
    await sql`
      update meetups set
        time_zone = coalesce((select time_zone from academies where id = academy_id), time_zone),
        announced_lat = place_lat,
        announced_lng = place_lng,
        agreed_start_at = case when status in ('accepted', 'awaiting_result', 'disputed', 'completed') then start_at end,
        settle_by = case when kind = 'challenge' then greatest(start_at, ${now}) + interval '336 hours' end,
        remind_at = case
          when status = 'accepted' and start_at - interval '2 hours' > ${now} then start_at - interval '2 hours'
          when status in ('awaiting_result', 'disputed') and not reminded then start_at + interval '72 hours' end`.execute(
      tx,
    );
    await sql`
      update meetups set due_at = least(due_at, remind_at, case when status = 'awaiting_result' then settle_by end)
      where status in ('accepted', 'awaiting_result')`.execute(tx);
    await sql`
      alter table meetups drop reminded, alter time_zone drop default,
        add check ((kind = 'challenge') = (settle_by is not null))`.execute(tx);
  },
};
