import type { Belt } from '@jiu-jitsu/domain/belts';
import type { Attire, Format, MeetupState, Side } from '@jiu-jitsu/domain/meetups';

/** An invite or a challenge. The stored `status` may lag: read through `atMoment` or `statusAtSql`. */
export interface MeetupRow extends MeetupState {
  id: string;
  /** Null once that account is deleted. */
  fromId: string | null;
  toId: string | null;
  /** Erased with the sender's account. */
  placeLat: number | null;
  placeLng: number | null;
  placeLabel: string;
  academyId: string | null;
  /** The pin as the two last heard of it, so that many small moves of an academy add up to a notice. */
  announcedLat: number | null;
  announcedLng: number | null;
  /** The place's zone. */
  timeZone: string;
  price: number;
  currency: string;

  note: string;
  fromInstructor: boolean;
  rescheduled: boolean;
  /** How many new times were proposed in the 24 hours from `proposalsSince`. */
  proposals: number;
  proposalsSince: Date | null;

  attire: Attire | null;
  format: Format | null;
  prize: string | null;
  fromMethod: string;
  fromNote: string;
  toMethod: string;
  toNote: string;
  /** As they were when the challenge was sent, and then when it was accepted. Challenges from 0.1.0 have none. */
  fromBelt: Belt | null;
  fromWeightKg: number | null;
  toBelt: Belt | null;
  toWeightKg: number | null;
  /** Who cut the two off from each other after the challenge's start: a party by a block, or the operator. */
  interruptedBy: Side | 'suspension' | null;

  /** An invite's end, or the moment that a challenge's results agreed. */
  completedAt: Date | null;
  /** When the next reminder is due: before the start, or for a missing result. */
  remindAt: Date | null;
  /** Counts changes, so that a calendar knows which copy of an entry is the newer. */
  revision: number;
  /** When the timed work next has something to do here. */
  dueAt: Date | null;
  createdAt: Date;
}

declare module '../db/database' {
  interface Tables {
    meetups: MeetupRow;
  }
}
