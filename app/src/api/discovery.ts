import type { DeckFilters } from '@jiu-jitsu/domain/deck';
import type { Point } from '@jiu-jitsu/domain/geo';
import type { Box } from '@jiu-jitsu/domain/mapFrame';
import type { MapQuery, SpotQuery } from '@jiu-jitsu/domain/schemas/discovery';

import { defineRead, dropItems, keepAll } from './defineRead';
import { defineWrite } from './defineWrite';
import { route } from './route';

declare module './baseApi' {
  interface Tags {
    Discovery: true;
  }
}

/** What the address of each offline copy of the pins starts with. */
export const PIN_COPIES = '/map#';

export const mapPinsRead = defineRead({
  request: (query: MapQuery) => route('GET /map', { query }),
  cacheAs: (query) => PIN_COPIES + JSON.stringify(query),
  isBrief: true,
  tags: ['Discovery', 'Academies'],
  withoutBlocked: dropItems(({ kind, id }) => (kind === 'athlete' ? id : null)),
});

export const backdropRead = defineRead({
  request: (query: Box) => route('GET /map/backdrop', { query }),
  cacheAs: (query) => `/map/backdrop#${JSON.stringify(query)}`,
  isBrief: true,
  tags: [],
  withoutBlocked: keepAll,
});

/** The small map of a place is asked for again and again, and never panned, so its reply stays in memory. */
export const insetBackdropRead = defineRead({ ...backdropRead, isBrief: undefined });

export const inViewRead = defineRead({
  request: (query: SpotQuery) => route('GET /map/list', { query }),
  // Offline the list is made from the saved pins, so every view's copy may replace the last.
  cacheAs: () => '/map/list',
  isBrief: true,
  tags: ['Discovery', 'Academies'],
  withoutBlocked: dropItems(({ kind, id }) => (kind === 'athlete' ? id : null)),
});

export const spotRead = defineRead({
  request: (query: SpotQuery) => route('GET /map/spot', { query }),
  tags: ['Discovery'],
  withoutBlocked: dropItems(({ id }) => id),
});

export const deckRead = defineRead({
  request: (query: DeckFilters & { region?: string }) => route('GET /deck', { query }),
  tags: ['Discovery', 'Meetups'],
  withoutBlocked: dropItems(({ id }) => id),
});

export const placeMatchesRead = defineRead({
  request: (q: string) => route('GET /places', { query: { q } }),
  isBrief: true,
  tags: ['Academies', 'Regions'],
  withoutBlocked: keepAll,
});

export const followedPlacesRead = defineRead({
  request: () => route('GET /places/followed'),
  tags: ['Academies'],
  withoutBlocked: keepAll,
});

export const nearestCityRead = defineRead({
  request: (query: Point) => route('GET /places/nearest-city', { query }),
  tags: ['Regions'],
  withoutBlocked: keepAll,
});

export const directionsRead = defineRead({
  request: (query: Point) => route('GET /places/directions', { query }),
  tags: ['Me'],
  withoutBlocked: keepAll,
});

interface Skip {
  id: string;
  displayName?: string;
}

const aboutSkip = ({ id, displayName }: Skip) =>
  ({ name: displayName, link: { name: 'Athlete', params: { id } } }) as const;

export const skipAthlete = defineWrite({
  kind: 'deck.skip',
  label: 'deck.skipChange',
  request: ({ id }: Skip) => route('PUT /deck/skips/:id', { params: { id } }),
  invalidates: ['Discovery'],
  about: aboutSkip,
});

export const unskipAthlete = defineWrite({
  kind: 'deck.unskip',
  label: 'deck.unskipChange',
  request: ({ id }: Skip) => route('DELETE /deck/skips/:id', { params: { id } }),
  invalidates: ['Discovery'],
  about: aboutSkip,
});
