import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';

import { distanceKm, type Point } from './geo';

/** A meetup is an invite to train or a challenge. They share a place, a time, a price and most of their life. */
export const MEETUP_KINDS = ['invite', 'challenge'] as const;
export type MeetupKind = (typeof MEETUP_KINDS)[number];

export const OPEN_STATUSES = ['pending', 'accepted', 'awaiting_result', 'disputed'] as const;
export const MEETUP_STATUSES = [...OPEN_STATUSES, 'declined', 'cancelled', 'completed', 'expired'] as const;
export type MeetupStatus = (typeof MEETUP_STATUSES)[number];

export const ATTIRES = ['gi', 'no_gi'] as const;
export type Attire = (typeof ATTIRES)[number];
export const FORMATS = ['submission_only', 'points'] as const;
export type Format = (typeof FORMATS)[number];
export const TIME_LIMIT_MIN = { min: 3, max: 15 } as const;
/** How long after its start a challenge waits for a first result. */
export const RESULT_WINDOW_HOURS = 72;
/** How long after its start a challenge with one result, or a dispute, waits to be settled. */
export const SETTLING_DAYS = 14;
export const REMINDER_HOURS = 2;
export const PROPOSALS_PER_DAY = 10;
/** A pin that moves further than this is a different place. */
export const SAME_PLACE_METRES = 100;
/** A challenge flags a difference in weight of more than this. */
export const WEIGHT_GAP_KG = 15;

/** `from` sent the meetup and `to` received it. A side outlives the account that stood on it. */
export const SIDES = ['from', 'to'] as const;
export type Side = (typeof SIDES)[number];
export const VERDICTS = [...SIDES, 'draw', 'not_held'] as const;
export type Verdict = (typeof VERDICTS)[number];

export const otherSide = (side: Side): Side => (side === 'from' ? 'to' : 'from');
export const isOpen = (status: MeetupStatus) => OPEN_STATUSES.some((open) => open === status);

export interface MeetupState {
  kind: MeetupKind;
  status: MeetupStatus;
  /** Who answers while it is pending. */
  turn: Side;
  startAt: Date;
  /** An invite's length, or a challenge's time limit. */
  durationMin: number;
  fromVerdict: Verdict | null;
  toVerdict: Verdict | null;
  /** The start that both last agreed to. It outlasts a proposal of another time. */
  agreedStartAt: Date | null;
  /** When a challenge stops waiting for a second result. An invite has none. */
  settleBy: Date | null;
}

export const endOf = ({ startAt, durationMin }: Pick<MeetupState, 'startAt' | 'durationMin'>) =>
  addMinutes(startAt, durationMin);
export const resultDeadline = ({ startAt }: Pick<MeetupState, 'startAt'>) => addHours(startAt, RESULT_WINDOW_HOURS);
export const settlingDeadline = (startAt: Date) => addHours(startAt, SETTLING_DAYS * 24);

/** The agreed start of an invite that waits for an answer to a new time, while the two can still go back to it. */
export function timeToKeep({ status, agreedStartAt }: MeetupState, now: Date): Date | null {
  return status === 'pending' && agreedStartAt && agreedStartAt > now ? agreedStartAt : null;
}

export const isSamePlace = (one: Point, other: Point) => distanceKm(one, other) * 1000 <= SAME_PLACE_METRES;

/** Weights have two decimals, so they are compared in whole hundredths. */
export const hasWeightGap = (oneKg: number, otherKg: number) =>
  Math.round(Math.abs(oneKg - otherKg) * 100) > WEIGHT_GAP_KG * 100;

/** What time alone will do to it next. */
export function nextLapse(state: MeetupState): { at: Date; to: MeetupStatus } | null {
  const { kind, status, startAt, fromVerdict, toVerdict } = state;
  if (status === 'pending') return { at: startAt, to: 'expired' };
  if (status === 'accepted') {
    return kind === 'invite' ? { at: endOf(state), to: 'completed' } : { at: startAt, to: 'awaiting_result' };
  }
  if (status !== 'awaiting_result') return null;
  const hasResult = (fromVerdict ?? toVerdict ?? 'not_held') !== 'not_held';
  const at = hasResult ? state.settleBy : resultDeadline(state);
  return at && { at, to: 'expired' };
}

