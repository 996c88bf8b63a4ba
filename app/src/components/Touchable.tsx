import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { tones } from '@/constants/theme';

import { acceptTap } from './doubleTap';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** The background while pressed or hovered. */
  activeColor?: string;
  /** Every tap counts, as on a zoom button or a stepper. Otherwise a double tap acts once. */
  isRepeatable?: boolean;
  /** Marks the open tab or section. */
  isCurrent?: boolean;
}

export function Touchable({
  style,
  activeColor = tones.brand.tint,
  isRepeatable,
  isCurrent,
  onPress,
  ...props
}: TouchableProps) {
  return (
    <Pressable
      role="button"
      // Phones have no `aria-current`, and browsers allow no `aria-selected` on a button.
      {...(isCurrent && { [Platform.OS === 'web' ? 'aria-current' : 'aria-selected']: true })}
      {...props}
      onPress={(event) => (isRepeatable || acceptTap(event)) && onPress?.(event)}
      style={({ pressed, hovered }) => [
        style,
        (pressed || hovered) && !props.disabled && { backgroundColor: activeColor },
        pressed && { opacity: 0.85 },
      ]}
    />
  );
}
