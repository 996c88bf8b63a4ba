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

/** Panning would push all else out of the offline cache, so only the opening view and the latest one are kept. */
export const VIEW_COPIES = ['home', 'latest'] as const;
export type ViewCopy = (typeof VIEW_COPIES)[number];

export const pinsCopyAddress = (copy: ViewCopy) => `/map#${copy}`;

export const mapPinsRead = defineRead({
  request: ({ copy, ...query }: MapQuery & { copy: ViewCopy }) => route('GET /map', { query }),
  cacheAs: ({ copy }) => pinsCopyAddress(copy),
  isBrief: true,
  tags: ['Discovery', 'Academies'],
  withoutBlocked: dropItems(({ kind, id }) => (kind === 'athlete' ? id : null)),
});

export const backdropRead = defineRead({
  request: ({ copy, ...query }: Box & { copy: ViewCopy }) => route('GET /map/backdrop', { query }),
  cacheAs: ({ copy }) => `/map/backdrop#${copy}`,
  isBrief: true,
  tags: [],
  withoutBlocked: keepAll,
});

export const spotRead = defineRead({
  request: (query: SpotQuery) => route('GET /map/spot', { query }),
  tags: ['Discovery'],
  withoutBlocked: dropItems(({ id }) => id),
});

export const deckRead = defineRead({
  request: (query: DeckFilters) => route('GET /deck', { query }),
  tags: ['Discovery'],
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

export const skipAthlete = defineWrite({
  kind: 'deck.skip',
  label: 'deck.skipChange',
  request: ({ id }: { id: string; displayName?: string }) => route('PUT /deck/skips/:id', { params: { id } }),
  invalidates: ['Discovery'],
  about: ({ id, displayName }) => ({ name: displayName, link: { name: 'Athlete', params: { id } } }),
});
