import { CURRENCIES, currencyOf } from '@jiu-jitsu/domain/money';
import { useTranslation } from 'react-i18next';

import type { FieldBinding } from '@/hooks/useForm';
import { useMe } from '@/hooks/useMe';

import { Row, Stack } from '../Layout';
import { SelectField } from './SelectField';
import { TextField } from './TextField';

interface MoneyFieldsProps {
  label: string;
  hint?: string;
  /** As typed. Read it with `parsePrice`. */
  amount: FieldBinding<string>;
  currency: FieldBinding<string>;
}

export function useHomeCurrency(): string {
  return currencyOf(useMe().regions.at(-1)?.id ?? '');
}

export function MoneyFields({ label, hint, amount, currency }: MoneyFieldsProps) {
  const { t } = useTranslation();
  const codes = CURRENCIES.includes(currency.value) ? CURRENCIES : [currency.value, ...CURRENCIES];
  return (
    <Row style={{ alignItems: 'flex-start' }}>
      <Stack grows>
        <TextField label={label} hint={hint} inputMode="decimal" {...amount} />
      </Stack>
      <Stack style={{ width: 124 }}>
        <SelectField
          label={t('money.currency')}
          options={codes.map((code) => ({ value: code, label: code }))}
          {...currency}
        />
      </Stack>
    </Row>
  );
}
