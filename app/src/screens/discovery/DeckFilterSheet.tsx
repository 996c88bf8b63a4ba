import { checkDeckRanges, RANGE_FILTERS, type DeckFilters, type RangeFilter } from '@jiu-jitsu/domain/deck';
import { parseDecimal } from '@jiu-jitsu/domain/numbers';
import { hasProblems } from '@jiu-jitsu/domain/problems';
import type { Style } from '@jiu-jitsu/domain/profile';
import { fromKg, toKg } from '@jiu-jitsu/domain/weight';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { ChoiceField } from '@/components/form/ChoiceField';
import { Field } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { ToggleField } from '@/components/form/ToggleField';
import { Row, Stack } from '@/components/Layout';
import { Sheet } from '@/components/Overlay';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toasts';
import { useForm } from '@/hooks/useForm';
import { useMe } from '@/hooks/useMe';
import { useWeight } from '@/hooks/useWeight';
import { useLanguage } from '@/i18n';
import { useFormat } from '@/i18n/format';

import { BeltChips } from './BeltChips';

interface DeckFilterSheetProps {
  filters: DeckFilters;
  /** Called with the filters to keep. */
  onClose(filters: DeckFilters): void;
}

const WEIGHTS: RangeFilter[] = ['minWeightKg', 'maxWeightKg'];
const AGES: RangeFilter[] = ['minAge', 'maxAge'];
const isWeight = (name: RangeFilter) => name === 'minWeightKg' || name === 'maxWeightKg';

const eachRange = <Value,>(valueOf: (name: RangeFilter) => Value) =>
  Object.fromEntries(RANGE_FILTERS.map((name) => [name, valueOf(name)])) as Record<RangeFilter, Value>;

export function DeckFilterSheet({ filters, onClose }: DeckFilterSheetProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { typedNumber } = useFormat();
  const { womenTraining } = useMe();
  const { unit } = useWeight();
  const converted = (name: RangeFilter, value: number, convert: typeof toKg) =>
    isWeight(name) ? convert(value, unit) : value;
  const form = useForm({
    belt: filters.belt ?? [],
    style: filters.style ?? ('both' as Style),
    challengeable: filters.challengeable ?? false,
    womenOnly: filters.womenOnly ?? false,
    ...eachRange((name) => (filters[name] === undefined ? '' : typedNumber(converted(name, filters[name], fromKg)))),
  });

  const { belt, style, challengeable, womenOnly, ...typed } = form.values;
  const bounds = eachRange((name) => (typed[name].trim() === '' ? undefined : parseDecimal(typed[name], language)));
  const problems = checkDeckRanges(bounds, unit);

  /** A range that cannot be used stays as it was, and all else is kept. */
  function close(): void {
    function chosen(name: RangeFilter): number | undefined {
      if ((isWeight(name) ? WEIGHTS : AGES).some((each) => problems[each])) return filters[name];
      return typeof bounds[name] === 'number' ? converted(name, bounds[name], toKg) : undefined;
    }
    if (hasProblems(problems)) showToast({ text: t('deck.rangeKept'), tone: 'warning' });
    onClose({
      ...eachRange(chosen),
      belt: belt.length > 0 ? belt : undefined,
      style: style === 'both' ? undefined : style,
      challengeable: challengeable || undefined,
      womenOnly: womenOnly || undefined,
    });
  }

  function apply(): void {
    if (form.check(problems)) close();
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
    <Sheet title={t('deck.filters')} onClose={close}>
      <Field label={t('profile.belt')}>
        <Row gap="xs" wraps>
          <BeltChips {...form.field('belt')} />
        </Row>
      </Field>
      {range(WEIGHTS, 'decimal')}
      <Stack gap="xs">
        {range(AGES, 'numeric')}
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
      <ToggleField label={t('deck.challengeable')} {...form.field('challengeable')} />
      {womenTraining && (
        <ToggleField label={t('profile.womenTraining')} hint={t('deck.womenHint')} {...form.field('womenOnly')} />
      )}
      <Button label={t('deck.apply')} onPress={apply} />
      <Button kind="text" label={t('deck.clear')} onPress={() => onClose({})} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ range: { alignItems: 'flex-start' } });
