import type { Belt } from '@jiu-jitsu/domain/belts';
import type { YouthColor } from '@jiu-jitsu/domain/members';
import { Platform, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

export const colors = {
  page: '#FFFFFF',
  field: '#FAFAFA',
  /** A warm ground that muted text still reads on at 4.5:1. */
  wash: '#F8F5F3',
  text: '#1A1A1A',
  muted: '#6D6D6D',
  onFill: '#FFFFFF',
  brand: '#8D6E63',
  brandDeep: '#6D4C41',
  line: 'rgba(141, 110, 99, 0.22)',
  /** 3:1 against the page, for the edge of whatever takes input. */
  fieldLine: '#A1887F',
  scrim: 'rgba(10, 10, 10, 0.48)',
} as const;

/** `ink` is the shade that reads at 4.5:1 on the tone's own `tint`. */
export const tones = {
  brand: { solid: colors.brand, tint: '#F3F0EE', ink: colors.brandDeep },
  info: { solid: '#1A237E', tint: '#E8E9F2', ink: '#1A237E' },
  success: { solid: '#558B2F', tint: '#EBF1E6', ink: '#456E25' },
  warning: { solid: '#F9A825', tint: '#FEF3E0', ink: '#8A5A00' },
  danger: { solid: '#C62828', tint: '#F9EAEA', ink: '#C62828' },
} as const;
export type Tone = keyof typeof tones;

export const beltColors: Record<Belt | YouthColor, string> = {
  white: '#FFFFFF',
  blue: '#1E56B0',
  purple: '#6A2C91',
  brown: '#5D3A22',
  black: '#1A1A1A',
  grey: '#9AA0A6',
  yellow: '#F6CE2B',
  orange: '#EF7F1A',
  green: '#2E8B47',
};

export const space = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 28, xxl: 36 } as const;
export const radii = { sm: 10, md: 14, lg: 20, pill: 999 } as const;
export const motionMs = { quick: 150, normal: 200, slow: 250 } as const;
export const contentWidths = { card: 460, form: 640, list: 900, wide: 1200 } as const;
export const TOUCH_SIZE = 44;
/** A tap this soon after another, and within this many points of it, is the second of a double tap. */
export const DOUBLE_TAP = { ms: 500, reach: 20 } as const;
export const CARD_SHADOW = '0 4px 14px rgba(26, 26, 26, 0.04)';

// On the web, text shows in the system font until ours has loaded.
const family = (name: string) => (Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name);
export const fonts = {
  body: family('Inter_400Regular'),
  strong: family('Inter_600SemiBold'),
  heading: family('Montserrat_700Bold'),
  display: family('Montserrat_800ExtraBold'),
};

export const textStyles = {
  display: { fontFamily: fonts.display, fontSize: 34, lineHeight: 42 },
  title: { fontFamily: fonts.display, fontSize: 24, lineHeight: 31 },
  heading: { fontFamily: fonts.heading, fontSize: 18, lineHeight: 24 },
  action: { fontFamily: fonts.heading, fontSize: 14, lineHeight: 20 },
  strong: { fontFamily: fonts.strong, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: fonts.body, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fonts.body, fontSize: 13, lineHeight: 18, color: colors.muted },
  label: {
    fontFamily: fonts.heading,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
    color: colors.muted,
  },
} satisfies Record<string, TextStyle>;

/** One compiled style for each entry of a scale. A browser is much slower with a style that is made while rendering. */
export function stylesFor<Name extends string, Value>(
  scale: Record<Name, Value>,
  styleOf: (value: Value) => TextStyle & ViewStyle,
) {
  const entries = Object.entries<Value>(scale).map(([name, value]) => [name, styleOf(value)]);
  return StyleSheet.create(Object.fromEntries(entries) as Record<Name, TextStyle & ViewStyle>);
}
