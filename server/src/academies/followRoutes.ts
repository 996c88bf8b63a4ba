import { AcademySummary } from '@jiu-jitsu/domain/schemas/academies';
import { AthleteSummary } from '@jiu-jitsu/domain/schemas/athletes';
import { CursorQuery, Id, IdParams, Page } from '@jiu-jitsu/domain/schemas/common';
import { sql } from 'kysely';

import { isMinor, requireVisibleAthlete } from '../athletes/lookup';
import { summarize, SUMMARY_COLUMNS } from '../athletes/summary';
import { visibleTo } from '../athletes/visibility';
import { keysetPaging } from '../http/paging';
import { route } from '../http/route';
import { NamePosition } from '../members/lookup';
import { requireRole } from '../members/roles';
import { requireAcademy } from './lookup';
import { selectSummaries, summarizeAcademy } from './present';

const byName = keysetPaging(NamePosition);
// Large pages, because the app keeps the whole list for gyms with no signal.
const byFollower = keysetPaging(Id, 250);

export const followRoutes = [
  route(
    { method: 'PUT', url: '/academies/:id/follow', summary: 'Follow an academy', params: IdParams },
    async (context, { params }) => {
      const academy = await requireAcademy(context, params.id);
      await context.db
        .insertInto('follows')
        .values({ academyId: academy.id, athleteId: context.viewer.id, createdAt: context.now })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    },
  ),
  route(
    { method: 'DELETE', url: '/academies/:id/follow', summary: 'Stop following an academy', params: IdParams },
    async ({ db, viewer }, { params }) => {
      await db
        .deleteFrom('follows')
        .where((row) => row.and({ academyId: params.id, athleteId: viewer.id }))
        .execute();
    },
  ),
  route(
    {
      method: 'GET',
      url: '/users/:id/academies',
      summary: 'The academies that an athlete follows. For another athlete under 18 the list is empty',
      params: IdParams,
      query: CursorQuery,
      reply: Page(AcademySummary),
    },
    async (context, { params, query }) => {
      const athlete = await requireVisibleAthlete(context, params.id);
      if (athlete.id !== context.viewer.id && isMinor(athlete, context.now)) return { items: [], nextCursor: null };
      const after = byName.read(query.cursor);
      let followed = selectSummaries(context.db)
        .innerJoin('follows', 'follows.academyId', 'academies.id')
        .where('athleteId', '=', athlete.id);
      if (after) followed = followed.where(sql<boolean>`(name, academies.id) > (${after[0]}, ${after[1]})`);
      return byName.page(
        await followed.orderBy('name').orderBy('academies.id').limit(byName.limit).execute(),
        ({ name, id }) => [name, id],
        (academy) => summarizeAcademy(academy, context.language),
      );
    },
  ),
  route(
    {
      method: 'GET',
      url: '/academies/:id/followers',
      summary: 'An academy’s followers. Staff only',
      params: IdParams,
      query: CursorQuery,
      reply: Page(AthleteSummary),
    },
    async (context, { params, query }) => {
      const academy = await requireRole(context, params.id, 'coach');
      const followers = await context.db
        .selectFrom('follows')
        .innerJoin('athletes', 'athletes.id', 'athleteId')
        .select(SUMMARY_COLUMNS)
        .where('academyId', '=', academy.id)
        .where('athleteId', '>', byFollower.read(query.cursor) ?? '')
        .where(visibleTo(context.viewer.id))
        .orderBy('athleteId')
        .limit(byFollower.limit)
        .execute();
      return byFollower.page(
        followers,
        ({ id }) => id,
        (follower) => summarize(follower, context.language),
      );
    },
  ),
];
