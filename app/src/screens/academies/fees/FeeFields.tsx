import { changeablePeriods, dueDate, type Period } from '@jiu-jitsu/domain/fees';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/form/ChoiceField';
import { MoneyFields } from '@/components/form/MoneyFields';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { useFormat } from '@/i18n/format';

import { monthName } from './feeWords';
import type { FeeForm } from './useFeeForm';

interface FeeFieldsProps extends FeeForm {
  onMonthChange?(period: Period): void;
}

export function FeeFields({ form, today, from, dueDay, onMonthChange }: FeeFieldsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const firstDue = dueDay && dueDate(from, dueDay);
  return (
    <>
      <MoneyFields label={t('fees.monthlyAmount')} amount={form.field('amount')} currency={form.field('currency')} />
      <TextField label={t('fees.dueDay')} hint={t('fees.dueDayHint')} inputMode="numeric" {...form.field('dueDay')} />
      <ChoiceField
        label={t('fees.from')}
        hint={t('fees.fromHint')}
        options={changeablePeriods(today).map((value) => ({ value, label: monthName(format, value) }))}
        {...form.field('from')}
        value={from}
        onChange={onMonthChange ?? form.field('from').onChange}
      />
      {firstDue && firstDue < today ? (
        <Notice tone="warning" text={t('fees.dueDayPassed', { date: format.date(firstDue) })} />
      ) : null}
    </>
  );
}
