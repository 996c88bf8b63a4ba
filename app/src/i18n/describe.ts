import type { Problem } from '@jiu-jitsu/domain/problems';

import type { Failure } from '@/api/failure';

import { currentLanguage, i18n, type TextKey } from '.';
import { formatFor } from './format';

function word(key: string, fallback: TextKey, values: Record<string, string | number | undefined> = {}): string {
  const { number } = formatFor(currentLanguage());
  const replace = Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, typeof value === 'number' ? number(value) : value]),
  );
  // Codes come from the server, which may be newer than this app.
  return i18n.t(key, { replace, defaultValue: i18n.t(fallback) });
}

export function describeProblem({ code, limit }: Problem): string {
  return word(`problems.${code}`, 'problems.wrong_type', { limit });
}

/** A refusal in the reader's language: its reasons or field problems if it has any, or else its code. */
export function describeFailure({ code, values, fields, reasons }: Failure): string {
  const causes = [...(reasons ?? []), ...Object.values(fields ?? {})];
  return causes.length > 0
    ? causes.map(describeProblem).join('\n')
    : word(`errors.${code}`, 'errors.server_error', values);
}
