import { CursorQuery, IdParams } from '@jiu-jitsu/domain/schemas/common';
import { Fight, FightChanges, FightInput, FightPage } from '@jiu-jitsu/domain/schemas/record';
import { checkFight, tidyFight, type FightResult } from '@jiu-jitsu/domain/record';
import { sql } from 'kysely';

import { lockLifetime, requireVisibleAthlete } from '../athletes/lookup';
import { isHiddenMinor, visibleTo } from '../athletes/visibility';
import { newId } from '../db/ids';
import { ApiError, notFound, refuseProblems } from '../http/errors';
import { route, type RequestContext } from '../http/route';
import { byDate } from './byDate';
import type { FightRow } from './tables';

interface Opponent {
  displayName?: string | null;
  isHiddenMinor?: boolean | null;
}

/** A blocked or suspended opponent reads as a deleted one, so that none can be told apart. */
function present(fight: FightRow & Opponent, viewerId: string): Fight {
  const isOpponentUnder18 = Boolean(fight.isHiddenMinor) && ![fight.athleteId, fight.opponentId].includes(viewerId);
  const name = isOpponentUnder18 ? null : fight.displayName;
  return {
    ...fight,
    userId: fight.athleteId,
    opponentId: name ? fight.opponentId : null,
    opponentName: fight.opponentName ?? name ?? (isOpponentUnder18 ? 'Under 18' : 'Deleted athlete'),
    isOpponentUnder18,
  };
}

async function readRecord({ db, viewer, now }: RequestContext, athleteId: string, cursor?: string): Promise<FightPage> {
  const fights = db.selectFrom('fights').where('athleteId', '=', athleteId);
  const count = (result: FightResult) => sql<number>`count(*) filter (where result = ${result})`;
  const rows = await fights
    .leftJoin('athletes', (join) => join.onRef('athletes.id', '=', 'opponentId').on(visibleTo(viewer.id)))
    .selectAll('fights')
    .select(['displayName', isHiddenMinor(now).as('isHiddenMinor')])
    .$call(byDate.from('fights', cursor))
    .execute();
  const selfLogged = await fights
    .select([count('win').as('wins'), count('loss').as('losses'), count('draw').as('draws')])
    .where('challengeId', 'is', null)
    .executeTakeFirstOrThrow();
  return { ...byDate.page(rows, (fight) => present(fight, viewer.id)), selfLogged };
}

async function requireSelfLogged({ db, viewer }: RequestContext, id: string): Promise<FightRow> {
  const fight = await db
    .selectFrom('fights')
    .selectAll()
    .where((row) => row.and({ id, athleteId: viewer.id }))
    .executeTakeFirst();
  if (!fight) throw notFound();
  if (fight.challengeId) throw new ApiError(403, 'fight_read_only', 'The result of a challenge cannot be changed.');
  return fight;
}

const one = { url: '/fights/:id', params: IdParams };

export const fightRoutes = [
  route(
    {
      method: 'GET',
      url: '/users/:id/fights',
      summary: 'An athlete’s record',
      params: IdParams,
      query: CursorQuery,
      reply: FightPage,
    },
    async (context, { params, query }) =>
      readRecord(context, (await requireVisibleAthlete(context, params.id)).id, query.cursor),
  ),
  route(
    { method: 'POST', url: '/fights', summary: 'Log a fight', body: FightInput, reply: Fight, status: 201 },
    async (context, { body: { id = newId(), ...fields } }) => {
      const { db, viewer, now } = context;
      refuseProblems(checkFight(fields, await lockLifetime(context)));
      const fight = await db
        .insertInto('fights')
        .values({ ...tidyFight(fields), id, athleteId: viewer.id, createdAt: now })
        .returningAll()
        .executeTakeFirstOrThrow();
      return present(fight, viewer.id);
    },
  ),
  route({ ...one, method: 'GET', summary: 'A fight that you logged', reply: Fight }, async (context, { params }) =>
    present(await requireSelfLogged(context, params.id), context.viewer.id),
  ),
  route(
    { ...one, method: 'PATCH', summary: 'Change a fight that you logged', body: FightChanges, reply: Fight },
    async (context, { params, body }) => {
      const lifetime = await lockLifetime(context);
      const before = await requireSelfLogged(context, params.id);
      const edited = { ...before, opponentName: before.opponentName ?? '', ...body };
      refuseProblems(checkFight(edited, lifetime));
      const fight = tidyFight(edited);
      await context.db.updateTable('fights').set(fight).where('id', '=', before.id).execute();
      return present(fight, context.viewer.id);
    },
  ),
  route({ ...one, method: 'DELETE', summary: 'Delete a fight that you logged' }, async (context, { params }) => {
    const { id } = await requireSelfLogged(context, params.id);
    await context.db.deleteFrom('fights').where('id', '=', id).execute();
  }),
];
