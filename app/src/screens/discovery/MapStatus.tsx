import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { asFailure, isUnreachable } from '@/api/failure';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { FLOATING_SHADOW } from '@/components/map/palette';
import { Text } from '@/components/Text';
import { colors, radii, space } from '@/constants/theme';
import { useIsOnline } from '@/store/hooks';

import type { useMapPins } from './useMapPins';

/** Floats over the map while it has no pins to show, and says why. */
export function MapStatus({ query, pins, isFiltered }: ReturnType<typeof useMapPins>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const failure = query.isFetching ? undefined : asFailure(query.error);

  function content() {
    if (failure && !isUnreachable(failure)) {
      return (
        <>
          <Text variant="caption">{t('common.loadFailed')}</Text>
          <Button kind="text" label={t('common.retry')} onPress={query.refetch} />
        </>
      );
    }
    if (pins.length > 0) return null;
    if (!isOnline) return <Text variant="caption">{t('map.notCached')}</Text>;
    if (!query.currentData) return <ActivityIndicator aria-label={t('common.loading')} color={colors.brand} />;
    return <Text variant="caption">{t(isFiltered ? 'map.noMatch' : 'map.empty')}</Text>;
  }

  const shown = content();
  return (
    <View role="status" aria-live="polite" style={styles.top}>
      {shown && <Row style={styles.note}>{shown}</Row>}
    </View>
  );
}

const styles = StyleSheet.create({
  top: {
    position: 'absolute',
    top: space.sm,
    start: space.md,
    end: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  note: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.md,
    backgroundColor: colors.page,
    boxShadow: FLOATING_SHADOW,
  },
});
