import { LIMITS, type Range } from './limits';
import { hasAtMostDecimals } from './numbers';
import { characters, hasPiledMarks, isBlank } from './text';

/** What is wrong with one field. The app words it by `code`, with `limit` filled in. */
export interface Problem {
  code: string;
  limit?: number;
}

export type Problems<Field extends string = string> = Partial<Record<Field, Problem>>;

export const OVERLONG_CHARACTER: Problem = { code: 'character_too_long', limit: LIMITS.codePointsPerCharacter };

const isOverlong = (character: string) => character.length > 2 && [...character].length > LIMITS.codePointsPerCharacter;

export function checkText(text: string, { min, max }: Range): Problem | undefined {
  if (hasPiledMarks(text)) return OVERLONG_CHARACTER;
  if (min > 0 && isBlank(text)) return { code: 'required' };
  const found = characters(text.trim());
  if (found.length < min) return { code: 'too_short', limit: min };
  if (found.length > max) return { code: 'too_long', limit: max };
  if (found.some(isOverlong)) return OVERLONG_CHARACTER;
  const bytes = new TextEncoder().encode(text.trim()).length;
  return bytes > LIMITS.textBytes ? { code: 'too_many_kilobytes', limit: LIMITS.textBytes / 1024 } : undefined;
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
