import { checkDeckRanges, RANGE_FILTERS, type DeckFilters, type RangeFilter } from '@jiu-jitsu/domain/deck';
import { parseDecimal } from '@jiu-jitsu/domain/numbers';
import type { Style } from '@jiu-jitsu/domain/profile';
import { fromKg, toKg } from '@jiu-jitsu/domain/weight';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { ChoiceField } from '@/components/form/ChoiceField';
import { Field } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { Row, Stack } from '@/components/Layout';
import { Sheet } from '@/components/Overlay';
import { Text } from '@/components/Text';
import { useForm } from '@/hooks/useForm';
import { useWeight } from '@/hooks/useWeight';
import { useLanguage } from '@/i18n';
import { useFormat } from '@/i18n/format';

import { BeltChips } from './BeltChips';

interface DeckFilterSheetProps {
  filters: DeckFilters;
  /** Called with the filters to keep. */
  onClose(filters: DeckFilters): void;
}

const isWeight = (name: RangeFilter) => name === 'minWeightKg' || name === 'maxWeightKg';

const eachRange = <Value,>(valueOf: (name: RangeFilter) => Value) =>
  Object.fromEntries(RANGE_FILTERS.map((name) => [name, valueOf(name)])) as Record<RangeFilter, Value>;

export function DeckFilterSheet({ filters, onClose }: DeckFilterSheetProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { typedNumber } = useFormat();
  const { unit } = useWeight();
  const converted = (name: RangeFilter, value: number, convert: typeof toKg) =>
    isWeight(name) ? convert(value, unit) : value;
  const form = useForm({
    belt: filters.belt ?? [],
    style: filters.style ?? ('both' as Style),
    ...eachRange((name) => (filters[name] === undefined ? '' : typedNumber(converted(name, filters[name], fromKg)))),
  });

  /** Gives false if something typed has to be mended first. */
  function apply(): boolean {
    const { belt, style, ...typed } = form.values;
    const bounds = eachRange((name) => (typed[name].trim() === '' ? undefined : parseDecimal(typed[name], language)));
    if (!form.check(checkDeckRanges(bounds, unit))) return false;
    onClose({
      ...eachRange((name) => (typeof bounds[name] === 'number' ? converted(name, bounds[name], toKg) : undefined)),
      belt: belt.length > 0 ? belt : undefined,
      style: style === 'both' ? undefined : style,
    });
    return true;
  }

  const range = (names: RangeFilter[], inputMode: 'decimal' | 'numeric') => (
    <Row style={styles.range}>
      {names.map((name) => (
        <Stack key={name} grows>
          <TextField
            label={isWeight(name) ? t(`weight.${name}`, { unit: t(`weight.unit.${unit}`) }) : t(`deck.${name}`)}
            inputMode={inputMode}
            onSubmitEditing={apply}
            {...form.field(name)}
          />
        </Stack>
      ))}
    </Row>
  );

  return (
    <Sheet title={t('deck.filters')} onClose={() => apply() || onClose(filters)}>
      <Field label={t('profile.belt')}>
        <Row gap="xs" wraps>
          <BeltChips {...form.field('belt')} />
        </Row>
      </Field>
      {range(['minWeightKg', 'maxWeightKg'], 'decimal')}
      <Stack gap="xs">
        {range(['minAge', 'maxAge'], 'numeric')}
        <Text variant="caption">{t('deck.ageHint')}</Text>
      </Stack>
      <ChoiceField
        label={t('profile.style')}
        options={[
          { value: 'both', label: t('deck.anyStyle') },
          { value: 'gi', label: t('styles.gi') },
          { value: 'no_gi', label: t('styles.no_gi') },
        ]}
        {...form.field('style')}
      />
      <Button label={t('deck.apply')} onPress={apply} />
      <Button kind="text" label={t('deck.clear')} onPress={() => onClose({})} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ range: { alignItems: 'flex-start' } });
