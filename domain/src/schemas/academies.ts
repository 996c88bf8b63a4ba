import Type, { type Static } from 'typebox';

import { ACADEMY_LIMITS } from '../academy';
import { LIMITS } from '../limits';
import { AthleteSummary, StoredPhoto } from './athletes';
import { Id, NewId, Nullable, Point, Text, UtcOffsets } from './common';

export const Title = Type.String({ maxLength: 2000, description: `1 to ${LIMITS.shortText.max} characters.` });

/** An academy as a row of a list shows it. */
export const AcademySummary = Type.Object({
  id: Id,
  name: Type.String(),
  location: Point,
  region: Id,
  regionLabel: Type.String(),
  photoUrl: Nullable(Type.String()),
});
export type AcademySummary = Static<typeof AcademySummary>;

export const Academy = Type.Object({
  ...AcademySummary.properties,
  ownerId: Nullable(Type.String({ description: 'Null if the owner is not someone you can see.' })),
  description: Type.String(),
  timeZone: Type.String(),
  utcOffsets: UtcOffsets,
  photos: Type.Array(Type.String()),
  photoFiles: Type.Array(StoredPhoto),
  instructorIds: Type.Array(Id),
  instructors: Type.Array(AthleteSummary),
  followerCount: Type.Integer(),
  isFollowing: Type.Boolean(),
  hasFees: Type.Boolean({ description: 'Whether you have or had a fee here.' }),
});
export type Academy = Static<typeof Academy>;

export const AcademyInput = Type.Object({
  name: Title,
  description: Type.Optional(Text(LIMITS.longText)),
  location: Point,
  region: Id,
  photoIds: Type.Optional(Type.Array(Id, { maxItems: ACADEMY_LIMITS.photos })),
  instructorIds: Type.Optional(Type.Array(Id, { maxItems: ACADEMY_LIMITS.instructors })),
});
export type AcademyInput = Static<typeof AcademyInput>;

export const NewAcademy = Type.Object({ id: Type.Optional(NewId), ...AcademyInput.properties });
export const AcademyChanges = Type.Partial(AcademyInput);
export type AcademyChanges = Static<typeof AcademyChanges>;
