import type { CalendarDate } from '@jiu-jitsu/domain/calendar';
import { checkFeeAmount } from '@jiu-jitsu/domain/fees';
import { isChild } from '@jiu-jitsu/domain/members';
import { decimalsOf } from '@jiu-jitsu/domain/money';
import { parseDecimal } from '@jiu-jitsu/domain/numbers';
import type { FeeTerms } from '@jiu-jitsu/domain/schemas/fees';
import type { ImportProblem } from '@jiu-jitsu/domain/schemas/members';
import { asciiDigits } from '@jiu-jitsu/domain/text';

import { blankRecord } from '../records';
import { withFields } from '../save';
import type { MemberRow } from '../tables';
import type { Match } from './match';
import { problemAt, type Entry } from './rows';

/** What a row is judged against. The sets and the map hold records' ids. */
export interface Roster {
  academyId: string;
  today: CalendarDate;
  /** Linked to an adult's account. */
  adults: Set<string>;
  /** Offered to someone who answered with a block, so they get no fee. */
  blockedOffers: Set<string>;
  fees: Map<string, FeeTerms>;
  feeDefaults: Omit<FeeTerms, 'amount'>;
}

/** What one row does. */
export interface Change {
  outcome: 'added' | 'updated' | 'unchanged';
  record: MemberRow;
  /** Only if it is new or different. */
  fee?: FeeTerms;
  usesFeeDefaults?: boolean;
}

/** `1.250` is a thousand and more in most currencies, and one and a quarter in those with three decimals. */
function readAmount(typed: string, currency: string): number | null {
  const digits = /^[^\d(−-]*(\d[\d.,'’ ٫٬]*?)[.,]?-?\D*$/.exec(asciiDigits(typed.slice(0, 60)))?.[1] ?? '';
  const readings = (['en', 'de'] as const).flatMap((language) => parseDecimal(digits, language) ?? []);
  if (readings.length === 0) return null;
  return decimalsOf(currency) === 3 ? Math.min(...readings) : Math.max(...readings);
}

function withFee(change: Change, { row, fee: given }: Entry, roster: Roster): Change | ImportProblem {
  const { id, status } = change.record;
  if (!given || status !== 'active' || roster.blockedOffers.has(id)) return change;
  const old = roster.fees.get(id);
  const usual = old ?? roster.feeDefaults;
  const { typed, currency = usual.currency, dueDay = usual.dueDay } = given;
  const amount = readAmount(typed, currency);
  const problem = checkFeeAmount(amount, currency);
  if (problem || amount === null) return problemAt(row, problem ?? { code: 'not_a_number' }, typed, 'fee');

  const isSame = old ? old.amount === amount && old.currency === currency && old.dueDay === dueDay : amount === 0;
  if (isSame) return change;
  return {
    outcome: change.outcome === 'added' ? 'added' : 'updated',
    record: change.record,
    fee: { amount, currency, dueDay },
    usesFeeDefaults: !old && !(given.currency && given.dueDay),
  };
}

export function planRow(entry: Entry, match: Match, roster: Roster): Change | ImportProblem {
  const { row, fields } = entry;
  if (match === 'repeated_row' || match === 'doubtful_row') return problemAt(row, { code: match }, fields.name);
  const before = match === 'new' ? blankRecord(roster.academyId, fields.name) : match;
  // The name only finds the record, which keeps its own spelling.
  const record = withFields(before, { ...fields, name: before.name });
  const isAdultMadeChild = roster.adults.has(record.id) && isChild({ ...record, guardian: null }, roster.today);
  if (isAdultMadeChild) return problemAt(row, { code: 'doubtful_row' }, fields.name);

  const isSame = JSON.stringify(record) === JSON.stringify(before);
  return withFee({ record, outcome: match === 'new' ? 'added' : isSame ? 'unchanged' : 'updated' }, entry, roster);
}
