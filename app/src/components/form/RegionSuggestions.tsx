import type { Region } from '@jiu-jitsu/domain/schemas/regions';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, type Role } from 'react-native';

import { CARD_SHADOW, colors, radii, space, tones } from '@/constants/theme';

import { ActionRow } from '../ActionRow';

const ICONS = { city: 'map-pin', state: 'map', country: 'globe' } as const;
// Three and a half rows: the half shows that the list scrolls, and it fits above a keyboard.
const HEIGHT = 200;
const IS_WEB = Platform.OS === 'web';

interface RegionSuggestionsProps {
  /** Each row's id is this, a hyphen and its index. */
  id: string;
  label: string;
  regions: Region[];
  activeIndex: number;
  onPick(region: Region): void;
}

export function RegionSuggestions({ id, label, regions, activeIndex, onPick }: RegionSuggestionsProps) {
  const { t } = useTranslation();
  const list = useRef<ScrollView>(null);
  const contentHeight = useRef(0);

  useEffect(() => {
    const middle = (contentHeight.current / regions.length) * (activeIndex + 0.5);
    list.current?.scrollTo({ y: Math.max(0, middle - HEIGHT / 2), animated: false });
  }, [activeIndex, regions]);

  return (
    <ScrollView
      ref={list}
      id={id}
      role={IS_WEB ? ('listbox' as Role) : 'list'}
      aria-label={label}
      nestedScrollEnabled
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={(_width, height) => (contentHeight.current = height)}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {regions.map((region, index) => {
        const isActive = IS_WEB && index === activeIndex;
        return (
          <ActionRow
            key={region.id}
            id={`${id}-${index}`}
            role={IS_WEB ? 'option' : 'button'}
            aria-selected={isActive}
            tabIndex={IS_WEB ? -1 : 0}
            icon={ICONS[region.kind]}
            label={region.label}
            detail={t(`regionField.kinds.${region.kind}`)}
            testID="region-suggestion"
            onPress={() => onPick(region)}
            style={isActive && styles.active}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: {
    maxHeight: HEIGHT,
    flexGrow: 0,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.md,
    backgroundColor: colors.page,
    boxShadow: CARD_SHADOW,
  },
  content: { padding: space.xxs },
  active: { backgroundColor: tones.brand.tint },
});
