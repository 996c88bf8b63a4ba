import { beltRank, BELTS, type Belt } from './belts';

/**
 * The belts that each belt may challenge: one down to two up, and blue may also challenge black.
 * The app and the server both read this table and nothing else.
 */
const MAY_CHALLENGE: Record<Belt, readonly Belt[]> = {
  white: ['white', 'blue', 'purple'],
  blue: ['white', 'blue', 'purple', 'brown', 'black'],
  purple: ['blue', 'purple', 'brown', 'black'],
  brown: ['purple', 'brown', 'black'],
  black: ['brown', 'black'],
};

export const mayChallenge = (challenger: Belt, opponent: Belt): boolean => MAY_CHALLENGE[challenger].includes(opponent);

/** Whose challenges an athlete takes: anyone's, only those of belts that a coach confirmed, or nobody's. */
export const CHALLENGE_PREFERENCES = ['anyone', 'confirmed', 'nobody'] as const;
export type ChallengePreference = (typeof CHALLENGE_PREFERENCES)[number];

interface Pairing {
  challengerBelt: Belt;
  opponentBelt: Belt;
  allowedBelts: readonly Belt[];
}

export type BeltReason =
  | (Pairing & { code: 'belt_too_far_above'; unlockedAtBelt: Belt })
  | (Pairing & { code: 'belt_too_far_below'; opponentMayChallenge: boolean });

export interface LoweredReason {
  code: 'belt_recently_lowered';
  /** The party whose earlier belt stands in the way the longest. */
  loweredParty: 'challenger' | 'opponent';
  earlierBelt: Belt;
  /** The instant at which this reason ends. */
  until: string;
}

/** Why one athlete may not challenge another. An invite knows none of these. */
export type ChallengeReason =
  BeltReason | LoweredReason | { code: 'not_taking_challenges' } | { code: 'belt_not_confirmed' };

/** Reasons that no change to the form can mend. */
export type PairReason = ChallengeReason | { code: 'self' };

export const PAIR_REASON_CODES = [
  'belt_too_far_above',
  'belt_too_far_below',
  'belt_recently_lowered',
  'not_taking_challenges',
  'belt_not_confirmed',
  'self',
] as const satisfies PairReason['code'][];

interface TermsReason {
  code: 'price_under_18' | 'prize_under_18' | 'price_needs_instructor' | 'academy_required' | 'start_in_past';
}

export type Reason = PairReason | TermsReason;

/** What the rule reads of an athlete besides their belt. */
export interface Standing {
  acceptsChallenges: ChallengePreference;
  beltConfirmed: boolean;
  /** The belt that they lowered from, which counts beside today's until `heldUntil`. */
  heldBelt: Belt | null;
  heldUntil: Date | string | null;
}

/** A row that the app kept from a list may lack its standing. The server then has the last word. */
export interface Ranked extends Partial<Standing> {
  id: string;
  belt: Belt;
}

export interface Sender extends Ranked {
  isMinor: boolean;
  isInstructor: boolean;
}

export interface Recipient extends Ranked {
  /** The app may not know this yet. It then leaves `academy_required` to the server. */
  isMinor?: boolean;
}

interface Terms {
  price: number;
  prize?: string | null;
  startAt: Date;
  /** Whether the place is an academy where both parties are members. */
  isAtSharedAcademy: boolean;
}

export function beltReason(challengerBelt: Belt, opponentBelt: Belt): BeltReason | undefined {
  if (mayChallenge(challengerBelt, opponentBelt)) return undefined;
  const pairing = { challengerBelt, opponentBelt, allowedBelts: MAY_CHALLENGE[challengerBelt] };
  if (beltRank(opponentBelt) < beltRank(challengerBelt)) {
    return { code: 'belt_too_far_below', ...pairing, opponentMayChallenge: mayChallenge(opponentBelt, challengerBelt) };
  }
  const unlockedAtBelt = BELTS.slice(beltRank(challengerBelt)).find((belt) => mayChallenge(belt, opponentBelt));
  return { code: 'belt_too_far_above', ...pairing, unlockedAtBelt: unlockedAtBelt ?? opponentBelt };
}

export const isBeltReason = (reason: { code: string }): reason is BeltReason => reason.code.startsWith('belt_too_far');

export const isPairReason = (reason: { code: string }): reason is PairReason =>
  PAIR_REASON_CODES.some((code) => code === reason.code);

export const isChallengeReason = (reason: { code: string }): reason is ChallengeReason =>
  isPairReason(reason) && reason.code !== 'self';

/** The earlier belt that is held against an athlete at `now`, if any. */
export function heldBeltAt({ heldBelt, heldUntil }: Partial<Standing>, now: Date) {
  if (!heldBelt || !heldUntil) return undefined;
  const until = new Date(heldUntil);
  return until > now ? { belt: heldBelt, until } : undefined;
}

