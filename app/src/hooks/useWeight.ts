import { fromKg } from '@jiu-jitsu/domain/weight';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n/format';

import { useMe } from './useMe';

/** Weights in the reader's own unit. They are stored and sent in kilograms. */
export function useWeight() {
  const { t } = useTranslation();
  const { number } = useFormat();
  const { weightUnit: unit } = useMe();
  return { unit, format: (kg: number) => t(`weight.value.${unit}`, { value: number(fromKg(kg, unit)) }) };
}
