import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import type { Failure } from '@/api/failure';
import { radii, space, tones, TOUCH_SIZE, type Tone } from '@/constants/theme';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { describeFailure } from '@/i18n/describe';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface ToastMessage {
  text: string;
  tone?: Tone;
  onPress?(): void;
}

export function showToast(message: ToastMessage): void {
  Toast.show({ type: 'message', props: message, visibilityTime: 5000 });
}

export function showFailure(failure: Failure): void {
  showToast({ text: describeFailure(failure), tone: 'danger' });
}

function ToastCard({ text, tone = 'info', onPress, hide }: ToastMessage & { hide(): void }) {
  const { isDesktop } = useBreakpoint();
  function open(): void {
    hide();
    onPress?.();
  }
  return (
    <View role="alert" aria-live="polite" style={isDesktop ? styles.inCorner : styles.overTitle}>
      <Touchable
        onPress={open}
        testID="toast"
        style={[styles.toast, { backgroundColor: tones[tone].tint, borderColor: tones[tone].solid }]}
      >
        <Text variant="caption" tone={tone} isCentered>
          {text}
        </Text>
      </Touchable>
    </View>
  );
}

const config: ToastConfig = {
  message: ({ props, isVisible, hide }) => (isVisible ? <ToastCard {...(props as ToastMessage)} hide={hide} /> : null),
};

export function Toasts() {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + space.xs} />;
}

const styles = StyleSheet.create({
  // The header's Back and menu stay in reach.
  overTitle: { alignSelf: 'stretch', marginHorizontal: space.sm + TOUCH_SIZE + space.xxs },
  inCorner: { width: 320, alignSelf: 'flex-end', margin: space.sm },
  toast: {
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    boxShadow: '0 6px 20px rgba(26, 26, 26, 0.14)',
  },
});
