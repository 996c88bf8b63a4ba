import { BELTS } from '@jiu-jitsu/domain/belts';
import type { BeltReason } from '@jiu-jitsu/domain/challengeRule';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BeltBar, useBeltName } from '@/components/Belt';
import { Icon } from '@/components/Icon';
import { Row, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { colors, radii, space, tones, type Tone } from '@/constants/theme';

interface BeltLadderProps {
  reason: BeltReason;
  challengerName: string;
  opponentName: string;
}

const HIGHEST_FIRST = [...BELTS].reverse();

function Marker({ tone, name }: { tone: Tone; name: string }) {
  return (
    <Row style={[styles.marker, { backgroundColor: tones[tone].ink }]}>
      <Text variant="label" numberOfLines={1} style={{ color: colors.onFill }}>
        {name}
      </Text>
    </Row>
  );
}

/** The five belts, with the challenger's range and where the two stand. */
export function BeltLadder({ reason, challengerName, opponentName }: BeltLadderProps) {
  const { t } = useTranslation();
  const beltName = useBeltName();
  return (
    <Stack gap="xxs" role="list" aria-label={t('rule.ladder')}>
      {HIGHEST_FIRST.map((belt) => {
        const isInRange = reason.allowedBelts.includes(belt);
        return (
          <Row
            key={belt}
            role="listitem"
            accessible
            testID={`rung-${belt}`}
            style={[styles.rung, isInRange && styles.inRange]}
          >
            <BeltBar belt={belt} />
            <Stack grows style={styles.words}>
              <Text variant="strong">{beltName(belt)}</Text>
              <Row gap="xxs">
                <Icon
                  name={isInRange ? 'check' : 'lock'}
                  size={13}
                  color={isInRange ? tones.success.ink : colors.muted}
                />
                <Text variant="caption" tone={isInRange ? 'success' : undefined}>
                  {t(isInRange ? 'rule.inRange' : 'rule.outOfRange')}
                </Text>
              </Row>
            </Stack>
            {belt === reason.challengerBelt && <Marker tone="info" name={challengerName} />}
            {belt === reason.opponentBelt && <Marker tone="warning" name={opponentName} />}
          </Row>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  rung: {
    paddingHorizontal: space.xs,
    paddingVertical: space.xxs,
    borderRadius: radii.sm,
    backgroundColor: colors.field,
  },
  inRange: { backgroundColor: tones.success.tint },
  words: { gap: 0 },
  marker: { maxWidth: '34%', paddingHorizontal: space.sm, paddingVertical: space.xxs, borderRadius: radii.pill },
});
