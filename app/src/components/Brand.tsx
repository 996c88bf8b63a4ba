import { BELTS } from '@jiu-jitsu/domain/belts';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, space, tones } from '@/constants/theme';

import { BeltBar } from './Belt';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Logo } from './Logo';
import { Text } from './Text';

const PROMISES = [
  { icon: 'map-pin', key: 'welcome.promises.find' },
  { icon: 'zap', key: 'welcome.promises.challenge' },
  { icon: 'trending-up', key: 'welcome.promises.track' },
] as const;

interface BrandProps {
  /** Fills a desktop's side panel. */
  isLarge?: boolean;
  /** The name alone, to leave room for a form and the keyboard. */
  isCompact?: boolean;
}

/** The five belts in order, each longer than the last, running out of the panel's edge. */
function BeltLadder({ isLarge }: BrandProps) {
  return (
    <Stack gap={isLarge ? 'sm' : 'xxs'} style={[styles.ladder, { marginStart: -1 - (isLarge ? 56 : space.lg) }]}>
      {BELTS.map((belt, rank) => (
        <BeltBar key={belt} belt={belt} stripes={rank} width={isLarge ? 280 : 140} length={`${52 + rank * 12}%`} />
      ))}
    </Stack>
  );
}

export function Brand({ isLarge, isCompact }: BrandProps) {
  const { t } = useTranslation();
  return (
    <Stack gap={isLarge ? 'xxl' : 'lg'} style={[styles.panel, isLarge && styles.large]}>
      <Row gap={isLarge ? 'lg' : 'sm'}>
        <Logo size={isLarge ? 80 : 56} />
        <Stack gap="xxs" grows>
          <Text variant={isLarge ? 'display' : 'title'} role="heading">
            {t('app.name')}
          </Text>
          <Text variant={isLarge ? 'body' : 'caption'} tone="brand">
            {t('app.tagline')}
          </Text>
        </Stack>
      </Row>
      {!isCompact && (
        <>
          <BeltLadder isLarge={isLarge} />
          <Stack gap={isLarge ? 'md' : 'xs'}>
            {PROMISES.map(({ icon, key }) => (
              <Row key={key}>
                <View style={isLarge && styles.tile}>
                  <Icon name={icon} size={18} color={colors.brandDeep} />
                </View>
                <Text variant={isLarge ? 'strong' : 'body'}>{t(key)}</Text>
              </Row>
            ))}
          </Stack>
        </>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  panel: { padding: space.lg, borderRadius: radii.lg, backgroundColor: tones.brand.tint, overflow: 'hidden' },
  large: { flex: 1, justifyContent: 'center', padding: 56 },
  ladder: { alignItems: 'flex-start' },
  tile: { padding: space.sm, borderRadius: radii.md, backgroundColor: colors.page },
});
