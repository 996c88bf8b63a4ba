import { addHours } from 'date-fns/addHours';

export const SKILLS = [
  'technique',
  'guard',
  'sweeps',
  'takedowns',
  'submissions',
  'passing',
  'escapes',
  'conditioning',
] as const;
export type Skill = (typeof SKILLS)[number];
export type BySkill<Value> = Record<Skill, Value>;

export const SCORE_RANGE = { min: 1, max: 10 } as const;
export const RATING_DAYS = 14;
export const MEAN_MONTHS = 12;
export const RATINGS_FOR_A_MEAN = 3;

export function bySkill<Value>(valueOf: (skill: Skill) => Value): BySkill<Value> {
  return Object.fromEntries(SKILLS.map((skill) => [skill, valueOf(skill)])) as BySkill<Value>;
}

/** The last instant at which a meetup may be rated. */
export function ratingClosesAt(completedAt: Date): Date {
  // In hours, since `addDays` follows the clocks of wherever it runs.
  return addHours(completedAt, RATING_DAYS * 24);
}

/** Some ratings, as their number and the sum of each skill's scores. */
export type ScoreSums = BySkill<number> & { count: number };

export function countOf(groups: readonly ScoreSums[]): number {
  return groups.reduce((total, { count }) => total + count, 0);
}

export function meansOf(groups: readonly ScoreSums[]): BySkill<number | null> {
  const count = countOf(groups);
  return bySkill((skill) =>
    count < RATINGS_FOR_A_MEAN ? null : groups.reduce((total, group) => total + group[skill], 0) / count,
  );
}
