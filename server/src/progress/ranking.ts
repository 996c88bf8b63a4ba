import { RANKING_SIZE } from '@jiu-jitsu/domain/record';
import { Ranking, RankingQuery } from '@jiu-jitsu/domain/schemas/record';
import { sql } from 'kysely';

import { summarize, SUMMARY_COLUMNS, type SummaryRow } from '../athletes/summary';
import { blockedWith } from '../athletes/visibility';
import { invalidInput } from '../http/errors';
import { route, type RequestContext } from '../http/route';
import { findRegion, type RegionRecord } from '../regions/gazetteer';

const COLUMNS = {
  oss: { score: sql.ref('ossScore'), reachedAt: sql.ref('ossAt') },
  wins: { score: sql.ref('winsScore'), reachedAt: sql.ref('winsAt') },
};

async function readRanking(
  context: RequestContext,
  region: RegionRecord,
  { by = 'oss', belt }: RankingQuery,
): Promise<Ranking> {
  const { db, viewer, now, language } = context;
  const { score, reachedAt } = COLUMNS[by];
  // Positions count only whom the viewer may see, so that no gap tells of a block. The totals carry
  // what `visibleTo` and `isHiddenMinor` would read, so counting stays within one index.
  const ranked = sql`(
    select athlete_id, ${score} as score, ${reachedAt} as reached_at from progress_totals
    where ${sql.ref(`${region.kind}Id`)} = ${region.id} and ${score} > 0 ${belt ? sql`and belt = ${belt}` : sql``}
      and (listed_from <= ${now} or athlete_id = ${viewer.id}) and athlete_id not in ${blockedWith(viewer.id)})`;

  const top = await sql<SummaryRow & { score: number }>`
    select ${sql.join(SUMMARY_COLUMNS.map((column) => sql.ref(column)))}, score
    from (select * from ${ranked} ranked order by score desc, reached_at, athlete_id limit ${RANKING_SIZE}) top
    join athletes on id = athlete_id
    order by score desc, reached_at, athlete_id`.execute(db);
  const items = top.rows.map((row, index) => ({ ...summarize(row, language), score: row.score, position: index + 1 }));

  const listed = items.find(({ id }) => id === viewer.id);
  if (listed || items.length < RANKING_SIZE) return { items, nextCursor: null, own: listed ?? null };

  const { rows } = await sql<{ position: number; score: number }>`
    select score, 1 + (select count(*) from ${ranked} others where others.score > own.score)
      + (select count(*) from ${ranked} others where others.score = own.score
          and (others.reached_at, others.athlete_id) < (own.reached_at, own.athlete_id)) as position
    from ${ranked} own where athlete_id = ${viewer.id}`.execute(db);
  return { items, nextCursor: null, own: rows[0] ?? null };
}

export const rankingRoute = route(
  {
    method: 'GET',
    url: '/rankings',
    summary: `A region’s top ${RANKING_SIZE}, and your own position`,
    query: RankingQuery,
    reply: Ranking,
  },
  async (context, { query }) => {
    const region = findRegion(query.region ?? context.viewer.cityId);
    if (!region) throw invalidInput({ region: { code: 'unknown_choice' } });
    return readRanking(context, region, query);
  },
);
