import { ROSTER_BELTS, type RosterBelt } from '@jiu-jitsu/domain/members';
import type { Member } from '@jiu-jitsu/domain/schemas/members';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/form/ChoiceField';
import { beltColors, colors, space } from '@/constants/theme';

const GROUPS = ['children', 'away', 'left'] as const;

export interface RosterFilter {
  group?: (typeof GROUPS)[number];
  belt?: RosterBelt;
}

interface RosterFiltersProps {
  members: Member[];
  filter: RosterFilter;
  onChange(filter: RosterFilter): void;
}

/** One line of chips: the groups, then the belts that someone on the roster holds. */
export function RosterFilters({ members, filter, onChange }: RosterFiltersProps) {
  const { t } = useTranslation();
  const held = new Set([filter.belt, ...members.map(({ belt }) => belt)]);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {GROUPS.map((group) => (
        <Chip
          key={group}
          label={t(`members.groups.${group}`)}
          isSelected={filter.group === group}
          onPress={() => onChange({ ...filter, group: filter.group === group ? undefined : group })}
        />
      ))}
      <View style={styles.divider} />
      {ROSTER_BELTS.filter((belt) => held.has(belt)).map((belt) => (
        <Chip
          key={belt}
          label={t(`belts.${belt}`)}
          swatch={beltColors[belt.split('_')[0] as keyof typeof beltColors]}
          isSelected={filter.belt === belt}
          onPress={() => onChange({ ...filter, belt: filter.belt === belt ? undefined : belt })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.xs },
  divider: { width: 1, backgroundColor: colors.line },
});
