import { ACADEMY_LIMITS } from '@jiu-jitsu/domain/academy';
import type { CalendarDate } from '@jiu-jitsu/domain/calendar';
import { checkFeeAmount, periodOf, usualStart, type Period } from '@jiu-jitsu/domain/fees';
import { parseDecimal } from '@jiu-jitsu/domain/numbers';
import { checkNumber, type Problem } from '@jiu-jitsu/domain/problems';
import type { FeeTerms } from '@jiu-jitsu/domain/schemas/fees';

import type { FeeSetting } from '@/api/fees';
import { useForm } from '@/hooks/useForm';
import { useLanguage } from '@/i18n';
import { useFormat } from '@/i18n/format';

export type FeeForm = ReturnType<typeof useFeeForm>;

/** A fee's terms as they are typed. Without a `from`, the month follows the due day until one is picked. */
export function useFeeForm(today: CalendarDate, start: Partial<FeeSetting> & Pick<FeeTerms, 'currency'>) {
  const language = useLanguage();
  const format = useFormat();
  const typed = (value: number | undefined) => (value === undefined ? '' : format.typedNumber(value));
  const form = useForm({
    amount: typed(start.amount),
    currency: start.currency,
    dueDay: typed(start.dueDay),
    from: start.from && start.from >= periodOf(today) ? start.from : (null as Period | null),
    members: start.members ?? [],
  });

  const { currency } = form.values;
  const amount = parseDecimal(form.values.amount, language);
  const dueDay = parseDecimal(form.values.dueDay, language);
  const dueDayProblem = checkNumber(dueDay, ACADEMY_LIMITS.dueDay);
  const validDay = dueDayProblem ? null : dueDay;
  const from = form.values.from ?? (validDay ? usualStart(validDay, today) : periodOf(today));

  /** Gives the terms, or shows what is wrong. An amount that is stored already passes as it is. */
  function checked(members?: Problem): FeeTerms | null {
    const isStored = !start.members && amount === start.amount && currency === start.currency;
    const isValid = form.check({
      amount: isStored ? undefined : checkFeeAmount(amount, currency),
      dueDay: dueDayProblem,
      members,
    });
    return isValid && amount !== null && dueDay !== null ? { amount, currency, dueDay } : null;
  }

  return { form, today, from, dueDay: validDay, checked };
}
