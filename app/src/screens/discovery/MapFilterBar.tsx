import type { MapFilters } from '@jiu-jitsu/domain/schemas/discovery';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/form/ChoiceField';
import { space } from '@/constants/theme';

import { BeltChips } from './BeltChips';

interface MapFilterBarProps {
  value: MapFilters;
  onChange(filters: MapFilters): void;
}

/** With no chip on, the map shows everything. Academies have no belt, so a belt means athletes. */
export const MapFilterBar = memo(function MapFilterBar({ value: { only, belt }, onChange }: MapFilterBarProps) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('map.filters')}
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {(['athletes', 'academies'] as const).map((kind) => (
        <Chip
          key={kind}
          label={t(`map.${kind}`)}
          isSelected={only === kind}
          onPress={() => onChange(only === kind ? {} : { only: kind })}
        />
      ))}
      <BeltChips
        value={belt}
        onChange={(belts) => onChange(belts.length > 0 ? { only: 'athletes', belt: belts } : {})}
      />
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.xs, paddingHorizontal: space.md, paddingVertical: space.xs },
});
