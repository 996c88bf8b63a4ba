import type { Language } from './languages';
import { LIMITS } from './limits';
import { parseDecimal } from './numbers';
import { checkNumber, type Problem } from './problems';

const EURO_COUNTRIES = 'AD AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MC ME MT NL PT SI SK SM XK'.split(' ');

/** The currencies that forms offer. The API takes any ISO 4217 code. */
export const CURRENCIES = (
  'AED AOA ARS AUD BHD BOB BRL CAD CHF CLP CNY COP CRC CZK DKK DOP DZD EGP EUR GBP GEL GTQ HKD HUF IDR ILS INR ISK JOD ' +
  'JPY KES KRW KWD KZT MAD MXN MYR NGN NOK NZD OMR PEN PHP PKR PLN PYG QAR RON RSD RUB SAR SEK SGD THB TND TRY TWD UAH ' +
  'USD UYU VND ZAR'
).split(' ');

/** The ISO 4217 currencies that do not have two decimals, by their number of decimals. */
const UNUSUAL_DECIMALS = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF',
  3: 'BHD IQD JOD KWD LYD OMR TND',
  4: 'CLF UYW',
};
export const MOST_DECIMALS = 4;

export function decimalsOf(currency: string): number {
  const code = currency.toUpperCase();
  return Number(Object.entries(UNUSUAL_DECIMALS).find(([, codes]) => codes.split(' ').includes(code))?.[0] ?? 2);
}

/** A national currency's code starts with its country's. */
export function currencyOf(countryId: string): string {
  if (EURO_COUNTRIES.includes(countryId)) return 'EUR';
  return CURRENCIES.find((code) => code.slice(0, 2) === countryId) ?? 'USD';
}

/** A price as typed, where nothing means free. Null if it is no number. */
export function parsePrice(typed: string, language: Language): number | null {
  return typed.trim() === '' ? 0 : parseDecimal(typed, language);
}

export function checkPrice(price: number | null): Problem | undefined {
  return checkNumber(price, LIMITS.price, 2);
}
