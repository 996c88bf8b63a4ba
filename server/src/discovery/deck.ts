import { ADULT_AGE } from '@jiu-jitsu/domain/age';
import { DAY_MS, shiftDays, shiftYears } from '@jiu-jitsu/domain/calendar';
import { checkDeckRanges, fitsAgeRange, SKIP_DAYS, stylesMatching } from '@jiu-jitsu/domain/deck';
import type { Point } from '@jiu-jitsu/domain/geo';
import type { Page } from '@jiu-jitsu/domain/schemas/common';
import type { DeckCard, DeckQuery } from '@jiu-jitsu/domain/schemas/discovery';
import { sql, type RawBuilder } from 'kysely';

import { findAthlete, requireVisibleAthlete } from '../athletes/lookup';
import { mayBeChallengedBy } from '../athletes/standing';
import { ApiError, invalidInput, refuseProblems } from '../http/errors';
import { keysetPaging } from '../http/paging';
import type { RequestContext } from '../http/route';
import { findCity } from '../regions/gazetteer';
import { dateIn } from '../timeZones';
import { discoverableBy, hasBelt, ownPosition } from './area';
import { cardsOf } from './cards';
import { findNearest, Nearness } from './nearest';

const paging = keysetPaging(Nearness);

/** Birth dates get two days' slack, since "today" depends on each athlete's city. `fitsAgeRange` has the last word. */
function filterConditions({ viewer, now }: RequestContext, filters: DeckQuery): RawBuilder<unknown>[] {
  const { minWeightKg, maxWeightKg, minAge = 0, maxAge } = filters;
  const bornYearsAgo = (years: number, slack: number) => shiftDays(shiftYears(dateIn('UTC', now), -years), slack);
  const styles = stylesMatching(filters.style);
  return [
    hasBelt(filters.belt),
    filters.challengeable && mayBeChallengedBy(viewer, now),
    filters.womenOnly && sql`women_training and adult_at <= ${now}`,
    styles && sql`style in (${sql.join(styles)})`,
    minWeightKg !== undefined && sql`weight_kg >= ${minWeightKg}`,
    maxWeightKg !== undefined && sql`weight_kg <= ${maxWeightKg}`,
    minAge >= ADULT_AGE && sql`adult_at <= ${now} and birth_date <= ${bornYearsAgo(minAge, 2)}`,
    maxAge !== undefined &&
      (maxAge < ADULT_AGE ? sql`adult_at > ${now}` : sql`birth_date > ${bornYearsAgo(maxAge + 1, -2)}`),
  ].filter((condition) => !!condition);
}

/** The filter would reveal who has the setting, so it is only for those who have it themselves. */
async function requireWomenTraining({ db, viewer }: RequestContext): Promise<void> {
  if ((await findAthlete(db, viewer.id))?.womenTraining) return;
  throw new ApiError(403, 'women_training_needed', 'This filter is for those whose own womenTraining is on.');
}

function cityCentre(id: string): Point {
  const city = findCity(id);
  if (!city) throw invalidInput({ region: { code: 'not_a_city' } });
  return city.location;
}

export async function dealCards(context: RequestContext, query: DeckQuery): Promise<Page<DeckCard>> {
  const { db, now, viewer } = context;
  refuseProblems(checkDeckRanges(query));
  if (query.womenOnly) await requireWomenTraining(context);
  const found = await findNearest(db, {
    table: 'athletes',
    after: paging.read(query.cursor),
    origin: query.region === undefined ? await ownPosition(context) : cityCentre(query.region),
    conditions: [
      ...filterConditions(context, query),
      discoverableBy(viewer.id),
      sql`id not in (select skipped_id from skips where athlete_id = ${viewer.id} and ends_at > ${now})`,
    ],
    limit: paging.limit,
  });
  const same = (nearness: Nearness) => nearness;
  const { items, nextCursor } = paging.page(found, same, same);
  const cards = await cardsOf(context, items);
  return { items: cards.filter(({ age }) => fitsAgeRange(age, query)), nextCursor };
}

export async function skipAthlete(context: RequestContext, id: string): Promise<void> {
  await requireVisibleAthlete(context, id);
  const endsAt = new Date(context.now.getTime() + SKIP_DAYS * DAY_MS);
  // The lock makes a deletion that is under way leave nothing to insert, instead of breaking the foreign key.
  await sql`
    insert into skips select ${context.viewer.id}, id, ${endsAt} from athletes where id = ${id} for key share
    on conflict (athlete_id, skipped_id) do update set ends_at = excluded.ends_at`.execute(context.db);
}

export async function unskipAthlete({ db, viewer }: RequestContext, id: string): Promise<void> {
  await db.deleteFrom('skips').where('athleteId', '=', viewer.id).where('skippedId', '=', id).execute();
}
