import { subjectAddress, type SubjectType } from '@jiu-jitsu/domain/notifications';
import type { Notification } from '@jiu-jitsu/domain/schemas/notifications';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Icon, IconTile, type IconName } from '@/components/Icon';
import { Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radii, space, tones, type Tone } from '@/constants/theme';
import { useFormat } from '@/i18n/format';
import { deviceTime } from '@/utils/deviceTime';

import { Fact } from '../meetups/MeetupParts';
import { wordsOf } from './notificationWords';
import { useSubjectScreens } from './useSubjectScreens';

interface Look {
  icon: IconName;
  tone: Tone;
}

const LOOKS: Record<SubjectType, Look> = {
  invite: { icon: 'users', tone: 'info' },
  challenge: { icon: 'zap', tone: 'danger' },
  lost_invite: { icon: 'x-circle', tone: 'danger' },
  lost_challenge: { icon: 'x-circle', tone: 'danger' },
  belt: { icon: 'award', tone: 'warning' },
  chat: { icon: 'message-circle', tone: 'success' },
  academy: { icon: 'home', tone: 'brand' },
  roster: { icon: 'user-plus', tone: 'brand' },
  deleted_academy: { icon: 'home', tone: 'danger' },
  lesson: { icon: 'calendar', tone: 'success' },
  fee: { icon: 'credit-card', tone: 'warning' },
};
const UNKNOWN_LOOK: Look = { icon: 'bell', tone: 'brand' };
const PICTURE_SIZE = 40;

/** The subject's icon, on the corner of the person's picture if it names one. */
function Picture({ actor, subjectType }: Notification) {
  // A newer server may send a subject that this app does not know.
  const { icon, tone } = LOOKS[subjectType] ?? UNKNOWN_LOOK;
  if (!actor) return <IconTile name={icon} tone={tone} size={PICTURE_SIZE} />;
  return (
    <View>
      <Avatar name={actor.displayName} photoUrl={actor.photoUrl} size={PICTURE_SIZE} />
      <View style={[styles.corner, { backgroundColor: tones[tone].ink }]}>
        <Icon name={icon} size={11} color={colors.onFill} />
      </View>
    </View>
  );
}

export function NotificationRow({ notification }: { notification: Notification }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { open } = useSubjectScreens();
  const { isRead, createdAt } = notification;
  const { text, when } = wordsOf(notification);
  const address = subjectAddress(notification);
  const content = (
    <>
      <Picture {...notification} />
      <Stack grows style={styles.words}>
        <Text variant={isRead ? 'body' : 'strong'} style={styles.text}>
          {text}
        </Text>
        {when && <Fact isSmall icon="clock" text={when} />}
      </Stack>
      <Stack gap="xxs" style={styles.end}>
        <Text variant="caption">{format.timeOfDay(deviceTime(new Date(createdAt)))}</Text>
        {!isRead && <View accessible role="img" aria-label={t('notifications.new')} style={styles.unread} />}
      </Stack>
    </>
  );
  // A meetup that is off has no screen but this one.
  return address === '/notifications' ? (
    <View testID="notification" style={styles.row}>
      {content}
    </View>
  ) : (
    <Touchable onPress={() => open(address)} testID="notification" style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  corner: {
    position: 'absolute',
    bottom: -6,
    end: -7,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.page,
  },
  words: { gap: 2, minHeight: PICTURE_SIZE, justifyContent: 'center' },
  text: { fontSize: 14, lineHeight: 20 },
  end: { alignItems: 'flex-end', paddingTop: 1 },
  unread: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: tones.danger.solid },
});
