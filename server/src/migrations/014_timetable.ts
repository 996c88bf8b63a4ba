import { lastOverdue } from '@jiu-jitsu/domain/fees';
import { sql } from 'kysely';

import type { Migration } from '../db/migrate';
import { dateIn } from '../timeZones';

const TIMETABLE = `
alter table classes add kind text, add welcomes_visitors boolean not null default false;
create index academies_near_city on academies (city_id);

alter table lessons
  add kind text,
  add welcomes_visitors boolean not null default false,
  add cancel_note text,
  add has_substitute boolean not null default false,
  add is_dropped boolean not null default false,
  add was_moved_late boolean not null default false;

create table closures (
  id text collate "C" primary key,
  academy_id text collate "C" not null references academies on delete cascade,
  first_date date not null,
  from_time text not null,
  last_date date not null check (last_date >= first_date),
  note text not null
);
create index on closures (academy_id, last_date);
`;

const ATTENDANCE = `
alter table attendance
  add member_id text collate "C",
  add logged_for text collate "C";
update attendance set member_id = members.id, logged_for = case when checked_in_at is not null then members.athlete_id end
from classes join members using (academy_id)
where classes.id = attendance.class_id and members.athlete_id = attendance.athlete_id;
alter table attendance
  drop athlete_id,
  add primary key (class_id, date, member_id),
  add foreign key (member_id) references members on delete cascade,
  add foreign key (logged_for) references athletes on delete set null;
create index on attendance (member_id, date);
create index on attendance (logged_for) where logged_for is not null;
`;

const FEES = `
-- What a member owes for one month. The months after one that recurs are alike, and are stored as they begin.
create table fees (
  academy_id text collate "C" not null references academies on delete cascade,
  member_id text collate "C" not null references members on delete cascade,
  period month not null,
  amount numeric(15, 4) not null check (amount >= 0),
  currency text not null,
  due_day smallint not null check (due_day between 1 and 31),
  paid_at timestamptz,
  is_waived boolean not null default false,
  is_last boolean not null default false,
  recurs boolean not null default false,
  is_overdue_told boolean not null default false,
  primary key (member_id, period)
);
create index on fees (academy_id, period);
create index fees_unsettled on fees (academy_id, period) include (member_id, due_day, amount, currency)
  where paid_at is null and not is_waived;
create index fees_recurring on fees (period, academy_id) where recurs;
create index fees_to_tell on fees (period, due_day) where paid_at is null and not is_waived and not is_overdue_told;
`;

/** Each month of 0.1.0's terms becomes a row, up to this month or the last one paid. */
const monthsOfTerms = (thisMonth: string) => sql`
  insert into fees (academy_id, member_id, period, amount, currency, due_day, paid_at, is_last, recurs)
  select terms.academy_id, members.id, months.period, amount, currency, due_day, paid_at,
         months.period = final.period and ends_before is not null and not exists (
           select from fee_terms as later
           where (later.academy_id, later.member_id, later.starts_in)
             = (terms.academy_id, terms.member_id, terms.ends_before)),
         months.period = final.period and ends_before is null
  from fee_terms as terms
  join members on (members.academy_id, members.athlete_id) = (terms.academy_id, terms.member_id)
  cross join lateral (
    select coalesce(
      to_char((ends_before || '-01')::date - 1, 'YYYY-MM'),
      greatest(starts_in, ${thisMonth}::text, (
        select max(period) from fee_payments as paid
        where (paid.academy_id, paid.member_id) = (terms.academy_id, terms.member_id)))) as period
  ) as final
  cross join lateral (
    select to_char(first_day, 'YYYY-MM') as period
    from generate_series((starts_in || '-01')::timestamp, (final.period || '-01')::timestamp, '1 month') as first_day
  ) as months
  left join fee_payments as paid
    on (paid.academy_id, paid.member_id, paid.period) = (terms.academy_id, terms.member_id, months.period)`;

export const timetable: Migration = {
  sql: TIMETABLE + ATTENDANCE + FEES,

  async run(tx, now) {
    await monthsOfTerms(now.toISOString().slice(0, 7)).execute(tx);
    await sql`drop table fee_payments, fee_terms`.execute(tx);

    // Debts from before the upgrade raise no notice.
    const zones = await sql<{ timeZone: string }>`select distinct time_zone from academies`.execute(tx);
    for (const { timeZone } of zones.rows) {
      const { period, dueDay } = lastOverdue(dateIn(timeZone, now));
      await sql`
        update fees set is_overdue_told = true
        where academy_id in (select id from academies where time_zone = ${timeZone})
          and (period, due_day) <= (${period}, ${dueDay})`.execute(tx);
    }
  },
};
