import { useLayoutEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

// The toast library would add React Native's whole Animated module, a tenth of the sign-in page.
let setCard: ((card: ReactElement | null) => void) | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;

export const hideToast = () => setCard?.(null);

export function presentToast(card: ReactElement, visibilityTime: number): void {
  setCard?.(card);
  clearTimeout(timer);
  timer = setTimeout(hideToast, visibilityTime);
}

export function ToastLayer({ top }: { top: number }) {
  const [card, set] = useState<ReactElement | null>(null);
  // Before any screen's effect, which may already have something to say.
  useLayoutEffect(() => {
    setCard = set;
  }, []);
  return card && <View style={[styles.layer, { top }]}>{card}</View>;
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    start: 0,
    end: 0,
    pointerEvents: 'box-none',
  },
});
