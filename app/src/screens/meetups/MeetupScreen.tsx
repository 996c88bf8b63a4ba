import { isChallengeReason } from '@jiu-jitsu/domain/challengeRule';
import { nextLapse } from '@jiu-jitsu/domain/meetups';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MeetupAddress } from '@/api/meetups';
import { Badge, WaitingBadge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Row, Stack } from '@/components/Layout';
import { Divider } from '@/components/ListRow';
import { PlaceView } from '@/components/map/PlaceView';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Loaded } from '@/components/States';
import { Text } from '@/components/Text';
import { radii, space, tones } from '@/constants/theme';
import { useFormat } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/types';

import { BeltReasonCard } from './BeltReasonCard';
import { Claims } from './Claims';
import { contendersOf, Matchup } from './Matchup';
import { Fact, OtherParty, STATUS_TONES, useMeetupWords } from './MeetupParts';
import { resultsOf, stateOf, type ShownMeetup } from './meetupState';
import { MoveButtons, MoveList } from './MoveControls';
import { clockAt, usePlaceTime } from './placeTime';
import { carryTerms } from './termsForm';
import { useMeetup } from './useMeetup';
import { useMeetupMoves } from './useMeetupMoves';

/** When it is, and where it stands. */
function Headline({ meetup }: { meetup: ShownMeetup }) {
  const { t } = useTranslation();
  const { day, time, dayAndTime } = usePlaceTime();
  const { status, agreed, turn } = useMeetupWords(meetup);
  const tone = STATUS_TONES[meetup.status];
  const lapse = meetup.status === 'awaiting_result' ? nextLapse(stateOf(meetup)) : null;
  const hasResult = meetup.kind === 'challenge' && Object.values(resultsOf(meetup)).some(Boolean);
  return (
    <Stack gap="xxs" style={[styles.headline, { backgroundColor: tones[tone].tint }]}>
      <Row gap="xs" wraps>
        <Badge tone={tone} label={status} />
        {meetup.isWaiting && <WaitingBadge />}
      </Row>
      <Text variant="heading" role="heading" aria-level={2}>
        {day(clockAt(meetup, meetup.startAt).date, 'long')}
      </Text>
      <Text variant="strong">{time(meetup, meetup.startAt)}</Text>
      {agreed && <Text>{agreed}</Text>}
      {turn && <Text tone={turn.tone}>{turn.text}</Text>}
      {lapse && (
        <Text variant="caption" tone={tone}>
          {t(hasResult ? 'result.secondDeadline' : 'result.deadline', { when: dayAndTime(meetup, lapse.at) })}
        </Text>
      )}
    </Stack>
  );
}

/** The rest of what an answer agrees to. */
function Terms({ meetup }: { meetup: ShownMeetup }) {
  const { t } = useTranslation();
  const { length, price } = useMeetupWords(meetup);
  const [invite, challenge] = meetup.kind === 'invite' ? [meetup] : [undefined, meetup];
  return (
    <Stack gap="xs">
      {meetup.place && <Fact icon="map-pin" text={meetup.place.label} />}
      <Fact icon="clock" text={length} />
      <Fact icon="tag" text={price ?? t('meetup.free')} />
      {invite?.fromInstructor && <Fact icon="award" text={t('meetup.fromInstructor')} />}
      {challenge?.prize ? <Fact icon="gift" text={challenge.prize} /> : null}
      {invite?.note ? <Fact icon="message-square" text={invite.note} /> : null}
      {Boolean(price ?? challenge?.prize) && <Notice text={t('meetup.paymentNotice')} />}
    </Stack>
  );
}

function MeetupDetails({ meetup }: { meetup: ShownMeetup }) {
  const { t } = useTranslation();
  const { typedNumber } = useFormat();
  const navigation = useNavigation();
  const { movesOf, sheet } = useMeetupMoves();
  const moves = movesOf(meetup);
  const { other, place, academyId, side, price, currency } = meetup;
  const challenge = meetup.kind === 'challenge' ? meetup : undefined;
  const contenders = challenge && contendersOf(challenge);
  const reason = challenge?.reasons.find(isChallengeReason);
  const terms = {
    ...clockAt(meetup, meetup.startAt),
    place: place && { ...place, academyId },
    // The price is its sender's to ask.
    price: side === 'from' && price > 0 ? typedNumber(price) : '',
    currency,
  };
  // An answer comes after the terms that it agrees to. A result or a rating comes before them, where it is in view.
  const isPending = meetup.status === 'pending';
  const buttons = <MoveButtons meetup={meetup} moves={moves} />;

  return (
    <>
      <OtherParty meetup={meetup} onPress={() => other && navigation.navigate('Athlete', { id: other.id })} />
      <Headline meetup={meetup} />
      {challenge && <Claims challenge={challenge} />}
      {!isPending && buttons}
      <Terms meetup={meetup} />
      {contenders && <Matchup {...contenders} />}
      {isPending && buttons}
      {reason && other && (
        <BeltReasonCard reason={reason} side={side} otherName={other.displayName}>
          <Button
            kind="outline"
            icon="send"
            label={t('meetup.invite')}
            onPress={() => navigation.navigate('InviteEditor', { id: other.id, ...carryTerms(terms) })}
          />
        </BeltReasonCard>
      )}
      <Divider />
      <MoveList moves={moves} />
      {place && <PlaceView place={place} />}
      {sheet}
    </>
  );
}

function MeetupScreen(address: MeetupAddress) {
  const { t } = useTranslation();
  return (
    <Screen title={t(`meetup.kinds.${address.kind}`)} width="form">
      <Loaded query={useMeetup(address)}>{(meetup) => <MeetupDetails meetup={meetup} />}</Loaded>
    </Screen>
  );
}

export function ChallengeScreen({ route }: ScreenProps<'Challenge'>) {
  return <MeetupScreen kind="challenge" id={route.params.id} />;
}

export function InviteScreen({ route }: ScreenProps<'Invite'>) {
  return <MeetupScreen kind="invite" id={route.params.id} />;
}

const styles = StyleSheet.create({ headline: { padding: space.md, borderRadius: radii.lg } });
