import type { RosterBelt } from '@jiu-jitsu/domain/members';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { beltColors, colors, tones } from '@/constants/theme';

import { Row, Stack } from './Layout';
import { Text } from './Text';

type Color = keyof typeof beltColors;

interface BeltProps {
  belt: RosterBelt;
  stripes?: number;
}

export function useBeltName(): (belt: RosterBelt, stripes?: number) => string {
  const { t } = useTranslation();
  return (belt, stripes = 0) =>
    stripes > 0 ? t('beltWithStripes', { belt: t(`belts.${belt}`), count: stripes }) : t(`belts.${belt}`);
}

/** The belt as a picture. Put its name in words beside it. `width` sets its proportions, and its length unless that is given. */
export function BeltBar({
  belt,
  stripes = 0,
  width = 56,
  length = width,
}: BeltProps & { width?: number; length?: DimensionValue }) {
  const stripeWidth = Math.max(2, Math.round(width / 40));
  // A youth belt may have a band of a second colour along its middle.
  const [color, band] = belt.split('_') as [Color, Color?];
  return (
    <View
      aria-hidden
      style={[
        styles.belt,
        { width: length, height: Math.max(12, width / 9), backgroundColor: beltColors[color], paddingEnd: width / 10 },
      ]}
    >
      {band && <View style={[styles.band, { backgroundColor: beltColors[band] }]} />}
      <View
        style={[
          styles.rankBar,
          {
            width: stripeWidth * 10,
            gap: stripeWidth,
            backgroundColor: belt === 'black' ? tones.danger.solid : beltColors.black,
          },
        ]}
      >
        {Array.from({ length: stripes }, (_, index) => (
          <View key={index} style={{ width: stripeWidth, backgroundColor: beltColors.white }} />
        ))}
      </View>
    </View>
  );
}

export function BeltWithName({ belt, stripes, isLarge }: BeltProps & { isLarge?: boolean }) {
  const name = useBeltName()(belt, stripes);
  const Group = isLarge ? Stack : Row;
  return (
    <Group gap="xs">
      <BeltBar belt={belt} stripes={stripes} width={isLarge ? 200 : 56} />
      <Text variant={isLarge ? 'strong' : 'caption'} tone="brand">
        {name}
      </Text>
    </Group>
  );
}

const styles = StyleSheet.create({
  belt: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    borderRadius: 3,
    borderWidth: 1,
    borderColor: colors.muted,
  },
  band: { position: 'absolute', start: 0, end: 0, top: '33%', bottom: '33%' },
  rankBar: { flexDirection: 'row', justifyContent: 'center' },
});
