import type { Belt } from '@jiu-jitsu/domain/belts';
import { sql } from 'kysely';

import { findAthlete } from '../athletes/lookup';
import { blockedWith } from '../athletes/visibility';
import { confirmViewer, currentVersion } from '../auth/recentViewers';
import type { Db, Statement } from '../db/database';
import type { RequestContext } from '../http/route';
import { fellowMembersOf } from '../members/fellows';
import { readCard, type Card } from './card';
import { LAST } from './keys';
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
const BATCH_ROWS = [24, 100, 1000];

/**
 * The nested loops run the scans in order and stop at the limit, so a full page never touches the later ones.
 * The rows come back as one text, which is quicker to send and to read than rows or JSON.
 * The limit is a literal and the values sit in subqueries, or PostgreSQL would plan every call anew.
 */
function statementFor(db: Db, rows: number): Statement {
  const limit = sql.lit(rows);
  const text = (position: number) => sql<string>`(select $${sql.lit(position)}::text)`;
  const now = sql<Date>`(select $2::timestamptz)`;
  const [viewerId, belts, keys, keyStarts, tokenHash] = [text(3), text(4), text(5), text(6), text(7)];
  const query = sql`
    select string_agg(line, e'\\n') as candidates, ${currentVersion(tokenHash, now)} as version,
           case when count(*) < ${limit} then ${readVocabulary('athleteVocabulary', keys, keyStarts)} end as vocabulary
    from (
      select line
      from json_to_recordset($1::text::json) as scans (
        scan int, "from" text, "afterSize" smallint, "afterId" text, "to" text, "keyLike" text,
        "inPath" text, "exceptPath" text, "minSize" smallint, "oneLike" text[], "anotherLike" text[])
      cross join lateral (
        select concat_ws(e'\\x1f', scan, key, size, athlete_id, card,
          case when hidden_until > ${now} then
            case when athlete_id in ${fellowMembersOf(viewerId)} then 'fellowMember' else 'stranger' end
          end) as line
        from search_entries
        where (key, size, athlete_id) > ("from", "afterSize", "afterId") and key <= "to" and size >= "minSize"
          and city_path >= "inPath" and city_path < "inPath" || ${sql.lit(LAST)}
          and city_path is distinct from "exceptPath"
          and key like "keyLike" is not false
          and other_words like any ("oneLike") is not false
          and other_words like any ("anotherLike") is not false
          and (${belts} = '*' or strpos(${belts}, split_part(card, e'\\t', 1)) > 0)
          and athlete_id not in ${blockedWith(viewerId)}
        order by key, size, athlete_id
        limit ${limit}) as entry
      limit ${limit}) as candidate`;
  return { name: `search_${rows}`, text: query.compile(db).sql };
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
  const [reply] = await services.database.runPrepared<Record<'candidates' | 'version' | 'vocabulary', string | null>>(
    statement,
    [
      JSON.stringify(scans.map((scan, at) => asRecord(scan, at, after))),
      now.toISOString(),
      viewer.id,
      belts?.join(' ') ?? '*',
      vocabulary?.keys.join(' ') ?? '',
      vocabulary?.keyStarts.join(' ') ?? '',
      viewer.isUnconfirmed ? viewer.tokenHash : '',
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
