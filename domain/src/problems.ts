import type { Range } from './limits';
import { hasAtMostDecimals } from './numbers';
import { characters } from './text';

/** What is wrong with one field. The app words it by `code`, with `limit` filled in. */
export interface Problem {
  code: string;
  limit?: number;
}

export type Problems<Field extends string = string> = Partial<Record<Field, Problem>>;

export function checkText(text: string, { min, max }: Range): Problem | undefined {
  const length = characters(text.trim()).length;
  if (length < min) return length === 0 ? { code: 'required' } : { code: 'too_short', limit: min };
  return length > max ? { code: 'too_long', limit: max } : undefined;
}

export function checkNumber(value: number | null, { min, max }: Range, decimals = 0): Problem | undefined {
  if (value === null) return { code: 'not_a_number' };
  if (value < min) return { code: 'too_small', limit: min };
  if (value > max) return { code: 'too_large', limit: max };
  if (hasAtMostDecimals(value, decimals)) return undefined;
  return decimals === 0 ? { code: 'not_whole' } : { code: 'too_many_decimals', limit: decimals };
}

export function checkPresent(value: unknown): Problem | undefined {
  return value === null || value === undefined || value === '' ? { code: 'required' } : undefined;
}

export function hasProblems(problems: Problems): boolean {
  return Object.values(problems).some(Boolean);
}
