import type { Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { CARD_SHADOW, colors, radii, space, stylesFor, tones, type Tone } from '@/constants/theme';

import { Text } from './Text';

interface GroupProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its parent has left. */
  grows?: boolean;
  ref?: Ref<View>;
}

export function Stack({ gap = 'md', grows, style, ...props }: GroupProps) {
  return <View {...props} style={[gapStyles[gap], grows && styles.grows, style]} />;
}

export function Row({ gap = 'sm', wraps, style, ...props }: GroupProps & { wraps?: boolean }) {
  return <Stack {...props} gap={gap} style={[styles.row, wraps && styles.wraps, style]} />;
}

interface CardProps extends GroupProps {
  title?: string;
  /** Colours the leading edge, as on a fight's card. */
  edge?: Tone;
}

export function Card({ title, edge, style, children, ...props }: CardProps) {
  return (
    <Stack
      {...props}
      style={[styles.card, edge && { borderStartWidth: 4, borderStartColor: tones[edge].solid }, style]}
    >
      {title !== undefined && (
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
      )}
      {children}
    </Stack>
  );
}

const gapStyles = stylesFor(space, (gap) => ({ gap }));
const styles = StyleSheet.create({
  grows: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wraps: { flexWrap: 'wrap' },
  card: {
    backgroundColor: colors.page,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: radii.lg,
    padding: space.lg,
    boxShadow: CARD_SHADOW,
  },
});
