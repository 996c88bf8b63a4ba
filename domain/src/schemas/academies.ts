import Type, { type Static } from 'typebox';

import { ACADEMY_LIMITS } from '../academy';
import { LIMITS } from '../limits';
import { ROLES } from '../members';
import { AthleteSummary, StoredPhoto } from './athletes';
import { Currency, Id, Money, NewId, OneOf, Nullable, Point, Text, UtcOffsets } from './common';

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

const DropIn = Nullable(
  Type.Object({ price: Money, currency: Currency }, { description: 'What one class costs a visitor.' }),
);

/** How the viewer stands to an academy. */
const Ties = Type.Object({
  role: OneOf(ROLES),
  membership: OneOf(['none', 'requested', 'offered', 'member']),
  teaching: OneOf(['none', 'asked', 'listed']),
  isOfferedOwnership: Type.Boolean(),
});
export type Ties = Static<typeof Ties>;

export const OwnAcademy = Type.Object({ ...AcademySummary.properties, ...Ties.properties });
export type OwnAcademy = Static<typeof OwnAcademy>;

export const Academy = Type.Object({
  ...OwnAcademy.properties,
  ownerId: Nullable(Type.String({ description: 'Null if the owner is not someone you can see.' })),
  description: Type.String(),
  address: Type.String(),
  phone: Type.String(),
  link: Type.String(),
  dropIn: DropIn,
  visitorNote: Type.String(),
  isPublished: Type.Boolean(),
  timeZone: Type.String(),
  utcOffsets: UtcOffsets,
  photos: Type.Array(Type.String()),
  photoFiles: Type.Array(StoredPhoto),
  instructorIds: Type.Array(Id),
  instructors: Type.Array(AthleteSummary),
  askedInstructors: Type.Array(AthleteSummary, { description: 'Who has yet to accept. Empty but for the owner.' }),
  nextOwner: Nullable(Type.Object(AthleteSummary.properties, { description: 'Whom you have offered the academy.' })),
  requestCount: Type.Integer({ description: 'How many wait to be admitted. 0 but for staff.' }),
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
  address: Type.Optional(Text(ACADEMY_LIMITS.address)),
  phone: Type.Optional(Type.String({ maxLength: 100 })),
  link: Type.Optional(Type.String({ maxLength: 2000, description: 'An http or https address.' })),
  dropIn: Type.Optional(DropIn),
  visitorNote: Type.Optional(Text(LIMITS.longText)),
  isPublished: Type.Optional(Type.Boolean({ description: 'Whether the page opens for those not signed in.' })),
  photoIds: Type.Optional(Type.Array(Id, { maxItems: ACADEMY_LIMITS.photos })),
  instructorIds: Type.Optional(Type.Array(Id, { maxItems: ACADEMY_LIMITS.instructors })),
});
export type AcademyInput = Static<typeof AcademyInput>;

export const NewAcademy = Type.Object({ id: Type.Optional(NewId), ...AcademyInput.properties });
export const AcademyChanges = Type.Partial(AcademyInput);
export type AcademyChanges = Static<typeof AcademyChanges>;
