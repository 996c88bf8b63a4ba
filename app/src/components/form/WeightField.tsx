import type { Language } from '@jiu-jitsu/domain/languages';
import { parseDecimal } from '@jiu-jitsu/domain/numbers';
import { checkPresent, type Problem } from '@jiu-jitsu/domain/problems';
import { checkWeight, fromKg, toKg, WEIGHT_UNITS, type WeightUnit } from '@jiu-jitsu/domain/weight';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space, textStyles } from '@/constants/theme';
import type { FieldBinding } from '@/hooks/useForm';
import { useLanguage } from '@/i18n';
import { formatFor } from '@/i18n/format';

import { Row, Stack } from '../Layout';
import { SegmentedControl } from '../SegmentedControl';
import { TextField } from './TextField';

export interface TypedWeight {
  text: string;
  unit: WeightUnit;
  /** The weight that `text` was written from, until it is edited. Rounding to pounds then changes nothing. */
  exactKg?: number;
}

export function typedWeight(kg: number, unit: WeightUnit, language: Language): TypedWeight {
  return { text: formatFor(language).typedNumber(fromKg(kg, unit)), unit, exactKg: kg };
}

/** Null if the text is no number. */
export function kilogramsOf({ text, unit, exactKg }: TypedWeight, language: Language): number | null {
  const typed = parseDecimal(text, language);
  return exactKg ?? (typed === null ? null : toKg(typed, unit));
}

export function checkTypedWeight({ text, unit, exactKg }: TypedWeight, language: Language): Problem | undefined {
  if (exactKg !== undefined) return undefined;
  return checkPresent(text) ?? checkWeight(parseDecimal(text, language), unit);
}

/** A weight with its unit. Another unit converts a stored weight, and leaves a number that was just typed as it is. */
export function WeightField({ value, onChange, problem }: FieldBinding<TypedWeight>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { text, unit, exactKg } = value;
  return (
    <Row style={styles.row}>
      <Stack grows>
        <TextField
          label={t('weight.label', { unit: t(`weight.unit.${unit}`) })}
          inputMode="decimal"
          value={text}
          problem={problem}
          onChange={(typed) => onChange({ text: typed, unit })}
        />
      </Stack>
      <View style={styles.units}>
        <SegmentedControl
          label={t('weight.unitLabel')}
          options={WEIGHT_UNITS.map((each) => ({ value: each, label: t(`weight.unit.${each}`) }))}
          value={unit}
          onChange={(chosen) =>
            onChange(exactKg === undefined ? { text, unit: chosen } : typedWeight(exactKg, chosen, language))
          }
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  units: { minWidth: 112, marginTop: textStyles.label.lineHeight + space.xs + 2 },
});
