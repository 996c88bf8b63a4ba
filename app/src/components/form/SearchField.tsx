import { LIMITS } from '@jiu-jitsu/domain/limits';
import { useRef, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type TextInput } from 'react-native';

import type { SettledText } from '@/hooks/useSettledText';
import { describeProblem } from '@/i18n/describe';

import { IconButton } from '../Button';
import { TextField } from './TextField';

type TextFieldProps = ComponentProps<typeof TextField>;

interface SearchFieldProps extends Partial<TextFieldProps> {
  label: string;
  typing: SettledText;
  onClear?(): void;
}

/** A field that searches as one types, with its hint below the minimum and its clear button. */
export function SearchField({ typing, onClear, hint, problem, value = typing.text, ...field }: SearchFieldProps) {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);

  function clear(): void {
    typing.settle('');
    onClear?.();
    input.current?.focus();
  }

  return (
    <TextField
      ref={input}
      value={value}
      onChange={typing.setText}
      onSubmitEditing={() => typing.settle(typing.text)}
      hint={typing.isTooShort ? describeProblem({ code: 'too_short', limit: LIMITS.searchText.min }) : hint}
      problem={typing.problem ?? problem}
      enterKeyHint="search"
      // A phone's Search key puts the keyboard away, to uncover the results.
      blurOnSubmit={Platform.OS !== 'web'}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      trailing={
        value ? <IconButton icon="x" label={t('search.clearField', { field: field.label })} onPress={clear} /> : null
      }
      {...field}
    />
  );
}
