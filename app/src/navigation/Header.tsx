import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/Button';
import { Row } from '@/components/Layout';
import { Logo } from '@/components/Logo';
import type { HeaderProps } from '@/components/Screen';
import { Text } from '@/components/Text';
import { colors, space, TOUCH_SIZE } from '@/constants/theme';
import { useBreakpoint } from '@/hooks/useBreakpoint';

import { goBack } from './navigationRef';
import { NotificationBell } from './NotificationBell';
import { isSection, isTab } from './sections';
import { useOpenDrawer } from './Shell';
import { SyncBanner } from './SyncBanner';

export function renderHeader(props: HeaderProps) {
  return (
    <>
      <Header {...props} />
      <SyncBanner maxWidth={props.maxWidth} />
    </>
  );
}

function Header({ title, maxWidth }: HeaderProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { isDesktop } = useBreakpoint();
  const { name } = useRoute();
  const openDrawer = useOpenDrawer();
  // On a desktop, the sidebar is the way out of the screens that it lists.
  const hasBack = !isTab(name) && !(isDesktop && isSection(name));
  const back = hasBack ? <IconButton icon="arrow-left" label={t('common.back')} onPress={goBack} /> : null;

  if (isDesktop) {
    return (
      <Row role="banner" style={[styles.desktop, { maxWidth, marginTop: top }]}>
        {back}
        <Text variant="display" role="heading" numberOfLines={2}>
          {title}
        </Text>
      </Row>
    );
  }
  return (
    <Row role="banner" gap="xxs" style={[styles.phone, { paddingTop: top + space.xs }]}>
      <View style={styles.side}>{back ?? <Logo />}</View>
      <Text variant="heading" role="heading" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <NotificationBell />
      <IconButton icon="menu" label={t('nav.menu')} onPress={openDrawer} />
    </Row>
  );
}

const styles = StyleSheet.create({
  desktop: {
    width: '100%',
    alignSelf: 'center',
    paddingHorizontal: space.md,
    paddingTop: space.xl,
    paddingBottom: space.xs,
  },
  phone: { paddingHorizontal: space.sm, paddingBottom: space.xs, borderBottomWidth: 1, borderBottomColor: colors.line },
  side: { width: TOUCH_SIZE, alignItems: 'center' },
  title: { flex: 1 },
});
