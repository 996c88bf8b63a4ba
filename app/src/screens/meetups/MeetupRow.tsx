import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { WaitingBadge } from '@/components/Badge';
import { IconButton } from '@/components/Button';
import { Text } from '@/components/Text';
import { colors, radii, space, tones } from '@/constants/theme';

import { InboxRow, ROW_PICTURE_SIZE } from './InboxRow';
import { contendersOf, MatchupLines } from './Matchup';
import { Fact, inLine, STATUS_TONES, useMeetupWords } from './MeetupParts';
import type { ShownMeetup } from './meetupState';
import { MoveButtons } from './MoveControls';
import { usePlaceTime } from './placeTime';
import type { MeetupMove } from './useMeetupMoves';

interface MeetupRowProps {
  meetup: ShownMeetup;
  moves: MeetupMove[];
  /** It has notifications that were not read. */
  isUnread: boolean;
  /** It stands under its day's heading, so it gives only the time. */
  isUnderDay?: boolean;
  onMore(): void;
}

/** An invite or a challenge in the inbox. One that waits for the reader's answer shows all that Accept agrees to. */
export function MeetupRow({ meetup, moves, isUnread, isUnderDay, onMore }: MeetupRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const placeTime = usePlaceTime();
  const words = useMeetupWords(meetup);
  const { id, kind, status, other, place, startAt } = meetup;
  const isAsked = status === 'pending' && meetup.turn === meetup.side;
  const contenders = meetup.kind === 'challenge' && isAsked ? contendersOf(meetup) : undefined;
  const extra = meetup.kind === 'challenge' ? meetup.prize : meetup.note;
  // The tab already says whose answer is awaited, and that it is pending.
  const turn = words.turn?.key.endsWith('Answer') ? undefined : words.turn;
  const isNew = status === 'pending' && !(meetup.kind === 'invite' && meetup.rescheduled);
  const kindName = t(`meetup.kinds.${kind}`);

  return (
    <InboxRow
      picture={
        <View>
          <Avatar name={other?.displayName ?? ''} photoUrl={other?.photoUrl ?? null} size={ROW_PICTURE_SIZE} />
          {isUnread && <View accessible role="img" aria-label={t('inbox.unread')} style={styles.unread} />}
        </View>
      }
      title={words.name}
      status={isNew ? { label: kindName, tone: 'info' } : { label: words.status, tone: STATUS_TONES[status] }}
      when={inLine(placeTime[isUnderDay ? 'time' : 'dayAndTime'](meetup, startAt), words.price)}
      onPress={() => navigation.navigate(kind === 'invite' ? 'Invite' : 'Challenge', { id })}
      trailing={<IconButton icon="more-vertical" label={t('inbox.more', { name: words.name })} onPress={onMore} />}
      buttons={<MoveButtons meetup={meetup} moves={moves} style={styles.buttons} />}
    >
      {words.agreed && <Fact isSmall icon="rotate-ccw" text={words.agreed} />}
      {kind === 'challenge' && <Fact isSmall icon="zap" text={inLine(!isNew && kindName, words.length)} />}
      <Fact isSmall icon="map-pin" text={inLine(kind === 'invite' && words.length, place?.label)} lines={2} />
      {isAsked && meetup.kind === 'invite' && other && (
        <Fact
          isSmall
          icon="user"
          text={inLine(t(`belts.${other.belt}`), meetup.fromInstructor && t('meetup.fromInstructor'))}
        />
      )}
      {isAsked && extra ? (
        <Fact isSmall icon={kind === 'invite' ? 'message-square' : 'gift'} text={extra} lines={2} />
      ) : null}
      {contenders && <MatchupLines {...contenders} />}
      {turn && (
        <Text variant="caption" tone={turn.tone}>
          {turn.text}
        </Text>
      )}
      {meetup.isWaiting && <WaitingBadge />}
    </InboxRow>
  );
}

const styles = StyleSheet.create({
  unread: {
    position: 'absolute',
    top: -1,
    end: -1,
    width: 14,
    height: 14,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: tones.danger.solid,
  },
  buttons: { marginTop: space.xs },
});
