import { eligibility } from '@jiu-jitsu/domain/challengeRule';
import { LIMITS } from '@jiu-jitsu/domain/limits';
import { checkText } from '@jiu-jitsu/domain/problems';
import { Page } from '@jiu-jitsu/domain/schemas/common';
import { AcademyResult, AcademySearchQuery, SearchQuery, SearchResult } from '@jiu-jitsu/domain/schemas/search';
import Type from 'typebox';

import { summarizeAcademy } from '../academies/present';
import { standingOf } from '../athletes/standing';
import { summarize } from '../athletes/summary';
import { refuseProblems } from '../http/errors';
import { keysetPaging } from '../http/paging';
import { route, type RequestContext } from '../http/route';
import { findRegion } from '../regions/gazetteer';
import type { Feature } from '../services';
import { addAcademyWords, removeAcademyWords } from './academyIndex';
import type { Card } from './card';
import { findAcademies } from './findAcademies';
import { findAthletes } from './findAthletes';
import { isNear, TIERS } from './lookups';
import { reindexAthlete } from './upkeep';

const SmallInteger = Type.Integer({ minimum: 0, maximum: 32_767 });
// These go to the database as fields of delimited text.
const Field = Type.String({ pattern: '^[^\\t\\n]*$' });
const athletePaging = keysetPaging(Type.Tuple([Type.String(), Field, SmallInteger, Field]));
const academyPaging = keysetPaging(Type.Tuple([SmallInteger, Type.Number(), Type.String()]));

function readTerms(query: AcademySearchQuery) {
  const typed = query.q?.trim() ?? '';
  const region = query.region ? findRegion(query.region) : undefined;
  refuseProblems({
    q: typed ? checkText(typed, LIMITS.searchText) : undefined,
    region: query.region && !region ? { code: 'unknown_choice' } : undefined,
  });
  return { typed, region };
}

export function presentResult({ viewer, language, now }: RequestContext, athlete: Card, nearMatch: boolean) {
  const { weightKg, alsoKnownAs } = athlete;
  // Several times quicker than a spread.
  return Object.assign(summarize(athlete, language), standingOf(athlete, now), {
    weightKg,
    alsoKnownAs,
    challenge: eligibility(viewer, athlete, now),
    nearMatch,
  });
}

export const search: Feature = {
  routes: [
    route(
      {
        method: 'GET',
        url: '/search',
        summary: 'Athletes by name, by region or by both',
        confirmsViewer: true,
        query: SearchQuery,
        reply: Page(SearchResult),
      },
      async (context, { query }) => {
        const { typed, region } = readTerms(query);
        const hits = await findAthletes(context, {
          typed,
          region,
          onlyChallengeable: query.challengeable ?? false,
          after: athletePaging.read(query.cursor),
          limit: athletePaging.limit,
        });
        return athletePaging.page(
          hits,
          ({ position }) => position,
          ({ athlete, nearMatch }) => presentResult(context, athlete, nearMatch),
        );
      },
    ),
    route(
      {
        method: 'GET',
        url: '/academies',
        summary: 'Academies by name, by region or by both. Among equal matches the nearest come first',
        query: AcademySearchQuery,
        reply: Page(AcademyResult),
      },
      async (context, { query }) => {
        const page = { after: academyPaging.read(query.cursor), limit: academyPaging.limit };
        return academyPaging.page(
          await findAcademies(context, { ...readTerms(query), ...page }),
          ({ tier, distance, id }) => [tier, distance, id],
          (row) => ({ ...summarizeAcademy(row, context.language), nearMatch: isNear(TIERS[row.tier] ?? 'whole') }),
        );
      },
    ),
  ],
  onAthleteSaved: ({ db }, athlete, before) => reindexAthlete(db, before, athlete),
  onAthleteDeleting: ({ db }, athlete) => reindexAthlete(db, athlete, null),
  async onAcademyChanged({ db }, { name }, before) {
    if (name === before.name) return;
    await removeAcademyWords(db, before);
    await addAcademyWords(db, [name]);
  },
  onAcademyDeleting: ({ db }, academy) => removeAcademyWords(db, academy),
};
