import { isCalendarDate } from '@jiu-jitsu/domain/calendar';
import type { Range } from '@jiu-jitsu/domain/limits';
import { hasAtMostDecimals } from '@jiu-jitsu/domain/numbers';
import { checkText, OVERLONG_CHARACTER, type Problem, type Problems } from '@jiu-jitsu/domain/problems';
import { hasPiledMarks } from '@jiu-jitsu/domain/text';
import { Ajv, type ErrorObject } from 'ajv';
import type { FastifySchemaCompiler } from 'fastify';

import { invalidInput } from './errors';

const INSTANT = /^(.{10})T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d+)?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;
// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Cs}]/u;

function createAjv(coerceTypes: 'array' | false): Ajv {
  // Undeclared keys are dropped, so logic may spread a body into a row.
  return new Ajv({ coerceTypes, removeAdditional: 'all', verbose: true, strict: false, strictNumbers: true })
    .addFormat('date', isCalendarDate)
    .addFormat('date-time', (text) => isCalendarDate(INSTANT.exec(text)?.[1] ?? ''))
    .addKeyword({
      keyword: 'x-characters',
      type: 'string',
      validate: (range: Range, text: string) => !checkText(text, range),
    })
    .addKeyword({
      keyword: 'x-decimals',
      type: 'number',
      validate: (most: number, value: number) => hasAtMostDecimals(value, most),
    });
}

// A query is all text and needs converting. In a body, converting would turn null into 0.
const bodyAjv = createAjv(false);
const addressAjv = createAjv('array');

const LIMIT_CODES: Record<string, string> = {
  minimum: 'too_small',
  maximum: 'too_large',
  minLength: 'too_short',
  maxLength: 'too_long',
  minItems: 'too_few',
  maxItems: 'too_many',
  'x-decimals': 'too_many_decimals',
};

function problemOf({ keyword, schema, data }: ErrorObject): Problem | undefined {
  if (keyword === 'x-characters') return checkText(data as string, schema as Range);
  if (keyword === 'required') return { code: 'required' };
  if (keyword === 'format') return { code: 'invalid_date' };
  if (keyword === 'enum') return { code: 'unknown_choice' };
  if (keyword === 'type') return { code: 'wrong_type' };
  const code = LIMIT_CODES[keyword];
  return code ? { code, limit: schema as number } : { code: 'wrong_format' };
}

/** The first value that no field may hold, whatever its schema says. */
function findUnusable(value: unknown, path: string): Problems | undefined {
  if (typeof value === 'string' && hasPiledMarks(value)) return { [path]: OVERLONG_CHARACTER };
  if (typeof value === 'string' ? UNSTORABLE.test(value) : typeof value === 'number' && !Number.isFinite(value)) {
    return { [path]: { code: 'invalid_characters' } };
  }
  if (typeof value !== 'object' || value === null) return undefined;
  for (const [key, inner] of Object.entries(value)) {
    const found = findUnusable(inner, path ? `${path}.${key}` : key);
    if (found) return found;
  }
  return undefined;
}

/** Gives a function that throws a 422, naming the field, for a value that does not fit `schema`. */
export function compileCheck(schema: object, source: 'body' | 'address' = 'body'): (value: unknown) => void {
  const fits = (source === 'body' ? bodyAjv : addressAjv).compile(schema);
  return (value) => {
    const failure = fits(value) ? undefined : fits.errors?.[0];
    if (failure) {
      const path = [...failure.instancePath.split('/'), failure.params.missingProperty].filter(Boolean);
      throw invalidInput({ [path.join('.') || source]: problemOf(failure) });
    }
    const unusable = findUnusable(value, '');
    if (unusable) throw invalidInput(unusable);
  };
}

export const validatorCompiler: FastifySchemaCompiler<object> = ({ schema, httpPart }) => {
  const check = compileCheck(schema, httpPart === 'body' ? 'body' : 'address');
  return (value: unknown) => {
    try {
      check(value);
      return true;
    } catch (error) {
      return { error: error as Error };
    }
  };
};
