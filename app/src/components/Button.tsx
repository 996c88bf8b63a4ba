import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, space, stylesFor, tones, TOUCH_SIZE } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const KINDS = {
  filled: { fill: colors.brand, edge: colors.brand, ink: colors.onFill, active: colors.brandDeep },
  outline: { fill: colors.page, edge: colors.fieldLine, ink: colors.brandDeep, active: tones.brand.tint },
  text: { fill: 'transparent', edge: 'transparent', ink: tones.info.ink, active: tones.info.tint },
  danger: { fill: colors.page, edge: tones.danger.solid, ink: tones.danger.ink, active: tones.danger.tint },
};

interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  disabled?: boolean;
  isBusy?: boolean;
  /** For screen readers, where the label alone does not say what it acts on. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  kind = 'filled',
  icon,
  disabled,
  isBusy,
  spokenLabel,
  style,
  testID,
}: ButtonProps) {
  const { ink, active } = KINDS[kind];
  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      activeColor={active}
      testID={testID}
      style={[styles.button, boxStyles[kind], disabled && styles.disabled, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={ink} size="small" />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      <Text variant="action" isCentered style={labelStyles[kind]}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  label,
  icon,
  onPress,
  disabled,
  isRepeatable,
  style,
  testID,
}: Omit<ButtonProps, 'kind' | 'isBusy' | 'spokenLabel'> & { icon: IconName; isRepeatable?: boolean }) {
  return (
    <Touchable
      isRepeatable={isRepeatable}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      testID={testID}
      style={[styles.iconButton, disabled && styles.disabled, style]}
    >
      <Icon name={icon} size={22} />
    </Touchable>
  );
}

const boxStyles = stylesFor(KINDS, ({ fill, edge }) => ({ backgroundColor: fill, borderColor: edge }));
const labelStyles = stylesFor(KINDS, ({ ink }) => ({ color: ink }));
const styles = StyleSheet.create({
  button: {
    minHeight: 46,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  iconButton: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.5 },
});
