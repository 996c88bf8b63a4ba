import { hasWeightGap } from '@jiu-jitsu/domain/meetups';
import type { PublicProfile } from '@jiu-jitsu/domain/schemas/athletes';
import type { Challenge, Contender } from '@jiu-jitsu/domain/schemas/meetups';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BeltBar } from '@/components/Belt';
import { Row, Stack } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { colors, radii, space } from '@/constants/theme';
import { useWeight } from '@/hooks/useWeight';
import { useFormat } from '@/i18n/format';

import { Fact, inLine } from './MeetupParts';

interface Pair {
  own: Contender;
  theirs: Contender;
  /** The other party's. */
  name: string;
}

export function contendersOf({ side, challenger, opponent, other }: Challenge): Pair | undefined {
  const [own, theirs] = side === 'from' ? [challenger, opponent] : [opponent, challenger];
  return own && theirs && other ? { own, theirs, name: other.displayName } : undefined;
}

export const asContender = (profile: PublicProfile): Contender => ({ ...profile, background: profile });

function useContenderWords() {
  const { t } = useTranslation();
  const { number } = useFormat();
  const weight = useWeight();
  return {
    describe: ({ belt, weightKg, background }: Contender) => ({
      belt: t(`belts.${belt}`),
      weight: weight.format(weightKg),
      confirmation: background && t(background.beltConfirmed ? 'matchup.confirmed' : 'matchup.selfDeclared'),
      record:
        background &&
        t('matchup.record', {
          wins: number(background.wins),
          losses: number(background.losses),
          draws: number(background.draws),
        }),
      opponents: background && t('matchup.opponents', { count: background.opponentCount }),
      unsettled: background?.unsettled ? t('matchup.unsettled', { count: background.unsettled }) : null,
    }),
    weightGap: ({ own, theirs, name }: Pair) =>
      hasWeightGap(own.weightKg, theirs.weightKg) &&
      t(theirs.weightKg > own.weightKg ? 'matchup.heavier' : 'matchup.lighter', {
        name,
        weight: weight.format(Math.abs(theirs.weightKg - own.weightKg)),
      }),
  };
}

/** The other party to a pending challenge, in the few lines of an inbox row. */
export function MatchupLines(pair: Pair) {
  const { describe, weightGap } = useContenderWords();
  const { belt, confirmation, weight, record, opponents, unsettled } = describe(pair.theirs);
  const gap = weightGap(pair);
  return (
    <>
      <Fact isSmall icon="user" text={inLine(belt, confirmation, weight)} />
      {record && <Fact isSmall icon="bar-chart-2" text={inLine(record, opponents)} />}
      {gap && <Fact isSmall icon="alert-triangle" tone="warning" text={gap} />}
      {unsettled && <Fact isSmall icon="alert-circle" tone="warning" text={unsettled} />}
    </>
  );
}

function ContenderColumn({ name, contender }: { name: string; contender: Contender }) {
  const words = useContenderWords().describe(contender);
  return (
    <Stack gap="xxs" grows style={styles.column}>
      <Text variant="label" numberOfLines={1}>
        {name}
      </Text>
      <Text variant="heading">{words.weight}</Text>
      <BeltBar belt={contender.belt} width={88} />
      <Text variant="caption" isCentered>
        {inLine(words.belt, words.confirmation)}
      </Text>
      {words.record && (
        <View>
          <Text variant="strong" isCentered>
            {words.record}
          </Text>
          <Text variant="caption" isCentered>
            {words.opponents}
          </Text>
        </View>
      )}
      {words.unsettled && (
        <Text variant="caption" tone="warning" isCentered>
          {words.unsettled}
        </Text>
      )}
    </Stack>
  );
}

/** Both parties side by side. */
export function Matchup(pair: Pair) {
  const { t } = useTranslation();
  const gap = useContenderWords().weightGap(pair);
  return (
    <Stack gap="xs" testID="matchup">
      <Row gap="xs" style={styles.columns}>
        <ContenderColumn name={t('meetup.you')} contender={pair.own} />
        <View style={styles.rule} />
        <ContenderColumn name={pair.name} contender={pair.theirs} />
      </Row>
      {gap && <Notice tone="warning" icon="alert-triangle" text={gap} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: 'stretch', padding: space.sm, borderRadius: radii.lg, backgroundColor: colors.field },
  column: { alignItems: 'center' },
  rule: { width: 1, backgroundColor: colors.line },
});
