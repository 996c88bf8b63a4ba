import { ADULT_AGE } from './age';
import type { Belt } from './belts';
import { LIMITS } from './limits';
import { checkNumber, type Problem, type Problems } from './problems';
import type { Style } from './profile';
import { checkWeight, type WeightUnit } from './weight';

export const SKIP_DAYS = 7;
export const RECENT_TRAINING_DAYS = 30;

/** What a filter may ask for. It is wider than what a profile may hold, so that "from 0" works. */
export const FILTER_RANGES = { weightKg: { min: 0, max: 999 }, age: { min: 0, max: LIMITS.age.max } } as const;

export interface DeckFilters {
  belt?: Belt[];
  minWeightKg?: number;
  maxWeightKg?: number;
  minAge?: number;
  maxAge?: number;
  style?: Style;
  challengeable?: boolean;
  womenOnly?: boolean;
}

export const RANGE_FILTERS = ['minWeightKg', 'maxWeightKg', 'minAge', 'maxAge'] as const;
export type RangeFilter = (typeof RANGE_FILTERS)[number];

/** A null bound is text that is not a number. The weights are in `unit`. */
export function checkDeckRanges(
  bounds: Partial<Record<RangeFilter, number | null>>,
  unit: WeightUnit = 'kg',
): Problems<RangeFilter> {
  const weight = (value?: number | null) =>
    value === undefined ? undefined : checkWeight(value, unit, FILTER_RANGES.weightKg);
  const age = (years?: number | null) => (years === undefined ? undefined : checkNumber(years, FILTER_RANGES.age));
  const order = (min?: number | null, max?: number | null): Problem | undefined =>
    (max ?? Infinity) < (min ?? 0) ? { code: 'too_small', limit: min ?? 0 } : undefined;
  const { minWeightKg, maxWeightKg, minAge, maxAge } = bounds;
  return {
    minWeightKg: weight(minWeightKg),
    maxWeightKg: weight(maxWeightKg) ?? order(minWeightKg, maxWeightKg),
    minAge: age(minAge),
    maxAge: age(maxAge) ?? order(minAge, maxAge),
  };
}

/** Whoever trains both matches gi and no-gi alike, and asking for both matches everyone. */
export function stylesMatching(style: Style | undefined): Style[] | undefined {
  return style === undefined || style === 'both' ? undefined : [style, 'both'];
}

/** `age` is null under 18. That is one band, so no filter can narrow down a child's age. */
export function fitsAgeRange(age: number | null, { minAge = 0, maxAge = Infinity }: DeckFilters): boolean {
  return age === null ? minAge < ADULT_AGE : age >= minAge && age <= maxAge;
}
