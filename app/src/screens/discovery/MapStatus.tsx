import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { isUnreachable } from '@/api/failure';
import { Button } from '@/components/Button';
import { Stack } from '@/components/Layout';
import { FLOATING_SHADOW } from '@/components/map/palette';
import { Text } from '@/components/Text';
import { colors, radii, space } from '@/constants/theme';

import { EmptyPlaceActions } from './EmptyPlaceActions';
import type { FoundPins } from './useMapPins';

/** Says that the view holds nothing, and what to do next. */
export function NothingInView({ isFiltered, onWiden }: { isFiltered: boolean; onWiden(): void }) {
  const { t } = useTranslation();
  return (
    <Stack gap="xs" style={styles.nothing}>
      <Text variant="strong" isCentered>
        {t(isFiltered ? 'map.noMatch' : 'map.empty')}
      </Text>
      <Button icon="zoom-out" label={t('map.widen')} onPress={onWiden} />
      {!isFiltered && <EmptyPlaceActions />}
    </Stack>
  );
}

/** Floats over the map while pins are missing from it, and says why. */
export function MapStatus({ found, onWiden }: { found: FoundPins; onWiden(): void }) {
  const { t } = useTranslation();
  const { query, inView, isUnsaved, isFiltered } = found;

  function content() {
    if (query.error && !query.isFetching && !isUnreachable(query.error)) {
      return (
        <>
          <Text variant="caption">{t('common.loadFailed')}</Text>
          <Button kind="text" label={t('common.retry')} onPress={query.refetch} />
        </>
      );
    }
    if (isUnsaved) return <Text variant="caption">{t(inView.length > 0 ? 'map.partlyCached' : 'map.notCached')}</Text>;
    if (inView.length > 0) return null;
    if (!query.currentData) return <ActivityIndicator aria-label={t('common.loading')} color={colors.brand} />;
    return <NothingInView isFiltered={isFiltered} onWiden={onWiden} />;
  }

  const shown = content();
  return (
    <View role="status" aria-live="polite" style={styles.top}>
      {shown && <View style={[styles.note, isUnsaved && styles.untouchable]}>{shown}</View>}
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
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.md,
    backgroundColor: colors.page,
    boxShadow: FLOATING_SHADOW,
  },
  untouchable: { pointerEvents: 'none' },
  nothing: { alignItems: 'center', paddingTop: space.xs },
});
