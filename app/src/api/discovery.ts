import type { DeckFilters } from '@jiu-jitsu/domain/deck';
import type { Point } from '@jiu-jitsu/domain/geo';
import type { Box } from '@jiu-jitsu/domain/mapFrame';
import type { Page } from '@jiu-jitsu/domain/schemas/common';
import type {
  Backdrop,
  DeckCard,
  Directions,
  MapPin,
  MapQuery,
  PlaceMatch,
  SpotPage,
  SpotQuery,
} from '@jiu-jitsu/domain/schemas/discovery';
import type { Region } from '@jiu-jitsu/domain/schemas/regions';

import { defineWrite } from '@/store/outbox/defineWrite';

import { baseApi, BY_CURSOR } from './baseApi';

/** Panning would push all else out of the offline cache, so only the opening view and the latest one are kept. */
export const VIEW_COPIES = ['home', 'latest'] as const;
export type ViewCopy = (typeof VIEW_COPIES)[number];

export const pinsCopyAddress = (copy: ViewCopy) => `/map#${copy}`;

export const {
  useMapPinsQuery,
  useBackdropQuery,
  useSpotInfiniteQuery,
  useDeckInfiniteQuery,
  usePlaceMatchesQuery,
  useFollowedPlacesQuery,
  useNearestCityQuery,
  useDirectionsQuery,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    mapPins: build.query<Page<MapPin>, MapQuery & { copy: ViewCopy }>({
      query: ({ copy, ...params }) => ({ url: '/map', params, cacheAs: pinsCopyAddress(copy) }),
      providesTags: ['Discovery', 'Academies'],
      keepUnusedDataFor: 0,
    }),
    backdrop: build.query<Backdrop, Box & { copy: ViewCopy }>({
      query: ({ copy, ...params }) => ({ url: '/map/backdrop', params, cacheAs: `/map/backdrop#${copy}` }),
      keepUnusedDataFor: 0,
    }),
    spot: build.infiniteQuery<SpotPage, SpotQuery, string>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg, pageParam }) => ({ url: '/map/spot', params: { ...queryArg, cursor: pageParam } }),
      providesTags: ['Discovery'],
    }),
    deck: build.infiniteQuery<Page<DeckCard>, DeckFilters, string>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg, pageParam }) => ({ url: '/deck', params: { ...queryArg, cursor: pageParam } }),
      providesTags: ['Discovery'],
    }),
    placeMatches: build.query<Page<PlaceMatch>, string>({
      query: (q) => ({ url: '/places', params: { q } }),
      providesTags: ['Academies', 'Regions'],
      keepUnusedDataFor: 0,
    }),
    followedPlaces: build.query<Page<PlaceMatch>, void>({
      query: () => ({ url: '/places/followed' }),
      providesTags: ['Academies'],
    }),
    nearestCity: build.query<Region, Point>({
      query: (params) => ({ url: '/places/nearest-city', params }),
      providesTags: ['Regions'],
    }),
    directions: build.query<Directions, Point>({
      query: (params) => ({ url: '/places/directions', params }),
      providesTags: ['Me'],
    }),
  }),
});

export const skipAthlete = defineWrite<{ id: string }>({
  kind: 'deck.skip',
  label: 'deck.skipChange',
  request: ({ id }) => ({ method: 'PUT', url: `/deck/skips/${encodeURIComponent(id)}` }),
  invalidates: ['Discovery'],
});
