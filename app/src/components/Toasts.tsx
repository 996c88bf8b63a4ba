import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import type { Failure } from '@/api/failure';
import { radii, space, tones, type Tone } from '@/constants/theme';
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

const config: ToastConfig = {
  message: ({ props, isVisible, hide }) => {
    const { text, tone = 'info', onPress } = props as ToastMessage;
    const open = () => {
      hide();
      onPress?.();
    };
    return isVisible ? (
      <View role="alert" aria-live="polite" style={styles.frame}>
        <Touchable
          onPress={open}
          testID="toast"
          style={[styles.toast, { backgroundColor: tones[tone].tint, borderColor: tones[tone].solid }]}
        >
          <Text tone={tone}>{text}</Text>
        </Touchable>
      </View>
    ) : null;
  },
};

export function Toasts() {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + space.xs} />;
}

const styles = StyleSheet.create({
  frame: { width: '92%', maxWidth: 480 },
  toast: { padding: space.sm, borderRadius: radii.md, borderWidth: 1 },
});
