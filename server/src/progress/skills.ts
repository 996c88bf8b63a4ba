import { countOf, MEAN_MONTHS, meansOf, SKILLS, type ScoreSums } from '@jiu-jitsu/domain/ratings';
import { IdParams } from '@jiu-jitsu/domain/schemas/common';
import { Skills } from '@jiu-jitsu/domain/schemas/ratings';
import { sql } from 'kysely';

import { requireVisibleAthlete } from '../athletes/lookup';
import { route } from '../http/route';

const HISTORY_MONTHS = 24;

/** `month` counts from January of year 0, in UTC. `isRecent` parts the month that the last 12 cut through. */
type MonthSums = ScoreSums & { month: number; isRecent: boolean };

const monthStart = (month: number) => new Date(Date.UTC(Math.floor(month / 12), month % 12));

export const skillsRoute = route(
  { method: 'GET', url: '/users/:id/skills', summary: 'An athlete’s Card 360', params: IdParams, reply: Skills },
  async (context, { params }) => {
    const { db, now } = context;
    const athlete = await requireVisibleAthlete(context, params.id);
    const thisMonth = now.getUTCFullYear() * 12 + now.getUTCMonth();
    const firstMonth = thisMonth - HISTORY_MONTHS + 1;

    const isRecent = sql<boolean>`created_at > ${now}::timestamptz - make_interval(months => ${MEAN_MONTHS})`;

    const { rows } = await sql<MonthSums>`
      select (date_part('year', created_at at time zone 'UTC') * 12
          + date_part('month', created_at at time zone 'UTC') - 1)::integer as month,
        ${isRecent} as is_recent,
        count(*), ${sql.join(SKILLS.map((skill) => sql`sum(${sql.ref(skill)}) as ${sql.ref(skill)}`))}
      from ratings
      where ratee_id = ${athlete.id} and created_at >= ${monthStart(firstMonth - MEAN_MONTHS + 1)}
      group by 1, 2`.execute(db);

    const { raterCount } = await db
      .selectFrom('ratings')
      .select(({ fn }) => fn.count<number>('raterId').distinct().as('raterCount'))
      .where('rateeId', '=', athlete.id)
      .where(isRecent)
      .executeTakeFirstOrThrow();

    const recent = rows.filter((sums) => sums.isRecent);
    const endingWith = (last: number) =>
      last === thisMonth ? recent : rows.filter(({ month }) => month <= last && month > last - MEAN_MONTHS);
    const history = Array.from({ length: HISTORY_MONTHS }, (_, index) => ({
      month: monthStart(firstMonth + index)
        .toISOString()
        .slice(0, 7),
      means: meansOf(endingWith(firstMonth + index)),
    }));
    return { means: meansOf(recent), ratingCount: countOf(recent), raterCount, history };
  },
);
