import Type, { type Static } from 'typebox';

import { CHALLENGE_PREFERENCES } from '../challengeRule';
import { LIMITS } from '../limits';
import { BIO_LENGTH, STYLES, VISIBILITIES } from '../profile';
import { WEIGHT_UNITS } from '../weight';
import {
  Belt,
  CalendarDate,
  Currency,
  Decimal,
  Id,
  Instant,
  Language,
  Money,
  Nullable,
  OneOf,
  Point,
  Text,
  UtcOffsets,
  Whole,
} from './common';
import { Region } from './regions';

export const Style = OneOf(STYLES);
const Visibility = OneOf(VISIBILITIES);
const WeightUnit = OneOf(WEIGHT_UNITS);
const ChallengePreference = OneOf(CHALLENGE_PREFERENCES);
const LessonRate = Type.Object({ amount: Money, currency: Currency }, { description: 'The price of one lesson.' });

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

/** What the belt rule reads besides the belt, so that the app can judge a challenge with no further read. */
export const Standing = Type.Object({
  acceptsChallenges: ChallengePreference,
  beltConfirmed: Type.Boolean(),
  heldBelt: Nullable(Belt),
  heldUntil: Nullable(
    Type.String({ format: 'date-time', description: 'After a lowering, `heldBelt` also counts until then.' }),
  ),
});
export type Standing = Static<typeof Standing>;

/** The coach who vouches for a belt. Others get it only if they may see the coach and the athlete is an adult. */
export const Voucher = Type.Object({
  coachId: Id,
  coachName: Type.String(),
  academyName: Nullable(Type.String()),
  date: CalendarDate,
});
export type Voucher = Static<typeof Voucher>;

export const PublicProfile = Type.Object({
  ...AthleteSummary.properties,
  ...Standing.properties,
  confirmedBy: Nullable(Voucher),
  alsoKnownAs: Type.String(),
  bio: Type.String(),
  lessonRate: Nullable(LessonRate),
  weightKg: Type.Number(),
  style: Style,
  age: Nullable(Type.Integer({ description: 'Null for other people under 18.' })),
  isMinor: Type.Boolean(),
  isInstructor: Type.Boolean(),
  ossCount: Type.Integer(),
  ossGiverCount: Type.Integer({ description: 'How many different people gave the Oss.' }),
  wins: Type.Integer(),
  losses: Type.Integer(),
  draws: Type.Integer(),
  unsettled: Type.Integer({ description: 'Opponents of the last 12 months with whom a challenge was left unsettled.' }),
  beatenCount: Type.Integer({ description: 'How many different people the wins are against.' }),
  opponentCount: Type.Integer({ description: 'How many different people the whole record is against.' }),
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
  weightUnit: WeightUnit,
  womenTraining: Type.Boolean(),
  provenBelt: Nullable(Belt),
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
  acceptsChallenges: Type.Optional(ChallengePreference),
  alsoKnownAs: Type.Optional(Type.String({ maxLength: 2000, description: 'Empty, or 2 to 80 characters.' })),
  bio: Type.Optional(Text(BIO_LENGTH)),
  lessonRate: Type.Optional(Nullable(LessonRate)),
  weightUnit: Type.Optional(WeightUnit),
  womenTraining: Type.Optional(
    Type.Boolean({ description: '“Women training with women”: self-declared, from 18, and shown to nobody else.' }),
  ),
});
export type ProfileInput = Static<typeof ProfileInput>;

export const ProfileQuery = Type.Object({
  keepExisting: Type.Optional(
    Type.Boolean({ description: 'If there is a profile already, it is returned unchanged.' }),
  ),
});

export const ProfileChanges = Type.Object({
  ...Type.Partial(ProfileInput).properties,
  changedOn: Type.Optional(
    Type.String({
      format: 'date',
      description: 'The day of a change of rank that was made offline. Today unless given.',
    }),
  ),
});
export type ProfileChanges = Static<typeof ProfileChanges>;

export const StoredPhoto = Type.Object({ id: Id, url: Type.String() });
export type StoredPhoto = Static<typeof StoredPhoto>;
