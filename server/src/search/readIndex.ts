import type { Belt } from '@jiu-jitsu/domain/belts';
import type { Standing } from '@jiu-jitsu/domain/challengeRule';
import { sql } from 'kysely';

import { STANDING_COLUMNS } from '../athletes/standing';
import { SUMMARY_COLUMNS, type SummaryRow } from '../athletes/summary';
import type { AthleteRow } from '../athletes/tables';
import { isHiddenMinor, visibleTo } from '../athletes/visibility';
import type { Db, Statement } from '../db/database';
import type { RequestContext } from '../http/route';
import { fellowMembersOf } from '../members/fellows';
import { LAST } from './keys';
import type { Scan } from './scans';
import type { VocabularyRow } from './tables';
import type { VocabularyQuery } from './vocabulary';
import { parseRows, readVocabulary } from './vocabularyStore';

/** A place in the results: the scan's name, then the index's own order. */
export type Position = [scan: string, key: string, size: number, athleteId: string];

export const RESULT_COLUMNS = [
  ...SUMMARY_COLUMNS,
  ...STANDING_COLUMNS,
  'athletes.weightKg',
  'athletes.alsoKnownAs',
] as const;
export type ResultRow = SummaryRow & Standing & Pick<AthleteRow, 'weightKg' | 'alsoKnownAs'>;

/** An athlete whom the viewer may see, with the entry that led to them. */
export interface Candidate extends ResultRow {
  /** An index into the scans. */
  scan: number;
  key: string;
  size: number;
  /** Null unless the athlete is hidden and under 18. */
  hiddenChild: 'fellowMember' | 'stranger' | null;
}

export interface IndexRead {
  scans: Scan[];
  after: Position | null;
  /** Only athletes of these belts, if given. */
  belts: readonly Belt[] | undefined;
  /** Read in the same round trip, if the scans end first. */
  vocabulary: VocabularyQuery | undefined;
}

export interface Batch {
  candidates: Candidate[];
  /** Null until the scans have been read to their end. */
  vocabularyRows: VocabularyRow[] | null;
}

/** The first batch has a few rows to spare for those that are dropped. Later ones are rare, and grow. */
const BATCH_ROWS = [24, 100, 1000];

/**
 * The nested loops run the scans in order and stop at the limit, so a full page never touches the later ones.
 * The limit is a literal and the values sit in subqueries, or PostgreSQL would plan every call anew.
 */
function statementFor(db: Db, rows: number): Statement {
  const limit = sql.lit(rows);
  const text = (position: number) => sql<string>`(select $${sql.lit(position)}::text)`;
  const [viewerId, belts, keys, keyStarts] = [text(3), text(4), text(5), text(6)];
  const columns = RESULT_COLUMNS.map((column) => sql`${sql.ref(column)} as "${sql.raw(column.split('.')[1] ?? '')}"`);
  const query = sql`
    select json_agg(candidate) as candidates,
           case when count(*) < ${limit} then ${readVocabulary('athleteVocabulary', keys, keyStarts)} end as vocabulary
    from (
      select scan, entry.*
      from json_to_recordset($1::text::json) as scans (
        scan int, "from" text, "afterSize" smallint, "afterId" text, "to" text, "keyLike" text,
        "inPath" text, "exceptPath" text, "minSize" smallint, "oneLike" text[], "anotherLike" text[])
      cross join lateral (
        select key, size, athlete.*
        from search_entries
        cross join lateral (
          select ${sql.join(columns)},
                 case when ${isHiddenMinor(sql<Date>`(select $2::timestamptz)`)} then
                   case when id in ${fellowMembersOf(viewerId)} then 'fellowMember' else 'stranger' end
                 end as "hiddenChild"
          from athletes
          where id = search_entries.athlete_id and ${visibleTo(viewerId)}
            and (${belts} = '*' or strpos(${belts}, belt) > 0)
          offset 0) as athlete
        where (key, size, athlete_id) > ("from", "afterSize", "afterId") and key <= "to" and size >= "minSize"
          and city_path >= "inPath" and city_path < "inPath" || ${sql.lit(LAST)}
          and city_path is distinct from "exceptPath"
          and key like "keyLike" is not false
          and other_words like any ("oneLike") is not false
          and other_words like any ("anotherLike") is not false
        order by key, size, athlete_id
        limit ${limit}) as entry
      limit ${limit}) as candidate`;
  return { name: `search_${rows}`, text: query.compile(db).sql };
}

const statements: Statement[] = [];

/** Whether a key lies at or after another in the index, which sorts by bytes. */
const isFrom = (key: string, from: string) => Buffer.compare(Buffer.from(key), Buffer.from(from)) >= 0;

function asRecord(scan: Scan, at: number, after: Position | null) {
  const { name, from, to, keyLike, inPath, exceptPath, minSize, otherWordsLike } = scan;
  const resumes = after?.[0] === name && isFrom(after[1], from);
  return {
    scan: at,
    from: resumes ? after[1] : from,
    afterSize: resumes ? after[2] : minSize,
    afterId: resumes ? after[3] : '',
    to,
    keyLike,
    inPath,
    exceptPath,
    minSize,
    oneLike: otherWordsLike[0],
    anotherLike: otherWordsLike[1],
  };
}

/** Reads the scans' next rows in one round trip. `round` counts the batches read so far. */
export async function readIndex(
  { services, db, viewer, now }: RequestContext,
  { scans, after, belts, vocabulary }: IndexRead,
  round: number,
): Promise<Batch> {
  const step = Math.min(round, BATCH_ROWS.length - 1);
  const statement = (statements[step] ??= statementFor(db, BATCH_ROWS[step] ?? 0));
  const [reply] = await services.database.runPrepared<{ candidates: Candidate[] | null; vocabulary: string | null }>(
    statement,
    [
      JSON.stringify(scans.map((scan, at) => asRecord(scan, at, after))),
      now.toISOString(),
      viewer.id,
      belts?.join(' ') ?? '*',
      vocabulary?.keys.join(' ') ?? '',
      vocabulary?.keyStarts.join(' ') ?? '',
    ],
  );
  const { candidates = null, vocabulary: lines = null } = reply ?? {};
  return { candidates: candidates ?? [], vocabularyRows: lines === null ? null : parseRows(lines) };
}
