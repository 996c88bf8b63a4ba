import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/Button';

import { openLink } from './navigationRef';
import { SectionCount, useSectionWords } from './SectionCount';

/** Shows from any screen how many notifications are unread, and opens them. */
export function NotificationBell() {
  const { count, spoken } = useSectionWords()({ screen: 'Notifications', label: 'nav.notifications', icon: 'bell' });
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
