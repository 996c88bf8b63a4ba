import { StyleSheet, View } from 'react-native';

import { colors, radii, space } from '@/constants/theme';

interface ProgressBarProps {
  label: string;
  fraction: number;
  segments?: number;
}

export function ProgressBar({ label, fraction, segments = 1 }: ProgressBarProps) {
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.bar}
    >
      {Array.from({ length: segments }, (_, index) => (
        <View key={index} style={styles.segment}>
          <View style={[styles.fill, { width: `${Math.max(0, Math.min(1, fraction * segments - index)) * 100}%` }]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: space.xs },
  segment: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.line, overflow: 'hidden' },
  fill: { height: '100%', backgroundColor: colors.brand },
});
