import type { Migration } from '../db/migrate';

const BELTS = `array['white', 'blue', 'purple', 'brown', 'black']`;
const rankOf = (belt: string) => `array_position(${BELTS}, ${belt}::text)`;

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
`,
};
