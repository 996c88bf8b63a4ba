import { SKIP_DAYS } from '@jiu-jitsu/domain/deck';
import { bearing, roundKm } from '@jiu-jitsu/domain/directions';
import { distanceKm } from '@jiu-jitsu/domain/geo';
import { LIMITS } from '@jiu-jitsu/domain/limits';
import { IdParams, Page, Point, Text } from '@jiu-jitsu/domain/schemas/common';
import {
  Backdrop,
  Box,
  DeckCard,
  DeckQuery,
  Directions,
  MapEntry,
  MapPin,
  MapQuery,
  PlaceMatch,
  SpotPage,
  SpotQuery,
} from '@jiu-jitsu/domain/schemas/discovery';
import { Region } from '@jiu-jitsu/domain/schemas/regions';
import Type from 'typebox';

import { route } from '../http/route';
import { presentRegion } from '../regions/gazetteer';
import { nearestCity } from '../regions/nearestCity';
import type { Feature } from '../services';
import { ownPosition, refuseSouthAboveNorth } from './area';
import { backdropOf } from './backdrop';
import { moveAcademyCount, moveAthleteCount } from './cells';
import { dealCards, skipAthlete, unskipAthlete } from './deck';
import { listInView } from './list';
import { findPins } from './pins';
import { ownAcademies, searchPlaces } from './places';
import { listSpot } from './spot';

const mapRoutes = [
  route(
    { method: 'GET', url: '/map', summary: 'Pins and clusters in a box', query: MapQuery, reply: Page(MapPin) },
    async (context, { query }) => {
      refuseSouthAboveNorth(query);
      return { items: await findPins(context, query), nextCursor: null };
    },
  ),
  route(
    {
      method: 'GET',
      url: '/map/list',
      summary: 'The academies in a box, then its athletes, from its middle outwards',
      query: SpotQuery,
      reply: Page(MapEntry),
    },
    (context, { query }) => {
      refuseSouthAboveNorth(query);
      return listInView(context, query);
    },
  ),
  route(
    { method: 'GET', url: '/map/spot', summary: 'Who shares one spot', query: SpotQuery, reply: SpotPage },
    (context, { query }) => {
      refuseSouthAboveNorth(query);
      return listSpot(context, query);
    },
  ),
  route(
    { method: 'GET', url: '/map/backdrop', summary: 'Outlines and towns in a box', query: Box, reply: Backdrop },
    async (_context, { query }) => {
      refuseSouthAboveNorth(query);
      return backdropOf(query);
    },
  ),
];

const deckRoutes = [
  route(
    { method: 'GET', url: '/deck', summary: 'Athletes, nearest first', query: DeckQuery, reply: Page(DeckCard) },
    (context, { query }) => dealCards(context, query),
  ),
  route(
    { method: 'PUT', url: '/deck/skips/:id', summary: `Skip an athlete for ${SKIP_DAYS} days`, params: IdParams },
    (context, { params }) => skipAthlete(context, params.id),
  ),
  route({ method: 'DELETE', url: '/deck/skips/:id', summary: 'Undo a skip', params: IdParams }, (context, { params }) =>
    unskipAthlete(context, params.id),
  ),
];

const placeRoutes = [
  route(
    {
      method: 'GET',
      url: '/places',
      summary: 'Academies and regions that match typed text',
      query: Type.Object({ q: Text({ min: 0, max: LIMITS.searchText.max }) }),
      reply: Page(PlaceMatch),
    },
    async (context, { query }) => ({ items: await searchPlaces(context, query.q), nextCursor: null }),
  ),
  route(
    {
      method: 'GET',
      url: '/places/followed',
      summary: 'The academies that you follow or are a member of',
      reply: Page(PlaceMatch),
    },
    async (context) => ({ items: await ownAcademies(context), nextCursor: null }),
  ),
  route(
    { method: 'GET', url: '/places/nearest-city', summary: 'The city nearest to a point', query: Point, reply: Region },
    async ({ language }, { query }) => presentRegion(nearestCity(query), language),
  ),
  route(
    {
      method: 'GET',
      url: '/places/directions',
      summary: 'Distance and bearing to a point, from your saved position or else your city',
      query: Point,
      reply: Directions,
    },
    async (context, { query }) => {
      const from = await ownPosition(context);
      return { distanceKm: roundKm(distanceKm(from, query)), bearing: bearing(from, query) };
    },
  ),
];

export const discovery: Feature = {
  routes: [...mapRoutes, ...deckRoutes, ...placeRoutes],
  onAthleteSaved: ({ db }, athlete, before) => moveAthleteCount(db, before, athlete),
  onAthleteDeleting: ({ db }, athlete) => moveAthleteCount(db, athlete, null),
  onAcademyCreated: ({ db }, academy) => moveAcademyCount(db, null, academy),
  onAcademyChanged: ({ db }, academy, before) => moveAcademyCount(db, before, academy),
  onAcademyDeleting: ({ db }, academy) => moveAcademyCount(db, academy, null),
  async sweep({ db, now }) {
    await db.deleteFrom('skips').where('endsAt', '<=', now).execute();
  },
};
