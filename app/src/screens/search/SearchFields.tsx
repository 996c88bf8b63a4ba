import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RegionField } from '@/components/form/RegionField';
import { SearchField } from '@/components/form/SearchField';
import { Stack } from '@/components/Layout';
import { space } from '@/constants/theme';
import { useBreakpoint } from '@/hooks/useBreakpoint';

import type { SearchForm } from './useSearchForm';

interface SearchFieldsProps {
  form: SearchForm;
  placeholder: string;
  /** Called with the text that was settled when Enter is pressed. */
  onSubmit?(q: string): void;
  testIDPrefix: string;
}

/** The name and the region. */
export function SearchFields({ form, placeholder, onSubmit, testIDPrefix }: SearchFieldsProps) {
  const { t } = useTranslation();
  const { isPhone } = useBreakpoint();
  const { typing, region, chooseRegion } = form;

  function submit(): void {
    const q = typing.settle(typing.text);
    onSubmit?.(q);
  }

  return (
    <View style={[styles.fields, !isPhone && styles.sideBySide]}>
      <Stack grows={!isPhone}>
        <SearchField
          typing={typing}
          label={t('search.name')}
          placeholder={placeholder}
          onSubmitEditing={submit}
          testID={`${testIDPrefix}-name`}
        />
      </Stack>
      <Stack grows={!isPhone}>
        <RegionField
          label={t('search.region')}
          placeholder={t('search.regionPlaceholder')}
          value={region}
          onChange={chooseRegion}
          floats={!isPhone}
          testID={`${testIDPrefix}-region`}
        />
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.xs },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm, zIndex: 1 },
});
