import { BELTS, type Belt } from '@jiu-jitsu/domain/belts';

import { useBeltName } from '@/components/Belt';
import { Chip } from '@/components/form/ChoiceField';
import { beltColors } from '@/constants/theme';

interface BeltChipsProps {
  value: readonly Belt[] | undefined;
  onChange(belts: Belt[]): void;
}

export function BeltChips({ value = [], onChange }: BeltChipsProps) {
  const beltName = useBeltName();
  return BELTS.map((belt) => (
    <Chip
      key={belt}
      label={beltName(belt)}
      swatch={beltColors[belt]}
      isSelected={value.includes(belt)}
      onPress={() => onChange(BELTS.filter((each) => value.includes(each) !== (each === belt)))}
    />
  ));
}
