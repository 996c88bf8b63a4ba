import { INBOX_TABS, type InboxTab } from '@jiu-jitsu/domain/meetups';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, fonts, TOUCH_SIZE } from '@/constants/theme';
import { SectionCount } from '@/navigation/SectionCount';

interface InboxTabsProps {
  current: InboxTab;
  counts: Partial<Record<InboxTab, number>>;
  onChange(tab: InboxTab): void;
}

export function InboxTabs({ current, counts, onChange }: InboxTabsProps) {
  const { t } = useTranslation();
  const isNarrow = useWindowDimensions().width < 380;
  return (
    <ScrollView horizontal role="tablist" showsHorizontalScrollIndicator={false} contentContainerStyle={styles.tabs}>
      {INBOX_TABS.map((tab) => {
        const [name, count, isCurrent] = [t(`inbox.tabs.${tab}`), counts[tab] ?? 0, tab === current];
        return (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={isCurrent}
            aria-label={count > 0 ? t('nav.withCount', { name, value: count }) : name}
            onPress={() => onChange(tab)}
            style={[styles.tab, isCurrent && styles.current]}
          >
            <Text
              variant="action"
              style={[
                isNarrow ? styles.narrowName : styles.name,
                { color: isCurrent ? colors.text : colors.brandDeep },
              ]}
            >
              {name}
            </Text>
            <SectionCount count={count} />
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 2,
    borderBottomWidth: 3,
    borderBottomColor: colors.line,
  },
  current: { borderBottomColor: colors.brand },
  name: { fontSize: 13 },
  narrowName: { fontFamily: fonts.strong, fontSize: 11 },
});
