import Type, { type Static } from 'typebox';

import { LIMITS } from '../limits';
import { ROSTER_BELTS } from '../members';
import { AthleteSummary } from './athletes';
import { Belt, CalendarDate, Id, Instant, NewId, Nullable, OneOf, Text, Whole } from './common';

export const RosterBelt = OneOf(ROSTER_BELTS);

/** A record as the rows of an academy's own lists show it. */
export const MemberSummary = Type.Object({
  id: Id,
  name: Type.String(),
  isDeleted: Type.Boolean({ description: 'Whether the name went with a deleted account.' }),
  belt: Nullable(RosterBelt),
  stripes: Type.Integer(),
  status: OneOf(['visitor', 'active', 'left']),
});
export type MemberSummary = Static<typeof MemberSummary>;

const Line = Type.String({ maxLength: 2000 });

const Details = Type.Object({
  name: Line,
  email: Nullable(Line),
  phone: Nullable(Line),
  birthDate: Nullable(CalendarDate),
  guardian: Nullable(Line),
  belt: Nullable(RosterBelt),
  stripes: Whole(LIMITS.stripes),
  joinedOn: Nullable(CalendarDate),
});

/** What staff type or import. */
export const MemberFields = Type.Partial(Type.Object({ ...Details.properties, note: Text(LIMITS.longText) }));
export type MemberFields = Static<typeof MemberFields>;

/** A record as the athlete linked to it sees it. */
export const OwnRecord = Type.Object({ id: Id, ...Details.properties });
export type OwnRecord = Static<typeof OwnRecord>;

/** A record as staff see it. */
export const Member = Type.Object({
  ...Details.properties,
  ...MemberSummary.properties,
  note: Type.String(),
  leftOn: Nullable(CalendarDate),
  role: OneOf(['owner', 'coach', 'student']),
  athleteId: Nullable(Type.String({ description: 'Null with no account, or one that you cannot see.' })),
  isOffer: Type.Boolean({ description: 'Whether the athlete has yet to accept.' }),
  isChild: Type.Boolean(),
  lastAttendedOn: Nullable(CalendarDate),
});
export type Member = Static<typeof Member>;

export const MemberPage = Type.Object({
  ...Member.properties,
  account: Nullable(
    Type.Object({ displayName: Type.String(), belt: Belt, stripes: Type.Integer(), beltConfirmed: Type.Boolean() }),
  ),
  promotions: Type.Array(
    Type.Object({ date: CalendarDate, belt: RosterBelt, stripes: Type.Integer(), by: Nullable(Type.String()) }),
    { description: 'Newest first.' },
  ),
});
export type MemberPage = Static<typeof MemberPage>;

export const NewMember = Type.Object({
  id: Type.Optional(NewId),
  ...MemberFields.properties,
  athleteId: Type.Optional(Type.String({ ...Id, description: 'A follower, or someone who asked to join.' })),
});
export type NewMember = Static<typeof NewMember>;

export const MemberChanges = Type.Object({
  ...MemberFields.properties,
  athleteId: Type.Optional(Nullable(Type.String({ ...Id, description: 'Links that athlete. Null unlinks.' }))),
  role: Type.Optional(OneOf(['coach', 'student'])),
  status: Type.Optional(OneOf(['active', 'left'])),
});
export type MemberChanges = Static<typeof MemberChanges>;

export const JoinRequest = Type.Object({
  athlete: AthleteSummary,
  createdAt: Instant,
  suggestions: Type.Array(Member, { description: 'Records that may be theirs, likeliest first.' }),
});
export type JoinRequest = Static<typeof JoinRequest>;

export const JoinCode = Type.Object({
  url: Type.String(),
  size: Type.Integer({ description: 'The side of the QR code, in modules.' }),
  path: Type.String({ description: 'Its dark modules, as an SVG path.' }),
});
export type JoinCode = Static<typeof JoinCode>;
