import { subjectAddress } from '@jiu-jitsu/domain/notifications';
import type { Notification } from '@jiu-jitsu/domain/schemas/notifications';
import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { markRead, notificationsRead } from '@/api/notifications';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/Icon';
import { Row, Stack } from '@/components/Layout';
import { PagedList, useItems } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/States';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radii, space } from '@/constants/theme';
import { usePagedRead } from '@/hooks/useRead';
import { useWrite } from '@/hooks/useWrite';
import { useFormat } from '@/i18n/format';

import { wordsOf } from './notificationWords';
import { useShownNotifications, useUnreadCount } from './useUnreadCount';

function NotificationRow({ notification }: { notification: Notification }) {
  const { t } = useTranslation();
  const format = useFormat();
  const openAddress = useLinkTo();
  const { actor, isRead, createdAt } = notification;
  return (
    <Touchable onPress={() => openAddress(subjectAddress(notification))} style={styles.row}>
      <Row>
        {actor ? <Avatar name={actor.displayName} photoUrl={actor.photoUrl} /> : <IconTile name="bell" size={48} />}
        <Stack gap="xxs" grows>
          <Text variant={isRead ? 'body' : 'strong'}>{wordsOf(notification)}</Text>
          <Text variant="caption">{format.instant(createdAt)}</Text>
        </Stack>
        {!isRead && <Badge tone="info" label={t('notifications.new')} />}
      </Row>
    </Touchable>
  );
}

export function NotificationsScreen() {
  const { t } = useTranslation();
  const query = usePagedRead(notificationsRead);
  const items = useShownNotifications(useItems(query));
  const unreadCount = useUnreadCount();
  const { run } = useWrite(markRead);
  const [newest] = items;

  return (
    <Screen title={t('nav.notifications')} width="form" isFixed>
      <PagedList
        query={query}
        items={items}
        renderRow={(item) => <NotificationRow notification={item} />}
        header={
          newest && unreadCount > 0 ? (
            <Button
              kind="outline"
              icon="check"
              label={t('notifications.markAllRead')}
              onPress={() => void run({ upTo: newest.position })}
            />
          ) : undefined
        }
        empty={<EmptyState icon="bell" title={t('notifications.empty')} body={t('notifications.emptyBody')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.xs, borderRadius: radii.md },
});
