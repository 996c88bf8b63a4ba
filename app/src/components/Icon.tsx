import Feather from '@expo/vector-icons/Feather';
import { View } from 'react-native';

import { colors, radii, tones, type Tone } from '@/constants/theme';

import { useIsRightToLeft } from './Direction';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

const POINTS_ALONG_TEXT = /-(left|right)$|^(send|log-out)$/;

/** Decoration only: whatever holds it carries the label. */
export function Icon({ name, size = 20, color = colors.brandDeep }: IconProps) {
  const isMirrored = useIsRightToLeft() && POINTS_ALONG_TEXT.test(name);
  return (
    <View aria-hidden style={[{ width: size, height: size }, isMirrored && { transform: [{ scaleX: -1 }] }]}>
      <Feather name={name} size={size} color={color} />
    </View>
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
