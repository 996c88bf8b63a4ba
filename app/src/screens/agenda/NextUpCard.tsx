import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { fonts, radii, space, tones, TOUCH_SIZE } from '@/constants/theme';
import { openLink } from '@/navigation/navigationRef';

import { inLine } from '../meetups/MeetupParts';
import { usePlaceTime } from '../meetups/placeTime';
import { describePlan, useAgenda } from './useAgenda';

/** The athlete's next meetup or class, if there is one. */
export function NextUpCard() {
  const { t } = useTranslation();
  const { dayAndTime } = usePlaceTime();
  const [next] = useAgenda().plans;
  if (!next) return null;

  const { title, place, link } = describePlan(next, t);
  const whenAndWhere = inLine(dayAndTime(next, next.startAt), place);
  return (
    <Touchable onPress={() => openLink(link)} testID="next-up" style={styles.card}>
      <Icon name="calendar" size={18} color={tones.info.ink} />
      <Stack grows style={styles.words}>
        <Text variant="caption" tone="info" numberOfLines={1} style={styles.title}>
          {t('agenda.next', { title })}
        </Text>
        <Text variant="caption" tone="info" numberOfLines={1}>
          {whenAndWhere}
        </Text>
      </Stack>
      <Icon name="chevron-right" size={18} color={tones.info.ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.md,
    marginTop: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radii.md,
    backgroundColor: tones.info.tint,
  },
  words: { gap: 0 },
  title: { fontFamily: fonts.strong },
});
