import type { Belt } from '@jiu-jitsu/domain/belts';
import { sql } from 'kysely';

import { findAthlete } from '../athletes/lookup';
import { blockedWith } from '../athletes/visibility';
import { confirmViewer, currentVersion } from '../auth/recentViewers';
import type { Db, Statement } from '../db/database';
import type { RequestContext } from '../http/route';
import { areFellowMembers } from '../members/fellows';
import { readCard, type Card } from './card';
import { LAST } from './keys';
import { isNear } from './lookups';
import type { Scan } from './scans';
import type { VocabularyRow } from './tables';
import type { VocabularyQuery } from './vocabulary';
import { parseRows, readVocabulary } from './vocabularyStore';

/** A place in the results: the scan's name, then the index's own order. */
export type Position = [scan: string, key: string, size: number, athleteId: string];

/** An athlete whom the viewer may see, with the entry that led to them. */
export interface Candidate {
  athlete: Card;
  /** An index into the scans. */
  scan: number;
  key: string;
  size: number;
  /** Only for an athlete who is hidden and under 18. */
  hiddenChild: 'fellowMember' | 'stranger' | undefined;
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
const BATCH_ROWS = [26, 100, 1000];

/** PostgreSQL sets up every part of a statement, run or not, so a read has only the parts that it needs. */
interface Parts {
  rows: number;
  checksToken: boolean;
  readsVocabulary: boolean;
  findsHiddenChildren: boolean;
}

/**
 * The nested loops run the scans in order and stop at the limit, so a full page never touches the later ones.
 * Scans and rows travel as delimited text, which is quicker to send and to read than arrays, rows or JSON.
 * The limit is a literal and the values sit in subqueries, or PostgreSQL would plan every call anew.
 */
function writeStatement(db: Db, { rows, checksToken, readsVocabulary, findsHiddenChildren }: Parts): string {
  const limit = sql.lit(rows);
  const [now, viewerId] = [sql<Date>`given.now`, sql<string>`given.viewer_id`];
  const vocabulary = readVocabulary('athleteVocabulary', sql`given.keys`, sql`given.key_starts`);
  const hiddenChild = sql`case when hidden_until > ${now} then
    case when ${areFellowMembers(viewerId, sql`entry.athlete_id`)} then 'fellowMember' else 'stranger' end end`;
  return sql`
    select candidates, ${checksToken ? currentVersion(sql`given.token_hash`, now) : sql`null`} as version,
           case when row_count < ${limit} then ${readsVocabulary ? vocabulary : sql`''`} end as vocabulary
    from (select $1::text as scans, $2::timestamptz as now, $3::text as viewer_id, $4::text as belts,
                 $5::text as keys, $6::text as key_starts, $7::text as token_hash offset 0) as given
    cross join lateral (
      select string_agg(line, e'\\n') as candidates, count(*) as row_count
      from (
        select line
        from (select position - 1 as position, field[1] as from_key, field[2]::smallint as after_size,
                     coalesce(field[3], '') as after_id, coalesce(field[4] || ${sql.lit(LAST)}, field[5]) as to_key,
                     field[6] as key_like, coalesce(field[7], '') as in_path, field[8] as except_path,
                     field[9]::smallint as min_size,
                     string_to_array(field[10], ',') as one_like, string_to_array(field[11], ',') as another_like
              from (select position, string_to_array(scan, e'\\t', '') as field
                    from string_to_table(given.scans, e'\\n') with ordinality as lines (scan, position)
                    offset 0) as fields
              offset 0) as scan
        cross join lateral (
          select concat_ws(e'\\x1f', position, key, size, athlete_id, card,
                           ${findsHiddenChildren ? hiddenChild : sql`null`}) as line
          from search_entries as entry
          where (key, size, athlete_id) > (from_key, after_size, after_id) and key <= to_key and size >= min_size
            and city_path >= in_path and city_path < in_path || ${sql.lit(LAST)}
            and city_path is distinct from except_path
            and key like key_like is not false
            and other_words like any (one_like) is not false
            and other_words like any (another_like) is not false
            and (${sql.lit(findsHiddenChildren)} or hidden_until > ${now} is not true)
            and (given.belts = '*' or strpos(given.belts, split_part(card, e'\\t', 1)) > 0)
            and athlete_id not in ${blockedWith(sql<string>`(select $3::text)`)}
          order by key, size, athlete_id
          limit ${limit}) as entries
        limit ${limit}) as candidate) as batch`.compile(db).sql;
}

const statements = new Map<string, Statement>();

function statementWith(db: Db, parts: Parts): Statement {
  const name = `search_${Object.values(parts).join('_')}`;
  const statement = statements.get(name) ?? { name, text: writeStatement(db, parts) };
  statements.set(name, statement);
  return statement;
}

function parseCandidate(line: string): Candidate {
  const [scan, key = '', size, id = '', card = '', hiddenChild] = line.split('\x1f');
  return {
    athlete: readCard(id, card),
    scan: Number(scan),
    key,
    size: Number(size),
    hiddenChild: hiddenChild as Candidate['hiddenChild'],
  };
}

/** Whether a key lies at or after another in the index, which sorts by bytes. */
const isFrom = (key: string, from: string) => Buffer.compare(Buffer.from(key), Buffer.from(from)) >= 0;

function scanLine({ name, keys, filter }: Scan, after: Position | null): string {
  const { from, start, like = '' } = keys;
  const { inPath, exceptPath = '', minSize, otherWordsLike } = filter;
  const first = after?.[0] === name && isFrom(after[1], from) ? after.slice(1).join('\t') : `${from}\t${minSize}\t`;
  const last = start ? `${start}\t` : `\t${from}`;
  return `${first}\t${last}\t${like}\t${inPath}\t${exceptPath}\t${minSize}\t${otherWordsLike.join('\t')}`;
}

/** Reads the scans' next rows in one round trip. `round` counts the batches read so far. */
export async function readIndex(
  { services, db, viewer, now }: RequestContext,
  { scans, after, belts, vocabulary }: IndexRead,
  round: number,
): Promise<Batch> {
  const statement = statementWith(db, {
    rows: BATCH_ROWS[Math.min(round, BATCH_ROWS.length - 1)] ?? 0,
    checksToken: viewer.isUnconfirmed === true,
    readsVocabulary: vocabulary !== undefined,
    findsHiddenChildren: scans.some(({ lookup }) => !lookup || !isNear(lookup.tier)),
  });
  const [reply] = await services.database.runPrepared<Record<'candidates' | 'version' | 'vocabulary', string | null>>(
    statement,
    [
      scans.map((scan) => scanLine(scan, after)).join('\n'),
      now.toISOString(),
      viewer.id,
      belts?.join(' ') ?? '*',
      vocabulary?.keys ?? '',
      vocabulary?.keyStarts ?? '',
      viewer.tokenHash,
    ],
  );
  confirmViewer(viewer, reply?.version);

  const candidates = reply?.candidates?.split('\n').map(parseCandidate) ?? [];
  for (const candidate of candidates) {
    // Names too long for a card are read from the athlete's own row.
    if (!candidate.athlete.displayName)
      candidate.athlete = (await findAthlete(db, candidate.athlete.id)) ?? candidate.athlete;
  }
  return { candidates, vocabularyRows: typeof reply?.vocabulary === 'string' ? parseRows(reply.vocabulary) : null };
}
