import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Failure } from '@/api/failure';
import { colors, radii, space, tones, TOUCH_SIZE, type Tone } from '@/constants/theme';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { describeFailure } from '@/i18n/describe';
import { announce } from '@/utils/announce';

import { Text } from './Text';
import { hideToast, presentToast, ToastLayer } from './ToastLayer';
import { Touchable } from './Touchable';

interface ToastMessage {
  text: string;
  tone?: Tone;
  onPress?(): void;
  /** Adds an Undo button. */
  onUndo?(): unknown;
}

export function showToast(message: ToastMessage): void {
  presentToast(<ToastCard {...message} />, message.onUndo ? 8000 : 5000);
  announce(message.text);
}

export { hideToast };

export function showFailure(failure: Failure): void {
  showToast({ text: describeFailure(failure), tone: 'danger' });
}

function ToastCard({ text, tone = 'info', onPress, onUndo }: ToastMessage) {
  const { isDesktop } = useBreakpoint();
  const { t } = useTranslation();
  const closing = (action?: () => unknown) => () => {
    hideToast();
    action?.();
  };
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[
        styles.toast,
        isDesktop ? styles.inCorner : styles.overTitle,
        { backgroundColor: tones[tone].tint, borderColor: tones[tone].solid },
      ]}
    >
      <Touchable
        onPress={closing(onPress)}
        testID="toast"
        activeColor="transparent"
        style={[styles.part, styles.words]}
      >
        <Text variant="caption" tone={tone} isCentered={!onUndo}>
          {text}
        </Text>
      </Touchable>
      {onUndo && (
        <Touchable onPress={closing(onUndo)} testID="toast-undo" activeColor={colors.line} style={styles.part}>
          <Text variant="action" tone={tone}>
            {t('common.undo')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

export function Toasts() {
  return <ToastLayer top={useSafeAreaInsets().top + space.xs} />;
}

const styles = StyleSheet.create({
  // The header's Back and menu stay in reach.
  overTitle: { alignSelf: 'stretch', marginHorizontal: space.sm + TOUCH_SIZE + space.xxs },
  inCorner: { width: 320, alignSelf: 'flex-end', margin: space.sm },
  part: {
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.md,
  },
  words: { flex: 1 },
  toast: {
    flexDirection: 'row',
    borderRadius: radii.md,
    borderWidth: 1,
    boxShadow: '0 6px 20px rgba(26, 26, 26, 0.14)',
  },
});
