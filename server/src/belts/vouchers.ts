import type { Voucher } from '@jiu-jitsu/domain/schemas/athletes';

import { isMinor } from '../athletes/lookup';
import type { AthleteRow } from '../athletes/tables';
import { visibleTo } from '../athletes/visibility';
import type { Context } from '../services';

type ViewerContext = Context & { viewer: { id: string } };

/**
 * The coaches who vouch for an athlete in `table`, by the id of their row, as far as the viewer may know them. A
 * child's coach and academy would say where the child trains, so only the child is told.
 */
export async function vouchersOf(
  { db, viewer, now }: ViewerContext,
  athlete: AthleteRow,
  table: 'beltConfirmations' | 'promotions',
): Promise<Map<string, Voucher>> {
  if (isMinor(athlete, now) && viewer.id !== athlete.id) return new Map();
  const rows = await db
    .selectFrom(`${table as 'promotions'} as vouching`)
    .innerJoin('athletes', 'athletes.id', 'vouching.coachId')
    .leftJoin('academies', 'academies.id', 'vouching.academyId')
    .select(table === 'promotions' ? 'vouching.id as key' : 'vouching.athleteId as key')
    .select(['athletes.id as coachId', 'displayName as coachName', 'academies.name as academyName', 'vouching.date'])
    .where('vouching.athleteId', '=', athlete.id)
    .where(visibleTo(viewer.id))
    .execute();
  return new Map(rows.map(({ key, ...voucher }) => [key, voucher]));
}

export async function confirmedBy(context: ViewerContext, athlete: AthleteRow): Promise<Voucher | null> {
  if (!athlete.beltConfirmed) return null;
  return (await vouchersOf(context, athlete, 'beltConfirmations')).get(athlete.id) ?? null;
}
