import { Text as NativeText, Platform, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { colors, stylesFor, textStyles, tones, type Tone } from '@/constants/theme';

import { useIsRightToLeft } from './Direction';

const LONG_WORD = /\S{16}/;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof textStyles;
  tone?: Tone;
  isCentered?: boolean;
}

export function Text({ variant = 'body', tone, isCentered, style, ...props }: TextProps) {
  const isRightToLeft = useIsRightToLeft();
  // Phones mirror "left" by themselves. A browser would align each text by its own script.
  const start = isRightToLeft && Platform.OS === 'web' ? 'right' : 'left';
  return (
    <NativeText
      {...props}
      style={[
        styles.text,
        styles[isCentered ? 'center' : start],
        LONG_WORD.test(String(props.children)) && styles.breakable,
        variantStyles[variant],
        isRightToLeft && styles.joined,
        tone && toneStyles[tone],
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(textStyles);
const toneStyles = stylesFor(tones, ({ ink }) => ({ color: ink }));
const styles = StyleSheet.create({
  text: { color: colors.text, flexShrink: 1 },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  // A browser lets a word as long as a link run out of its box, unless the text may be narrower than the word.
  breakable: { minWidth: 0, maxWidth: '100%' },
  // Spaced letters would break Arabic's joined writing.
  joined: { letterSpacing: 0 },
});
