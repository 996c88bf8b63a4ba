import { Text as NativeText, Platform, type TextProps as NativeTextProps } from 'react-native';

import { colors, textStyles, tones, type Tone } from '@/constants/theme';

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
        { color: colors.text, textAlign: isCentered ? 'center' : start, flexShrink: 1 },
        // A browser lets a word as long as a link run out of its box, unless the text may be narrower than the word.
        LONG_WORD.test(String(props.children)) && { minWidth: 0, maxWidth: '100%' },
        textStyles[variant],
        // Spaced letters would break Arabic's joined writing.
        isRightToLeft && { letterSpacing: 0 },
        tone && { color: tones[tone].ink },
        style,
      ]}
    />
  );
}
