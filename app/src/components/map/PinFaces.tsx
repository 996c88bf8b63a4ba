import type { Belt } from '@jiu-jitsu/domain/belts';
import { StyleSheet, View } from 'react-native';

import { beltColors, colors, radii, tones } from '@/constants/theme';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { FLOATING_SHADOW } from './palette';

export function AthleteFace({ belt }: { belt: Belt }) {
  const isLight = belt === 'white';
  return (
    <View style={[styles.face, { backgroundColor: beltColors[belt] }, isLight && { borderColor: colors.muted }]}>
      <Icon name="user" size={17} color={isLight ? colors.text : colors.onFill} />
    </View>
  );
}

function Count({ words, color }: { words: string; color: string }) {
  return (
    <Text variant="action" allowFontScaling={false} style={{ color, fontSize: words.length > 3 ? 11 : 13 }}>
      {words}
    </Text>
  );
}

/** An academy, or whatever place the map is about. With `words`, that many academies. */
export function PlaceFace({ icon = 'home', words }: { icon?: IconName; words?: string }) {
  return (
    <View style={[styles.face, styles.place]}>
      {words ? <Count words={words} color={colors.onFill} /> : <Icon name={icon} size={16} color={colors.onFill} />}
    </View>
  );
}

/** Without `words`, a group of unknown size. */
export function ClusterFace({ words = '', hasAcademy }: { words?: string; hasAcademy: boolean }) {
  const width = words.length < 2 ? 32 : words.length < 3 ? 36 : 42;
  return (
    <View style={[styles.face, styles.cluster, { width, height: width }]}>
      {words ? <Count words={words} color={tones.brand.ink} /> : <Icon name="users" size={15} />}
      {hasAcademy && (
        <View style={styles.academyMark}>
          <Icon name="home" size={9} color={colors.onFill} />
        </View>
      )}
    </View>
  );
}

export function HereFace() {
  return (
    <View style={styles.halo}>
      <View style={[styles.face, styles.here]} />
    </View>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill } as const;

const styles = StyleSheet.create({
  face: { ...centred, width: 34, height: 34, borderWidth: 2, borderColor: colors.page, boxShadow: FLOATING_SHADOW },
  place: { backgroundColor: tones.success.ink, borderRadius: radii.sm },
  cluster: { backgroundColor: tones.warning.tint, borderColor: tones.warning.solid },
  academyMark: {
    ...centred,
    position: 'absolute',
    top: -3,
    end: -3,
    width: 14,
    height: 14,
    borderRadius: 4,
    backgroundColor: tones.success.solid,
  },
  halo: { ...centred, width: 44, height: 44, backgroundColor: 'rgba(26, 35, 126, 0.14)' },
  here: { width: 16, height: 16, backgroundColor: tones.info.solid },
});
