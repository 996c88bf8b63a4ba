import { useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg from 'react-native-svg';

import { colors, fonts } from '@/constants/theme';

export const AXIS_LABEL = { textAnchor: 'middle', fontSize: 11, fontFamily: fonts.body, fill: colors.muted } as const;

interface ChartFrameProps {
  /** The size of the drawing, in its own units. It is scaled to the room that it has. */
  width: number;
  height: number;
  /** All that the chart shows, for screen readers. */
  description: string;
  /** Gets the tapped point, in the drawing's units. */
  onTap(x: number, y: number): void;
  testID?: string;
  children: ReactNode;
}

export function ChartFrame({ width, height, description, onTap, testID, children }: ChartFrameProps) {
  const shownWidth = useRef(width);
  function onPress({ nativeEvent }: GestureResponderEvent): void {
    // In a browser a press is a click, which names its place differently.
    const { offsetX, offsetY } = nativeEvent as unknown as Partial<MouseEvent>;
    const [x, y] = [offsetX ?? nativeEvent.locationX, offsetY ?? nativeEvent.locationY];
    if (x !== undefined) onTap((x * width) / shownWidth.current, (y * width) / shownWidth.current);
  }
  return (
    <Pressable
      role="img"
      aria-label={description}
      testID={testID}
      tabIndex={-1}
      onPress={onPress}
      onLayout={({ nativeEvent }) => void (shownWidth.current = nativeEvent.layout.width)}
      style={{ aspectRatio: width / height }}
    >
      <View style={styles.drawing}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          {children}
        </Svg>
      </View>
    </Pressable>
  );
}

// A tap's place is measured from the view that takes it, which must be the frame.
const styles = StyleSheet.create({ drawing: { flex: 1, pointerEvents: 'none' } });