/** The belts that `challenger` may challenge at `now`, under their own belt and any that is held against them. */
export function beltsOpenTo(challenger: Ranked, now: Date): Belt[] {
  const held = heldBeltAt(challenger, now);
  return MAY_CHALLENGE[challenger.belt].filter((belt) => !held || mayChallenge(held.belt, belt));
}

function loweredReason(challenger: Ranked, opponent: Ranked, now: Date): LoweredReason | undefined {
  const holdOn = (athlete: Ranked, party: LoweredReason['loweredParty']) => {
    const held = heldBeltAt(athlete, now);
    return held && { ...held, party };
  };
  const [own, theirs] = [holdOn(challenger, 'challenger'), holdOn(opponent, 'opponent')];
  if (!own && !theirs) return undefined;
  const [longest] = [
    own && !mayChallenge(own.belt, opponent.belt) && own,
    theirs && !mayChallenge(challenger.belt, theirs.belt) && theirs,
    // Two earlier belts fail together only until the first of them is released.
    own && theirs && !mayChallenge(own.belt, theirs.belt) && (own.until < theirs.until ? own : theirs),
  ]
    .flatMap((hold) => hold || [])
    .sort((a, b) => b.until.getTime() - a.until.getTime());
  if (!longest) return undefined;
  const { party, belt, until } = longest;
  return { code: 'belt_recently_lowered', loweredParty: party, earlierBelt: belt, until: until.toISOString() };
}

/** What the table says of the two, under today's belts and under those still held against them. */
export function tableReasons(challenger: Ranked, opponent: Ranked, now: Date): (BeltReason | LoweredReason)[] {
  return [beltReason(challenger.belt, opponent.belt), loweredReason(challenger, opponent, now)].filter(
    (reason) => reason !== undefined,
  );
}

export interface Eligibility {
  allowed: boolean;
  reasons: PairReason[];
}

/** Whether a challenge is open to these two, before anything is filled in. */
export function eligibility(challenger: Ranked, opponent: Ranked, now: Date): Eligibility {
  if (challenger.id === opponent.id) return { allowed: false, reasons: [{ code: 'self' }] };
  const reasons: PairReason[] = tableReasons(challenger, opponent, now);
  if (opponent.acceptsChallenges === 'nobody') reasons.push({ code: 'not_taking_challenges' });
  if (opponent.acceptsChallenges === 'confirmed' && !challenger.beltConfirmed) {
    reasons.push({ code: 'belt_not_confirmed' });
  }
  return { allowed: reasons.length === 0, reasons };
}

export const teaches = ({ belt, isInstructor }: Pick<Sender, 'belt' | 'isInstructor'>) =>
  isInstructor || belt === 'black';
export const maySetPrice = (sender: Sender) => !sender.isMinor && teaches(sender);
export const mayOfferPrize = (sender: Sender) => !sender.isMinor;

export function needsSharedAcademy(one: { isMinor?: boolean }, other: { isMinor?: boolean }): boolean {
  return one.isMinor !== undefined && other.isMinor !== undefined && one.isMinor !== other.isMinor;
}

/** Every reason why this may not be sent, in the order that they are shown. */
export function sendingReasons(
  kind: 'invite' | 'challenge',
  sender: Sender,
  recipient: Recipient,
  terms: Terms,
  now: Date,
): Reason[] {
  const applies: Record<TermsReason['code'], boolean> = {
    price_under_18: terms.price > 0 && sender.isMinor,
    prize_under_18: Boolean(terms.prize) && !mayOfferPrize(sender),
    price_needs_instructor: terms.price > 0 && !teaches(sender),
    academy_required: needsSharedAcademy(sender, recipient) && !terms.isAtSharedAcademy,
    start_in_past: terms.startAt <= now,
  };
  return [
    ...eligibility(sender, recipient, now).reasons.filter(({ code }) => kind === 'challenge' || code === 'self'),
    ...(Object.keys(applies) as TermsReason['code'][]).filter((code) => applies[code]).map((code) => ({ code })),
  ];
}

/**
 * What must still hold at accepting: the belts, and the academy that protects someone under 18. Whose challenges
 * the opponent takes is left out, since accepting is their own choice.
 */
export function acceptingReasons(...sending: Parameters<typeof sendingReasons>): Reason[] {
  return sendingReasons(...sending).filter(
    (reason) => isBeltReason(reason) || reason.code === 'belt_recently_lowered' || reason.code === 'academy_required',
  );
}

/** What a new time for an invite must pass, so that an agreed session is not given up for one that cannot be accepted. */
export function reschedulingReasons(...sending: Parameters<typeof sendingReasons>): Reason[] {
  return sendingReasons(...sending).filter(({ code }) => code === 'academy_required' || code === 'start_in_past');
}
