import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/Text';
import { colors, radii, tones } from '@/constants/theme';
import { useFormat } from '@/i18n/format';
import { useAwaitingCount } from '@/screens/meetups/useAwaitingCount';
import { useUnreadCount } from '@/screens/messaging/useUnreadCount';

import type { Section } from './sections';
import type { ScreenName } from './types';

/** A section's name, how much waits in it, and both as one spoken label. */
export function wordsOf(t: TFunction, label: Section['label'], count = 0) {
  const name = t(label);
  return { name, count, spoken: count > 0 ? t('nav.withCount', { name, value: count }) : name };
}

export function useSectionWords() {
  const { t } = useTranslation();
  const counts: Partial<Record<ScreenName, number>> = { Inbox: useAwaitingCount(), Notifications: useUnreadCount() };
  return ({ screen, label }: Section) => wordsOf(t, label, counts[screen]);
}

export function SectionCount({ count }: { count: number }) {
  const format = useFormat();
  if (count === 0) return null;
  return (
    <Text variant="label" isCentered aria-hidden allowFontScaling={false} style={styles.count}>
      {format.number(count)}
    </Text>
  );
}

const styles = StyleSheet.create({
  count: {
    minWidth: 18,
    lineHeight: 18,
    paddingHorizontal: 5,
    borderRadius: radii.sm,
    overflow: 'hidden',
    color: colors.onFill,
    backgroundColor: tones.danger.solid,
  },
});
