import Type, { type Static } from 'typebox';

import { LIMITS } from '../limits';
import { STYLES, VISIBILITIES } from '../profile';
import {
  Belt,
  CalendarDate,
  Decimal,
  Id,
  Instant,
  Language,
  Nullable,
  OneOf,
  Point,
  Whole,
  UtcOffsets,
} from './common';
import { Region } from './regions';

export const Style = OneOf(STYLES);
const Visibility = OneOf(VISIBILITIES);

/** An athlete as a row of any list shows them. */
export const AthleteSummary = Type.Object({
  id: Id,
  displayName: Type.String(),
  belt: Belt,
  stripes: Type.Integer(),
  photoUrl: Nullable(Type.String()),
  region: Id,
  regionLabel: Type.String(),
});
export type AthleteSummary = Static<typeof AthleteSummary>;

export const PublicProfile = Type.Object({
  ...AthleteSummary.properties,
  weightKg: Type.Number(),
  style: Style,
  age: Nullable(Type.Integer({ description: 'Null for other people under 18.' })),
  isMinor: Type.Boolean(),
  isInstructor: Type.Boolean(),
  ossCount: Type.Integer(),
  wins: Type.Integer(),
  losses: Type.Integer(),
  draws: Type.Integer(),
  currentStreak: Type.Integer(),
  bestStreak: Type.Integer(),
  createdAt: Instant,
});
export type PublicProfile = Static<typeof PublicProfile>;

export const OwnProfile = Type.Object({
  ...PublicProfile.properties,
  email: Type.String(),
  birthDate: CalendarDate,
  language: Language,
  location: Nullable(Point),
  locationVisibility: Visibility,
  timeZone: Type.String(),
  utcOffsets: UtcOffsets,
  photoId: Nullable(Id),
  regions: Type.Array(Region, { description: 'The city, then its state if it has one, then its country.' }),
});
export type OwnProfile = Static<typeof OwnProfile>;

const requiredFields = {
  displayName: Type.String({ maxLength: 2000, description: '2 to 80 characters.' }),
  belt: Belt,
  stripes: Whole(LIMITS.stripes),
  weightKg: Decimal(LIMITS.weightKg),
  birthDate: CalendarDate,
  style: Style,
  region: Id,
};

export const ProfileInput = Type.Object({
  ...requiredFields,
  photoId: Type.Optional(Nullable(Id)),
  location: Type.Optional(Nullable(Point)),
  locationVisibility: Type.Optional(Visibility),
  language: Type.Optional(Language),
  isInstructor: Type.Optional(Type.Boolean()),
});
export type ProfileInput = Static<typeof ProfileInput>;

export const ProfileChanges = Type.Partial(ProfileInput);
export type ProfileChanges = Static<typeof ProfileChanges>;

export const StoredPhoto = Type.Object({ id: Id, url: Type.String() });
export type StoredPhoto = Static<typeof StoredPhoto>;
