import { isBeltReason } from '@jiu-jitsu/domain/challengeRule';
import { nextLapse } from '@jiu-jitsu/domain/meetups';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MeetupAddress } from '@/api/meetups';
import { Button } from '@/components/Button';
import { Card } from '@/components/Layout';
import { PlaceView } from '@/components/map/PlaceView';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Loaded } from '@/components/States';
import { Text } from '@/components/Text';
import { useFormat } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/types';

import { BeltReasonCard } from './BeltReasonCard';
import { Claims } from './Claims';
import { MeetupBadges, MeetupFacts, OtherParty, STATUS_TONES, TurnLine } from './MeetupParts';
import { stateOf, type ShownMeetup } from './meetupState';
import { MoveButtons } from './MoveButtons';
import { NewTimeSheet } from './NewTimeSheet';
import { carryTerms, startValues } from './termsForm';
import { useMeetup } from './useMeetup';

function MeetupDetails({ meetup }: { meetup: ShownMeetup }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [isRescheduling, setIsRescheduling] = useState(false);
  const { id, other, place, academyId, status } = meetup;
  const challenge = meetup.kind === 'challenge' ? meetup : undefined;
  const reason = challenge?.reasons.find(isBeltReason);
  const deadline = status === 'awaiting_result' ? nextLapse(stateOf(meetup)) : null;
  const terms = { ...startValues(meetup.startAt), place: place && { ...place, academyId } };

  return (
    <>
      <Card edge={STATUS_TONES[status]} gap="sm">
        <MeetupBadges meetup={meetup} />
        <OtherParty meetup={meetup} onPress={() => other && navigation.navigate('Athlete', { id: other.id })} />
        <MeetupFacts meetup={meetup} />
        <TurnLine meetup={meetup} />
        {deadline && <Text variant="caption">{t('result.deadline', { when: format.instant(deadline.at) })}</Text>}
        <MoveButtons meetup={meetup} onProposeTime={() => setIsRescheduling(true)} />
        <Button
          kind="text"
          icon="message-circle"
          label={t('meetup.chat')}
          onPress={() => navigation.navigate('Chat', { id })}
        />
      </Card>
      {reason && other && (
        <BeltReasonCard reason={reason} side={meetup.side} otherName={other.displayName}>
          <Button
            kind="outline"
            icon="send"
            label={t('meetup.invite')}
            onPress={() => navigation.navigate('InviteEditor', { id: other.id, ...carryTerms(terms) })}
          />
        </BeltReasonCard>
      )}
      {challenge && <Claims challenge={challenge} />}
      {(meetup.price > 0 || Boolean(challenge?.prize)) && <Notice text={t('meetup.paymentNotice')} />}
      {place && (
        <Card>
          <PlaceView place={place} />
        </Card>
      )}
      {isRescheduling && <NewTimeSheet meetup={meetup} onClose={() => setIsRescheduling(false)} />}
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
