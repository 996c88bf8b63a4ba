import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';

export interface PaneProps {
  isShown: boolean;
  children: ReactNode;
}

/** Holds a screen that stays mounted. `display: none` would drop its native views, and their scroll positions. */
export function Pane({ isShown, children }: PaneProps) {
  return (
    <View
      aria-hidden={!isShown}
      collapsable={false}
      style={[StyleSheet.absoluteFill, isShown ? styles.shown : styles.hidden]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  shown: { zIndex: 1, backgroundColor: colors.page },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
