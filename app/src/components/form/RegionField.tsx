import type { Region } from '@jiu-jitsu/domain/schemas/regions';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { asFailure } from '@/api/failure';
import { colors, radii, space } from '@/constants/theme';
import { describeFailure } from '@/i18n/describe';

import { Button } from '../Button';
import { Stack } from '../Layout';
import { Notice } from '../Notice';
import { LoadingRows } from '../States';
import { Text } from '../Text';
import type { FieldProps } from './Field';
import { RegionSuggestions } from './RegionSuggestions';
import { SearchField } from './SearchField';
import { useRegionChoice } from './useRegionChoice';

interface RegionFieldProps extends FieldProps {
  value: Region | null;
  onChange(region: Region | null): void;
  /** Suggests only cities. */
  kind?: 'city';
  /** Lays the suggestions over what follows the field, instead of pushing that down. */
  floats?: boolean;
  placeholder?: string;
  autoFocus?: boolean;
  testID?: string;
}

export function RegionField({ value, onChange, kind, floats, ...field }: RegionFieldProps) {
  const { t } = useTranslation();
  const listId = useId();
  const { typing, isOpen, query, suggestions, activeIndex, type, submit, pressKey } = useRegionChoice(
    value,
    onChange,
    kind,
  );
  const hasList = Boolean(suggestions?.length);
  const combobox = Platform.OS === 'web' && {
    role: 'combobox' as const,
    'aria-autocomplete': 'list',
    'aria-expanded': hasList,
    ...(hasList && { 'aria-controls': listId, 'aria-activedescendant': `${listId}-${activeIndex}` }),
  };

  function pick(region: Region): void {
    Keyboard.dismiss();
    onChange(region);
  }

  function below() {
    if (suggestions?.length) {
      return (
        <RegionSuggestions
          id={listId}
          label={t('regionField.suggestions')}
          regions={suggestions}
          activeIndex={activeIndex}
          onPick={pick}
        />
      );
    }
    if (suggestions) {
      return (
        <Text variant="caption" role="status" aria-live="polite">
          {t('regionField.noMatch')}
        </Text>
      );
    }
    const failure = query.isFetching ? undefined : asFailure(query.error);
    if (!failure) return <LoadingRows count={1} />;
    return (
      <Notice tone="danger" text={describeFailure(failure)}>
        <Button kind="outline" icon="refresh-cw" label={t('common.retry')} onPress={query.refetch} />
      </Notice>
    );
  }

  return (
    <Stack gap="xs">
      <SearchField
        {...field}
        {...combobox}
        typing={typing}
        value={value?.label ?? typing.text}
        onChange={type}
        onClear={() => value && onChange(null)}
        onSubmitEditing={submit}
        onKeyPress={pressKey}
        selectTextOnFocus={value !== null}
      />
      {isOpen && <View style={floats && styles.floating}>{below()}</View>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    top: '100%',
    width: '100%',
    minHeight: 52,
    marginTop: space.xxs,
    borderRadius: radii.md,
    backgroundColor: colors.page,
  },
});
