import { DAY_MS } from '@jiu-jitsu/domain/calendar';
import { sql } from 'kysely';

import { adultAtIn } from '../athletes/row';
import type { Db } from '../db/database';
import type { Migration } from '../db/migrate';

const ATTENDANCE = `
create table unticks (
  member_id text collate "C" not null references members on delete cascade,
  class_id text collate "C" not null references classes on delete cascade,
  date date not null,
  unticked_at timestamptz not null,
  primary key (member_id, class_id, date)
);
create index on unticks (class_id);

-- Attendance in 0.1.0 named the athlete. The first default says so without rewriting the table.
alter table attendance add is_own_visit boolean not null default true;
alter table attendance alter is_own_visit set default false;
`;

/**
 * 0.1.0 worked out each 18th birthday by Node's zone rules. Only those still to come decide anything.
 * Search and the rankings hold copies, and earlier migrations of this release have both rebuilt afterwards.
 */
async function correctAdultAt(tx: Db, now: Date): Promise<void> {
  const { rows } = await sql<{ id: string; timeZone: string; birthDate: string; adultAt: Date }>`
    select id, time_zone, birth_date, adult_at from athletes
    where adult_at > ${new Date(now.getTime() - DAY_MS)}`.execute(tx);
  const corrected = rows.flatMap(({ id, timeZone, birthDate, adultAt }) => {
    const instant = adultAtIn(timeZone, birthDate);
    return instant.getTime() === adultAt.getTime() ? [] : { id, instant };
  });
  await sql`
    update athletes set adult_at = corrected.instant
    from json_to_recordset(${JSON.stringify(corrected)}::text::json) as corrected (id text, instant timestamptz)
    where athletes.id = corrected.id`.execute(tx);
}

export const corrections: Migration = { sql: ATTENDANCE, run: correctAdultAt };
