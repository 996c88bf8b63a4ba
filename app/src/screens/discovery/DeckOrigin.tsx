import type { Region } from '@jiu-jitsu/domain/schemas/regions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { RegionField } from '@/components/form/RegionField';
import { Icon } from '@/components/Icon';
import { Row, Stack } from '@/components/Layout';
import { Sheet } from '@/components/Overlay';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radii, space, TOUCH_SIZE } from '@/constants/theme';
import { useHome } from '@/hooks/useHome';

import type { DeckCity } from './useDeck';

interface DeckOriginProps {
  /** Null while the deck looks around the reader. */
  city: DeckCity | null;
  isFromCentre: boolean;
  onChange(city: DeckCity | null): void;
}

/** Says where the deck measures from, and lets the reader look in another city. */
export function DeckOrigin({ city, isFromCentre, onChange }: DeckOriginProps) {
  const { t } = useTranslation();
  const home = useHome().city;
  const [isChoosing, setIsChoosing] = useState(false);

  function choose(region: Region | null): void {
    setIsChoosing(false);
    onChange(region && { id: region.id, name: region.name });
  }

  return (
    <>
      <Touchable testID="deck-origin" onPress={() => setIsChoosing(true)} style={styles.origin}>
        <Row gap="xxs">
          <Text variant="heading" numberOfLines={1}>
            {(city ?? home).name}
          </Text>
          <Icon name="chevron-down" size={18} />
        </Row>
        <Text variant="caption">{t(isFromCentre ? 'deck.fromCentre' : 'deck.fromPosition')}</Text>
      </Touchable>
      {isChoosing && (
        <Sheet title={t('nearby.anotherCity')} onClose={() => setIsChoosing(false)}>
          <Stack style={styles.choice}>
            <RegionField
              autoFocus
              kind="city"
              label={t('nearby.city')}
              hint={t('deck.cityHint')}
              testID="deck-city"
              value={null}
              onChange={(region) => region && choose(region)}
            />
            {city && <Button kind="outline" icon="home" label={t('deck.backHome')} onPress={() => choose(null)} />}
          </Stack>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  origin: { flex: 1, minHeight: TOUCH_SIZE, paddingHorizontal: space.xxs, borderRadius: radii.sm },
  // Tall enough that the field does not jump as suggestions come and go.
  choice: { minHeight: 480 },
});
