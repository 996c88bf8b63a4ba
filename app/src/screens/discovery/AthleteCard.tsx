import type { DeckCard } from '@jiu-jitsu/domain/schemas/discovery';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { photoAddress } from '@/api/photos';
import { AthleteFacts } from '@/components/AthleteFacts';
import { Avatar } from '@/components/Avatar';
import { BeltBar, BeltWithName } from '@/components/Belt';
import { Icon } from '@/components/Icon';
import { Row, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { CARD_SHADOW, colors, radii, space, tones } from '@/constants/theme';
import { useFormat } from '@/i18n/format';

export function AthleteCard({ card }: { card: DeckCard }) {
  const { t } = useTranslation();
  const { number } = useFormat();
  const { displayName, photoUrl, belt, stripes, distanceKm } = card;
  return (
    <View style={styles.card}>
      <View aria-hidden style={styles.picture}>
        <View style={styles.ring}>
          <Avatar name={displayName} photoUrl={null} size={112} />
        </View>
        <BeltBar belt={belt} stripes={stripes} width={240} />
        {photoUrl && (
          <Image source={photoAddress(photoUrl, 'large')} alt="" draggable={false} style={StyleSheet.absoluteFill} />
        )}
      </View>
      <Stack gap="xs" style={styles.words}>
        <Text variant="title" numberOfLines={2}>
          {displayName}
        </Text>
        <BeltWithName belt={belt} stripes={stripes} />
        <AthleteFacts athlete={card} />
        <Row gap="xxs">
          <Icon name="map-pin" size={14} />
          <Text variant="caption">
            {distanceKm < 1
              ? t('deck.near')
              : t('deck.distance', { value: number(distanceKm < 10 ? distanceKm : Math.round(distanceKm)) })}
          </Text>
        </Row>
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: colors.page,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: radii.lg,
    boxShadow: CARD_SHADOW,
  },
  picture: {
    flex: 1,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    backgroundColor: tones.brand.tint,
  },
  ring: { borderWidth: 6, borderColor: colors.page, borderRadius: radii.pill },
  words: { padding: space.md },
});
