import type { AthleteSummary } from '@jiu-jitsu/domain/schemas/athletes';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AthleteRow } from '@/components/AthleteRow';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { colors, radii, space, tones } from '@/constants/theme';

interface CheckRowProps {
  athlete: AthleteSummary;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  disabled?: boolean;
  children?: ReactNode;
}

/** An athlete with a check box. The whole row ticks it. */
export function CheckRow({ athlete, isChecked, onChange, disabled, children }: CheckRowProps) {
  const color = isChecked ? tones.success.ink : disabled ? colors.line : colors.brandDeep;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <AthleteRow
        athlete={athlete}
        trailing={<Icon name={isChecked ? 'check-square' : 'square'} size={28} color={color} />}
      >
        {children}
      </AthleteRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: space.xs, borderRadius: radii.md } });
