import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { tones } from '@/constants/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** The background while pressed or hovered. */
  activeColor?: string;
}

export function Touchable({ style, activeColor = tones.brand.tint, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed, hovered }) => [
        style,
        (pressed || hovered) && !props.disabled && { backgroundColor: activeColor },
        pressed && { opacity: 0.85 },
      ]}
    />
  );
}
