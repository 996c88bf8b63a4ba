import { createContext, useCallback, useContext, useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';

import { space } from '@/constants/theme';

export const RevealContext = createContext<((field: View) => void) | null>(null);

/** Gives the ref for a field, which is scrolled into view when it comes to have a problem. */
export function useRevealed(hasProblem: boolean) {
  const reveal = useContext(RevealContext);
  const field = useRef<View>(null);
  useEffect(() => {
    if (hasProblem && field.current) reveal?.(field.current);
  }, [hasProblem, reveal]);
  return field;
}

/** A screen's scrolling content. After a failed submit, it brings the first field at fault into view. */
export function ProblemScroller({ style, children }: { style: StyleProp<ViewStyle>; children: ReactNode }) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const seen = useRef({ top: 0, height: 0 });
  const isRevealing = useRef(false);

  const reveal = useCallback((field: View) => {
    // Fields report in their order on the screen.
    if (isRevealing.current || !content.current) return;
    isRevealing.current = true;
    setTimeout(() => (isRevealing.current = false));
    field.measureLayout(content.current, (_x, y, _width, height) => {
      const isInView = y >= seen.current.top && y + height <= seen.current.top + seen.current.height;
      if (!isInView) scroller.current?.scrollTo({ y: Math.max(0, y - space.xxl) });
    });
  }, []);

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (seen.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => (seen.current.height = nativeEvent.layout.height)}
    >
      <View ref={content} collapsable={false} style={style}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}
