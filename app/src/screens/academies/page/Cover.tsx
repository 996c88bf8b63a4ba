import type { Academy } from '@jiu-jitsu/domain/schemas/academies';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { colors, radii, space, tones } from '@/constants/theme';

import { PhotoStrip } from './PhotoStrip';

const GROUNDS = [colors.brandDeep, tones.info.solid, tones.success.ink];

/** The seams of a floor of mats, laid like bricks. */
const MAT_SEAMS = Array.from({ length: 12 }, (_, row) => {
  const joints = Array.from({ length: 12 }, (_, mat) => `M${mat * 96 + (row % 2) * 48} ${row * 48}v48`);
  return `M0 ${row * 48}H1152${joints.join('')}`;
}).join('');

type Shown = Pick<Academy, 'id' | 'name' | 'regionLabel' | 'photos'>;

/** An academy's name under its photos or, while it has none, on a mat in a colour of its own. */
export function Cover({ academy: { id, name, regionLabel, photos } }: { academy: Shown }) {
  const ink = photos.length === 0 && { color: colors.onFill };
  const words = (
    <Stack gap="xxs">
      <Text variant="title" role="heading" aria-level={2} style={ink}>
        {name}
      </Text>
      <Text variant="caption" style={ink}>
        {regionLabel}
      </Text>
    </Stack>
  );
  return ink ? (
    <View style={[styles.mat, { backgroundColor: GROUNDS[id.charCodeAt(0) % GROUNDS.length] }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Path
            d={MAT_SEAMS}
            transform="rotate(-14) translate(-160 -20)"
            stroke={colors.onFill}
            strokeOpacity={0.12}
            strokeWidth={2}
          />
        </Svg>
      </View>
      {words}
    </View>
  ) : (
    <Stack gap="sm">
      <PhotoStrip urls={photos} />
      {words}
    </Stack>
  );
}

const styles = StyleSheet.create({
  mat: { minHeight: 132, justifyContent: 'flex-end', padding: space.lg, borderRadius: radii.lg, overflow: 'hidden' },
});
