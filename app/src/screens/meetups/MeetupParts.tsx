import { awaitedSides, timeToKeep, type MeetupStatus } from '@jiu-jitsu/domain/meetups';
import type { Meetup } from '@jiu-jitsu/domain/schemas/meetups';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AthleteRow } from '@/components/AthleteRow';
import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { colors, textStyles, tones, type Tone } from '@/constants/theme';
import { useFormat } from '@/i18n/format';

import { resultsOf, stateOf } from './meetupState';
import { usePlaceTime } from './placeTime';

export const inLine = (...parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(' · ');

export const STATUS_TONES: Record<MeetupStatus, Tone> = {
  pending: 'warning',
  accepted: 'success',
  awaiting_result: 'warning',
  disputed: 'danger',
  completed: 'success',
  declined: 'brand',
  cancelled: 'brand',
  expired: 'brand',
};

function turnKey(meetup: Meetup) {
  const isOwnTurn = awaitedSides(stateOf(meetup)).includes(meetup.side);
  if (meetup.status === 'pending' && (meetup.kind === 'invite' || meetup.reasons.length === 0)) {
    return isOwnTurn ? 'yourAnswer' : 'theirAnswer';
  }
  if (meetup.kind === 'invite') return undefined;
  const { own, theirs } = resultsOf(meetup);
  switch (meetup.status) {
    case 'pending':
      return 'beltChanged';
    case 'disputed':
      return 'disputed';
    case 'awaiting_result':
      return isOwnTurn ? 'yourResult' : 'theirResult';
    case 'completed':
      return own?.verdict === 'draw' ? 'drawn' : own?.verdict === meetup.side ? 'won' : 'lost';
    case 'cancelled':
      return own?.verdict === 'not_held' && theirs?.verdict === 'not_held' ? 'notHeld' : undefined;
    case 'expired':
      return (own ?? theirs) ? 'unconfirmed' : undefined;
    default:
      return undefined;
  }
}

/** A meetup's parts in words, for its row and its screen alike. */
export function useMeetupWords(meetup: Meetup) {
  const { t } = useTranslation();
  const format = useFormat();
  const { dayAndTime } = usePlaceTime();
  const state = stateOf(meetup);
  const turn = turnKey(meetup);
  const agreed = timeToKeep(state, new Date());
  const isRescheduled = meetup.kind === 'invite' && meetup.rescheduled && meetup.status === 'pending';
  const rules =
    meetup.kind === 'challenge'
      ? [t(`styles.${meetup.rules.attire}`), t(`challenge.formats.${meetup.rules.format}`)]
      : [];
  const name = meetup.other?.displayName ?? t('record.deletedAthlete');
  return {
    name,
    status: t(`meetup.statuses.${isRescheduled ? 'rescheduled' : meetup.status}`),
    agreed: agreed && t('meetup.agreedTime', { when: dayAndTime(meetup, agreed) }),
    length: inLine(t('common.minutes', { value: format.number(state.durationMin) }), ...rules),
    price: meetup.price > 0 ? format.money(meetup.price, meetup.currency) : undefined,
    /** Whose turn it is, or how it ended. */
    turn: turn && {
      key: turn,
      text: t(`meetup.turn.${turn}`, { name }),
      tone: turn === 'lost' ? 'brand' : STATUS_TONES[meetup.status],
    },
  } as const;
}

export function OtherParty({ meetup: { other }, ...row }: { meetup: Meetup; onPress?(): void; aside?: ReactNode }) {
  const { t } = useTranslation();
  if (other) return <AthleteRow athlete={other} {...row} />;
  return (
    <Row style={styles.apart}>
      <Text variant="strong">{t('record.deletedAthlete')}</Text>
      {row.aside}
    </Row>
  );
}

interface FactProps {
  icon: IconName;
  text: string;
  /** The size of an inbox row. */
  isSmall?: boolean;
  tone?: Tone;
  lines?: number;
}

export function Fact({ icon, text, isSmall, tone, lines }: FactProps) {
  const variant = isSmall ? 'caption' : 'body';
  return (
    <Row gap={isSmall ? 'xxs' : 'sm'} style={styles.fact}>
      <View style={[styles.factIcon, { height: textStyles[variant].lineHeight }]}>
        <Icon name={icon} size={isSmall ? 13 : 16} color={tone ? tones[tone].ink : colors.muted} />
      </View>
      <Text variant={variant} tone={tone} numberOfLines={lines} style={styles.factText}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  apart: { justifyContent: 'space-between' },
  fact: { alignItems: 'flex-start' },
  factIcon: { justifyContent: 'center' },
  factText: { flex: 1, minWidth: 0 },
});
