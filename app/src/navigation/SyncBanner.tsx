import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radii, space, tones, TOUCH_SIZE } from '@/constants/theme';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useIsOnline, useStoreSelector } from '@/store/hooks';
import { selectUnsent } from '@/store/outbox/slice';

/** Says when the app is offline and when a queued write was refused or is stuck, and leads to the unsent changes. */
export function SyncBanner({ maxWidth }: { maxWidth: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDesktop } = useBreakpoint();
  const isOnline = useIsOnline();
  const isOnOutbox = useRoute().name === 'Outbox';
  const unsent = useStoreSelector(selectUnsent);
  const waiting = unsent.filter(({ state }) => state === 'waiting').length;
  const refused = unsent.length - waiting;
  const isStuck = unsent.some(({ state, failure }) => state === 'waiting' && failure);
  const hasTrouble = !isOnOutbox && (refused > 0 || isStuck);
  if (!useIsFocused() || (isOnline && !hasTrouble)) return null;

  const tone = hasTrouble && refused > 0 ? 'danger' : 'warning';
  const lines = [
    !isOnline && t('common.offlineBanner'),
    !isOnline && waiting > 0 && t('outbox.waitingBanner', { count: waiting }),
    isOnline && isStuck && t('outbox.stuckBanner'),
    hasTrouble && refused > 0 && t('outbox.refusedBanner', { count: refused }),
  ];
  return (
    <View role="status" aria-live="polite" style={isDesktop && [styles.column, { maxWidth }]}>
      <Touchable
        testID={isOnline ? 'refused-banner' : 'offline-banner'}
        onPress={() => navigation.navigate('Outbox')}
        style={[styles.banner, isDesktop && styles.rounded, { backgroundColor: tones[tone].tint }]}
      >
        <Icon name={isOnline ? 'alert-circle' : 'wifi-off'} size={16} color={tones[tone].ink} />
        <Text variant="caption" tone={tone}>
          {lines.filter(Boolean).join('\n')}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: space.md, paddingTop: space.xs },
  rounded: { borderRadius: radii.md },
  banner: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xxs,
  },
});
