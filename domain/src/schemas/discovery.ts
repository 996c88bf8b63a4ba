import Type, { type Static } from 'typebox';

import { RECENT_TRAINING_DAYS } from '../deck';
import { AthleteSummary, Standing, Style } from './athletes';
import { Belt, Cursor, Id, Latitude, Longitude, Nullable, OneOf, Page, Point } from './common';

export const Box = Type.Object({ west: Longitude, south: Latitude, east: Longitude, north: Latitude });

const Belts = Type.Optional(Type.Array(Belt, { maxItems: 20 }));

export const MapFilters = Type.Object({
  only: Type.Optional(OneOf(['athletes', 'academies'])),
  belt: Belts,
});
export type MapFilters = Static<typeof MapFilters>;

export const MapQuery = Type.Object({
  ...Box.properties,
  ...MapFilters.properties,
  columns: Type.Optional(
    Type.Number({ minimum: 1, maximum: 1000, description: 'How many pins fit side by side across the box.' }),
  ),
});
export type MapQuery = Static<typeof MapQuery>;

export const MapPin = Type.Object({
  kind: OneOf(['athlete', 'academy', 'cluster']),
  location: Point,
  id: Type.Optional(Id),
  name: Type.Optional(Type.String()),
  belt: Type.Optional(Belt),
  count: Type.Optional(Type.Integer({ description: 'The athletes and academies in a cluster.' })),
  academyCount: Type.Optional(Type.Integer()),
  bounds: Type.Optional(Box),
});
export type MapPin = Static<typeof MapPin>;

export const MapEntry = Type.Object({
  kind: OneOf(['athlete', 'academy']),
  id: Id,
  name: Type.String(),
  place: Type.String({ description: 'An academy’s street address, or else the city.' }),
  distanceKm: Type.Number({ description: 'From the middle of the box.' }),
  belt: Type.Optional(Belt),
  stripes: Type.Optional(Type.Integer()),
  photoUrl: Type.Optional(Nullable(Type.String())),
});
export type MapEntry = Static<typeof MapEntry>;

export const PlaceMatch = Type.Object({
  id: Id,
  kind: OneOf(['academy', 'city', 'state', 'country']),
  name: Type.String(),
  regionLabel: Type.String(),
  location: Point,
  bounds: Type.Optional(Box),
  isMember: Type.Optional(Type.Boolean({ description: 'In the list of your academies, whether you are a member.' })),
});
export type PlaceMatch = Static<typeof PlaceMatch>;

export const SpotQuery = Type.Object({ ...Box.properties, ...MapFilters.properties, cursor: Cursor });
export type SpotQuery = Static<typeof SpotQuery>;

export const SpotPage = Type.Object({
  ...Page(AthleteSummary).properties,
  academies: Type.Array(PlaceMatch, { description: 'On the first page only.' }),
});
export type SpotPage = Static<typeof SpotPage>;

export const Town = Type.Object({ name: Type.String(), location: Point, population: Type.Integer() });
export type Town = Static<typeof Town>;

export const Backdrop = Type.Object({
  box: Box,
  land: Type.Array(Type.Array(Type.Integer()), {
    description: 'Country outlines as x, y steps on a Mercator square of 2^22, each from the point before.',
  }),
  towns: Type.Array(Town, { description: 'The largest first.' }),
});
export type Backdrop = Static<typeof Backdrop>;

const Bound = Type.Optional(Type.Number());

export const DeckQuery = Type.Object({
  belt: Belts,
  minWeightKg: Bound,
  maxWeightKg: Bound,
  minAge: Bound,
  maxAge: Bound,
  style: Type.Optional(Style),
  challengeable: Type.Optional(Type.Boolean({ description: 'Keeps only those whom you may challenge.' })),
  womenOnly: Type.Optional(
    Type.Boolean({ description: 'Keeps only those whose `womenTraining` is on. Refused unless your own is.' }),
  ),
  region: Type.Optional(
    Type.String({ maxLength: 100, description: 'A city, whose centre stands in for your position.' }),
  ),
  cursor: Cursor,
});
export type DeckQuery = Static<typeof DeckQuery>;

export const DeckCard = Type.Object({
  ...AthleteSummary.properties,
  ...Standing.properties,
  weightKg: Type.Number(),
  style: Style,
  age: Nullable(Type.Integer({ description: 'Null under 18.' })),
  distanceKm: Type.Number(),
  bio: Type.String(),
  academyName: Nullable(Type.String({ description: 'The academy that they have followed longest. Null under 18.' })),
  wins: Type.Integer(),
  losses: Type.Integer(),
  draws: Type.Integer(),
  recentSessions: Type.Integer({ description: `Training sessions in the last ${RECENT_TRAINING_DAYS} days.` }),
  planned: Nullable(OneOf(['invite', 'challenge'])),
});
export type DeckCard = Static<typeof DeckCard>;

export const Directions = Type.Object({
  distanceKm: Type.Number(),
  bearing: Type.Integer({ description: 'Degrees clockwise from north.' }),
});
export type Directions = Static<typeof Directions>;
