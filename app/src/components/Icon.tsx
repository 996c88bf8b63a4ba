import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Feather.json';
import { StyleSheet, Text, View } from 'react-native';

import { colors, radii, tones, type Tone } from '@/constants/theme';

import { useIsRightToLeft } from './Direction';

export type IconName = keyof typeof glyphs;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

const POINTS_ALONG_TEXT = /-(left|right)$|^(send|log-out)$/;

/** Decoration only: whatever holds it carries the label. The icon set's own component takes three elements for one. */
export function Icon({ name, size = 20, color = colors.brandDeep }: IconProps) {
  const isMirrored = useIsRightToLeft() && POINTS_ALONG_TEXT.test(name);
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.icon, { width: size, fontSize: size, lineHeight: size, color }, isMirrored && styles.mirrored]}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

export function IconTile({ name, tone = 'brand', size = 36 }: { name: IconName; tone?: Tone; size?: number }) {
  const { tint, ink } = tones[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: radii.md - 2,
        backgroundColor: tint,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} size={size / 2} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: 'Feather', flexShrink: 0, userSelect: 'none', includeFontPadding: false },
  mirrored: { transform: [{ scaleX: -1 }] },
});
