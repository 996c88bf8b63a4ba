import Type, { type Static } from 'typebox';

import { PAIR_REASON_CODES, type PairReason as RuleReason } from '../challengeRule';
import { LIMITS } from '../limits';
import {
  ATTIRES,
  FORMATS,
  INBOX_TABS,
  MEETUP_KINDS,
  MEETUP_STATUSES,
  SIDES,
  TIME_LIMIT_MIN,
  VERDICTS,
} from '../meetups';
import { AthleteSummary } from './athletes';
import {
  Belt,
  Currency,
  Cursor,
  Id,
  Instant,
  Money,
  NewId,
  Nullable,
  OneOf,
  Point,
  Text,
  UtcOffsets,
  Whole,
} from './common';

const PairReason = Type.Unsafe<RuleReason>(
  Type.Object({
    code: OneOf(PAIR_REASON_CODES),
    challengerBelt: Type.Optional(Belt),
    opponentBelt: Type.Optional(Belt),
    allowedBelts: Type.Optional(Type.Array(Belt)),
    unlockedAtBelt: Type.Optional(Belt),
    opponentMayChallenge: Type.Optional(Type.Boolean()),
    loweredParty: Type.Optional(OneOf(['challenger', 'opponent'])),
    earlierBelt: Type.Optional(Belt),
    until: Type.Optional(Instant),
  }),
);

export const Eligibility = Type.Object({ allowed: Type.Boolean(), reasons: Type.Array(PairReason) });
export type Eligibility = Static<typeof Eligibility>;

const Place = Type.Object({ ...Point.properties, label: Text(LIMITS.shortText) });
const Rules = Type.Object({ timeLimitMin: Whole(TIME_LIMIT_MIN), attire: OneOf(ATTIRES), format: OneOf(FORMATS) });

/** It needs one of the two. */
export const StartInput = Type.Object({
  startAt: Type.Optional(Instant),
  localStart: Type.Optional(
    Type.String({
      pattern: '^\\d{4}-\\d\\d-\\d\\dT([01]\\d|2[0-3]):[0-5]\\d$',
      description: 'The start by the clocks of the place, `YYYY-MM-DDTHH:mm`. It takes the place of `startAt`.',
    }),
  ),
});
export type StartInput = Static<typeof StartInput>;

const TermsInput = Type.Object({
  id: Type.Optional(NewId),
  place: Place,
  academyId: Type.Optional(Nullable(Id)),
  ...StartInput.properties,
  price: Money,
  currency: Currency,
});
export type TermsInput = Static<typeof TermsInput>;

export const InviteInput = Type.Object({
  ...TermsInput.properties,
  toId: Id,
  durationMin: Whole(LIMITS.durationMin),
  note: Type.Optional(Text(LIMITS.longText)),
});
export type InviteInput = Static<typeof InviteInput>;

export const ChallengeInput = Type.Object({
  ...TermsInput.properties,
  opponentId: Id,
  rules: Rules,
  prize: Type.Optional(Nullable(Text(LIMITS.prize))),
});
export type ChallengeInput = Static<typeof ChallengeInput>;

/** The meetup as it was seen. If any of this has changed since, the move is refused. */
export const SeenVersion = Type.Partial(
  Type.Object({ startAt: Instant, status: OneOf(MEETUP_STATUSES), ...Point.properties }),
);
export type SeenVersion = Static<typeof SeenVersion>;

export const TimeZoneQuery = Type.Object({ ...Point.properties, academyId: Type.Optional(Id) });
export const PlaceZone = Type.Object({ timeZone: Type.String(), utcOffsets: UtcOffsets });
export type PlaceZone = Static<typeof PlaceZone>;

export const ResultInput = Type.Object({
  winnerId: Nullable(Id),
  notHeld: Type.Optional(Type.Boolean({ description: 'The match did not take place. `winnerId` is then null.' })),
  method: Type.Optional(Text({ ...LIMITS.shortText, min: 0 })),
  note: Type.Optional(Text(LIMITS.longText)),
});
export type ResultInput = Static<typeof ResultInput>;

const Result = Type.Object({
  verdict: OneOf(VERDICTS),
  winnerId: Nullable(Id),
  method: Type.String(),
  note: Type.String(),
});
export type Result = Static<typeof Result>;

/** One party to a challenge: as they are while it is pending, and as they were when it was answered. */
const Contender = Type.Object({
  belt: Belt,
  weightKg: Type.Number(),
  /** Only while it is pending. */
  background: Nullable(
    Type.Object({
      beltConfirmed: Type.Boolean(),
      wins: Type.Integer(),
      losses: Type.Integer(),
      draws: Type.Integer(),
      opponentCount: Type.Integer(),
      unsettled: Type.Integer(),
    }),
  ),
});
export type Contender = Static<typeof Contender>;

const shared = {
  id: Id,
  status: OneOf(MEETUP_STATUSES),
  /** The reader's side, and the side that answers while it is pending. */
  side: OneOf(SIDES),
  turn: OneOf(SIDES),
  /** Null once the other party has deleted their account. A sender's place goes with them. */
  other: Nullable(AthleteSummary),
  place: Nullable(Place),
  academyId: Nullable(Id),
  startAt: Instant,
  ...PlaceZone.properties,
  price: Type.Number(),
  currency: Type.String(),
};

export const Invite = Type.Object({
  ...shared,
  kind: OneOf(['invite']),
  fromId: Nullable(Id),
  toId: Nullable(Id),
  durationMin: Type.Integer(),
  note: Type.String(),
  fromInstructor: Type.Boolean(),
  rescheduled: Type.Boolean({ description: 'Pending again, with a new time.' }),
  agreedStartAt: Nullable(
    Type.String({ format: 'date-time', description: 'While a new time is pending, the agreed one that can be kept.' }),
  ),
});
export type Invite = Static<typeof Invite>;

export const Challenge = Type.Object({
  ...shared,
  kind: OneOf(['challenge']),
  challengerId: Nullable(Id),
  opponentId: Nullable(Id),
  rules: Rules,
  prize: Nullable(Type.String()),
  reasons: Type.Array(PairReason, {
    description: 'Why a pending challenge cannot be accepted after a change of belt.',
  }),
  /** Null for a deleted account, and for a challenge that was answered under 0.1.0. */
  challenger: Nullable(Contender),
  opponent: Nullable(Contender),
  settleBy: Type.String({ format: 'date-time', description: 'When it stops waiting for a second result.' }),
  resultByChallenger: Nullable(Result),
  resultByOpponent: Nullable(Result),
  winnerId: Nullable(Id),
});
export type Challenge = Static<typeof Challenge>;

export type Meetup = Invite | Challenge;
// One flat object serialises without the trial validation that a union needs.
export const Meetup = Type.Unsafe<Meetup>(
  Type.Object({
    ...Type.Partial(Invite).properties,
    ...Type.Partial(Challenge).properties,
    ...shared,
    kind: OneOf(MEETUP_KINDS),
  }),
);

export const InboxQuery = Type.Object({ tab: Type.Optional(OneOf(INBOX_TABS)), cursor: Cursor });

export const AwaitingCounts = Type.Object({
  answers: Type.Integer({ description: 'Pending invites and challenges that you answer.' }),
  results: Type.Integer({ description: 'Challenges that lack your result, or are disputed.' }),
});
export type AwaitingCounts = Static<typeof AwaitingCounts>;
