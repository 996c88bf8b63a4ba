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

interface Pairing {
  challengerBelt: Belt;
  opponentBelt: Belt;
  allowedBelts: readonly Belt[];
}

export type BeltReason =
  | (Pairing & { code: 'belt_too_far_above'; unlockedAtBelt: Belt })
  | (Pairing & { code: 'belt_too_far_below'; opponentMayChallenge: boolean });

/** Reasons that no change to the form can mend. */
export type PairReason = BeltReason | { code: 'self' };

interface TermsReason {
  code: 'price_under_18' | 'prize_under_18' | 'price_needs_instructor' | 'academy_required' | 'start_in_past';
}

export type Reason = PairReason | TermsReason;

export interface Ranked {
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
  /** Whether the place is an academy that both parties follow. */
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

export const isBeltReason = (reason: { code: string }): reason is BeltReason => reason.code.startsWith('belt_');

export interface Eligibility {
  allowed: boolean;
  reasons: PairReason[];
}

/** Whether a challenge is open to these two, before anything is filled in. */
export function eligibility(challenger: Ranked, opponent: Ranked): Eligibility {
  const reason: PairReason | undefined =
    challenger.id === opponent.id ? { code: 'self' } : beltReason(challenger.belt, opponent.belt);
  return { allowed: !reason, reasons: reason ? [reason] : [] };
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
    ...eligibility(sender, recipient).reasons.filter((reason) => kind === 'challenge' || !isBeltReason(reason)),
    ...(Object.keys(applies) as TermsReason['code'][]).filter((code) => applies[code]).map((code) => ({ code })),
  ];
}

/** What must still hold at accepting: the belts, and the academy that protects someone under 18. */
export function acceptingReasons(...sending: Parameters<typeof sendingReasons>): Reason[] {
  return sendingReasons(...sending).filter((reason) => isBeltReason(reason) || reason.code === 'academy_required');
}
