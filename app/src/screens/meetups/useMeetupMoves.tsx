import { awaitedSides, moveRefusal, timeToKeep, type Move } from '@jiu-jitsu/domain/meetups';
import type { Invite, Meetup } from '@jiu-jitsu/domain/schemas/meetups';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { moveMeetup } from '@/api/meetups';
import { confirm } from '@/components/ConfirmDialog';
import type { IconName } from '@/components/Icon';
import { useWrite } from '@/hooks/useWrite';

import { useAddToCalendar } from '../agenda/useAddToCalendar';
import { useOverlapCheck } from '../agenda/useOverlapCheck';
import { resultsOf, stateOf, type ShownMeetup } from './meetupState';
import { NewTimeSheet } from './NewTimeSheet';
import { usePlaceTime } from './placeTime';

export interface MeetupMove {
  label: string;
  icon: IconName;
  onPress(): void;
  /** The first two are buttons. The others are listed after them, or in a menu. */
  rank: 'main' | 'second' | 'other' | 'ending';
  disabled?: boolean;
  testID?: string;
}

export type MovesOf = (meetup: ShownMeetup) => MeetupMove[];

/**
 * What the reader can do with a meetup. A screen calls this once and renders `sheet`, since an inbox row leaves its
 * tab the moment that a time is proposed.
 */
export function useMeetupMoves() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dayAndTime } = usePlaceTime();
  const { run } = useWrite(moveMeetup);
  const { allowOverlaps } = useOverlapCheck();
  const addToCalendar = useAddToCalendar();
  const [rescheduling, setRescheduling] = useState<Invite>();

  async function accept(meetup: Meetup): Promise<void> {
    const span = { ...meetup, durationMin: stateOf(meetup).durationMin };
    if (await allowOverlaps(span, t('overlap.accept'))) await run({ meetup, move: 'accept' });
  }

  const movesOf: MovesOf = (meetup) => {
    const { id, kind, side, status } = meetup;
    const may = (move: Move) => !moveRefusal(meetup, side, move);
    const agreed = timeToKeep(stateOf(meetup), new Date());
    const moves: MeetupMove[] = [];
    const add = (rank: MeetupMove['rank'], icon: IconName, label: string, onPress: () => unknown, more = {}) =>
      moves.push({ rank, icon, label, onPress, ...more });

    async function end(move: 'decline' | 'cancel', action: string): Promise<void> {
      const body = agreed ? t('meetup.endAgreedBody', { when: dayAndTime(meetup, agreed) }) : t('meetup.endBody');
      const title = t(agreed ? 'meetup.cancelTitle' : `meetup.${move}Title`);
      if (await confirm({ title, body, action, dismiss: t('common.back') })) await run({ meetup, move });
    }

    if (meetup.kind === 'challenge' && may('result')) {
      const rank = awaitedSides(stateOf(meetup)).includes(side) ? 'main' : 'other';
      const label = t(resultsOf(meetup).own ? 'result.amend' : 'result.enter');
      add(rank, 'award', label, () => navigation.navigate('ChallengeResult', { id }));
    }
    if (may('accept')) {
      const disabled = meetup.kind === 'challenge' && meetup.reasons.length > 0;
      add('main', 'check', t('meetup.accept'), () => accept(meetup), { disabled, testID: 'meetup-accept' });
    }
    if (agreed)
      add(may('accept') ? 'second' : 'other', 'rotate-ccw', t('meetup.keep'), () => run({ meetup, move: 'keep' }));
    else if (may('decline')) add('second', 'x', t('meetup.decline'), () => end('decline', t('meetup.decline')));
    add('other', 'message-circle', t('meetup.chat'), () => navigation.navigate('Chat', { id }));
    if (meetup.kind === 'invite' && may('reschedule')) {
      add('other', 'clock', t('meetup.proposeTime'), () => setRescheduling(meetup));
    }
    if (status === 'accepted' && !meetup.isWaiting)
      add('other', 'calendar', t('calendar.add'), () => addToCalendar(id));
    // Turning down a new time would also end the agreed session, so it is worded as cancelling.
    if (may('cancel') || agreed) {
      const label = t(`meetup.cancel.${kind}`);
      add('ending', 'x-circle', label, () => end(may('cancel') ? 'cancel' : 'decline', label));
    }
    return moves;
  };

  const sheet = rescheduling && <NewTimeSheet invite={rescheduling} onClose={() => setRescheduling(undefined)} />;
  return { movesOf, sheet };
}
