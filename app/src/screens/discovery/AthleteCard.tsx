import { RECENT_TRAINING_DAYS } from '@jiu-jitsu/domain/deck';
import { shownKm } from '@jiu-jitsu/domain/directions';
import type { DeckCard } from '@jiu-jitsu/domain/schemas/discovery';
import { Image } from 'expo-image';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { photoAddress } from '@/api/photos';
import { AthleteFacts } from '@/components/AthleteFacts';
import { Avatar } from '@/components/Avatar';
import { BeltBar, BeltWithName } from '@/components/Belt';
import { EligibilityBadge } from '@/components/EligibilityBadge';
import { IconLine } from '@/components/IconLine';
import { Row, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { beltColors, CARD_SHADOW, colors, radii, space, tones } from '@/constants/theme';
import { useFormat } from '@/i18n/format';

const TINT_ALPHA = '2E';

interface AthleteCardProps {
  card: DeckCard;
  /** The city from whose centre the distance is measured, unless it is from the reader's position. */
  centreOf?: string;
  /** For a short screen: no bio, and a small picture. */
  isCompact: boolean;
}

function Figure({ value, label }: { value: string; label: string }) {
  return (
    <Stack grows style={styles.figure}>
      <Text variant="heading">{value}</Text>
      <Text variant="caption">{label}</Text>
    </Stack>
  );
}

export const AthleteCard = memo(function AthleteCard({ card, centreOf: city, isCompact }: AthleteCardProps) {
  const { t } = useTranslation();
  const { number } = useFormat();
  const { displayName, photoUrl, belt, stripes, distanceKm, academyName, bio, planned } = card;
  const value = number(shownKm(distanceKm));
  const distance = city
    ? t(distanceKm < 1 ? 'deck.nearCentre' : 'deck.distanceFromCentre', { value, city })
    : t(distanceKm < 1 ? 'deck.near' : 'deck.distance', { value });
  return (
    <View style={styles.card}>
      <View
        aria-hidden
        style={[styles.picture, belt !== 'white' && { backgroundColor: beltColors[belt] + TINT_ALPHA }]}
      >
        <View style={styles.ring}>
          <Avatar name={displayName} photoUrl={null} size={isCompact ? 48 : 96} />
        </View>
        {!isCompact && <BeltBar belt={belt} stripes={stripes} width={240} />}
        {photoUrl && (
          <Image source={photoAddress(photoUrl, 'large')} alt="" draggable={false} style={StyleSheet.absoluteFill} />
        )}
      </View>
      <Stack gap="xs" style={styles.words}>
        <Text variant={isCompact ? 'heading' : 'title'} numberOfLines={2}>
          {displayName}
        </Text>
        <Row gap="xs" wraps style={styles.belt}>
          <BeltWithName belt={belt} stripes={stripes} />
          <EligibilityBadge opponent={card} isPlain />
        </Row>
        <AthleteFacts athlete={card} />
        {bio && !isCompact ? <Text numberOfLines={2}>{bio}</Text> : null}
        <Stack gap="xxs">
          {planned && <IconLine icon="calendar" tone="info" text={t(`deck.planned.${planned}`)} />}
          {academyName && <IconLine icon="home" text={academyName} />}
          <IconLine icon="map-pin" text={distance} />
        </Stack>
        <Row style={styles.figures}>
          <Figure value={[card.wins, card.losses, card.draws].map(number).join(' – ')} label={t('deck.record')} />
          <Figure value={number(card.recentSessions)} label={t('deck.recent', { days: RECENT_TRAINING_DAYS })} />
        </Row>
      </Stack>
    </View>
  );
});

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
    gap: space.md,
    backgroundColor: tones.warning.tint,
  },
  ring: { borderWidth: 4, borderColor: colors.page, borderRadius: radii.pill },
  words: { paddingHorizontal: space.md, paddingVertical: space.sm },
  belt: { justifyContent: 'space-between' },
  figures: { alignItems: 'flex-start', paddingTop: space.xs, borderTopWidth: 1, borderColor: colors.line },
  figure: { gap: 0 },
});
