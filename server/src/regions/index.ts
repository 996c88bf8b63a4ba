import { LIMITS } from '@jiu-jitsu/domain/limits';
import { IdParams, OneOf, Page, Text } from '@jiu-jitsu/domain/schemas/common';
import { Region, RegionDetails } from '@jiu-jitsu/domain/schemas/regions';
import Type from 'typebox';

import { notFound } from '../http/errors';
import { route } from '../http/route';
import type { Feature } from '../services';
import { utcOffsetsOf } from '../timeZones';
import { presentRegion, regionChain } from './gazetteer';
import { suggestRegions } from './suggest';

export const regions: Feature = {
  routes: [
    route(
      {
        method: 'GET',
        url: '/regions',
        summary: 'Countries, states and cities that match typed text',
        access: 'account',
        query: Type.Object({ q: Text({ min: 0, max: LIMITS.searchText.max }), kind: Type.Optional(OneOf(['city'])) }),
        reply: Page(Region),
      },
      async ({ language, now }, { query }) => ({
        items: suggestRegions(query.q, query.kind).map(({ region, alias }) => ({
          ...presentRegion(region, language, alias),
          ...(region.timeZone && { utcOffsets: utcOffsetsOf(region.timeZone, now) }),
        })),
        nextCursor: null,
      }),
    ),
    route(
      {
        method: 'GET',
        url: '/regions/:id',
        summary: 'One region',
        access: 'account',
        params: IdParams,
        reply: RegionDetails,
      },
      async ({ language }, { params }) => {
        const [region, ...wider] = regionChain(params.id).map((each) => presentRegion(each, language));
        if (!region) throw notFound();
        return { ...region, wider };
      },
    ),
  ],
};
