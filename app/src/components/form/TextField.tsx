import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, space, TOUCH_SIZE } from '@/constants/theme';

import { useIsRightToLeft } from '../Direction';
import { controlStyles, Field, type FieldProps } from './Field';

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onChange' | 'onChangeText'> {
  onChange(text: string): void;
  /** A button or a spinner inside the field's end. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, problem, onChange, trailing, style, ...input }: TextFieldProps) {
  const textAlign = useIsRightToLeft() ? 'right' : 'left';
  return (
    <Field label={label} hint={hint} problem={problem}>
      <View>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          onChangeText={onChange}
          {...input}
          style={[
            controlStyles.box,
            controlStyles.text,
            { textAlign },
            input.multiline && styles.multiline,
            trailing ? styles.besideTrailing : null,
            problem ? controlStyles.invalid : null,
            style,
          ]}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, paddingVertical: space.sm, textAlignVertical: 'top' },
  besideTrailing: { paddingEnd: TOUCH_SIZE + space.xxs },
  trailing: {
    position: 'absolute',
    end: 2,
    top: 0,
    bottom: 0,
    width: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
