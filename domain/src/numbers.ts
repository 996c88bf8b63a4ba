import type { Language } from './languages';
import { asciiDigits } from './text';

const DECIMAL_COMMA: readonly Language[] = ['pt-BR', 'es', 'fr', 'de', 'it', 'ru'];
const GROUPED = /^([1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const PLAIN = /^(\d*)(?:[.,](\d*))?$/;

/**
 * Reads a number as people type it, or gives null. Comma and point both mark decimals; only
 * where one could also group thousands, as in `1,250`, does the language decide.
 */
export function parseDecimal(typed: string, language: Language): number | null {
  const text = asciiDigits(typed).trim().replace(/٫/g, '.').replace(/[٬،]/g, ',');
  if (!/\d/.test(text)) return null;

  const grouped = GROUPED.exec(text);
  const plain = PLAIN.exec(text);
  const decimalMark = DECIMAL_COMMA.includes(language) ? ',' : '.';
  if (grouped && !(plain && grouped[2] === decimalMark)) {
    return Number(`${grouped[1]?.replace(/\D/g, '')}.${grouped[3] ?? ''}`);
  }
  return plain ? Number(`0${plain[1]}.${plain[2] ?? ''}`) : null;
}

export function hasAtMostDecimals(value: number, decimals: number): boolean {
  return Number(value.toFixed(decimals)) === value;
}
