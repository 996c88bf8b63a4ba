import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, fonts, radii, space, tones } from '@/constants/theme';

import { openSection } from './navigationRef';
import { SectionCount, useSectionWords, type wordsOf } from './SectionCount';
import { BAR_SECTIONS, type Section } from './sections';

function useIsKeyboardOpen(): boolean {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setIsOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsOpen(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return isOpen;
}

interface TabButtonProps extends ReturnType<typeof wordsOf>, Pick<Section, 'screen' | 'icon'> {
  isCurrent: boolean;
}

const TabButton = memo(function TabButton({ screen, icon, name, count, spoken, isCurrent }: TabButtonProps) {
  const color = isCurrent ? colors.brandDeep : colors.muted;
  return (
    <Touchable
      aria-label={spoken}
      isCurrent={isCurrent}
      activeColor={colors.field}
      onPress={() => openSection(screen)}
      style={styles.tab}
    >
      <View style={[styles.icon, isCurrent && styles.current]}>
        <Icon name={icon} color={color} />
      </View>
      <Text numberOfLines={1} maxFontSizeMultiplier={1.2} style={[styles.name, { color }]}>
        {name}
      </Text>
      <View style={styles.count}>
        <SectionCount count={count} />
      </View>
    </Touchable>
  );
});

export const BottomBar = memo(function BottomBar({ current }: { current: string | undefined }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const sectionWords = useSectionWords();
  if (useIsKeyboardOpen()) return null;

  return (
    <View
      role="navigation"
      aria-label={t('nav.main')}
      testID="main-navigation"
      style={[styles.bar, { paddingBottom: bottom }]}
    >
      {BAR_SECTIONS.map((section) => (
        <TabButton
          key={section.screen}
          {...section}
          {...sectionWords(section)}
          isCurrent={section.screen === current}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: colors.page, borderTopWidth: 1, borderTopColor: colors.line },
  // The tabs are equal, except that on a narrow phone a long name takes room from the short ones.
  tab: { flexGrow: 1, flexShrink: 1, minWidth: '17%', alignItems: 'center', gap: 2, paddingVertical: 6 },
  icon: { paddingHorizontal: space.md, paddingVertical: space.xxs, borderRadius: radii.pill },
  current: { backgroundColor: tones.brand.tint },
  count: { position: 'absolute', top: 4, start: '56%' },
  name: { fontFamily: fonts.strong, fontSize: 11, lineHeight: 16 },
});
