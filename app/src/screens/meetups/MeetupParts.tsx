import { awaitedSides, type MeetupStatus } from '@jiu-jitsu/domain/meetups';
import type { Meetup } from '@jiu-jitsu/domain/schemas/meetups';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AthleteRow } from '@/components/AthleteRow';
import { Badge, WaitingBadge } from '@/components/Badge';
import { Icon, type IconName } from '@/components/Icon';
import { Row, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { textStyles, type Tone } from '@/constants/theme';
import { useFormat } from '@/i18n/format';

import { resultsOf, stateOf, type ShownMeetup } from './meetupState';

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

export function MeetupBadges({ meetup }: { meetup: ShownMeetup }) {
  const { t } = useTranslation();
  const { kind, status, isWaiting } = meetup;
  const invite = meetup.kind === 'invite' ? meetup : undefined;
  return (
    <Row gap="xs" wraps>
      <Badge tone="info" icon={invite ? 'send' : 'zap'} label={t(`meetup.kinds.${kind}`)} />
      <Badge tone={STATUS_TONES[status]} label={t(`meetup.statuses.${invite?.rescheduled ? 'rescheduled' : status}`)} />
      {invite?.fromInstructor && <Badge label={t('meetup.fromInstructor')} />}
      {isWaiting && <WaitingBadge />}
    </Row>
  );
}

export function OtherParty({ meetup: { other }, onPress }: { meetup: Meetup; onPress?(): void }) {
  const { t } = useTranslation();
  return other ? (
    <AthleteRow athlete={other} onPress={onPress} />
  ) : (
    <Text variant="strong">{t('record.deletedAthlete')}</Text>
  );
}

function Fact({ icon, text, lines }: { icon: IconName; text: string; lines?: number }) {
  return (
    <Row gap="xs" style={styles.fact}>
      <Stack style={styles.factIcon}>
        <Icon name={icon} size={16} />
      </Stack>
      <Text numberOfLines={lines}>{text}</Text>
    </Row>
  );
}

/** All that an answer agrees to: time, place, rules, price, prize and note. */
export function MeetupFacts({ meetup, noteLines }: { meetup: Meetup; noteLines?: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const challenge = meetup.kind === 'challenge' ? meetup : undefined;
  const minutes = t('common.minutes', { value: format.number(stateOf(meetup).durationMin) });
  const rules = challenge
    ? [t(`styles.${challenge.rules.attire}`), t(`challenge.formats.${challenge.rules.format}`)]
    : [];
  return (
    <Stack gap="xxs">
      <Fact icon="calendar" text={format.instant(meetup.startAt)} />
      {meetup.place && <Fact icon="map-pin" text={meetup.place.label} />}
      <Fact icon="clock" text={[minutes, ...rules].join(' · ')} />
      <Fact icon="tag" text={meetup.price > 0 ? format.money(meetup.price, meetup.currency) : t('meetup.free')} />
      {challenge?.prize ? <Fact icon="gift" text={challenge.prize} /> : null}
      {meetup.kind === 'invite' && meetup.note ? (
        <Fact icon="message-square" text={meetup.note} lines={noteLines} />
      ) : null}
    </Stack>
  );
}

function turnKey(meetup: Meetup) {
  const isOwnTurn = awaitedSides(stateOf(meetup)).includes(meetup.side);
  if (meetup.kind === 'challenge') {
    const { own } = resultsOf(meetup);
    if (meetup.reasons.length > 0) return 'beltChanged';
    if (meetup.status === 'disputed') return 'disputed';
    if (meetup.status === 'awaiting_result') return isOwnTurn ? 'yourResult' : 'theirResult';
    if (meetup.status === 'completed')
      return own?.verdict === 'draw' ? 'drawn' : own?.verdict === meetup.side ? 'won' : 'lost';
  }
  if (meetup.status !== 'pending') return undefined;
  return isOwnTurn ? 'yourAnswer' : 'theirAnswer';
}

/** Whose turn it is, or how it ended. */
export function TurnLine({ meetup }: { meetup: Meetup }) {
  const { t } = useTranslation();
  const key = turnKey(meetup);
  if (!key) return null;
  return (
    <Text variant="strong" tone={key === 'lost' ? 'brand' : STATUS_TONES[meetup.status]}>
      {t(`meetup.turn.${key}`, { name: meetup.other?.displayName })}
    </Text>
  );
}

const styles = StyleSheet.create({
  fact: { alignItems: 'flex-start' },
  factIcon: { height: textStyles.body.lineHeight, justifyContent: 'center' },
});
