import { LIMITS } from '@jiu-jitsu/domain/limits';
import type { PlaceMatch } from '@jiu-jitsu/domain/schemas/discovery';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';

import { followedPlacesRead } from '@/api/discovery';
import { Button } from '@/components/Button';
import { useIsRightToLeft } from '@/components/Direction';
import { controlStyles } from '@/components/form/Field';
import { Icon } from '@/components/Icon';
import { Row, Stack } from '@/components/Layout';
import { PlaceMatches, PlaceRows } from '@/components/map/PlaceMatches';
import { Text } from '@/components/Text';
import { colors, radii, space, TOUCH_SIZE } from '@/constants/theme';
import { useHome } from '@/hooks/useHome';
import { useRead } from '@/hooks/useRead';
import { useSettledText } from '@/hooks/useSettledText';

function OwnPlaces({ onPick }: { onPick(place: PlaceMatch): void }) {
  const { t } = useTranslation();
  const { city } = useHome();
  const academies = useRead(followedPlacesRead).data?.items ?? [];
  return (
    <Stack gap="xs">
      <Text variant="label">{t('place.followed')}</Text>
      <PlaceRows places={[{ ...city, regionLabel: city.label }, ...academies]} onPick={onPick} />
    </Stack>
  );
}

interface PlaceSearchProps {
  onPick(place: PlaceMatch): void;
  /** Stands beside the bar. */
  action: ReactNode;
  /** What the suggestions take the place of while the bar is in use. */
  children: ReactNode;
}

/** The bar that takes the map to a city or an academy. */
export function PlaceSearch({ onPick, action, children }: PlaceSearchProps) {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  const typing = useSettledText();
  const [isOpen, setIsOpen] = useState(false);
  const textAlign = useIsRightToLeft() ? 'right' : 'left';

  function close(): void {
    input.current?.blur();
    typing.settle('');
    setIsOpen(false);
  }

  function pick(place: PlaceMatch): void {
    close();
    onPick(place);
  }

  return (
    <>
      <Row gap="xs" style={styles.bar}>
        <Stack grows>
          <TextInput
            ref={input}
            testID="map-search"
            aria-label={t('map.findPlace')}
            placeholder={t('place.search')}
            placeholderTextColor={colors.muted}
            value={typing.text}
            maxLength={LIMITS.searchText.max}
            // Focus alone opens nothing, so that the Tab key can pass on to the pins.
            onPressIn={() => setIsOpen(true)}
            onPointerDown={() => setIsOpen(true)}
            onChangeText={(text) => {
              setIsOpen(true);
              typing.setText(text);
            }}
            onSubmitEditing={() => typing.settle(typing.text)}
            onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && close()}
            enterKeyHint="search"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            style={[controlStyles.box, controlStyles.text, styles.input, { textAlign }]}
          />
          <View style={styles.icon}>
            <Icon name="search" size={18} color={colors.muted} />
          </View>
        </Stack>
        {isOpen ? <Button kind="text" label={t('common.cancel')} onPress={close} /> : action}
      </Row>
      {isOpen ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.suggestions}>
          {typing.settled ? <PlaceMatches text={typing.settled} onPick={pick} /> : <OwnPlaces onPick={pick} />}
        </ScrollView>
      ) : (
        children
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.md, paddingTop: space.xs },
  input: { paddingStart: TOUCH_SIZE - space.xxs, paddingEnd: space.xs, borderRadius: radii.pill },
  icon: {
    position: 'absolute',
    start: space.sm + 2,
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  suggestions: { padding: space.md },
});
