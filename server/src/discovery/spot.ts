import { LIMITS } from '@jiu-jitsu/domain/limits';
import { isOneSpot, SPOT_DEGREES } from '@jiu-jitsu/domain/mapFrame';
import { Id } from '@jiu-jitsu/domain/schemas/common';
import type { SpotPage, SpotQuery } from '@jiu-jitsu/domain/schemas/discovery';

import { summarize, SUMMARY_COLUMNS } from '../athletes/summary';
import { ApiError } from '../http/errors';
import { keysetPaging } from '../http/paging';
import type { RequestContext } from '../http/route';
import { discoverableBy, hasBelt, insideBox } from './area';
import { academyPlaces, presentAcademy } from './places';

const paging = keysetPaging(Id);

export async function listSpot(context: RequestContext, query: SpotQuery): Promise<SpotPage> {
  const { db, viewer, language } = context;
  if (!isOneSpot(query)) {
    throw new ApiError(422, 'invalid_input', `A spot is at most ${SPOT_DEGREES}° wide and high. Use GET /map.`);
  }
  const after = paging.read(query.cursor);
  const here = db
    .selectFrom('athletes')
    .select('id')
    .where(insideBox(query, 'athletes'))
    .where(hasBelt(query.belt))
    .where(discoverableBy(viewer.id))
    // Keeps the planner from walking every athlete in the order of their ids.
    .offset(0);
  const pageIds = db
    .selectFrom(here.as('here'))
    .select('id')
    .where('id', '>', after ?? '')
    .orderBy('id')
    .limit(paging.limit);
  const [athletes, academies] = await Promise.all([
    query.only === 'academies'
      ? []
      : db.selectFrom('athletes').select(SUMMARY_COLUMNS).where('id', 'in', pageIds).orderBy('id').execute(),
    query.only === 'athletes' || after
      ? []
      : academyPlaces(db).where(insideBox(query, 'academies')).orderBy('name').limit(LIMITS.pageSize).execute(),
  ]);
  return {
    ...paging.page(
      athletes,
      ({ id }) => id,
      (row) => summarize(row, language),
    ),
    academies: academies.map((row) => presentAcademy(row, language)),
  };
}
