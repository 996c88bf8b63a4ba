import { differenceInCalendarISOWeeks } from 'date-fns/differenceInCalendarISOWeeks';
import { parseISO } from 'date-fns/parseISO';

import { isCalendarDate, isoWeekday, shiftDays, type CalendarDate } from './calendar';
import { periodOf, shiftMonths } from './fees';
import { fold } from './names/fold';
import type { Problem } from './problems';

export const SESSION_TYPES = ['class', 'open_mat', 'sparring', 'drilling', 'private', 'competition', 'other'] as const;
export type SessionType = (typeof SESSION_TYPES)[number];

export const HEATMAP_WEEKS = 52;

/** The dates that something in an athlete's past can have. `today` is the date in their city. */
export interface Lifetime {
  birthDate: CalendarDate;
  today: CalendarDate;
}

export function checkPastDate(date: CalendarDate, { birthDate, today }: Lifetime): Problem | undefined {
  if (date === '') return { code: 'required' };
  if (!isCalendarDate(date)) return { code: 'invalid_date' };
  if (date > today) return { code: 'date_in_future' };
  return date < birthDate ? { code: 'date_before_birth' } : undefined;
}

const FIRST_WEEK = parseISO('1970-01-01');

/** Counts ISO weeks straight on, so that year ends and 53rd weeks need no care. */
function weekNumber(date: CalendarDate): number {
  return differenceInCalendarISOWeeks(parseISO(date), FIRST_WEEK);
}

/** All that streaks need to be told on any later day. */
export interface WeekRuns {
  /** The `weekNumber` of the latest session. */
  lastWeek: number | null;
  /** How many weeks in a row end with that one. */
  lastRun: number;
  bestStreak: number;
}

export function weekRuns(dates: readonly CalendarDate[]): WeekRuns {
  const runs: WeekRuns = { lastWeek: null, lastRun: 0, bestStreak: 0 };
  for (const week of [...new Set(dates.map(weekNumber))].sort((a, b) => a - b)) {
    runs.lastRun = runs.lastWeek === week - 1 ? runs.lastRun + 1 : 1;
    runs.lastWeek = week;
    runs.bestStreak = Math.max(runs.bestStreak, runs.lastRun);
  }
  return runs;
}

/** A week breaks a streak only once it is over. */
export function streaksOn({ lastWeek, lastRun, bestStreak }: WeekRuns, today: CalendarDate) {
  return { currentStreak: lastWeek !== null && lastWeek >= weekNumber(today) - 1 ? lastRun : 0, bestStreak };
}

/** The Monday on which the heatmap that ends with `today` starts. */
export function heatmapStart(today: CalendarDate): CalendarDate {
  return shiftDays(today, 1 - isoWeekday(today) - (HEATMAP_WEEKS - 1) * 7);
}

export const HEAT_LEVELS = [0, 1, 2, 3] as const;
type HeatLevel = (typeof HEAT_LEVELS)[number];

export function heatLevel(sessions: number): HeatLevel {
  return HEAT_LEVELS[sessions] ?? 3;
}

/** Gives a test of whether notes hold every word of `text`, whatever the case and accents. */
export function notesMatcher(text: string): (notes: string) => boolean {
  const foldWords = (words: string) => words.split(/\s+/).map((word) => fold(word) || word);
  const wanted = foldWords(text);
  return (notes) => {
    const folded = foldWords(notes).join(' ');
    return wanted.every((word) => folded.includes(word));
  };
}

interface TimeOnMat {
  date: CalendarDate;
  durationMin: number;
}

const MONTHS_SHOWN = 12;

/** Hours on the mat in each of the last 12 months, this year, and since a promotion or else in all. */
export function matHours(sessions: readonly TimeOnMat[], today: CalendarDate, promotedOn: CalendarDate | null) {
  const hoursOf = (isCounted: (date: CalendarDate) => boolean) =>
    sessions.reduce((sum, { date, durationMin }) => (isCounted(date) ? sum + durationMin : sum), 0) / 60;
  const months = Array.from({ length: MONTHS_SHOWN }, (_, at) => shiftMonths(periodOf(today), at + 1 - MONTHS_SHOWN));
  return {
    months: months.map((month) => ({ month, hours: hoursOf((date) => date.startsWith(month)) })),
    thisYear: hoursOf((date) => date.startsWith(today.slice(0, 4))),
    sincePromotion: hoursOf((date) => date >= (promotedOn ?? '')),
  };
}

interface Habit extends TimeOnMat {
  type: SessionType;
  attire?: string | null;
}

const SESSIONS_OF_A_HABIT = 20;

/** The kind of session most often logged lately, on `date`'s weekday if any was. `sessions` come latest first. */
export function usualSession<Session extends Habit>(sessions: Session[], date: CalendarDate): Session | undefined {
  const recent = sessions.slice(0, SESSIONS_OF_A_HABIT);
  const onWeekday = recent.filter((session) => isoWeekday(session.date) === isoWeekday(date));
  const candidates = onWeekday.length > 0 ? onWeekday : recent;
  const kindOf = ({ type, attire, durationMin }: Habit) => [type, attire, durationMin].join();
  const countOf = (session: Habit) => candidates.filter((each) => kindOf(each) === kindOf(session)).length;
  const most = Math.max(...candidates.map(countOf));
  return candidates.find((session) => countOf(session) === most);
}
