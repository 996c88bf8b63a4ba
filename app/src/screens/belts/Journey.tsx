import { beltPeriods } from '@jiu-jitsu/domain/journey';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { WaitingBadge } from '@/components/Badge';
import { BeltBar, useBeltName } from '@/components/Belt';
import { Icon } from '@/components/Icon';
import { Row, Stack } from '@/components/Layout';
import { Loaded } from '@/components/States';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radii, space, TOUCH_SIZE } from '@/constants/theme';
import { useFormat } from '@/i18n/format';

import { useLifetime } from '../progress/entries';
import { voucherName } from './BeltStatus';
import { useJourney, type JourneyStep } from './useJourney';

function StepLine({ step, isEditable }: { step: JourneyStep; isEditable?: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, belt, stripes, isJoinedAs, loweredFrom, promotedBy, isWaiting } = step;
  const rank = useBeltName()(belt, stripes);
  const date = format.date(step.date);
  const canEdit = isEditable && !loweredFrom && !step.isPreview;
  const line = (
    <Stack grows style={styles.words}>
      <Text variant="caption">
        {isJoinedAs ? t('journey.joinedAs', { rank, date }) : stripes > 0 ? `${date} · ${rank}` : date}
      </Text>
      {loweredFrom && (
        <Text variant="caption" tone="warning">
          {t('journey.loweredFrom', { belt: t(`belts.${loweredFrom}`) })}
        </Text>
      )}
      {promotedBy && (
        <Text variant="caption" tone="success">
          {t('journey.promotedBy', { name: voucherName(promotedBy) })}
        </Text>
      )}
      {isJoinedAs && canEdit && (
        <Text variant="caption" tone="info">
          {t('journey.giveDate')}
        </Text>
      )}
      {isWaiting && <WaitingBadge />}
    </Stack>
  );
  return canEdit ? (
    <Touchable
      testID="journey-step"
      style={styles.editable}
      onPress={() => navigation.navigate('EditPromotion', { id })}
    >
      {line}
      <Icon name="edit-2" size={16} />
    </Touchable>
  ) : (
    <Row testID="journey-step" style={isEditable && styles.editable}>
      {line}
      {isEditable && loweredFrom && <Icon name="lock" size={16} color={colors.muted} />}
    </Row>
  );
}

/** The dated promotions under each belt, with the time spent at it where that is known. */
export function Journey({ athleteId, isEditable }: { athleteId: string; isEditable?: boolean }) {
  const { t } = useTranslation();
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
        periods.map(({ belt, months, steps: own }, index) => (
          <Stack key={index} gap="xxs" style={index > 0 && styles.laterPeriod}>
            <Row gap="xs" wraps>
              <BeltBar belt={belt} stripes={own.at(-1)?.stripes} />
              <Text variant="strong" style={styles.name}>
                {t(`belts.${belt}`)}
              </Text>
              {months !== null && (
                <Text variant="caption" tone="brand">
                  {duration(months)}
                </Text>
              )}
            </Row>
            {own.map((step) => (
              <StepLine key={step.id} step={step} isEditable={isEditable} />
            ))}
          </Stack>
        ))
      }
    </Loaded>
  );
}

const styles = StyleSheet.create({
  laterPeriod: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.line },
  name: { flexGrow: 1 },
  words: { gap: 0 },
  editable: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', borderRadius: radii.sm },
});
