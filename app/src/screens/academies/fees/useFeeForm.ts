import { ACADEMY_LIMITS } from '@jiu-jitsu/domain/academy';
import type { CalendarDate } from '@jiu-jitsu/domain/calendar';
import { changeablePeriods } from '@jiu-jitsu/domain/fees';
import { checkPrice } from '@jiu-jitsu/domain/money';
import { parseDecimal } from '@jiu-jitsu/domain/numbers';
import { checkNumber } from '@jiu-jitsu/domain/problems';
import type { AthleteSummary } from '@jiu-jitsu/domain/schemas/athletes';

import { setFee, type FeeSetting } from '@/api/fees';
import { useHomeCurrency } from '@/components/form/MoneyFields';
import { useForm } from '@/hooks/useForm';
import { useWrite } from '@/hooks/useWrite';
import { useLanguage } from '@/i18n';
import { useFormat } from '@/i18n/format';

export type FeeForm = ReturnType<typeof useFeeForm>;

/** The form that gives members a fee or changes theirs. It starts from a refused `draftKey`, or else from `start`. */
export function useFeeForm(academyId: string, today: CalendarDate, start?: Partial<FeeSetting>, draftKey?: string) {
  const language = useLanguage();
  const format = useFormat();
  const homeCurrency = useHomeCurrency();
  const { submit, isBusy, draft } = useWrite(setFee, draftKey);
  const periods = changeablePeriods(today);

  const form = useForm(() => {
    const { amount, currency = homeCurrency, dueDay, from, members = [] } = draft ?? start ?? {};
    const typed = (value: number | undefined) => (value === undefined ? '' : format.typedNumber(value));
    return {
      amount: typed(amount),
      currency,
      dueDay: typed(dueDay),
      from: periods.find((period) => period === from) ?? periods[0],
      members: members as AthleteSummary[],
    };
  });

  /** Gives true once the fee is saved or queued. */
  async function save(): Promise<boolean> {
    const { currency, from, members } = form.values;
    const amount = parseDecimal(form.values.amount, language);
    const dueDay = parseDecimal(form.values.dueDay, language);
    const limit = ACADEMY_LIMITS.membersAtOnce;
    const tooMany = members.length > limit ? { code: 'too_many', limit } : undefined;
    const isValid = form.check({
      amount: checkPrice(amount),
      dueDay: checkNumber(dueDay, ACADEMY_LIMITS.dueDay),
      members: members.length === 0 ? { code: 'too_few', limit: 1 } : tooMany,
    });
    if (!isValid || amount === null || dueDay === null) return false;
    const outcome = await submit({ academyId, members, amount, currency, dueDay, from });
    if (outcome.state === 'refused') form.refuse(outcome.failure);
    return outcome.state !== 'refused';
  }

  return { form, periods, save, isBusy };
}
