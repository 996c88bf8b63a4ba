import type { MeetupRow } from './tables';

/** The columns that a new meetup starts with, unless its kind sets them. */
export const STARTING_COLUMNS = {
  status: 'pending',
  turn: 'to',
  note: '',
  fromInstructor: false,
  rescheduled: false,
  attire: null,
  format: null,
  prize: null,
  fromVerdict: null,
  fromMethod: '',
  fromNote: '',
  toVerdict: null,
  toMethod: '',
  toNote: '',
  reminded: false,
  completedAt: null,
} as const satisfies Partial<MeetupRow>;
