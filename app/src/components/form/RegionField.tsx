import type { Region } from '@jiu-jitsu/domain/schemas/regions';
import { useState } from 'react';

import { useRegionSuggestionsQuery } from '@/api/regions';

import { ActionRow } from '../ActionRow';
import { Stack } from '../Layout';
import type { FieldProps } from './Field';
import { TextField } from './TextField';

interface RegionFieldProps extends FieldProps {
  value: Region | null;
  onChange(region: Region | null): void;
  /** Suggests only cities. */
  kind?: 'city';
  testID?: string;
}

export function RegionField({ value, onChange, kind, ...field }: RegionFieldProps) {
  const [typed, setTyped] = useState('');
  const isTyping = !value && typed.length >= 2;
  const { data } = useRegionSuggestionsQuery({ q: typed, kind }, { skip: !isTyping });
  return (
    <Stack gap="xxs">
      <TextField
        {...field}
        value={value?.label ?? typed}
        onChange={(text) => {
          setTyped(text);
          onChange(null);
        }}
      />
      {isTyping &&
        data?.items.map((region) => (
          <ActionRow
            key={region.id}
            icon="map-pin"
            label={region.label}
            testID="region-suggestion"
            onPress={() => onChange(region)}
          />
        ))}
    </Stack>
  );
}
