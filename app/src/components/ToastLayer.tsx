import type { ReactElement } from 'react';
import Toast, { type ToastConfig } from 'react-native-toast-message';

const config: ToastConfig = {
  card: ({ props, isVisible }) => (isVisible ? (props as { card: ReactElement }).card : null),
};

export function presentToast(card: ReactElement, visibilityTime: number): void {
  Toast.show({ type: 'card', props: { card }, visibilityTime });
}

export const hideToast = () => Toast.hide();

export function ToastLayer({ top }: { top: number }) {
  return <Toast config={config} topOffset={top} />;
}
