import { eligibility } from '@jiu-jitsu/domain/challengeRule';
import { LIMITS } from '@jiu-jitsu/domain/limits';
import { readQuery } from '@jiu-jitsu/domain/names/match';
import { checkText } from '@jiu-jitsu/domain/problems';
import { Page } from '@jiu-jitsu/domain/schemas/common';
import { SearchQuery, SearchResult } from '@jiu-jitsu/domain/schemas/search';
import Type from 'typebox';

import { summarize } from '../athletes/summary';
import { refuseProblems } from '../http/errors';
import { keysetPaging } from '../http/paging';
import { route, type RequestContext } from '../http/route';
import { allRegions } from '../regions/gazetteer';
import type { Feature } from '../services';
import { findAthletes } from './find';
import { reindex } from './upkeep';

const paging = keysetPaging(
  Type.Tuple([Type.String(), Type.String(), Type.Integer({ minimum: 0, maximum: 32_767 }), Type.String()]),
);

async function searchPage(context: RequestContext, query: SearchQuery): Promise<Page<SearchResult>> {
  const typed = query.q?.trim() ?? '';
  const region = query.region ? allRegions().get(query.region) : undefined;
  refuseProblems({
    q: typed ? checkText(typed, LIMITS.searchText) : undefined,
    region: query.region && !region ? { code: 'unknown_choice' } : undefined,
  });
  const after = paging.read(query.cursor);

  const readings = readQuery(typed);
  const asksForSomeone = typed ? readings.length > 0 : region !== undefined;
  const hits = asksForSomeone ? await findAthletes(context, { readings, region, after, limit: paging.limit }) : [];
  return paging.page(
    hits,
    ({ position }) => position,
    // Several times quicker than a spread.
    ({ athlete, nearMatch }) =>
      Object.assign(summarize(athlete, context.language), {
        challenge: eligibility(context.viewer, athlete, context.now),
        nearMatch,
      }),
  );
}

export const search: Feature = {
  routes: [
    route(
      {
        method: 'GET',
        url: '/search',
        summary: 'Athletes by name, by region or by both',
        query: SearchQuery,
        reply: Page(SearchResult),
      },
      (context, { query }) => searchPage(context, query),
    ),
  ],
  onAthleteSaved: ({ db }, athlete, before) => reindex(db, before, athlete),
  onAthleteDeleting: ({ db }, athlete) => reindex(db, athlete, null),
};
