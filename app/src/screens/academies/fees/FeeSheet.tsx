import type { CalendarDate } from '@jiu-jitsu/domain/calendar';
import { changeStart, endStart, firstChangeable } from '@jiu-jitsu/domain/feeMonths';
import { changeablePeriods, periodOf, termsOf, totalsOf, type Period } from '@jiu-jitsu/domain/fees';
import type { FeeMonth } from '@jiu-jitsu/domain/schemas/fees';
import { useTranslation } from 'react-i18next';

import { changedFields } from '@/api/defineWrite';
import { changeFee, endFee } from '@/api/fees';
import { FormFooter } from '@/components/form/FormFooter';
import { FormSheet } from '@/components/FormSheet';
import { Notice } from '@/components/Notice';
import { useWrite } from '@/hooks/useWrite';
import { useFormat } from '@/i18n/format';

import { FeeFields } from './FeeFields';
import { monthName, sumsOf } from './feeWords';
import { monthsOf, nameFee, type Account } from './useFeeAccounts';
import { useFeeForm } from './useFeeForm';

interface FeeSheetProps {
  academyId: string;
  account: Account;
  /** The first month that can change. */
  current: FeeMonth;
  today: CalendarDate;
  onClose(): void;
}

/** Changes or ends one member's fee. */
export function FeeSheet({ academyId, account, current, today, onClose }: FeeSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { submit, isBusy } = useWrite(changeFee);
  const ending = useWrite(endFee);
  const [thisMonth, nextMonth] = changeablePeriods(today);
  const feeForm = useFeeForm(today, { ...termsOf(current), from: current.period > thisMonth ? nextMonth : thisMonth });
  const { form, from, checked } = feeForm;
  const { months, name } = account;
  const termsFrom = (period: Period) => termsOf(firstChangeable(months, period) ?? current);

  /** What the person has not typed over follows the chosen month, which may have terms of its own. */
  function chooseMonth(period: Period) {
    const [before, after] = [termsFrom(from), termsFrom(period)];
    const follow = (field: 'amount' | 'dueDay') =>
      form.values[field] === format.typedNumber(before[field]) && { [field]: format.typedNumber(after[field]) };
    const currency = form.values.currency === before.currency && { currency: after.currency };
    form.set({ ...follow('amount'), ...follow('dueDay'), ...currency, from: period });
  }

  async function save() {
    const terms = checked();
    if (!terms) return;
    const changes = changedFields(termsFrom(from), terms);
    if (Object.keys(changes).length === 0) return onClose();
    const outcome = await submit({ fee: nameFee(academyId, account, from), changes });
    if (outcome.state === 'refused') form.refuse(outcome.failure);
    else onClose();
  }

  const start = changeStart(months, from);
  const firstFree = endStart(months, from, today);
  const unpaid = monthsOf(account, periodOf(today), today).filter(
    ({ period, status }) => period < firstFree && (status === 'due' || status === 'overdue'),
  );
  const stillOwed = sumsOf(format, totalsOf(unpaid.map((month) => ({ ...month, status: 'due' }))), 'due');
  const removal = {
    title: t('fees.endTitle', { name }),
    body: [
      t('fees.endBody', { month: monthName(format, firstFree) }),
      stillOwed && t('fees.stillOwed', { amount: stillOwed }),
    ].join(' '),
    action: t('fees.end'),
    onConfirm() {
      onClose();
      void ending.run({ fee: nameFee(academyId, account, from), from });
    },
  };

  return (
    <FormSheet title={name} isDirty={form.isDirty} onClose={onClose} removal={removal}>
      <FeeFields {...feeForm} onMonthChange={chooseMonth} />
      {start !== from && <Notice text={t('fees.startsLater', { month: monthName(format, start) })} />}
      <FormFooter failure={form.failure} isBusy={isBusy} onPress={save} />
    </FormSheet>
  );
}
