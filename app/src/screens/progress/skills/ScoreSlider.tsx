import { SCORE_RANGE } from '@jiu-jitsu/domain/ratings';
import { useRef, useState } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { useIsRightToLeft } from '@/components/Direction';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { colors, radii, tones, TOUCH_SIZE } from '@/constants/theme';
import { useFormat } from '@/i18n/format';

interface ScoreSliderProps {
  label: string;
  value: number;
  onChange(value: number): void;
}

const { min, max } = SCORE_RANGE;
const THUMB = 28;
const DRAG_SLOP = 6;

/** Moves by tap, drag, arrow keys and a screen reader's adjust gesture. */
export function ScoreSlider({ label, value, onChange }: ScoreSliderProps) {
  const format = useFormat();
  const isRightToLeft = useIsRightToLeft();
  const [width, setWidth] = useState(0);
  const touch = useRef({ startX: 0, edgeX: 0, isDragging: false });
  const set = (score: number) => onChange(Math.min(max, Math.max(min, Math.round(score))));

  function moveTo({ nativeEvent }: GestureResponderEvent) {
    const share = (nativeEvent.pageX - touch.current.edgeX - THUMB / 2) / (width - THUMB);
    set(min + (isRightToLeft ? 1 - share : share) * (max - min));
  }

  function onKeyDown(event: KeyboardEvent) {
    const rightward = isRightToLeft ? -1 : 1;
    const steps = { ArrowRight: rightward, ArrowLeft: -rightward, ArrowUp: 1, ArrowDown: -1, Home: -max, End: max };
    const step = steps[event.key as keyof typeof steps];
    if (!step) return;
    event.preventDefault();
    set(value + step);
  }

  return (
    <View>
      <Row aria-hidden style={styles.words}>
        <Text variant="strong">{label}</Text>
        <Text variant="heading" tone="brand">
          {format.number(value)}
        </Text>
      </Row>
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={format.number(value)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => set(value + (nativeEvent.actionName === 'increment' ? 1 : -1))}
        {...(Platform.OS === 'web' && { onKeyDown })}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        // Touching changes nothing yet: the touch may turn into a scroll of the page.
        onResponderGrant={({ nativeEvent: { pageX, locationX } }) => {
          touch.current = { startX: pageX, edgeX: pageX - locationX, isDragging: false };
        }}
        onResponderMove={(event) => {
          if (Math.abs(event.nativeEvent.pageX - touch.current.startX) > DRAG_SLOP) touch.current.isDragging = true;
          if (touch.current.isDragging) moveTo(event);
        }}
        onResponderTerminationRequest={() => !touch.current.isDragging}
        onResponderRelease={moveTo}
        style={styles.slider}
      >
        <View style={[styles.track, { flex: value - min, backgroundColor: colors.brand }]} />
        <View style={styles.thumb} />
        <View style={[styles.track, { flex: max - value }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  words: { justifyContent: 'space-between' },
  slider: { height: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', pointerEvents: 'box-only' },
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.line },
  thumb: { width: THUMB, height: THUMB, borderRadius: radii.pill, backgroundColor: tones.brand.ink },
});
