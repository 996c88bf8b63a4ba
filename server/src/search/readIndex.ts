import { sql } from 'kysely';

import type { SummaryRow } from '../athletes/summary';
import { isHiddenMinor, visibleTo } from '../athletes/visibility';
import type { Db, Statement } from '../db/database';
import type { RequestContext } from '../http/route';
import { LAST } from './keys';
import type { Scan } from './plan';

/** A place in the results: the scan's name, then the index's own order. */
export type Position = [scan: string, key: string, size: number, athleteId: string];

export interface Candidate extends SummaryRow {
  /** An index into the scans. */
  scan: number;
  key: string;
  size: number;
  isHiddenMinor: boolean;
}

export interface Batch {
  candidates: Candidate[];
  /** The indexed words under the given typo keys. Null until the scans have been read to their end. */
  nearWords: string[] | null;
}

/** The first read has a few rows to spare for those that are dropped. Later ones are rare, and grow. */
const BATCH_ROWS = [24, 100, 1000];

/**
 * The nested loops run the scans in order and stop at the limit, so a full page never touches the later ones.
 * The limit is a literal and the values sit in subqueries, or PostgreSQL would plan every call anew.
 */
function statementFor(db: Db, rows: number): Statement {
  const limit = sql.lit(rows);
  const [viewerId, now] = [sql<string>`(select $2::text)`, sql<Date>`(select $3::timestamptz)`];
  const query = sql`
    select coalesce(json_agg(candidate), '[]') as candidates,
           case when count(*) < ${limit} then to_json(array(
             select word from search_typos where key = any (string_to_array((select $4::text), ' ')))) end as "nearWords"
    from (
      select scan.at as scan, entry.*
      from json_to_recordset($1::text::json) as scan (
        at int, "from" text, "afterSize" smallint, "afterId" text, "to" text, place text, "exceptPlace" text,
        "minSize" smallint, "takesMinors" boolean, "keyLike" text, "restLike" text[], "restMatches" text[])
      cross join lateral (
        select key, size, athlete_id as id, athlete.*
        from search_entries cross join lateral (
          select display_name as "displayName", belt::text, stripes, photo_id as "photoId", city_id as "cityId",
                 ${isHiddenMinor(now)} as "isHiddenMinor"
          from athletes where id = athlete_id and ${visibleTo(viewerId)}
          limit 1) as athlete
        where (key, size, athlete_id) > (scan."from", scan."afterSize", scan."afterId") and key <= scan."to"
          and size >= scan."minSize"
          and search_entries.place >= scan.place and search_entries.place < scan.place || ${sql.lit(LAST)}
          and search_entries.place is distinct from scan."exceptPlace"
          and key like scan."keyLike" is not false
          and rest like all (scan."restLike") is not false
          and rest ~ all (scan."restMatches") is not false
          and (scan."takesMinors" or not "isHiddenMinor")
        order by key, size, athlete_id
        limit ${limit}) as entry
      limit ${limit}) as candidate`;
  return { name: `search_${rows}`, text: query.compile(db).sql };
}

const statements: Statement[] = [];

/** Whether a key lies at or after another in the index, which sorts by bytes. */
const isFrom = (key: string, from: string) => Buffer.compare(Buffer.from(key), Buffer.from(from)) >= 0;

function describe({ name, keys, scope, rest, lookup }: Scan, at: number, after: Position | null) {
  const minSize = rest?.minSize ?? 0;
  const resumes = after?.[0] === name && isFrom(after[1], keys.from);
  return {
    at,
    from: resumes ? after[1] : keys.from,
    afterSize: resumes ? after[2] : minSize,
    afterId: resumes ? after[3] : '',
    to: keys.to,
    place: scope.place,
    exceptPlace: scope.exceptPlace,
    minSize,
    takesMinors: lookup?.tier === 'whole',
    keyLike: keys.like,
    restLike: rest?.like,
    restMatches: rest?.matches,
  };
}

/** Reads the scans' next rows that the viewer may see, in one round trip. `round` counts the batches read so far. */
export async function readIndex(
  { services, db, viewer, now }: RequestContext,
  { scans, after, typoKeys, round }: { scans: Scan[]; after: Position | null; typoKeys: string[]; round: number },
): Promise<Batch> {
  const step = Math.min(round, BATCH_ROWS.length - 1);
  const statement = (statements[step] ??= statementFor(db, BATCH_ROWS[step] ?? 0));
  const described = JSON.stringify(scans.map((scan, at) => describe(scan, at, after)));
  const values = [described, viewer.id, now.toISOString(), typoKeys.join(' ')];
  const [batch] = await services.database.runPrepared<Batch>(statement, values);
  return batch as Batch;
}
