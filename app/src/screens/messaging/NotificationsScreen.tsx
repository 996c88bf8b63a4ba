import type { Notification } from '@jiu-jitsu/domain/schemas/notifications';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { markRead, notificationsRead } from '@/api/notifications';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { PagedList, useItems } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/States';
import { Text } from '@/components/Text';
import { space, TOUCH_SIZE } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import { usePagedRead } from '@/hooks/useRead';
import { useWrite } from '@/hooks/useWrite';
import { deviceDate } from '@/utils/deviceTime';

import { usePlaceTime } from '../meetups/placeTime';
import { NotificationRow } from './NotificationRow';
import { useShownNotifications, useUnreadCount } from './useUnreadCount';

const dateOf = (notification?: Notification) => notification && deviceDate(new Date(notification.createdAt));

export function NotificationsScreen() {
  const { t } = useTranslation();
  const { day } = usePlaceTime();
  const today = deviceDate(useNow());
  const query = usePagedRead(notificationsRead);
  const items = useShownNotifications(useItems(query));
  const hasUnread = useUnreadCount() > 0;
  const { run } = useWrite(markRead);

  function renderRow(item: Notification, index: number) {
    const date = dateOf(item);
    return (
      <>
        {date && date !== dateOf(items[index - 1]) && (
          <Row wraps gap="xxs" style={styles.heading}>
            <Text variant="label" role="heading" aria-level={2}>
              {date === today ? t('agenda.today') : day(date, 'long')}
            </Text>
            {index === 0 && hasUnread && (
              <Button
                kind="text"
                label={t('notifications.markAllRead')}
                onPress={() => void run({ upTo: item.position })}
                style={styles.markAll}
              />
            )}
          </Row>
        )}
        <NotificationRow notification={item} />
      </>
    );
  }

  return (
    <Screen title={t('nav.notifications')} width="form" isFixed>
      <PagedList
        query={query}
        items={items}
        ItemSeparatorComponent={null}
        renderRow={renderRow}
        empty={<EmptyState icon="bell" title={t('notifications.empty')} body={t('notifications.emptyBody')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // As high as its button, so that the rows stay put when that goes.
  heading: { minHeight: TOUCH_SIZE, justifyContent: 'space-between', alignContent: 'center' },
  markAll: { minHeight: TOUCH_SIZE, paddingHorizontal: space.xxs },
});
