import type { Ranking } from '@jiu-jitsu/domain/schemas/record';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { BeltBar, useBeltName } from '@/components/Belt';
import { Row, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, contentWidths, radii, space, tones } from '@/constants/theme';
import { useMe } from '@/hooks/useMe';
import { useFormat } from '@/i18n/format';

type RankedAthlete = Ranking['items'][number];

interface PlaceProps {
  athlete: RankedAthlete;
  onOpen(id: string): void;
}

export const PODIUM_SIZE = 3;

/** By position. `order` stands the winner in the middle, while the first is still read out first. */
const STEPS = [
  { order: 1, height: 84, avatar: 64, tone: 'warning' },
  { order: 0, height: 68, avatar: 52, tone: 'info' },
  { order: 2, height: 56, avatar: 52, tone: 'brand' },
] as const;

function PodiumPlace({ athlete, onOpen, step, unit }: PlaceProps & { step: (typeof STEPS)[number]; unit: string }) {
  const { number } = useFormat();
  const beltName = useBeltName();
  const { tint, solid, ink } = tones[step.tone];
  return (
    <Touchable
      testID="ranked"

      onPress={() => onOpen(athlete.id)}
      style={styles.place}
    >
      <View style={[styles.ring, { borderColor: solid }]}>
        <Avatar name={athlete.displayName} photoUrl={athlete.photoUrl} size={step.avatar} />
      </View>
      <View style={[styles.medal, { backgroundColor: ink }]}>
        <Text variant="label" style={{ color: colors.onFill }}>
          {number(athlete.position)}
        </Text>
      </View>
      <Text variant="strong" isCentered numberOfLines={2} style={styles.podiumName}>
        {athlete.displayName}
      </Text>
      <BeltBar belt={athlete.belt} stripes={athlete.stripes} />
      <Text variant="caption" isCentered numberOfLines={1}>
        {beltName(athlete.belt)}
      </Text>
      <View style={[styles.block, { minHeight: step.height, backgroundColor: tint }]}>
        <Text variant="title" tone={step.tone}>
          {number(athlete.score)}
        </Text>
        <Text variant="label" tone={step.tone}>
          {unit}
        </Text>
      </View>
    </Touchable>
  );
}

/** The first three, with the winner in the middle. `unit` names what the scores count. */
export function Podium({
  athletes,
  unit,
  onOpen,
}: { athletes: RankedAthlete[]; unit: string } & Pick<PlaceProps, 'onOpen'>) {
  return (
    <Row gap="xs" style={styles.podium}>
      {STEPS.map((step, index) => {
        const athlete = athletes[index];
        const shift = `${(step.order - index) * (100 / PODIUM_SIZE)}%` as const;
        return (
          <View key={index} style={[styles.column, { start: shift }]}>
            {athlete && <PodiumPlace athlete={athlete} onOpen={onOpen} step={step} unit={unit} />}
          </View>
        );
      })}
    </Row>
  );
}

export function RankedRow({ athlete, onOpen }: PlaceProps) {
  const { number } = useFormat();
  const beltName = useBeltName();
  const isOwn = athlete.id === useMe().id;
  return (
    <Touchable
      testID="ranked"

      onPress={() => onOpen(athlete.id)}
      style={[styles.row, isOwn && styles.own]}
    >
      <Text variant="action" tone="brand" isCentered style={styles.position}>
        {number(athlete.position)}
      </Text>
      <Avatar name={athlete.displayName} photoUrl={athlete.photoUrl} size={36} />
      <Stack grows style={styles.words}>
        <Text variant="strong" numberOfLines={1}>
          {athlete.displayName}
        </Text>
        <Row gap="xs">
          <BeltBar belt={athlete.belt} stripes={athlete.stripes} width={44} />
          <Text variant="caption" tone="brand" numberOfLines={1}>
            {beltName(athlete.belt)}
          </Text>
        </Row>
      </Stack>
      <Text variant="heading">{number(athlete.score)}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  podium: { width: '100%', maxWidth: contentWidths.card, alignSelf: 'center', alignItems: 'flex-end', gap: 0 },
  column: { width: `${100 / PODIUM_SIZE}%`, paddingHorizontal: space.xxs },
  place: { alignItems: 'center', gap: space.xxs, borderRadius: radii.md },
  ring: { padding: 2, borderWidth: 2, borderRadius: radii.pill },
  medal: {
    minWidth: 22,
    height: 22,
    marginTop: -16,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  podiumName: { fontSize: 13, lineHeight: 17 },
  block: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.md,
    borderTopRightRadius: radii.md,
  },
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingEnd: space.sm,
    borderRadius: radii.sm,
  },
  own: { backgroundColor: tones.brand.tint },
  position: { minWidth: 32 },
  words: { gap: 0 },
});
