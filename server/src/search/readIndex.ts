import { sql } from 'kysely';

import { findAthlete } from '../athletes/lookup';
import type { SummaryRow } from '../athletes/summary';
import { blockedWith } from '../athletes/visibility';
import type { Db, Statement } from '../db/database';
import type { RequestContext } from '../http/route';
import { readCard } from './card';
import { cityIdIn, LAST } from './keys';
import type { Scan } from './plan';

/** A place in the results: the scan's name, then the index's own order. */
export type Position = [scan: string, key: string, size: number, athleteId: string];

export interface Candidate {
  athlete: SummaryRow;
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
 * The rows come back as one text, which is quicker to send and to read than rows or JSON.
 * The limit is a literal and the values sit in subqueries, or PostgreSQL would plan every call anew.
 */
function statementFor(db: Db, rows: number): Statement {
  const limit = sql.lit(rows);
  const now = sql`(select $3::timestamptz)`;
  const query = sql`
    select string_agg(line, e'\\n') as lines,
           case when count(*) < ${limit} then array_to_string(array(
             select word from search_typos where key = any (string_to_array((select $4::text), ' '))), ' ')
           end as "nearWords"
    from (
      select line
      from json_to_recordset($1::text::json) as scan (
        at int, "from" text, "afterSize" smallint, "afterId" text, "to" text, "in" text, "notIn" text,
        "minSize" smallint, "takesMinors" boolean, "keyLike" text, "restLike" text[], "restMatches" text[])
      cross join lateral (
        select concat_ws(e'\\x1f', at, key, size, athlete_id, place, hidden_until > ${now} is true, card) as line
        from search_entries
        where (key, size, athlete_id) > ("from", "afterSize", "afterId") and key <= "to" and size >= "minSize"
          and place >= "in" and place < "in" || ${sql.lit(LAST)} and place is distinct from "notIn"
          and key like "keyLike" is not false
          and rest like all ("restLike") is not false
          and rest ~ all ("restMatches") is not false
          and ("takesMinors" or hidden_until > ${now} is not true)
          and athlete_id not in ${blockedWith(sql<string>`(select $2::text)`)}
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
    in: scope.place,
    notIn: scope.exceptPlace,
    minSize,
    takesMinors: lookup?.tier === 'whole',
    keyLike: keys.like,
    restLike: rest?.like,
    restMatches: rest?.matches,
  };
}

function readCandidate(line: string): Candidate {
  const [scan, key = '', size, id = '', place = '', isHiddenMinor, card = ''] = line.split('\x1f');
  const athlete = readCard(card, id, cityIdIn(place));
  return { athlete, scan: Number(scan), key, size: Number(size), isHiddenMinor: isHiddenMinor === 't' };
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
  const [reply] = await services.database.runPrepared<Record<'lines' | 'nearWords', string | null>>(statement, values);

  const candidates = reply?.lines?.split('\n').map(readCandidate) ?? [];
  for (const { athlete } of candidates) athlete.displayName ||= (await findAthlete(db, athlete.id))?.displayName ?? '';
  return { candidates, nearWords: reply?.nearWords?.split(' ').filter(Boolean) ?? null };
}
