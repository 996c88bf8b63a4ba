import type { Skills } from '@jiu-jitsu/domain/schemas/ratings';
import { useTranslation } from 'react-i18next';

import { tones } from '@/constants/theme';
import { useFormat } from '@/i18n/format';

/** One athlete in a chart. */
export interface Series extends Skills {
  name: string;
}

/** A compared athlete's line is dashed, so that colour alone never tells the two apart. */
export function strokeOf(index: number) {
  const { solid } = index === 0 ? tones.brand : tones.info;
  return { stroke: solid, strokeWidth: 2, strokeDasharray: index === 0 ? undefined : '5 4' };
}

export function useMeanWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const written = (mean: number | null) => (mean === null ? '—' : format.number(Math.round(mean * 10) / 10));
  return { written, spoken: (mean: number | null) => (mean === null ? t('card360.noMean') : written(mean)) };
}
