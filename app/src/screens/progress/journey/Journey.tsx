import { beltPeriods } from '@jiu-jitsu/domain/journey';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { WaitingBadge } from '@/components/Badge';
import { BeltWithName, useBeltName } from '@/components/Belt';
import { Icon } from '@/components/Icon';
import { Row, Stack } from '@/components/Layout';
import { Loaded } from '@/components/States';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radii, space, TOUCH_SIZE } from '@/constants/theme';
import { useFormat } from '@/i18n/format';

import { useLifetime } from '../entries';
import { useJourney } from './useJourney';

/** The dated promotions under each belt, with the time spent at it. */
export function Journey({ athleteId, isEditable }: { athleteId: string; isEditable?: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const beltName = useBeltName();
  const { query, steps } = useJourney(athleteId);
  const periods = beltPeriods(steps, useLifetime().today);

  function duration(months: number): string {
    const parts = [
      months >= 12 && t('journey.years', { count: Math.floor(months / 12) }),
      months % 12 > 0 && t('journey.months', { count: months % 12 }),
    ];
    return parts.filter(Boolean).join(' · ') || t('journey.underAMonth');
  }

  return (
    <Loaded query={query}>
      {() =>
        periods.map((period, index) => (
          <Stack key={index} gap="xxs" style={index > 0 && styles.laterPeriod}>
            <Row wraps style={styles.spread}>
              <BeltWithName belt={period.belt} />
              {period.months !== null && <Text variant="strong">{duration(period.months)}</Text>}
            </Row>
            {period.steps.map(({ id, belt, stripes, date, isWaiting }) => {
              const step = `${format.date(date)} · ${beltName(belt, stripes)}`;
              const line = (
                <Stack gap="xxs" grows>
                  <Text variant="caption">{stripes > 0 ? step : format.date(date)}</Text>
                  {isWaiting && <WaitingBadge />}
                </Stack>
              );
              return isEditable ? (
                <Touchable
                  key={id}
                  aria-label={isWaiting ? undefined : step}
                  style={styles.step}
                  onPress={() => navigation.navigate('EditPromotion', { id })}
                >
                  {line}
                  <Icon name="edit-2" size={16} />
                </Touchable>
              ) : (
                <Row key={id}>{line}</Row>
              );
            })}
          </Stack>
        ))
      }
    </Loaded>
  );
}

const styles = StyleSheet.create({
  laterPeriod: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.line },
  spread: { justifyContent: 'space-between' },
  step: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', borderRadius: radii.sm },
});
