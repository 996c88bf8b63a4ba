import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { followedPlacesRead } from '@/api/discovery';
import { colors, space } from '@/constants/theme';
import { useRead } from '@/hooks/useRead';

import { Icon } from '../Icon';
import { PlaceSheet, type Place } from '../map/PlaceSheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { controlStyles, Field, type FieldProps } from './Field';

export type { Place };

interface PlaceFieldProps extends FieldProps {
  value: Place | null;
  onChange(place: Place): void;
  /** Offers only the academies where the reader is a member. */
  isAcademyOnly?: boolean;
  testID?: string;
}

/** An academy, a city, or a named point on the map. */
export function PlaceField({ value, onChange, isAcademyOnly, testID = 'place-field', ...field }: PlaceFieldProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  // Loaded with the form, so that the sheet opens on a list that does not shift.
  useRead(followedPlacesRead);
  const shown = value?.label ?? t('place.choose');

  function pick(place: Place): void {
    setIsOpen(false);
    onChange(place);
  }

  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${shown}`}
        onPress={() => setIsOpen(true)}
        testID={testID}
        style={[controlStyles.box, styles.box, field.problem ? controlStyles.invalid : null]}
      >
        <Icon name={value?.academyId ? 'home' : 'map-pin'} size={18} />
        <Text style={[controlStyles.text, styles.words, !value && { color: colors.muted }]}>{shown}</Text>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      {isOpen && (
        <PlaceSheet
          title={field.label}
          current={value}
          isAcademyOnly={isAcademyOnly}
          onPick={pick}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.xs },
  words: { flex: 1 },
});
