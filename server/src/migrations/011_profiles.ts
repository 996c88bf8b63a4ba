import type { Migration } from '../db/migrate';
import { scoreTotals } from '../progress/totals';

const BELTS = `array['white', 'blue', 'purple', 'brown', 'black']`;
const rankOf = (belt: string) => `array_position(${BELTS}, ${belt}::text)`;

const rankingIndex = (region: string, by: string) =>
  `create index on progress_totals (${region}_id, ${by}_score desc, ${by}_at, athlete_id, listed_from, belt)
   where ${by}_score > 0;`;

export const profiles: Migration = {
  sql: `
alter table athletes
  add also_known_as text not null default '',
  add bio text not null default '',
  add lesson_rate numeric(7, 2) check (lesson_rate between 0 and 99999),
  add lesson_currency text,
  add weight_unit text not null default 'kg' check (weight_unit in ('kg', 'lb')),
  add women_training boolean not null default false,
  add accepts_challenges text not null default 'anyone' check (accepts_challenges in ('anyone', 'confirmed', 'nobody')),
  add belt_confirmed boolean not null default false,
  add proven_belt belt,
  add held_belt belt,
  add held_until timestamptz,
  add check ((lesson_rate is null) = (lesson_currency is null)),
  add check ((held_belt is null) = (held_until is null));

update athletes set weight_unit = 'lb' where country_id = 'US';

-- An old challenge counts under the journey's belt for its date, but never above today's belt, since old lowerings
-- are not held against anyone. A cancelled or expired one does not say whether it was accepted.
update athletes set proven_belt = (${BELTS})[least(proven.rank, ${rankOf('belt')})]
from (
  select athletes.id, max(coalesce(
    (select ${rankOf('step.belt')} from promotions step
     where step.athlete_id = athletes.id and step.date <= (entered.created_at at time zone time_zone)::date
     order by step.is_current desc, step.date desc, 1 desc limit 1),
    (select min(${rankOf('step.belt')}) from promotions step where step.athlete_id = athletes.id))) as rank
  from (
    select from_id as athlete_id, created_at from meetups where kind = 'challenge'
    union all
    select to_id, created_at from meetups
    where kind = 'challenge' and status in ('accepted', 'awaiting_result', 'disputed', 'completed')
  ) entered join athletes on athletes.id = entered.athlete_id
  group by athletes.id
) proven
where athletes.id = proven.id;

create table belt_confirmations (
  athlete_id text collate "C" primary key references athletes on delete cascade,
  coach_id text collate "C" references athletes on delete set null,
  academy_id text collate "C" references academies on delete set null,
  date date not null
);
create index on belt_confirmations (coach_id);
create index on belt_confirmations (academy_id);

alter table promotions
  add sequence integer not null default 0,
  add is_joined_as boolean not null default false,
  add lowered_from belt,
  add held_until timestamptz,
  add corrected_on date,
  add challenged_under belt,
  add coach_id text collate "C" references athletes on delete set null,
  add academy_id text collate "C" references academies on delete set null;
create index on promotions (coach_id) where coach_id is not null;
create index on promotions (academy_id) where academy_id is not null;

-- The rank at onboarding is the first step that still bears the day of joining.
update promotions set is_joined_as = true
where id in (
  select distinct on (athlete_id) promotions.id from promotions join athletes on athletes.id = athlete_id
  where date = (created_at at time zone time_zone)::date
  order by athlete_id, is_current, ${rankOf('promotions.belt')}, promotions.stripes);

alter table fights add deleted_opponent_key text collate "C";

-- Dropping the two columns drops the old rankings' indexes.
alter table progress_totals drop oss_at, drop wins_at;
alter table progress_totals
  add belt belt,
  add oss_giver_count integer not null default 0,
  add oss_score integer not null default 0,
  add oss_at timestamptz,
  add opponent_count integer not null default 0,
  add beaten_count integer not null default 0,
  add wins_score integer not null default 0,
  add wins_at timestamptz;
${['city', 'state', 'country'].flatMap((region) => ['oss', 'wins'].map((by) => rankingIndex(region, by))).join('\n')}
`,
  rebuild: [scoreTotals],
};
