import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { useFormat } from '@/i18n/format';

import { Text } from '../Text';
import { roundStep, worldKmAt, type Camera } from './camera';
import { mapColors } from './palette';

const LONGEST = 110;

export function ScaleBar({ camera }: { camera: Camera }) {
  const { t } = useTranslation();
  const { number } = useFormat();
  const kmPerPixel = worldKmAt(camera.y) / camera.worldSize;
  const km = roundStep(LONGEST * kmPerPixel);
  return (
    <View style={styles.scale}>
      <Text variant="caption" testID="map-scale" style={styles.words}>
        {km < 1 ? t('map.metres', { value: number(km * 1000) }) : t('map.kilometres', { value: number(km) })}
      </Text>
      <View style={[styles.bar, { width: km / kmPerPixel }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { position: 'absolute', start: space.sm, bottom: space.sm, alignItems: 'flex-start', pointerEvents: 'none' },
  words: { color: mapColors.name, fontSize: 11 },
  bar: { height: 6, borderColor: mapColors.name, borderWidth: 1.5, borderTopWidth: 0 },
});
