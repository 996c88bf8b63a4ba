import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/form/ChoiceField';
import { MoneyFields } from '@/components/form/MoneyFields';
import { TextField } from '@/components/form/TextField';
import { useFormat } from '@/i18n/format';

import { monthName } from './FeeParts';
import type { FeeForm } from './useFeeForm';

export function FeeFields({ form, periods }: Pick<FeeForm, 'form' | 'periods'>) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <MoneyFields label={t('fees.monthlyAmount')} amount={form.field('amount')} currency={form.field('currency')} />
      <TextField label={t('fees.dueDay')} hint={t('fees.dueDayHint')} inputMode="numeric" {...form.field('dueDay')} />
      <ChoiceField
        label={t('fees.from')}
        hint={t('fees.fromHint')}
        options={periods.map((value) => ({ value, label: monthName(format, value) }))}
        {...form.field('from')}
      />
    </>
  );
}
