import Type, { type Static } from 'typebox';

import { Id, Nullable, OneOf, Point, UtcOffsets } from './common';

export const Region = Type.Object({
  id: Id,
  kind: OneOf(['country', 'state', 'city']),
  name: Type.String(),
  label: Type.String({ description: 'The name with its state and country, so that namesakes differ.' }),
  location: Point,
  timeZone: Nullable(Type.String()),
  utcOffsets: Type.Optional(UtcOffsets),
});
export type Region = Static<typeof Region>;

export const RegionDetails = Type.Object({
  ...Region.properties,
  wider: Type.Array(Region, { description: 'The regions that it lies in, smallest first.' }),
});
export type RegionDetails = Static<typeof RegionDetails>;
