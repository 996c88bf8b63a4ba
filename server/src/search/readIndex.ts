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
  isVisible: boolean;
  isHiddenMinor: boolean;
}

export interface Batch {
  candidates: Candidate[];
  /** The indexed words under the given typo keys. Null until the scans have been read to their end. */
  nearWords: string[] | null;
}

/** The first read has a few rows to spare for those that are dropped. Later ones are rare, and grow. */
const BATCH_ROWS = [24, 100, 1000];

// The nested loops run the scans in order and stop at the limit, so a full page never touches the later ones.
// The limit is a literal so that PostgreSQL settles on one plan.
function statementFor(db: Db, rows: number): Statement {
  const limit = sql.lit(rows);
  const query = sql`
    select scan.at as scan, entry.key, entry.size, entry.athlete_id as id, athletes.*
    from json_to_recordset($1::text::json) as scan (
      at int, "from" text, "afterSize" smallint, "afterId" text, "to" text, "placeFrom" text, "placeTo" text,
      "exceptPlace" text, "minSize" smallint, "leadsOnly" boolean, "keyLike" text, "restLike" text[], "restMatches" text[])
    cross join lateral (
      select key, size, athlete_id from search_entries
      where (key, size, athlete_id) > (scan."from", scan."afterSize", scan."afterId") and key <= scan."to"
        and size >= scan."minSize" and place >= scan."placeFrom" and place < scan."placeTo"
        and place is distinct from scan."exceptPlace"
        and (leads or scan."leadsOnly" is null)
        and key like scan."keyLike" is not false
        and rest like all (scan."restLike") is not false
        and rest ~ all (scan."restMatches") is not false
      order by key, size, athlete_id
      limit ${limit}) as entry
    left join lateral (
      select display_name as "displayName", belt::text, stripes, photo_id as "photoId", city_id as "cityId",
             ${visibleTo(sql<string>`$2`)} as "isVisible", ${isHiddenMinor(sql<Date>`$3`)} as "isHiddenMinor"
      from athletes where id = entry.athlete_id
      limit 1) as athletes on true
    union all
    select null, string_agg(word, ' '), null, null, null, null, null, null, null, null, null
    from search_typos where key = any (string_to_array($4, ' '))
    limit ${limit}`;
  return { name: `search_${rows}`, text: query.compile(db).sql };
}

const statements: Statement[] = [];

/** Whether a key lies at or after another in the index, which sorts by bytes. */
const isFrom = (key: string, from: string) => Buffer.compare(Buffer.from(key), Buffer.from(from)) >= 0;

function describe(scan: Scan, at: number, after: Position | null) {
  const { from, to, keyLike, restLike, restMatches, leadsOnly, minSize = 0, scope } = scan;
  const resumes = after?.[0] === scan.name && isFrom(after[1], from);
  return {
    at,
    from: resumes ? after[1] : from,
    afterSize: resumes ? after[2] : minSize,
    afterId: resumes ? after[3] : '',
    to,
    placeFrom: scope.place,
    placeTo: scope.place + LAST,
    exceptPlace: scope.exceptPlace,
    minSize,
    leadsOnly,
    keyLike,
    restLike,
    restMatches,
  };
}

/** Reads the next rows of the scans in one round trip. `round` counts the full batches read so far. */
export async function readIndex(
  { services, db, viewer, now }: RequestContext,
  { scans, after, typoKeys, round }: { scans: Scan[]; after: Position | null; typoKeys: string[]; round: number },
): Promise<Batch> {
  const step = Math.min(round, BATCH_ROWS.length - 1);
  const statement = (statements[step] ??= statementFor(db, BATCH_ROWS[step] ?? 0));
  const described = JSON.stringify(scans.map((scan, at) => describe(scan, at, after)));
  const rows = await services.database.runPrepared<Candidate>(statement, [
    described,
    viewer.id,
    now.toISOString(),
    typoKeys.join(' '),
  ]);
  const end = rows.at(-1)?.scan === null ? rows.pop() : undefined;
  return { candidates: rows, nearWords: end ? (end.key?.split(' ') ?? []) : null };
}
