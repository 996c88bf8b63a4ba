import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/Button';
import { useUnreadCount } from '@/screens/messaging/useUnreadCount';

import { openLink } from './navigationRef';
import { SectionCount, wordsOf } from './SectionCount';

/** Shows from any screen how many notifications are unread, and opens them. */
export function NotificationBell() {
  const { count, spoken } = wordsOf(useTranslation().t, 'nav.notifications', useUnreadCount());
  return (
    <View>
      <IconButton
        icon="bell"
        label={spoken}
        testID="notification-bell"
        onPress={() => openLink({ name: 'Notifications' })}
      />
      <View style={styles.count}>
        <SectionCount count={count} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  count: { position: 'absolute', top: 2, end: 2, pointerEvents: 'none' },
});
