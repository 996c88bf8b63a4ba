import type { Attire, Format, MeetupState } from '@jiu-jitsu/domain/meetups';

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
  price: number;
  currency: string;

  note: string;
  fromInstructor: boolean;
  rescheduled: boolean;

  attire: Attire | null;
  format: Format | null;
  prize: string | null;
  fromMethod: string;
  fromNote: string;
  toMethod: string;
  toNote: string;
  reminded: boolean;

  /** An invite's end, or the moment that a challenge's results agreed. */
  completedAt: Date | null;
  /** When the timed work next has something to do here. */
  dueAt: Date | null;
  createdAt: Date;
}

declare module '../db/database' {
  interface Tables {
    meetups: MeetupRow;
  }
}