/** The status that is true at `now`, whenever `state` was stored. */
export function statusAt(state: MeetupState, now: Date): MeetupStatus {
  const lapse = nextLapse(state);
  return lapse && lapse.at <= now ? statusAt({ ...state, status: lapse.to }, now) : state.status;
}

export type Move = 'accept' | 'decline' | 'cancel' | 'reschedule' | 'keep' | 'result';

interface Transition {
  kinds: readonly MeetupKind[];
  from: MeetupStatus;
  move: Move;
  /** `asked` is the side whose turn it is, and `asking` the other. */
  by: 'asked' | 'asking' | 'either';
  /** After a result, the two verdicts decide. */
  to: MeetupStatus | 'by_verdicts';
}

const TRANSITIONS: readonly Transition[] = [
  { kinds: MEETUP_KINDS, from: 'pending', move: 'accept', by: 'asked', to: 'accepted' },
  { kinds: MEETUP_KINDS, from: 'pending', move: 'decline', by: 'asked', to: 'declined' },
  { kinds: MEETUP_KINDS, from: 'pending', move: 'cancel', by: 'asking', to: 'cancelled' },
  { kinds: MEETUP_KINDS, from: 'accepted', move: 'cancel', by: 'either', to: 'cancelled' },
  { kinds: ['invite'], from: 'pending', move: 'reschedule', by: 'either', to: 'pending' },
  { kinds: ['invite'], from: 'accepted', move: 'reschedule', by: 'either', to: 'pending' },
  { kinds: ['invite'], from: 'pending', move: 'keep', by: 'either', to: 'accepted' },
  { kinds: ['challenge'], from: 'awaiting_result', move: 'result', by: 'either', to: 'by_verdicts' },
  { kinds: ['challenge'], from: 'disputed', move: 'result', by: 'either', to: 'by_verdicts' },
];

type Position = Pick<MeetupState, 'kind' | 'status' | 'turn'>;
export type MoveRefusal = `is_${MeetupStatus}` | 'not_your_turn' | 'decline_instead';

const findTransition = ({ kind, status }: Position, move: Move) =>
  TRANSITIONS.find((each) => each.kinds.includes(kind) && each.from === status && each.move === move);

/** Why `side` may not make this move, or undefined if it may. */
export function moveRefusal(position: Position, side: Side, move: Move): MoveRefusal | undefined {
  const transition = findTransition(position, move);
  if (!transition) return `is_${position.status}`;
  if (transition.by === 'asked' && side !== position.turn) return 'not_your_turn';
  return transition.by === 'asking' && side === position.turn ? 'decline_instead' : undefined;
}

/** The status that an allowed move leads to. For a result, `state` already holds the new verdict. */
export function statusAfter(state: MeetupState, move: Move): MeetupStatus {
  const to = findTransition(state, move)?.to ?? state.status;
  if (to !== 'by_verdicts') return to;
  if (!state.fromVerdict || !state.toVerdict) return 'awaiting_result';
  if (state.fromVerdict !== state.toVerdict) return 'disputed';
  return state.fromVerdict === 'not_held' ? 'cancelled' : 'completed';
}

/** The sides that can move it on. Either can settle a dispute. */
export function awaitedSides({ status, turn, fromVerdict, toVerdict }: MeetupState): Side[] {
  if (status === 'pending') return [turn];
  if (status === 'awaiting_result') return SIDES.filter((side) => !(side === 'from' ? fromVerdict : toVerdict));
  return status === 'disputed' ? [...SIDES] : [];
}

export const INBOX_TABS = ['incoming', 'outgoing', 'upcoming', 'past'] as const;
export type InboxTab = (typeof INBOX_TABS)[number];

/** A challenge that waits for its result stays under Upcoming, and so does a dispute until its days are over. */
export function inboxTabOf({ status, turn, settleBy }: MeetupState, side: Side, now: Date): InboxTab {
  if (status === 'pending') return turn === side ? 'incoming' : 'outgoing';
  return isOpen(status) && !(settleBy && settleBy <= now) ? 'upcoming' : 'past';
}

/** The methods that the result form offers. The API takes any short text. */
export const RESULT_METHODS = ['submission', 'points', 'decision', 'disqualification', 'forfeit'] as const;

export const mayWinBy = (format: Format | null, method: string) =>
  format !== 'submission_only' || method.toLowerCase() !== 'points';
